"""Plans, their purchase, memberships and gift folders."""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from reinette.models.memberships import GiftStatus, PlanCode
from reinette.rules.pricing import MAX_MEMBER_DISCOUNT_PCT
from reinette.schemas.base import PageQuery, RequestModel, ResponseModel
from reinette.schemas.payments import Payer

MAX_PLAN_PRICE_CENTS = 100_000

PlanPrice = Annotated[int, Field(ge=1, le=MAX_PLAN_PRICE_CENTS)]


class PlanOffer(ResponseModel):
    """A plan on sale, with the dates that a purchase today would cover."""

    code: PlanCode
    price_cents: int
    discount_pct: int
    starts: date
    ends: date


class PlanPaymentRequest(RequestModel):
    plan: PlanCode
    # The holder, when a parent buys for a child.
    child_id: UUID | None = None
    expected_price_cents: PlanPrice
    payer: Payer


class PlanPaymentResponse(ResponseModel):
    payment_id: UUID
    plan: PlanCode
    starts: date
    ends: date


class MembershipRequest(RequestModel):
    plan: PlanCode
    child_id: UUID | None = None
    payment_id: UUID


class MembershipResponse(ResponseModel):
    id: UUID
    plan: PlanCode
    starts: date
    ends: date
    discount_pct: int
    payment_id: UUID


class MembershipStatus(ResponseModel):
    holder_first_name: str
    active: MembershipResponse | None
    # A season plan that was bought before the season.
    upcoming: MembershipResponse | None
    # Days after today that the active plan covers.
    remaining_day_count: int | None
    gift_status: GiftStatus | None
    # Membership discounts on completed rides.
    saved_cents: int


class PlanUpdate(RequestModel):
    price_cents: PlanPrice
    discount_pct: int = Field(ge=1, le=MAX_MEMBER_DISCOUNT_PCT)
    is_on_sale: bool
    starts: date | None = None
    ends: date | None = None


class PlanResponse(ResponseModel):
    code: PlanCode
    price_cents: int
    discount_pct: int
    is_on_sale: bool
    starts: date | None
    ends: date | None
    active_member_count: int


class MemberQuery(PageQuery):
    gift_status: GiftStatus | None = None


class MemberResponse(MembershipResponse):
    user_id: UUID
    name: str
    # The parent's, for a child.
    email: str | None
    phone: str | None
    gift_status: GiftStatus | None
    created_at: datetime
    revoked_at: datetime | None


class MembershipOverview(ResponseModel):
    plans: list[PlanResponse]
    pending_gift_count: int
