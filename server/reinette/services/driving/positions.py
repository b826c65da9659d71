"""Storage, publication and retention of the positions that drivers send."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.errors.driver import PositionInFutureError
from reinette.geo.area import Area
from reinette.models.fleet import Vehicle
from reinette.models.tracking import LatestVehiclePosition, VehiclePosition
from reinette.rules.tracking import list_trip_ids
from reinette.schemas.tracking import (
    PositionRequest,
    PositionResponse,
    QueuedPosition,
    VehicleLocation,
)
from reinette.services.area.area import get_area
from reinette.services.common.live_events import publish_live_event
from reinette.services.driving.ride_tracking import (
    build_ride_positions,
    calculate_position_age_s,
    list_tracked_rides,
)

MAX_CLOCK_SKEW = timedelta(seconds=30)
RETENTION_PERIOD = timedelta(days=30)

# One round trip for both tables. Returns a row only if the position is the vehicle's newest.
STORE_POSITION_STATEMENT = text("""
    WITH history AS (
        INSERT INTO vehicle_position (vehicle_id, recorded_at, lat, lng, heading)
        VALUES (:vehicle_id, :recorded_at, :lat, :lng, :heading)
        ON CONFLICT DO NOTHING
    )
    INSERT INTO latest_vehicle_position (vehicle_id, recorded_at, lat, lng, heading, trip_id)
    VALUES (:vehicle_id, :recorded_at, :lat, :lng, :heading, :trip_id)
    ON CONFLICT (vehicle_id) DO UPDATE
    SET (recorded_at, lat, lng, heading, trip_id) =
        (excluded.recorded_at, excluded.lat, excluded.lng, excluded.heading, excluded.trip_id)
    WHERE latest_vehicle_position.recorded_at <= excluded.recorded_at
    RETURNING vehicle_id
""")


async def record_position(
    context: AppContext, driver_id: UUID, vehicle_id: UUID, request: PositionRequest
) -> PositionResponse:
    now = context.clock.now()
    location = VehicleLocation(
        lat=request.lat,
        lng=request.lng,
        heading=request.heading,
        recorded_at=request.recorded_at or now,
    )
    queued_times = [position.recorded_at for position in request.queued_positions]
    if max([location.recorded_at, *queued_times]) > now + MAX_CLOCK_SKEW:
        raise PositionInFutureError

    area = await get_area(context)
    async with context.database.begin() as session:
        rides = await list_tracked_rides(session, driver_id, vehicle_id)
        if not rides:
            await check_vehicle_driver(session, vehicle_id, driver_id)
        if request.queued_positions:
            await store_queued_positions(session, vehicle_id, request.queued_positions)
        trip_id = request.trip_id or next(iter(list_trip_ids(rides)), None)
        if await store_position(session, vehicle_id, trip_id, location):
            publish_to_operators(session, vehicle_id, location, now)
            publish_to_riders(session, area, rides, location, trip_id, now)
    return PositionResponse(is_tracking_needed=any(ride.trip_id == trip_id for ride in rides))


async def check_vehicle_driver(session: AsyncSession, vehicle_id: UUID, driver_id: UUID) -> None:
    statement = select(Vehicle.id).where(Vehicle.id == vehicle_id, Vehicle.driver_id == driver_id)
    if (await session.exec(statement)).first() is None:
        raise NotFoundError


async def store_queued_positions(
    session: AsyncSession, vehicle_id: UUID, positions: list[QueuedPosition]
) -> None:
    rows = [{"vehicle_id": vehicle_id, **position.model_dump()} for position in positions]
    await session.exec(insert(VehiclePosition).values(rows).on_conflict_do_nothing())


async def store_position(
    session: AsyncSession, vehicle_id: UUID, trip_id: UUID | None, location: VehicleLocation
) -> bool:
    """Store `location`, and return whether it is the newest of the vehicle."""
    connection = await session.connection()
    parameters = {"vehicle_id": vehicle_id, "trip_id": trip_id, **location.model_dump()}
    return (await connection.execute(STORE_POSITION_STATEMENT, parameters)).first() is not None


def publish_to_operators(
    session: AsyncSession, vehicle_id: UUID, location: VehicleLocation, now: datetime
) -> None:
    event = {
        "type": "position",
        "vehicle_id": vehicle_id,
        "position_age_s": calculate_position_age_s(location.recorded_at, now),
        **location.model_dump(),
    }
    publish_live_event(session, event, to_operators=True)


def publish_to_riders(
    session: AsyncSession,
    area: Area,
    rides: Sequence[Any],
    location: VehicleLocation,
    trip_id: UUID | None,
    now: datetime,
) -> None:
    ride_positions = build_ride_positions(area, rides, location, trip_id, now)
    for ride in rides:
        if ride_position := ride_positions.get(ride.id):
            event = {"type": "position", **ride_position.model_dump()}
            publish_live_event(session, event, user_ids=[ride.rider_id, ride.parent_id])


async def delete_expired_positions(context: AppContext) -> None:
    cutoff = context.clock.now() - RETENTION_PERIOD
    async with context.database.begin() as session:
        await session.exec(delete(VehiclePosition).where(col(VehiclePosition.recorded_at) < cutoff))
        await session.exec(
            delete(LatestVehiclePosition).where(col(LatestVehiclePosition.recorded_at) < cutoff)
        )
