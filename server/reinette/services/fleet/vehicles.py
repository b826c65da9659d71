"""Operators' management of vehicles."""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import InvalidRequestError, NotFoundError
from reinette.errors.fleet import DriverHasVehicleError, PlateInUseError, RidesAffectedError
from reinette.geo.points import Point
from reinette.models.accounts import Profile
from reinette.models.fleet import Vehicle, VehicleTimeOff
from reinette.rules.service_hours import WeeklyShift
from reinette.schemas.fleet import VehicleRequest, VehicleResponse, VehicleUpdate
from reinette.services.area.area import get_area
from reinette.services.common.audit import record_audit_entry
from reinette.services.fleet.drivers import find_vehicle_name, get_driver
from reinette.services.fleet.trips import lock_schedule, publish_fleet_changed
from reinette.services.fleet.vehicle_changes import hand_over_trips, move_affected_trips

# "Van 2" before "Van 10".
VEHICLE_ORDER = (func.length(Vehicle.name), col(Vehicle.name))


async def load_vehicles(
    session: AsyncSession, now: datetime, vehicle_id: UUID | None = None
) -> list[VehicleResponse]:
    time_off_statement = select(VehicleTimeOff).where(VehicleTimeOff.ends_at > now)
    time_off_by_vehicle_id = defaultdict(list)
    for time_off in await session.exec(time_off_statement.order_by(col(VehicleTimeOff.starts_at))):
        time_off_by_vehicle_id[time_off.vehicle_id].append(time_off)
    statement = (
        select(Vehicle, Profile.name)
        .outerjoin(Profile, col(Profile.id) == Vehicle.driver_id)
        .order_by(col(Vehicle.is_active).desc(), *VEHICLE_ORDER)
    )
    if vehicle_id:
        statement = statement.where(Vehicle.id == vehicle_id)
    return [
        create_vehicle_response(vehicle, driver_name, time_off_by_vehicle_id[vehicle.id])
        for vehicle, driver_name in await session.exec(statement)
    ]


def create_vehicle_response(
    vehicle: Vehicle, driver_name: str | None, time_off: list[VehicleTimeOff]
) -> VehicleResponse:
    hours = vehicle.service_hours
    shifts = None if hours is None else [WeeklyShift(*shift)._asdict() for shift in hours]
    fields = {"driver_name": driver_name, "service_hours": shifts, "time_off": time_off}
    return VehicleResponse.model_validate(vehicle.model_dump() | fields)


async def list_vehicles(context: AppContext) -> list[VehicleResponse]:
    async with context.database.read() as session:
        return await load_vehicles(session, context.clock.now())


def convert_to_vehicle_fields(request: VehicleRequest) -> dict[str, Any]:
    fields = request.model_dump(include=set(Vehicle.model_fields))
    if request.service_hours is not None:
        fields["service_hours"] = sorted(
            [shift.weekday, shift.start_minute, shift.end_minute] for shift in request.service_hours
        )
    return fields


async def check_base(context: AppContext, request: VehicleRequest) -> None:
    routing = (await get_area(context)).routing
    if not routing.has_road_access(Point(request.base_lat, request.base_lng)):
        raise InvalidRequestError(fields={"base_lat": "the base must be near a known road"})


async def check_plate_and_driver(
    session: AsyncSession, request: VehicleRequest, vehicle: Vehicle | None = None
) -> None:
    """Check what `request` changes in `vehicle`. The schedule lock makes the check race-free."""
    if vehicle is None or request.plate != vehicle.plate:
        names = await session.exec(select(Vehicle.name).where(Vehicle.plate == request.plate))
        if vehicle_name := names.first():
            raise PlateInUseError(vehicle_name=vehicle_name)
    if request.driver_id and (vehicle is None or request.driver_id != vehicle.driver_id):
        if not (await get_driver(session, request.driver_id)).is_active:
            raise InvalidRequestError(fields={"driver_id": "the driver must be active"})
        if vehicle_name := await find_vehicle_name(session, request.driver_id):
            raise DriverHasVehicleError(vehicle_name=vehicle_name)


async def replace_time_off(
    session: AsyncSession, vehicle_id: UUID, request: VehicleRequest
) -> None:
    await session.exec(delete(VehicleTimeOff).where(col(VehicleTimeOff.vehicle_id) == vehicle_id))
    session.add_all(
        VehicleTimeOff(vehicle_id=vehicle_id, **period.model_dump()) for period in request.time_off
    )


async def create_vehicle(
    context: AppContext, operator: Profile, request: VehicleRequest
) -> VehicleResponse:
    await check_base(context, request)
    now = context.clock.now()
    async with context.database.begin() as session:
        await lock_schedule(session)
        await check_plate_and_driver(session, request)
        vehicle = Vehicle(**convert_to_vehicle_fields(request))
        session.add(vehicle)
        await session.flush()
        await replace_time_off(session, vehicle.id, request)
        record_audit_entry(
            session, operator, "vehicle.created", vehicle.name, now, plate=vehicle.plate
        )
        publish_fleet_changed(session)
        return (await load_vehicles(session, now, vehicle.id))[0]


async def update_vehicle(
    context: AppContext, operator: Profile, vehicle_id: UUID, update: VehicleUpdate
) -> VehicleResponse:
    """Apply `update`, unless it affects a trip that is not in `update.accepted_trip_ids`."""
    await check_base(context, update)
    routing, now = (await get_area(context)).routing, context.clock.now()
    async with context.database.begin() as session:
        await lock_schedule(session)
        vehicle = await session.get(Vehicle, vehicle_id)
        if vehicle is None:
            raise NotFoundError
        await check_plate_and_driver(session, update, vehicle)
        fields = convert_to_vehicle_fields(update)
        changes = {name: value for name, value in fields.items() if getattr(vehicle, name) != value}
        vehicle.sqlmodel_update(changes)
        await replace_time_off(session, vehicle_id, update)

        affected_trips = await move_affected_trips(session, routing, vehicle, operator.id, now)
        if {trip.id for trip in affected_trips} - set(update.accepted_trip_ids):
            raise RidesAffectedError(trips=affected_trips)
        if "driver_id" in changes:
            await hand_over_trips(session, vehicle, operator.id, now)

        record_audit_entry(
            session,
            operator,
            "vehicle.updated",
            vehicle.name,
            now,
            **changes,
            time_off_count=len(update.time_off),
            affected_trip_count=len(affected_trips),
        )
        publish_fleet_changed(session)
        return (await load_vehicles(session, now, vehicle_id))[0]
