"""What happens to a vehicle's booked trips when an operator edits it."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.fleet import PassengersOnBoardError
from reinette.models.fleet import Trip, Vehicle
from reinette.rules import scheduling
from reinette.rules.assignment import evaluate_reserved_vehicle
from reinette.rules.ride_states import RideState
from reinette.rules.trip_plans import Routing
from reinette.schemas.fleet import AffectedTrip
from reinette.services.fleet import trips
from reinette.services.fleet.assignments import load_schedules_for_trips
from reinette.services.fleet.trip_summaries import (
    convert_to_booked_trip,
    has_passengers_on_board,
    select_open_trips,
    summarize_trips,
)


async def move_affected_trips(
    session: AsyncSession, routing: Routing, vehicle: Vehicle, actor_id: UUID, now: datetime
) -> list[AffectedTrip]:
    """Move each trip that the edited `vehicle` cannot serve to another one, or mark it stranded.

    The result leaves out trips that were already stranded, and trips with passengers on board.
    """
    open_trips = list(await session.exec(select_open_trips().where(Trip.vehicle_id == vehicle.id)))
    summaries = await summarize_trips(session, open_trips)
    schedules = await load_schedules_for_trips(session, routing, open_trips, now)
    affected_trips = []
    for trip in open_trips:
        booked_trip = convert_to_booked_trip(trip)
        was_stranded = trip.is_stranded
        option = evaluate_reserved_vehicle(routing, schedules, booked_trip)
        trip.is_stranded = not option.keeps_reservation
        if was_stranded or not trip.is_stranded or has_passengers_on_board(summaries[trip.id]):
            continue
        candidates = [
            item for item in schedules if item.vehicle_id not in trip.declined_vehicle_ids
        ]
        schedule = scheduling.choose_vehicle(routing, candidates, booked_trip.plan)
        replacement = await session.get_one(Vehicle, schedule.vehicle_id) if schedule else None
        await transfer_trip(session, trip, replacement, actor_id, now)
        if schedule:
            schedules[schedules.index(schedule)] = scheduling.add_trip(
                schedule, booked_trip.plan, trip.id
            )
        name = replacement.name if replacement else None
        affected_trips.append(
            AffectedTrip(**dict(summaries[trip.id]), replacement_vehicle_name=name)
        )
    return affected_trips


async def transfer_trip(
    session: AsyncSession, trip: Trip, replacement: Vehicle | None, actor_id: UUID, now: datetime
) -> None:
    """An assigned trip stays assigned if it has a replacement, and returns to Dispatch if not."""
    if replacement and trip.assigned_at:
        await trips.assign_trip(session, trip, replacement, actor_id=actor_id, now=now)
    elif replacement:
        trips.move_trip(trip, replacement.id)
    elif trip.assigned_at:
        await trips.unassign_trip(session, trip.id, actor_id=actor_id, now=now)


async def hand_over_trips(
    session: AsyncSession, vehicle: Vehicle, actor_id: UUID, now: datetime
) -> None:
    """Give the assigned trips of `vehicle` to its new driver."""
    statement = select_open_trips().where(
        Trip.vehicle_id == vehicle.id, col(Trip.assigned_at).is_not(None)
    )
    for trip in list(await session.exec(statement)):
        rides = await trips.lock_trip_rides(session, trip.id)
        if any(ride.state is RideState.PICKED_UP for ride in rides):
            raise PassengersOnBoardError
        await trips.assign_trip(session, trip, vehicle, actor_id=actor_id, now=now)
