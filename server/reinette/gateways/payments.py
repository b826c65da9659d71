"""The interface to a card payment provider."""

from typing import Protocol


class PaymentGateway(Protocol):
    pass
