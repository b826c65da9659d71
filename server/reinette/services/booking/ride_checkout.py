"""How a `requested` ride is paid and confirmed, or expires."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.ride_states import InvalidTransitionError
from reinette.errors.rides import PaymentExpiredError
from reinette.geo.area import Area
from reinette.models.accounts import Profile, Role
from reinette.models.payments import Payment, PaymentState
from reinette.models.rides import Ride, RideEventKind, RidePaymentStatus
from reinette.rules.ride_states import RideState
from reinette.schemas.payments import Payer
from reinette.services.area.area import get_area
from reinette.services.booking.shared_groups import form_group, rematch_ride
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.common.sweeps import process_rows
from reinette.services.fleet.trips import inherit_trip_assignment, lock_schedule
from reinette.services.money.payments import record_authorization, request_authorization
from reinette.services.money.ride_payments import (
    create_ride_payment,
    list_ride_payments,
    lock_ride_payment,
)
from reinette.services.rides.ride_access import lock_ride, lock_visible_ride
from reinette.services.rides.ride_ending import end_ride
from reinette.services.rides.ride_events import record_ride_event, transition_ride

PAYMENT_LIMIT = RateLimit("ride_payments_per_user", max_requests=20, window=timedelta(minutes=10))


async def start_ride_payment(
    context: AppContext,
    session: AsyncSession,
    user: Profile,
    ride: Ride,
    payer: Payer,
    idempotency_key: str,
) -> Payment:
    """Charge the private price to `user`, or to the rider if `user` is an operator."""
    is_operator = user.role is Role.OPERATOR
    ride.payment_status = RidePaymentStatus.PENDING
    return await create_ride_payment(
        context,
        session,
        ride,
        account=await session.get_one(Profile, ride.rider_id) if is_operator else user,
        payer=payer,
        amount_cents=ride.price_cents,
        idempotency_key=idempotency_key,
    )


async def apply_payment_outcome(
    session: AsyncSession, area: Area, ride: Ride, payment: Payment, now: datetime
) -> None:
    """Apply the state of `payment` to the locked `ride`. A shared ride needs the schedule lock."""
    if ride.state is not RideState.REQUESTED or ride.payment_id != str(payment.id):
        return
    if payment.is_approved:
        await confirm_ride(session, area, ride, now)
    elif (
        payment.state is PaymentState.DECLINED and ride.payment_status is RidePaymentStatus.PENDING
    ):
        ride.payment_status = RidePaymentStatus.DECLINED
        await record_ride_event(
            session, ride, RideEventKind.PAYMENT_FAILED, actor_id=None, occurred_at=now
        )


async def confirm_ride(session: AsyncSession, area: Area, ride: Ride, now: datetime) -> None:
    ride.payment_status, ride.payment_due_at = RidePaymentStatus.PAID, None
    await transition_ride(session, ride, RideState.CONFIRMED, actor_id=None, occurred_at=now)
    if ride.shared:
        await form_group(session, ride, now)
        await inherit_trip_assignment(session, ride, now)
        # A partner may have paid since this ride was booked.
        await rematch_ride(session, area.routing, ride, now)


async def finish_payment(
    context: AppContext, area: Area, ride: Ride, payment: Payment | None
) -> Ride:
    """Authorise a pending card payment, and return the ride with the outcome applied."""
    result = await request_authorization(context, payment) if payment else None
    if payment is None or result is None:
        return ride
    async with context.database.begin() as session:
        if ride.shared:
            await lock_schedule(session)
        now = context.clock.now()
        ride = await lock_ride(session, ride.id)
        payment = await record_authorization(session, payment.id, result, now)
        await apply_payment_outcome(session, area, ride, payment, now)
    return ride


async def pay_ride(
    context: AppContext, user: Profile, ride_id: UUID, payer: Payer, idempotency_key: str
) -> Ride:
    """Pay another way. The new payment replaces the earlier one and keeps its deadline."""
    await enforce_rate_limit(context, PAYMENT_LIMIT, user.id)
    area = await get_area(context)
    async with context.database.begin() as session:
        await lock_schedule(session)
        now = context.clock.now()
        ride = await lock_visible_ride(session, user, ride_id)
        payments = await list_ride_payments(session, ride.id)
        payment = next((item for item in payments if item.idempotency_key == idempotency_key), None)
        if payment is None:
            check_payable(ride, now)
            payment = await start_ride_payment(context, session, user, ride, payer, idempotency_key)
        await apply_payment_outcome(session, area, ride, payment, now)
    return await finish_payment(context, area, ride, payment)


def check_payable(ride: Ride, now: datetime) -> None:
    if ride.payment_status is RidePaymentStatus.PAID:
        raise InvalidTransitionError(state=ride.state)
    if ride.payment_due_at is None or ride.payment_due_at <= now:
        raise PaymentExpiredError


async def resolve_unpaid_rides(context: AppContext) -> None:
    """Apply reconciled payment outcomes, and cancel the rides whose payment window has closed."""
    is_unpaid = col(Ride.payment_due_at).is_not(None)
    needs_update = (col(Ride.payment_status) == RidePaymentStatus.PENDING) | (
        col(Ride.payment_due_at) <= context.clock.now()
    )
    async with context.database.read() as session:
        ride_ids = (await session.exec(select(Ride.id).where(is_unpaid, needs_update))).all()
    await process_rows(context, ride_ids, resolve_unpaid_ride)


async def resolve_unpaid_ride(context: AppContext, ride_id: UUID) -> None:
    area = await get_area(context)
    async with context.database.begin() as session:
        await lock_schedule(session)
        now = context.clock.now()
        ride = await lock_ride(session, ride_id)
        if payment := await lock_ride_payment(session, ride):
            await apply_payment_outcome(session, area, ride, payment, now)
        if ride.payment_due_at and ride.payment_due_at <= now:
            await end_ride(session, area, ride, RideState.CANCELLED, actor_id=None, occurred_at=now)
