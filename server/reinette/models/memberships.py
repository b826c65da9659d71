"""Plans and memberships."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import Field

from reinette.models.base import Table, create_deferred_foreign_key, create_enum_type
from reinette.rules.pricing import MAX_MEMBER_DISCOUNT_PCT


class PlanCode(StrEnum):
    MONTH = "month"
    SEASON = "season"


class GiftStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"


class Plan(Table, table=True):
    __tablename__ = "plan"
    __table_args__ = (
        CheckConstraint("price_cents > 0", name="price_positive"),
        CheckConstraint(
            f"discount_pct BETWEEN 1 AND {MAX_MEMBER_DISCOUNT_PCT}", name="discount_in_range"
        ),
        CheckConstraint("code = 'month' OR (starts <= ends) IS TRUE", name="season_has_dates"),
    )

    code: PlanCode = Field(primary_key=True, sa_type=create_enum_type(PlanCode))
    price_cents: int
    discount_pct: int
    is_on_sale: bool = True
    # The season plan only. Local dates, both inclusive.
    starts: date | None = None
    ends: date | None = None


class Membership(Table, table=True):
    __tablename__ = "membership"
    __table_args__ = (
        create_deferred_foreign_key("payment_id", "payment.id"),
        ExcludeConstraint(
            ("user_id", "="),
            (func.daterange(column("starts"), column("ends"), text("'[]'")), "&&"),
            name="ex_membership_one_plan_at_a_time",
            where=text("revoked_at IS NULL"),
        ),
        Index(None, "user_id", "ends"),
        Index(None, "user_id", unique=True, postgresql_where=text("gift_status IS NOT NULL")),
        Index(None, "created_at", "id"),
        Index(None, "gift_status", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id")
    plan: PlanCode = Field(sa_type=create_enum_type(PlanCode))
    # Local dates, both inclusive.
    starts: date
    ends: date
    discount_pct: int
    # Set on one membership per user, the first.
    gift_status: GiftStatus | None = Field(sa_type=create_enum_type(GiftStatus))
    payment_id: UUID = Field(unique=True)
    created_at: datetime
    # Set when the payment is refunded in full.
    revoked_at: datetime | None = None
