"""Payments, their queued gateway calls, refunds and saved cards."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from reinette.models.base import Table, create_deferred_foreign_key, create_enum_type
from reinette.models.memberships import PlanCode


class PaymentPurpose(StrEnum):
    RIDE = "ride"
    TOPUP = "topup"
    PLAN = "plan"


class PaymentSource(StrEnum):
    CARD = "card"
    CREDIT = "credit"


class PaymentState(StrEnum):
    # The outcome of the authorization is not known yet.
    PENDING = "pending"
    DECLINED = "declined"
    AUTHORIZED = "authorized"
    CAPTURED = "captured"
    VOIDED = "voided"


class Payment(Table, table=True):
    """The amounts are those that the server has decided; `PaymentOperation` applies them."""

    __tablename__ = "payment"
    __table_args__ = (
        create_deferred_foreign_key("ride_id", "ride.id"),
        UniqueConstraint("ride_id", "idempotency_key"),
        Index(
            None,
            "user_id",
            "idempotency_key",
            unique=True,
            postgresql_where=text("ride_id IS NULL"),
        ),
        Index(None, "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "purpose", "created_at", "id"),
        Index(None, "state", "created_at", "id"),
        Index(None, "reconcile_at", postgresql_where=text("reconcile_at IS NOT NULL")),
        Index(None, "beneficiary_id", unique=True, postgresql_where=text("awaits_membership")),
        CheckConstraint(
            "0 <= refunded_cents AND refunded_cents <= captured_cents"
            " AND captured_cents <= amount_cents",
            name="amounts_in_order",
        ),
        CheckConstraint("(purpose = 'ride') = (ride_id IS NOT NULL)", name="ride_has_ride_id"),
        CheckConstraint("(purpose = 'plan') = (plan IS NOT NULL)", name="plan_has_plan_code"),
        CheckConstraint(
            "(state = 'pending') = (reconcile_at IS NOT NULL)", name="pending_has_deadline"
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The owner of the card or the credit.
    user_id: UUID = Field(foreign_key="profile.id")
    idempotency_key: str
    purpose: PaymentPurpose = Field(sa_type=create_enum_type(PaymentPurpose))
    ride_id: UUID | None = None
    # The rider, the recipient of the top-up or the holder of the plan.
    beneficiary_id: UUID = Field(foreign_key="profile.id")
    plan: PlanCode | None = Field(default=None, sa_type=create_enum_type(PlanCode))
    # True from the creation of a plan payment until it is declined, refunded or redeemed.
    awaits_membership: bool = False

    source: PaymentSource = Field(
        default=PaymentSource.CARD, sa_type=create_enum_type(PaymentSource)
    )
    state: PaymentState = Field(
        default=PaymentState.PENDING, sa_type=create_enum_type(PaymentState)
    )
    amount_cents: int
    captured_cents: int = 0
    refunded_cents: int = 0

    # The arguments of the authorization. card_token is cleared once the outcome is known.
    card_token: str | None = None
    should_capture: bool = True
    should_save_card: bool = False
    card_brand: str | None = None
    card_last4: str | None = None
    # When a job repeats the authorization to learn its outcome.
    reconcile_at: datetime | None = None
    # The payment became unnecessary while pending, so an approval is released at once.
    is_abandoned: bool = False
    created_at: datetime

    @property
    def is_approved(self) -> bool:
        return self.state in (PaymentState.AUTHORIZED, PaymentState.CAPTURED)

    @property
    def net_cents(self) -> int:
        return self.captured_cents - self.refunded_cents


class OperationKind(StrEnum):
    CAPTURE = "capture"
    VOID = "void"
    REFUND = "refund"


class PaymentOperation(Table, table=True):
    """The outbox of gateway calls. A row is deleted once the gateway has confirmed it."""

    __tablename__ = "payment_operation"

    # The calls of one payment are sent in this order.
    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    idempotency_key: UUID = Field(default_factory=uuid4)
    payment_id: UUID = Field(foreign_key="payment.id", index=True)
    kind: OperationKind = Field(sa_type=create_enum_type(OperationKind))
    amount_cents: int
    attempt_count: int = 0
    # NULL after the gateway refused the call, until an operator retries it.
    next_attempt_at: datetime | None


class Refund(Table, table=True):
    """A refund that an operator made."""

    __tablename__ = "refund"
    __table_args__ = (
        UniqueConstraint("payment_id", "idempotency_key"),
        CheckConstraint("amount_cents > 0", name="amount_positive"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    payment_id: UUID = Field(foreign_key="payment.id")
    idempotency_key: str
    amount_cents: int
    reason: str
    operator_id: UUID = Field(foreign_key="profile.id")
    created_at: datetime


class SavedCard(Table, table=True):
    __tablename__ = "saved_card"

    user_id: UUID = Field(foreign_key="profile.id", primary_key=True)
    provider_pm_id: str
    brand: str
    last4: str
    # "MM/YY".
    exp: str
