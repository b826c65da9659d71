"""What a rider may know of the vehicle: its position and its ETA."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.geo.area import Area
from reinette.geo.points import Point
from reinette.models.accounts import Profile
from reinette.models.rides import Ride
from reinette.models.tracking import LatestVehiclePosition
from reinette.rules.ride_states import TRACKED_STATES
from reinette.rules.tracking import TrackedRide, estimate_arrivals, list_trip_ids
from reinette.schemas.tracking import RidePositionResponse, VehicleLocation
from reinette.services.area.area import get_area
from reinette.services.rides.ride_access import get_visible_ride

# Built once and limited to columns, because it runs for every position.
TRACKED_RIDES_STATEMENT = select(
    col(Ride.id),
    col(Ride.trip_id),
    col(Ride.state),
    col(Ride.rider_id),
    col(Ride.parent_id),
    col(Ride.pickup_lat),
    col(Ride.pickup_lng),
    col(Ride.dropoff_lat),
    col(Ride.dropoff_lng),
    col(Ride.planned_pickup_at),
    col(Ride.planned_dropoff_at),
).where(
    col(Ride.driver_id) == bindparam("driver_id"),
    col(Ride.vehicle_id) == bindparam("vehicle_id"),
    col(Ride.ended_at).is_(None),
)


async def list_tracked_rides(
    session: AsyncSession, driver_id: UUID | None, vehicle_id: UUID | None
) -> Sequence[Any]:
    """Return the open rides of the driver in the vehicle, as rows that satisfy `TrackedRide`."""
    connection = await session.connection()
    parameters = {"driver_id": driver_id, "vehicle_id": vehicle_id}
    return (await connection.execute(TRACKED_RIDES_STATEMENT, parameters)).all()


def calculate_position_age_s(recorded_at: datetime, now: datetime) -> int:
    return max(0, int((now - recorded_at).total_seconds()))


def build_ride_positions(
    area: Area,
    rides: Sequence[TrackedRide],
    location: VehicleLocation,
    location_trip_id: UUID | None,
    now: datetime,
) -> dict[UUID, RidePositionResponse]:
    """Return, by ride id, what its rider may see of `location`.

    A location recorded for a trip that has ended yields nothing: it is another rider's address.
    """
    trip_ids = list_trip_ids(rides)
    if location_trip_id not in trip_ids:
        return {}
    arrivals = estimate_arrivals(
        Point(location.lat, location.lng),
        rides,
        now,
        lambda origin, destination: area.routing.get_leg(origin, destination).duration_s,
    )
    ride_positions = {}
    for ride in rides:
        is_visible = ride.trip_id == location_trip_id == trip_ids[0]
        arrives_at = arrivals.get(ride.id)
        if is_visible or arrives_at:
            ride_positions[ride.id] = RidePositionResponse(
                ride_id=ride.id,
                position=location if is_visible else None,
                position_age_s=calculate_position_age_s(location.recorded_at, now),
                eta_s=round((arrives_at - now).total_seconds()) if arrives_at else None,
                is_serving_other_trip=ride.trip_id != trip_ids[0],
            )
    return ride_positions


async def get_ride_position(
    context: AppContext, user: Profile, ride_id: UUID
) -> RidePositionResponse:
    area = await get_area(context)
    no_position = RidePositionResponse(ride_id=ride_id)
    async with context.database.read() as session:
        ride = await get_visible_ride(session, user, ride_id)
        if ride.state not in TRACKED_STATES:
            return no_position
        latest = await session.get(LatestVehiclePosition, ride.vehicle_id)
        if latest is None:
            return no_position
        rides = await list_tracked_rides(session, ride.driver_id, ride.vehicle_id)
    location = VehicleLocation.model_validate(latest)
    ride_positions = build_ride_positions(
        area, rides, location, latest.trip_id, context.clock.now()
    )
    return ride_positions.get(ride_id, no_position)
