"""The credit ledger and top-ups."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field

from reinette.models.base import Table, create_deferred_foreign_key, create_enum_type


class CreditEntryKind(StrEnum):
    TOPUP = "topup"
    # A top-up went back to its card.
    TOPUP_REFUND = "topup_refund"
    RIDE = "ride"
    PLAN = "plan"
    REFUND = "refund"
    ADJUSTMENT = "adjustment"
    TRANSFER = "transfer"


class CreditEntry(Table, table=True):
    """Append-only: a trigger rejects UPDATE and DELETE."""

    __tablename__ = "credit_entry"
    __table_args__ = (
        create_deferred_foreign_key("payment_id", "payment.id"),
        Index(None, "user_id", "created_at", "id"),
        UniqueConstraint("operator_id", "idempotency_key"),
        CheckConstraint("amount_cents <> 0", name="amount_not_zero"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id")
    kind: CreditEntryKind = Field(sa_type=create_enum_type(CreditEntryKind))
    # Negative for a debit.
    amount_cents: int
    payment_id: UUID | None = Field(default=None, index=True)
    created_at: datetime

    # Adjustments only.
    operator_id: UUID | None = Field(default=None, foreign_key="profile.id")
    idempotency_key: str | None = None
    reason: str | None = None


class CreditTopUp(Table, table=True):
    __tablename__ = "credit_top_up"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The adult who paid.
    parent_id: UUID = Field(foreign_key="profile.id")
    # NULL when the adult topped up their own credit.
    child_id: UUID | None = Field(foreign_key="profile.id")
    amount_cents: int
    payment_id: UUID = Field(foreign_key="payment.id", unique=True)
    created_at: datetime
