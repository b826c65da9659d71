"""Credit: balance, history, top-ups and adjustments."""

from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from reinette.models.credit import CreditEntryKind
from reinette.schemas.base import PageQuery, Reason, RequestModel, ResponseModel
from reinette.schemas.payments import Payer, PayerMethod

MIN_TOPUP_CENTS = 500
MAX_TOPUP_CENTS = 50_000
MAX_ADJUSTMENT_CENTS = 100_000


class WalletResponse(ResponseModel):
    # Of the account that holds the credit.
    first_name: str
    credit_cents: int
    min_topup_cents: int = MIN_TOPUP_CENTS
    max_topup_cents: int = MAX_TOPUP_CENTS


class CreditEntryQuery(PageQuery):
    child_id: UUID | None = None


class CreditEntryResponse(ResponseModel):
    id: UUID
    kind: CreditEntryKind
    amount_cents: int
    created_at: datetime
    reason: str | None
    ride_id: UUID | None
    dropoff_label: str | None


class TopUpRequest(RequestModel):
    amount_cents: int = Field(ge=MIN_TOPUP_CENTS, le=MAX_TOPUP_CENTS)
    payer: Payer = Payer(method=PayerMethod.SAVED_CARD)

    @field_validator("payer")
    @classmethod
    def require_card(cls, payer: Payer) -> Payer:
        if payer.method is PayerMethod.CREDIT:
            raise ValueError("payer.method must be saved_card or new_card")
        return payer


class ChildTopUpRequest(TopUpRequest):
    child_id: UUID


class TopUpResponse(ResponseModel):
    payment_id: UUID
    amount_cents: int
    # The balance of the account that was topped up.
    credit_cents: int


class CreditAdjustmentRequest(RequestModel):
    user_id: UUID
    # Negative to remove credit.
    amount_cents: int = Field(ge=-MAX_ADJUSTMENT_CENTS, le=MAX_ADJUSTMENT_CENTS)
    reason: Reason

    @field_validator("amount_cents")
    @classmethod
    def reject_zero(cls, amount_cents: int) -> int:
        if amount_cents == 0:
            raise ValueError("amount_cents must not be 0")
        return amount_cents
