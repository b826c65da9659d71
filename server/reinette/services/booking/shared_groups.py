"""Formation and dissolution of shared groups, and the fallback to a private ride.

A group is the paid rides of one trip. An unpaid ride holds its seats there, but gives nobody the
discount. Callers of the functions that take a session hold the schedule lock.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from reinette.context import AppContext
from reinette.models.rides import Ride, RideEventKind
from reinette.rules.matching import FALLBACK_LEAD_TIME, calculate_fallback_time
from reinette.rules.pricing import Price, apply_shared_discount
from reinette.rules.ride_states import RideState
from reinette.rules.trip_plans import Routing
from reinette.services.booking.matches import (
    MatchQuery,
    find_matches,
    has_child_with_sharing_off,
    is_paid,
)
from reinette.services.common.sweeps import process_rows
from reinette.services.fleet.slots import create_ride_request
from reinette.services.fleet.trips import lock_schedule, lock_trip_rides, reserve_slot
from reinette.services.rides.ride_access import lock_ride
from reinette.services.rides.ride_events import record_ride_event

REMATCHABLE_STATES = (RideState.CONFIRMED, RideState.ASSIGNED)


def set_group(ride: Ride, group_id: UUID | None) -> None:
    """Set the group of `ride`, and the price that follows from it."""
    private_price = Price(ride.base_cents, ride.member_discount_cents)
    price = apply_shared_discount(private_price) if group_id else private_price
    ride.shared_group_id = group_id
    ride.shared_discount_cents = price.shared_discount_cents
    ride.discount_cents = price.base_cents - price.total_cents
    ride.price_cents = price.total_cents


async def lock_members(session: AsyncSession, ride: Ride) -> list[Ride]:
    """Return the open rides on the trip of `ride`, paid or not."""
    assert ride.trip_id, "a booked ride has a trip_id"
    return await lock_trip_rides(session, ride.trip_id)


async def form_group(session: AsyncSession, ride: Ride, now: datetime) -> None:
    """Give the shared discount to the paid rides on the trip of `ride`, if there are several."""
    paid_members = [member for member in await lock_members(session, ride) if is_paid(member)]
    if len(paid_members) < 2:
        return
    for member in paid_members:
        if member.shared_group_id is None:
            set_group(member, ride.trip_id)
            await record_ride_event(
                session, member, RideEventKind.GROUP_FORMED, actor_id=None, occurred_at=now
            )


async def rematch_ride(session: AsyncSession, routing: Routing, ride: Ride, now: datetime) -> None:
    """Move a shared `ride` that has a trip to itself into a matching one, if any."""
    if ride.state not in REMATCHABLE_STATES or len(await lock_members(session, ride)) > 1:
        return
    if await has_child_with_sharing_off(session, [ride]):
        return
    query = MatchQuery(
        ride.rider_id, ride.service, create_ride_request(ride), leaving_trip_id=ride.trip_id
    )
    if matches := await find_matches(session, routing, query, now, max_count=1):
        await reserve_slot(session, matches[0].slot, ride, now)
        await form_group(session, ride, now)


async def leave_group(session: AsyncSession, routing: Routing, ride: Ride, now: datetime) -> None:
    """Update the partners of the cancelled `ride`.

    A partner who is left alone before their cutoff loses the discount and is matched again.
    """
    paid_members = [member for member in await lock_members(session, ride) if is_paid(member)]
    if len(paid_members) != 1:
        return
    partner = paid_members[0]
    if now >= calculate_fallback_time(partner.scheduled_at):
        return
    if partner.shared_group_id:
        set_group(partner, None)
        await record_ride_event(
            session, partner, RideEventKind.GROUP_DISSOLVED, actor_id=None, occurred_at=now
        )
    await rematch_ride(session, routing, partner, now)


def select_fallback_ride_ids(now: datetime) -> SelectOfScalar[UUID]:
    """A ride whose partner is still paying waits for the outcome, at most the payment window."""
    partner = aliased(Ride)
    unpaid_partners = select(partner.id).where(
        partner.trip_id == Ride.trip_id, partner.state == RideState.REQUESTED
    )
    return select(Ride.id).where(
        col(Ride.shared),
        col(Ride.ended_at).is_(None),
        col(Ride.shared_group_id).is_(None),
        Ride.scheduled_at <= now + FALLBACK_LEAD_TIME,
        # Also excludes a ride that is unpaid itself.
        ~unpaid_partners.exists(),
    )


async def apply_fallbacks(context: AppContext) -> None:
    """Make each shared ride private that has no partner at its cutoff."""
    async with context.database.read() as session:
        ride_ids = (await session.exec(select_fallback_ride_ids(context.clock.now()))).all()
    await process_rows(context, ride_ids, apply_fallback)


async def apply_fallback(context: AppContext, ride_id: UUID) -> None:
    now = context.clock.now()
    async with context.database.begin() as session:
        await lock_schedule(session)
        if (await session.exec(select_fallback_ride_ids(now).where(Ride.id == ride_id))).first():
            ride = await lock_ride(session, ride_id)
            ride.shared = False
            await record_ride_event(
                session, ride, RideEventKind.FALLBACK_APPLIED, actor_id=None, occurred_at=now
            )
