"""The end of a ride, its cancellation, and its completion by an operator."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.ride_states import InvalidTransitionError
from reinette.errors.rides import FeeChangedError
from reinette.geo.area import Area
from reinette.models.accounts import Profile
from reinette.models.rides import Ride
from reinette.rules.cancellation import calculate_cancellation_fee
from reinette.rules.ride_states import RideState
from reinette.services.area.area import get_area
from reinette.services.booking.shared_groups import leave_group
from reinette.services.common.audit import record_audit_entry
from reinette.services.fleet.trips import lock_schedule, release_ride_from_trip
from reinette.services.money.ride_payments import settle_ride
from reinette.services.rides.ride_access import lock_visible_ride
from reinette.services.rides.ride_events import transition_ride


async def end_ride(
    session: AsyncSession,
    area: Area,
    ride: Ride,
    final_state: RideState,
    *,
    actor_id: UUID | None,
    occurred_at: datetime,
    reason: str | None = None,
    fee_cents: int = 0,
    received_at: datetime | None = None,
) -> None:
    """Move `ride` to `final_state`, free its seats and settle its payment.

    A completed ride costs its price, any other `fee_cents`. The caller holds the schedule lock
    and the ride's row lock. `received_at` dates the receipt of an event that was reported late,
    so that receipt numbers stay in date order.
    """
    ride.fee_cents, ride.payment_due_at = fee_cents, None
    await transition_ride(
        session, ride, final_state, actor_id=actor_id, occurred_at=occurred_at, reason=reason
    )
    await release_ride_from_trip(session, ride, occurred_at)
    if ride.shared and final_state is RideState.CANCELLED:
        await leave_group(session, area.routing, ride, occurred_at)
    final_cents = ride.price_cents if final_state is RideState.COMPLETED else fee_cents
    await settle_ride(session, ride, final_cents, received_at or occurred_at)


async def cancel_ride(
    context: AppContext, user: Profile, ride_id: UUID, expected_fee_cents: int
) -> Ride:
    area = await get_area(context)
    async with context.database.begin() as session:
        await lock_schedule(session)
        ride = await lock_visible_ride(session, user, ride_id)
        if ride.state is RideState.CANCELLED:
            return ride
        fee_cents = calculate_cancellation_fee(ride.state, ride.price_cents)
        if fee_cents is None:
            raise InvalidTransitionError(state=ride.state)
        if fee_cents > expected_fee_cents:
            raise FeeChangedError(fee_cents=fee_cents)
        await end_ride(
            session,
            area,
            ride,
            RideState.CANCELLED,
            actor_id=user.id,
            occurred_at=context.clock.now(),
            fee_cents=fee_cents,
        )
    return ride


async def cancel_ride_as_operator(
    context: AppContext, operator: Profile, ride_id: UUID, reason: str
) -> Ride:
    """Cancel an open ride in any state, with a full refund."""
    area = await get_area(context)
    async with context.database.begin() as session:
        await lock_schedule(session)
        ride = await lock_visible_ride(session, operator, ride_id)
        if ride.state is RideState.CANCELLED:
            return ride
        now = context.clock.now()
        await end_ride(
            session,
            area,
            ride,
            RideState.CANCELLED,
            actor_id=operator.id,
            occurred_at=now,
            reason=reason,
        )
        record_audit_entry(session, operator, "ride.cancelled", ride.reference, now, reason=reason)
    return ride


async def complete_ride_as_operator(context: AppContext, operator: Profile, ride_id: UUID) -> Ride:
    """Record the drop-off of a `picked_up` ride whose driver cannot report it."""
    area = await get_area(context)
    async with context.database.begin() as session:
        await lock_schedule(session)
        ride = await lock_visible_ride(session, operator, ride_id)
        if ride.state is RideState.COMPLETED:
            return ride
        now = context.clock.now()
        await end_ride(
            session, area, ride, RideState.COMPLETED, actor_id=operator.id, occurred_at=now
        )
        record_audit_entry(session, operator, "ride.completed", ride.reference, now)
    return ride
