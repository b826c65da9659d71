"""Changes to trips, inside the transaction of the caller, who holds the schedule lock."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.geo.points import Point
from reinette.models.fleet import Trip, Vehicle
from reinette.models.rides import Ride
from reinette.rules.ride_states import OPEN_STATES, RideState
from reinette.rules.trip_plans import StopTimes, TripPlan, create_trip_plan
from reinette.services.common.live_events import publish_live_event
from reinette.services.fleet.slots import Slot, create_ride_request
from reinette.services.rides.ride_events import publish_ride_changed, transition_ride

# A frozen or unreachable worker would otherwise keep the lock, and stop all bookings. Waiters
# outlast it, and still answer within the app's 15 s request timeout.
MAX_LOCK_IDLE_TIME = "5s"
MAX_LOCK_WAIT = "10s"
LOCK_SCHEDULE_STATEMENT = text(f"""
    SELECT set_config('idle_in_transaction_session_timeout', '{MAX_LOCK_IDLE_TIME}', true),
        set_config('lock_timeout', '{MAX_LOCK_WAIT}', true),
        pg_advisory_xact_lock(hashtext('schedule'))
""")


async def lock_schedule(session: AsyncSession) -> None:
    """Serialise changes to trips until the transaction ends. Take it before any row lock."""
    connection = await session.connection()
    await connection.execute(LOCK_SCHEDULE_STATEMENT)


async def lock_trip_rides(session: AsyncSession, trip_id: UUID) -> list[Ride]:
    """Return the open rides of a trip, locked in id order."""
    statement = (
        select(Ride)
        .where(Ride.trip_id == trip_id, col(Ride.state).in_(OPEN_STATES))
        .order_by(col(Ride.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(await session.exec(statement))


def publish_fleet_changed(session: AsyncSession) -> None:
    publish_live_event(session, {"type": "fleet_changed"}, to_operators=True)


def get_trip_plan(trip: Trip) -> TripPlan:
    start, end = Point(trip.start_lat, trip.start_lng), Point(trip.end_lat, trip.end_lng)
    return TripPlan(trip.starts_at, trip.ends_at, start, end, trip.passengers, trip.ski_count)


def convert_to_trip_fields(plan: TripPlan) -> dict[str, Any]:
    return {
        "starts_at": plan.starts_at,
        "ends_at": plan.ends_at,
        "start_lat": plan.start.lat,
        "start_lng": plan.start.lng,
        "end_lat": plan.end.lat,
        "end_lng": plan.end.lng,
        "passengers": plan.passengers,
        "ski_count": plan.ski_count,
    }


def set_trip_plan(trip: Trip, plan: TripPlan) -> None:
    trip.sqlmodel_update(convert_to_trip_fields(plan))


def move_trip(trip: Trip, vehicle_id: UUID) -> None:
    """Reserve a vehicle that can serve `trip`."""
    trip.vehicle_id, trip.is_stranded = vehicle_id, False


def get_stop_times(ride: Ride) -> StopTimes:
    return StopTimes(ride.planned_pickup_at, ride.planned_dropoff_at)


def set_stop_times(session: AsyncSession, ride: Ride, stops: StopTimes) -> None:
    """Move the stops of an existing `ride`, and tell everyone who follows it."""
    if stops != get_stop_times(ride):
        ride.planned_pickup_at, ride.planned_dropoff_at = stops
        publish_ride_changed(session, ride)


async def reserve_slot(session: AsyncSession, slot: Slot, ride: Ride, now: datetime) -> None:
    """Put `ride` on the trip of `slot`. Add a new `ride` to the session only afterwards."""
    await release_ride_from_trip(session, ride, now)
    if slot.displacement:
        displaced_trip = await session.get_one(Trip, slot.displacement.trip_id)
        move_trip(displaced_trip, slot.displacement.target_vehicle_id)
    if slot.trip_id is None:
        trip = Trip(vehicle_id=slot.vehicle_id, **convert_to_trip_fields(slot.plan))
        session.add(trip)
    else:
        for partner in await lock_trip_rides(session, slot.trip_id):
            set_stop_times(session, partner, slot.partner_stops_by_ride_id[partner.id])
        trip = await session.get_one(Trip, slot.trip_id)
        move_trip(trip, slot.vehicle_id)
        set_trip_plan(trip, slot.plan)
    ride.trip_id = trip.id
    ride.planned_pickup_at, ride.planned_dropoff_at = slot.pickup_at, slot.dropoff_at
    if ride.state in (RideState.ASSIGNED, RideState.EN_ROUTE):
        await transition_ride(session, ride, RideState.CONFIRMED, actor_id=None, occurred_at=now)
    await inherit_trip_assignment(session, ride, now)


async def release_ride_from_trip(session: AsyncSession, ride: Ride, now: datetime) -> None:
    """Close the trip of `ride`, or shrink it to its other rides, whose times do not move."""
    if ride.trip_id is None:
        return
    trip = await session.get_one(Trip, ride.trip_id)
    partners = [item for item in await lock_trip_rides(session, trip.id) if item.id != ride.id]
    if partners:
        requests, stops = map(create_ride_request, partners), map(get_stop_times, partners)
        set_trip_plan(trip, create_trip_plan(list(requests), list(stops)))
    else:
        trip.closed_at = now
    if ride.state in (RideState.COMPLETED, RideState.NO_SHOW):
        await record_last_stop(session, trip, ride, now)


async def record_last_stop(session: AsyncSession, trip: Trip, ride: Ride, now: datetime) -> None:
    request = create_ride_request(ride)
    vehicle = await session.get_one(Vehicle, trip.vehicle_id)
    stop = request.dropoff if ride.state is RideState.COMPLETED else request.pickup
    vehicle.last_stop_lat, vehicle.last_stop_lng = stop
    vehicle.last_stop_at = ride.ended_at or now


async def assign_ride(
    session: AsyncSession, ride: Ride, vehicle: Vehicle, actor_id: UUID | None, now: datetime
) -> None:
    ride.vehicle_id, ride.driver_id = vehicle.id, vehicle.driver_id
    await transition_ride(session, ride, RideState.ASSIGNED, actor_id=actor_id, occurred_at=now)


async def inherit_trip_assignment(session: AsyncSession, ride: Ride, now: datetime) -> None:
    """Assign a confirmed `ride` whose trip is already assigned. The ride's row lock suffices."""
    if ride.state is not RideState.CONFIRMED:
        return
    statement = select(Vehicle).join(Trip).where(Trip.id == ride.trip_id)
    result = await session.exec(statement.where(col(Trip.assigned_at).is_not(None)))
    if vehicle := result.first():
        await assign_ride(session, ride, vehicle, None, now)


async def assign_trip(
    session: AsyncSession, trip: Trip, vehicle: Vehicle, *, actor_id: UUID | None, now: datetime
) -> None:
    """Give `trip` to the driver of `vehicle`. The caller has checked that it fits."""
    if trip.assigned_at:
        await unassign_trip(session, trip.id, actor_id=actor_id, now=now)
    rides = await lock_trip_rides(session, trip.id)
    move_trip(trip, vehicle.id)
    trip.assigned_at = now
    for ride in rides:
        if ride.state is RideState.CONFIRMED:
            await assign_ride(session, ride, vehicle, actor_id, now)


async def unassign_trip(
    session: AsyncSession,
    trip_id: UUID,
    *,
    actor_id: UUID | None,
    now: datetime,
    reason: str | None = None,
    is_declined: bool = False,
) -> None:
    """Return the trip's rides to `confirmed`. The vehicle stays reserved."""
    for ride in await lock_trip_rides(session, trip_id):
        if ride.vehicle_id:
            await transition_ride(
                session,
                ride,
                RideState.CONFIRMED,
                actor_id=actor_id,
                occurred_at=now,
                reason=reason,
            )
    trip = await session.get_one(Trip, trip_id)
    trip.assigned_at = None
    if is_declined:
        trip.declined_vehicle_ids = [*trip.declined_vehicle_ids, trip.vehicle_id]
