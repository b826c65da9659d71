"""The trips assigned to a driver, with their ordered stops."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.geo.area import Area
from reinette.models.accounts import Profile
from reinette.models.fleet import Vehicle
from reinette.models.rides import Ride
from reinette.rules.tracking import Stop, StopKind, list_stops, list_trip_ids
from reinette.schemas.driver import (
    DriverRide,
    DriverStop,
    DriverTrip,
    DriverTripsResponse,
    DriverVehicle,
    EndedDriverRide,
)
from reinette.services.area.area import get_area

ENDED_RIDES_PERIOD = timedelta(hours=24)
MAX_TRIP_COUNT = 100
# Enough to keep drawing routes through a long gap in coverage.
ROUTED_TRIP_COUNT = 3

RideRow = tuple[Ride, Profile, str | None]


async def list_driver_trips(context: AppContext, driver_id: UUID) -> DriverTripsResponse:
    area = await get_area(context)
    async with context.database.read() as session:
        vehicles = await session.exec(select(Vehicle).where(Vehicle.driver_id == driver_id))
        vehicle = vehicles.first()
        rows = await list_ride_rows(session, driver_id, context.clock.now() - ENDED_RIDES_PERIOD)

    open_rows = [row for row in rows if row[0].ended_at is None]
    trip_ids = list_trip_ids(ride for ride, _, _ in open_rows)[:MAX_TRIP_COUNT]
    return DriverTripsResponse(
        vehicle=DriverVehicle.model_validate(vehicle) if vehicle else None,
        trips=[
            build_trip(
                area,
                [row for row in open_rows if row[0].trip_id == trip_id],
                has_route_line=index < ROUTED_TRIP_COUNT,
            )
            for index, trip_id in enumerate(trip_ids)
        ],
        ended_rides=[
            EndedDriverRide(**ride.model_dump(), rider_first_name=rider.first_name)
            for ride, rider, _ in rows
            if ride.ended_at
        ],
    )


async def list_ride_rows(
    session: AsyncSession, driver_id: UUID, ended_after: datetime
) -> Sequence[RideRow]:
    """Return each open or recently ended ride with its rider and the phone number to call."""
    parent = aliased(Profile)
    statement = (
        select(Ride, Profile, func.coalesce(Profile.phone, parent.phone))
        .join(Profile, col(Profile.id) == Ride.rider_id)
        .outerjoin(parent, col(parent.id) == Ride.parent_id)
        .where(
            Ride.driver_id == driver_id,
            or_(col(Ride.ended_at).is_(None), col(Ride.ended_at) > ended_after),
        )
        .order_by(col(Ride.ended_at).desc(), col(Ride.planned_pickup_at), col(Ride.created_at))
    )
    return (await session.exec(statement)).all()


def build_trip(area: Area, rows: list[RideRow], *, has_route_line: bool) -> DriverTrip:
    rides_by_id = {ride.id: ride for ride, _, _ in rows}
    stops = list_stops(list(rides_by_id.values()))
    first_ride = rows[0][0]
    return DriverTrip(
        id=first_ride.trip_id,
        vehicle_id=first_ride.vehicle_id,
        rides=[
            DriverRide(**ride.model_dump(), rider_first_name=rider.first_name, phone=phone)
            for ride, rider, phone in rows
        ],
        stops=[build_stop(stop, rides_by_id[stop.ride.id]) for stop in stops],
        route_line=build_route_line(area, stops) if has_route_line else [],
    )


def build_stop(stop: Stop, ride: Ride) -> DriverStop:
    is_pickup = stop.kind is StopKind.PICKUP
    return DriverStop(
        ride_id=ride.id,
        kind=stop.kind,
        label=ride.pickup_label if is_pickup else ride.dropoff_label,
        commune=ride.pickup_commune if is_pickup else ride.dropoff_commune,
        lat=stop.point.lat,
        lng=stop.point.lng,
        planned_at=stop.planned_at,
    )


def build_route_line(area: Area, stops: list[Stop]) -> list[tuple[float, float]]:
    return [
        (point.lng, point.lat)
        for origin, destination in pairwise(stops)
        for point in area.routing.get_line(origin.point, destination.point)
    ]
