"""Open trips as operators see them."""

from collections import defaultdict
from collections.abc import Iterable
from math import ceil
from typing import Any
from uuid import UUID

from sqlalchemy import any_, bindparam, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from reinette.models.accounts import Profile
from reinette.models.fleet import Trip
from reinette.models.rides import Ride
from reinette.rules.assignment import AssignmentOption, BookedTrip
from reinette.rules.ride_states import OPEN_STATES, RideState
from reinette.rules.scheduling import ONE_MINUTE
from reinette.schemas.dispatch import TripRide, TripSummary, VehicleOption
from reinette.services.fleet.trips import get_trip_plan

# Columns instead of whole rides, because the board reads a few hundred of them.
TRIP_RIDES_STATEMENT: Select[*tuple[Any, ...]] = (
    Select(
        *(getattr(Ride, name) for name in TripRide.model_fields if name in Ride.model_fields),
        col(Ride.trip_id),
        col(Ride.parent_id).is_not(None).label("is_child"),
        col(Profile.name).label("rider_name"),
        col(Profile.phone).label("rider_phone"),
    )
    .join(Profile, col(Profile.id) == Ride.rider_id)
    .where(col(Ride.trip_id) == any_(bindparam("trip_ids")), col(Ride.state).in_(OPEN_STATES))
    .order_by(col(Ride.planned_pickup_at))
)


def select_open_trips() -> SelectOfScalar[Trip]:
    statement = select(Trip).where(col(Trip.closed_at).is_(None))
    return statement.order_by(col(Trip.starts_at), col(Trip.id))


def select_trips_to_assign() -> SelectOfScalar[Trip]:
    has_paid_ride = exists().where(
        col(Ride.trip_id) == Trip.id, col(Ride.state) == RideState.CONFIRMED
    )
    return select_open_trips().where(col(Trip.assigned_at).is_(None), has_paid_ride)


def convert_to_booked_trip(trip: Trip) -> BookedTrip:
    return BookedTrip(trip.id, get_trip_plan(trip), trip.vehicle_id, trip.declined_vehicle_ids)


async def summarize_trips(session: AsyncSession, trips: Iterable[Trip]) -> dict[UUID, TripSummary]:
    """Return the summaries by trip id, without any trip that has closed since it was read."""
    trips_by_id = {trip.id: trip for trip in trips}
    rows: Any = await session.exec(TRIP_RIDES_STATEMENT, params={"trip_ids": list(trips_by_id)})
    rides_by_trip_id = defaultdict(list)
    for row in rows:
        rides_by_trip_id[row.trip_id].append(TripRide.model_validate(row._asdict()))
    return {
        trip.id: create_trip_summary(trip, rides_by_trip_id[trip.id])
        for trip in trips_by_id.values()
        if trip.id in rides_by_trip_id
    }


def create_trip_summary(trip: Trip, rides: list[TripRide]) -> TripSummary:
    return TripSummary(
        id=trip.id,
        vehicle_id=trip.vehicle_id,
        starts_at=trip.starts_at,
        ends_at=trip.ends_at,
        start_label=rides[0].pickup_label,
        end_label=max(rides, key=lambda ride: ride.planned_dropoff_at).dropoff_label,
        service=rides[0].service,
        passengers=trip.passengers,
        ski_count=trip.ski_count,
        is_assigned=trip.assigned_at is not None,
        is_declined=bool(trip.declined_vehicle_ids),
        rides=rides,
    )


def has_passengers_on_board(trip: TripSummary) -> bool:
    return any(ride.state is RideState.PICKED_UP for ride in trip.rides)


def get_delay_min(option: AssignmentOption) -> int | None:
    return None if option.delay is None else ceil(option.delay / ONE_MINUTE)


def describe_option(option: AssignmentOption, trip: Trip, vehicle_name: str) -> VehicleOption:
    return VehicleOption(
        vehicle_id=option.vehicle_id,
        vehicle_name=vehicle_name,
        conflict=option.conflict,
        delay_min=get_delay_min(option),
        approach_m=round(option.approach_m),
        has_declined=option.vehicle_id in trip.declined_vehicle_ids,
    )
