"""The interface to a push notification provider."""

from typing import Protocol


class PushGateway(Protocol):
    pass
