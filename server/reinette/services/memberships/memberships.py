"""Memberships: their status, and their creation from a verified payment."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date
from reinette.context import AppContext
from reinette.errors.memberships import (
    InvalidPaymentError,
    MembershipActiveError,
    PaymentAlreadyUsedError,
    PlanUnavailableError,
)
from reinette.models.accounts import Profile
from reinette.models.memberships import GiftStatus, Membership, Plan
from reinette.models.payments import Payment, PaymentState
from reinette.models.rides import Ride
from reinette.rules.memberships import PlanPeriod
from reinette.rules.ride_states import RideState
from reinette.schemas.memberships import MembershipRequest, MembershipResponse, MembershipStatus
from reinette.services.common.live_events import publish_live_event
from reinette.services.common.sweeps import process_rows
from reinette.services.memberships.plans import get_plan_period
from reinette.services.money.credit import lock_profiles
from reinette.services.money.payments import lock_payment
from reinette.services.money.purchases import get_beneficiary
from reinette.services.money.receipts import issue_membership_receipt
from reinette.services.money.settlement import settle_payment

# How long the app has to redeem its payment before a job does.
REDEMPTION_DELAY = timedelta(minutes=1)


async def list_memberships(session: AsyncSession, user_id: UUID) -> list[Membership]:
    statement = select(Membership).where(Membership.user_id == user_id)
    return list(await session.exec(statement.order_by(col(Membership.starts))))


async def get_membership_status(
    context: AppContext, user: Profile, child_id: UUID | None
) -> MembershipStatus:
    today = to_local_date(context.clock.now())
    async with context.database.read() as session:
        holder = await get_beneficiary(session, user, child_id)
        memberships = await list_memberships(session, holder.id)
        savings = select(func.sum(Ride.member_discount_cents)).where(
            Ride.rider_id == holder.id, Ride.state == RideState.COMPLETED
        )
        saved_cents = (await session.exec(savings)).one() or 0
    unexpired = [
        MembershipResponse.model_validate(membership)
        for membership in memberships
        if membership.ends >= today and not membership.revoked_at
    ]
    active = next((item for item in unexpired if item.starts <= today), None)
    return MembershipStatus(
        holder_first_name=holder.first_name,
        active=active,
        upcoming=next((item for item in unexpired if item.starts > today), None),
        remaining_day_count=(active.ends - today).days if active else None,
        gift_status=next((item.gift_status for item in memberships if item.gift_status), None),
        saved_cents=saved_cents,
    )


def get_paid_period(payment: Payment, plan: Plan) -> PlanPeriod:
    period = get_plan_period(plan, to_local_date(payment.created_at))
    if period is None:
        raise PlanUnavailableError
    return period


async def check_period_is_free(session: AsyncSession, user_id: UUID, period: PlanPeriod) -> None:
    for membership in await list_memberships(session, user_id):
        is_overlapping = membership.starts <= period.ends and period.starts <= membership.ends
        if is_overlapping and not membership.revoked_at:
            raise MembershipActiveError


async def create_membership(
    context: AppContext, user: Profile, request: MembershipRequest
) -> MembershipResponse:
    """Verify that `request.payment_id` is the user's unused payment for this plan and holder."""
    async with context.database.begin() as session:
        holder = await get_beneficiary(session, user, request.child_id)
        payment = await lock_payment(session, request.payment_id)
        if not (
            payment
            and payment.user_id == user.id
            and payment.beneficiary_id == holder.id
            and payment.plan is request.plan
            and payment.state is PaymentState.CAPTURED
        ):
            raise InvalidPaymentError
        if not payment.awaits_membership:
            raise PaymentAlreadyUsedError
        membership = await redeem_payment(session, payment, context.clock.now())
    return MembershipResponse.model_validate(membership)


async def redeem_payment(session: AsyncSession, payment: Payment, now: datetime) -> Membership:
    """Turn the locked plan `payment` into a membership. It changes nothing if it refuses."""
    holder = (await lock_profiles(session, payment.beneficiary_id))[payment.beneficiary_id]
    if holder.deleted_at:
        raise PlanUnavailableError
    plan = await session.get_one(Plan, payment.plan)
    period = get_paid_period(payment, plan)
    await check_period_is_free(session, holder.id, period)
    has_gift = any(item.gift_status for item in await list_memberships(session, holder.id))
    membership = Membership(
        user_id=holder.id,
        plan=plan.code,
        starts=period.starts,
        ends=period.ends,
        discount_pct=plan.discount_pct,
        gift_status=None if has_gift else GiftStatus.PENDING,
        payment_id=payment.id,
        created_at=now,
    )
    session.add(membership)
    payment.awaits_membership = False
    await issue_membership_receipt(session, membership, payment, now)
    publish_membership_changed(session, holder)
    return membership


async def redeem_unclaimed_payments(context: AppContext) -> None:
    """Finish the purchases whose app stopped after paying. Refund those that no longer apply."""
    statement = select(Payment.id).where(
        col(Payment.awaits_membership),
        Payment.state == PaymentState.CAPTURED,
        Payment.created_at <= context.clock.now() - REDEMPTION_DELAY,
    )
    async with context.database.read() as session:
        payment_ids = (await session.exec(statement)).all()
    await process_rows(context, payment_ids, redeem_unclaimed_payment)


async def redeem_unclaimed_payment(context: AppContext, payment_id: UUID) -> None:
    now = context.clock.now()
    async with context.database.begin() as session:
        payment = await lock_payment(session, payment_id)
        if not (payment and payment.awaits_membership):
            return
        try:
            await redeem_payment(session, payment, now)
        except (PlanUnavailableError, MembershipActiveError):
            payment.awaits_membership = False
            await settle_payment(session, payment, 0, now)


async def revoke_membership(session: AsyncSession, payment: Payment, now: datetime) -> None:
    """End the membership that `payment` bought. An unsent gift folder is no longer due."""
    statement = select(Membership).where(Membership.payment_id == payment.id).with_for_update()
    membership = (await session.exec(statement)).one()
    membership.revoked_at = now
    if membership.gift_status is GiftStatus.PENDING:
        membership.gift_status = None
    publish_membership_changed(session, await session.get_one(Profile, membership.user_id))


def publish_membership_changed(session: AsyncSession, holder: Profile) -> None:
    publish_live_event(
        session,
        {"type": "membership_changed"},
        user_ids=[holder.id, holder.parent_id],
        to_operators=True,
    )
