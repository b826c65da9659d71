"""Operators' management of drivers' accounts."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.errors.fleet import DriverHasVehicleError
from reinette.models.accounts import Profile, Role
from reinette.models.fleet import Vehicle
from reinette.rules.phone_numbers import normalize_phone_number
from reinette.schemas.fleet import DriverResponse, DriverUpdate
from reinette.schemas.staff import StaffCreate
from reinette.services.accounts.staff import create_staff_member, set_staff_active
from reinette.services.common.audit import record_audit_entry
from reinette.services.fleet.trips import lock_schedule, publish_fleet_changed


def create_driver_response(driver: Profile, vehicle_name: str | None) -> DriverResponse:
    return DriverResponse(**driver.model_dump(), vehicle_name=vehicle_name)


async def get_driver(session: AsyncSession, driver_id: UUID) -> Profile:
    driver = await session.get(Profile, driver_id)
    if driver is None or driver.role is not Role.DRIVER or driver.deleted_at:
        raise NotFoundError
    return driver


async def find_vehicle_name(session: AsyncSession, driver_id: UUID) -> str | None:
    return (await session.exec(select(Vehicle.name).where(Vehicle.driver_id == driver_id))).first()


async def list_drivers(context: AppContext) -> list[DriverResponse]:
    statement = (
        select(Profile, Vehicle.name)
        .outerjoin(Vehicle, col(Vehicle.driver_id) == Profile.id)
        .where(Profile.role == Role.DRIVER, col(Profile.deleted_at).is_(None))
        .order_by(col(Profile.is_active).desc(), col(Profile.name))
    )
    async with context.database.read() as session:
        return [create_driver_response(*row) for row in await session.exec(statement)]


async def create_driver(
    context: AppContext, operator: Profile, details: StaffCreate
) -> DriverResponse:
    now = context.clock.now()
    async with context.database.begin() as session:
        driver = await create_staff_member(session, Role.DRIVER, details, now)
        record_audit_entry(session, operator, "driver.created", driver.name, now)
        publish_fleet_changed(session)
    return create_driver_response(driver, None)


async def update_driver(
    context: AppContext, operator: Profile, driver_id: UUID, update: DriverUpdate
) -> DriverResponse:
    async with context.database.begin() as session:
        # A vehicle edit must not take this driver between the check and the deactivation.
        await lock_schedule(session)
        driver = await get_driver(session, driver_id)
        vehicle_name = await find_vehicle_name(session, driver_id)
        if update.is_active is False and vehicle_name:
            raise DriverHasVehicleError(vehicle_name=vehicle_name)
        if update.is_active is not None:
            await set_staff_active(session, driver, update.is_active)
        if update.name is not None:
            driver.name = update.name
        if update.phone is not None:
            driver.phone = normalize_phone_number(update.phone)
        record_audit_entry(
            session,
            operator,
            "driver.updated",
            driver.name,
            context.clock.now(),
            is_active=driver.is_active,
        )
        publish_fleet_changed(session)
    return create_driver_response(driver, vehicle_name)
