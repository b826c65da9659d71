"""The situations on the dispatch board that need an operator."""

from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.models.accounts import Profile
from reinette.models.driver_actions import DriverAction, DriverActionOutcome
from reinette.models.rides import Ride
from reinette.rules.assignment import (
    DELAY_TOLERANCE,
    NO_DELAY,
    AssignmentOption,
    is_assignment_due,
)
from reinette.rules.ride_states import STARTED_STATES, RideState
from reinette.rules.scheduling import ONE_MINUTE, VehicleSchedule
from reinette.rules.tracking import POSITION_DELAY_THRESHOLD_S
from reinette.rules.trip_plans import TripPlan
from reinette.schemas.dispatch import BoardVehicle, DispatchWarning, TripSummary, WarningKind

NEAR_PICKUP_TIME = timedelta(minutes=30)
ACCEPTANCE_DEADLINE = timedelta(minutes=20)
DRIVER_CONFLICT_LIFETIME = timedelta(hours=2)
MAX_DRIVER_CONFLICT_COUNT = 20


def create_warning(
    kind: WarningKind,
    trip: TripSummary,
    vehicle: BoardVehicle | None = None,
    duration: timedelta | None = None,
) -> DispatchWarning:
    return DispatchWarning(
        kind=kind,
        trip_id=trip.id,
        ride_id=trip.rides[0].id,
        ride_reference=trip.rides[0].reference,
        pickup_at=trip.starts_at,
        pickup_label=trip.start_label,
        vehicle_name=vehicle.name if vehicle else None,
        driver_name=vehicle.driver_first_name if vehicle else None,
        duration_min=duration // ONE_MINUTE if duration else None,
    )


def is_in_progress(trip: TripSummary) -> bool:
    return any(ride.state in STARTED_STATES for ride in trip.rides)


def find_unassigned_warning(
    trip: TripSummary, plan: TripPlan, suggestion: AssignmentOption | None, now: datetime
) -> DispatchWarning | None:
    if suggestion is None:
        return create_warning(WarningKind.NO_VEHICLE, trip)
    if is_assignment_due(plan, suggestion.approach_time, NEAR_PICKUP_TIME, now):
        return create_warning(WarningKind.UNASSIGNED_NEAR_PICKUP, trip)
    if (suggestion.delay or NO_DELAY) > DELAY_TOLERANCE:
        return create_warning(WarningKind.NO_VEHICLE, trip)
    return None


def calculate_expected_delay(trip: TripSummary, schedules: list[VehicleSchedule]) -> timedelta:
    blocks = (
        block
        for schedule in schedules
        if schedule.vehicle_id == trip.vehicle_id
        for block in schedule.blocks
    )
    return next(
        (block.ends_at - trip.ends_at for block in blocks if block.trip_id == trip.id), NO_DELAY
    )


def find_assigned_warning(
    trip: TripSummary, vehicle: BoardVehicle, schedules: list[VehicleSchedule], now: datetime
) -> DispatchWarning | None:
    """Return the most urgent warning about an assigned `trip`."""
    silence = now - vehicle.position.recorded_at if vehicle.position else None
    is_silent = silence is None or silence.total_seconds() > POSITION_DELAY_THRESHOLD_S
    if is_in_progress(trip) and is_silent:
        return create_warning(WarningKind.SILENT_VEHICLE, trip, vehicle, silence)
    if (delay := calculate_expected_delay(trip, schedules)) > DELAY_TOLERANCE:
        return create_warning(WarningKind.RUNNING_LATE, trip, vehicle, delay)
    is_accepted = all(
        ride.accepted_at or ride.state is not RideState.ASSIGNED for ride in trip.rides
    )
    if not is_accepted and trip.starts_at - ACCEPTANCE_DEADLINE <= now:
        return create_warning(WarningKind.NOT_ACCEPTED, trip, vehicle)
    return None


async def load_driver_conflicts(session: AsyncSession, now: datetime) -> list[DispatchWarning]:
    """Return a warning for each ride that a driver recently acted on after losing it."""
    statement = (
        select(Ride, Profile)
        .join(DriverAction, col(DriverAction.ride_id) == Ride.id)
        .join(Profile, col(Profile.id) == DriverAction.driver_id)
        .where(
            DriverAction.outcome == DriverActionOutcome.CONFLICT,
            DriverAction.received_at > now - DRIVER_CONFLICT_LIFETIME,
        )
        .distinct()
        .limit(MAX_DRIVER_CONFLICT_COUNT)
    )
    return [
        DispatchWarning(
            kind=WarningKind.DRIVER_CONFLICT,
            ride_id=ride.id,
            ride_reference=ride.reference,
            pickup_at=ride.planned_pickup_at,
            pickup_label=ride.pickup_label,
            driver_name=driver.first_name,
        )
        for ride, driver in await session.exec(statement)
    ]


def sort_warnings(warnings: list[DispatchWarning | None]) -> list[DispatchWarning]:
    kinds = list(WarningKind)
    return sorted(filter(None, warnings), key=lambda item: (kinds.index(item.kind), item.pickup_at))
