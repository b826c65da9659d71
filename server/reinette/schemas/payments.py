"""How a customer pays, and what they see of a payment."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from reinette.models.payments import PaymentSource, PaymentState
from reinette.schemas.base import RequestModel, ResponseModel

# The leading letter keeps a card number out, should a client send one by mistake.
CardToken = Annotated[str, Field(max_length=255, pattern=r"^[A-Za-z][!-~]*$")]


class PayerMethod(StrEnum):
    SAVED_CARD = "saved_card"
    CREDIT = "credit"
    NEW_CARD = "new_card"


class Payer(RequestModel):
    method: PayerMethod
    # `new_card` only: the token from the payment provider's card form.
    card_token: CardToken | None = None
    should_save_card: bool = False

    @model_validator(mode="after")
    def check_card_token(self) -> Self:
        if (self.method is PayerMethod.NEW_CARD) != (self.card_token is not None):
            raise ValueError("card_token is required for method new_card and forbidden otherwise")
        return self


class CardRequest(RequestModel):
    card_token: CardToken


class CardResponse(ResponseModel):
    brand: str
    last4: str
    exp: str


class PaymentOptionsResponse(ResponseModel):
    # False for a child, and when the server has no payment gateway.
    is_card_payment_available: bool
    saved_card: CardResponse | None
    credit_cents: int


class PaymentSummary(ResponseModel):
    id: UUID
    source: PaymentSource
    state: PaymentState
    amount_cents: int
    captured_cents: int
    refunded_cents: int
    card_brand: str | None
    card_last4: str | None
    created_at: datetime
