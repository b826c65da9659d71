"""The interface to a card payment provider.

Every method is idempotent: the server repeats a call whose outcome it does not know. Any exception
other than `GatewayRefusalError` means an unknown outcome. Amounts are euro cents.
"""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


class GatewayRefusalError(Exception):
    """The provider refused the call, and no money moved."""


@dataclass(frozen=True)
class Card:
    provider_pm_id: str
    brand: str
    last4: str
    # "MM/YY".
    exp: str


@dataclass(frozen=True)
class AuthorizationRequest:
    payment_id: UUID
    user_id: UUID
    # A token from the provider's card form, or the `provider_pm_id` of a saved card.
    card_token: str
    amount_cents: int
    should_capture: bool
    should_save_card: bool


class PaymentGateway(Protocol):
    async def save_card(self, user_id: UUID, card_token: str) -> Card:
        """Exchange a token from the provider's card form for a reusable card."""

    async def authorize(self, request: AuthorizationRequest) -> Card:
        """Hold the amount, or charge it if `request.should_capture`. Refuse a declined card.

        A repeated `request.payment_id` has the outcome of its first call.
        """

    async def capture(self, payment_id: UUID, amount_cents: int) -> None:
        """Charge `amount_cents` of a hold and release the remainder."""

    async def void(self, payment_id: UUID) -> None:
        """Release a hold in full."""

    async def refund(self, payment_id: UUID, refund_id: UUID, amount_cents: int) -> None:
        """Return `amount_cents` of a charge to its card, once per `refund_id`."""
