"""Assignment without an operator, and the setting that turns it on."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.fleet import DISPATCH_SETTINGS_ID, AutoAssignMode, DispatchSettings, Trip
from reinette.rules.assignment import NO_DELAY, AssignmentOption, is_assignment_due, suggest_vehicle
from reinette.rules.night_service import is_night_time
from reinette.rules.scheduling import VehicleSchedule
from reinette.rules.trip_plans import Routing
from reinette.services.area.area import get_area
from reinette.services.common.audit import record_audit_entry
from reinette.services.common.sweeps import process_rows
from reinette.services.fleet import trips
from reinette.services.fleet.assignments import apply_option, load_schedules_for_trips
from reinette.services.fleet.trip_summaries import convert_to_booked_trip, select_trips_to_assign

AUTO_ASSIGN_LEAD_TIME = timedelta(minutes=60)
# Covers the empty run to the most distant airport.
MAX_LEAD_TIME = timedelta(hours=6)
# A longer delay is an operator's decision.
MAX_AUTO_ASSIGN_DELAY = timedelta(minutes=30)


async def load_auto_assign_mode(session: AsyncSession) -> AutoAssignMode:
    settings = await session.get(DispatchSettings, DISPATCH_SETTINGS_ID) or DispatchSettings()
    return settings.auto_assign


async def get_auto_assign_mode(context: AppContext) -> AutoAssignMode:
    async with context.database.read() as session:
        return await load_auto_assign_mode(session)


async def set_auto_assign_mode(
    context: AppContext, operator: Profile, mode: AutoAssignMode
) -> None:
    statement = (
        insert(DispatchSettings)
        .values(id=DISPATCH_SETTINGS_ID, auto_assign=mode)
        .on_conflict_do_update(index_elements=["id"], set_={"auto_assign": mode})
    )
    async with context.database.begin() as session:
        await session.exec(statement)
        record_audit_entry(
            session,
            operator,
            "dispatch_settings.updated",
            "",
            context.clock.now(),
            auto_assign=mode,
        )
        trips.publish_fleet_changed(session)


def is_covered_by_mode(mode: AutoAssignMode, trip: Trip, now: datetime) -> bool:
    return mode is AutoAssignMode.ALWAYS or is_night_time(trip.starts_at) or is_night_time(now)


def find_due_option(
    routing: Routing, schedules: list[VehicleSchedule], trip: Trip, now: datetime
) -> AssignmentOption | None:
    """Return the suggested vehicle an hour before pickup, or earlier if it has far to drive."""
    booked_trip = convert_to_booked_trip(trip)
    option = suggest_vehicle(routing, schedules, booked_trip)
    if option is None or (option.delay or NO_DELAY) > MAX_AUTO_ASSIGN_DELAY:
        return None
    is_due = is_assignment_due(booked_trip.plan, option.approach_time, AUTO_ASSIGN_LEAD_TIME, now)
    return option if is_due else None


async def assign_due_trips(context: AppContext) -> None:
    mode = await get_auto_assign_mode(context)
    if mode is AutoAssignMode.OFF:
        return
    routing, now = (await get_area(context)).routing, context.clock.now()
    statement = select_trips_to_assign().where(Trip.starts_at <= now + MAX_LEAD_TIME)
    async with context.database.read() as session:
        open_trips = [
            trip for trip in await session.exec(statement) if is_covered_by_mode(mode, trip, now)
        ]
        schedules = await load_schedules_for_trips(session, routing, open_trips, now)
    trip_ids = [trip.id for trip in open_trips if find_due_option(routing, schedules, trip, now)]
    await process_rows(context, trip_ids, assign_due_trip)


async def assign_due_trip(context: AppContext, trip_id: UUID) -> None:
    routing, now = (await get_area(context)).routing, context.clock.now()
    async with context.database.begin() as session:
        await trips.lock_schedule(session)
        trip = (await session.exec(select_trips_to_assign().where(Trip.id == trip_id))).first()
        if trip is None:
            return
        schedules = await load_schedules_for_trips(session, routing, [trip], now)
        if option := find_due_option(routing, schedules, trip, now):
            await apply_option(session, trip, option, None, now)
