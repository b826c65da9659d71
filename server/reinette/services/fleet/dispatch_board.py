"""Everything that the Dispatch page shows, in a fixed number of statements."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date, to_utc_instant
from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.fleet import Trip, Vehicle
from reinette.models.rides import Ride
from reinette.models.tracking import LatestVehiclePosition
from reinette.rules.assignment import suggest_vehicle
from reinette.rules.calendar import ONE_DAY
from reinette.rules.delays import DELAY_HORIZON
from reinette.rules.night_service import is_service_evening
from reinette.rules.ride_states import RideState
from reinette.rules.scheduling import EPOCH, RETURN_TO_BASE_AFTER, BlockKind, VehicleSchedule
from reinette.rules.service_hours import Period
from reinette.rules.trip_plans import Routing
from reinette.schemas.dispatch import (
    BoardPeriod,
    BoardPosition,
    BoardVehicle,
    DispatchBoard,
    DispatchWarning,
    TripSummary,
    TripToAssign,
)
from reinette.services.area.area import get_area
from reinette.services.booking.tariffs import get_tariffs
from reinette.services.fleet import dispatch_warnings
from reinette.services.fleet.assignments import load_schedules_for_trips, load_vehicle_names
from reinette.services.fleet.schedules import load_schedules
from reinette.services.fleet.trip_summaries import (
    convert_to_booked_trip,
    describe_option,
    select_open_trips,
    select_trips_to_assign,
    summarize_trips,
)
from reinette.services.fleet.vehicles import VEHICLE_ORDER
from reinette.services.messages.support_threads import count_unanswered_threads

TIMELINE_LENGTH = timedelta(hours=3)
TIMELINE_STEP = timedelta(minutes=30)
MAX_LISTED_TRIP_COUNT = 50


async def get_dispatch_board(
    context: AppContext, timeline_starts_at: datetime | None
) -> DispatchBoard:
    routing, now = (await get_area(context)).routing, context.clock.now()
    holiday_dates = (await get_tariffs(context)).holiday_dates
    starts_at = timeline_starts_at or now - (now - EPOCH) % TIMELINE_STEP
    timeline = Period(starts_at, starts_at + TIMELINE_LENGTH)
    async with context.database.read() as session:
        vehicles_by_id = await load_board_vehicles(session, routing, timeline, now)
        trips_to_assign, warnings = await load_trips_to_assign(session, routing, now)
        assigned_trips = await load_current_assigned_trips(session, now)
        schedules = await load_schedules(session, routing, Period(now, now + DELAY_HORIZON), now)
        warnings += [
            dispatch_warnings.find_assigned_warning(trip, vehicle, schedules, now)
            for trip in assigned_trips
            if (vehicle := vehicles_by_id.get(trip.vehicle_id))
        ]
        warnings += await dispatch_warnings.load_driver_conflicts(session, now)
        return DispatchBoard(
            now=now,
            has_night_service=is_service_evening(to_local_date(now), holiday_dates),
            to_assign_count=await count_trips_to_assign(session),
            in_progress_count=sum(map(dispatch_warnings.is_in_progress, assigned_trips)),
            completed_today_count=await count_rides_completed_today(session, now),
            unanswered_thread_count=await count_unanswered_threads(session),
            trips_to_assign=trips_to_assign,
            timeline=BoardPeriod.model_validate(timeline),
            vehicles=list(vehicles_by_id.values()),
            warnings=dispatch_warnings.sort_warnings(warnings),
        )


async def count_trips_to_assign(session: AsyncSession) -> int:
    trips = select_trips_to_assign().order_by(None).subquery()
    return (await session.exec(select(func.count()).select_from(trips))).one()


async def count_rides_completed_today(session: AsyncSession, now: datetime) -> int:
    midnight = to_utc_instant(to_local_date(now))
    statement = select(func.count()).where(
        # Bounds the scan by the index on scheduled_at.
        col(Ride.scheduled_at).between(midnight - ONE_DAY, now + ONE_DAY),
        col(Ride.ended_at) >= midnight,
        Ride.state == RideState.COMPLETED,
    )
    return (await session.exec(statement)).one()


async def load_current_assigned_trips(session: AsyncSession, now: datetime) -> list[TripSummary]:
    # A vehicle leaves hours before a pickup at an airport.
    statement = select_open_trips().where(
        col(Trip.assigned_at).is_not(None), Trip.starts_at <= now + RETURN_TO_BASE_AFTER
    )
    return list((await summarize_trips(session, await session.exec(statement))).values())


async def load_trips_to_assign(
    session: AsyncSession, routing: Routing, now: datetime
) -> tuple[list[TripToAssign], list[DispatchWarning | None]]:
    """Return the earliest trips to assign, any later stranded ones, and their warnings."""
    statement = select_trips_to_assign().limit(MAX_LISTED_TRIP_COUNT)
    trips = [*await session.exec(statement), *await session.exec(statement.where(Trip.is_stranded))]
    trips_by_id = {trip.id: trip for trip in trips}
    summaries = await summarize_trips(session, trips)
    schedules = await load_schedules_for_trips(session, routing, trips, now)
    vehicle_names = await load_vehicle_names(session)
    trips_to_assign, warnings = [], []
    for summary in summaries.values():
        trip = trips_by_id[summary.id]
        booked_trip = convert_to_booked_trip(trip)
        option = suggest_vehicle(routing, schedules, booked_trip)
        suggestion = (
            describe_option(option, trip, vehicle_names[option.vehicle_id]) if option else None
        )
        trips_to_assign.append(TripToAssign(**dict(summary), suggestion=suggestion))
        warnings.append(
            dispatch_warnings.find_unassigned_warning(summary, booked_trip.plan, option, now)
        )
    return trips_to_assign, warnings


def list_off_duty_periods(
    schedules: Iterable[VehicleSchedule], vehicle_id: UUID, timeline: Period
) -> list[BoardPeriod]:
    """A vehicle that has no schedule takes no bookings, so it is off duty throughout."""
    for schedule in schedules:
        if schedule.vehicle_id == vehicle_id:
            return [
                BoardPeriod.model_validate(block)
                for block in schedule.blocks
                if block.kind is BlockKind.OFF_DUTY
                and block.starts_at < timeline.ends_at
                and block.ends_at > timeline.starts_at
            ]
    return [BoardPeriod.model_validate(timeline)]


async def load_board_vehicles(
    session: AsyncSession, routing: Routing, timeline: Period, now: datetime
) -> dict[UUID, BoardVehicle]:
    schedules = await load_schedules(session, routing, timeline, now)
    trip_statement = select_open_trips().where(Trip.starts_at < timeline.ends_at)
    # A trip that overruns stays on the timeline that contains the current time.
    if timeline.starts_at > now:
        trip_statement = trip_statement.where(Trip.ends_at > timeline.starts_at)
    trips_by_vehicle_id = defaultdict(list)
    for trip in (await summarize_trips(session, await session.exec(trip_statement))).values():
        trips_by_vehicle_id[trip.vehicle_id].append(trip)
    is_recent = col(LatestVehiclePosition.recorded_at) > now - RETURN_TO_BASE_AFTER
    statement = (
        select(Vehicle, Profile, LatestVehiclePosition)
        .outerjoin(Profile, col(Profile.id) == Vehicle.driver_id)
        .outerjoin(
            LatestVehiclePosition, (col(LatestVehiclePosition.vehicle_id) == Vehicle.id) & is_recent
        )
        .where(col(Vehicle.is_active) | col(Vehicle.id).in_(trips_by_vehicle_id))
        .order_by(*VEHICLE_ORDER)
    )
    return {
        vehicle.id: BoardVehicle(
            id=vehicle.id,
            name=vehicle.name,
            driver_first_name=driver.first_name if driver else None,
            position=BoardPosition.model_validate(position) if position else None,
            trips=trips_by_vehicle_id[vehicle.id],
            off_duty_periods=list_off_duty_periods(schedules, vehicle.id, timeline),
        )
        for vehicle, driver, position in await session.exec(statement)
    }
