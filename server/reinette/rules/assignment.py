"""Which vehicles could take a booked trip, and which one to suggest."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from reinette.rules import scheduling
from reinette.rules.scheduling import BlockKind, Conflict, VehicleSchedule
from reinette.rules.service_hours import Period
from reinette.rules.trip_plans import Routing, TripPlan, calculate_travel_time

NO_DELAY = timedelta()
# A smaller delay is no reason to change vehicle or to warn the operator.
DELAY_TOLERANCE = timedelta(minutes=5)
# How far an assignment may postpone a pickup.
MAX_DELAY = timedelta(hours=2)
# How long before it has to leave a driver needs to know of a distant pickup.
DEPARTURE_NOTICE = timedelta(minutes=15)


class BookedTrip(NamedTuple):
    id: UUID
    plan: TripPlan
    vehicle_id: UUID
    declined_vehicle_ids: Collection[UUID] = ()


class AssignmentOption(NamedTuple):
    vehicle_id: UUID
    # Why the vehicle cannot serve the trip on time.
    conflict: Conflict | None
    # How late the pickup would be. None if the vehicle cannot serve the trip at all.
    delay: timedelta | None
    # The empty run to the pickup.
    approach_m: float = 0
    approach_time: timedelta = NO_DELAY
    added_empty_m: float = 0
    # The vehicle is reserved for the trip and can keep it, however late it runs.
    keeps_reservation: bool = False


def overlaps_off_duty(schedule: VehicleSchedule, plan: TripPlan) -> bool:
    return any(
        block.kind is BlockKind.OFF_DUTY
        and block.starts_at < plan.ends_at
        and plan.starts_at < block.ends_at
        for block in schedule.blocks
    )


def evaluate_vehicle(
    routing: Routing, schedule: VehicleSchedule, trip: BookedTrip
) -> AssignmentOption:
    schedule, plan = scheduling.remove_trips(schedule, trip.id), trip.plan
    if conflict := scheduling.find_capacity_conflict(schedule, plan):
        return AssignmentOption(schedule.vehicle_id, conflict, delay=None)
    gap = scheduling.find_gap(schedule, plan.starts_at)
    is_off_duty = overlaps_off_duty(schedule, plan)
    conflict = (
        Conflict.OFF_DUTY if is_off_duty else scheduling.find_gap_conflict(routing, gap, plan)
    )

    keeps_reservation = schedule.vehicle_id == trip.vehicle_id and conflict is not Conflict.OFF_DUTY
    starts_at: datetime | None = plan.starts_at
    if keeps_reservation:
        earliest_start, _ = scheduling.calculate_start_range(routing, gap, plan)
        starts_at = max(plan.starts_at, earliest_start)
    elif conflict:
        window = Period(plan.starts_at, plan.starts_at + MAX_DELAY)
        starts_at = scheduling.find_earliest_start(routing, [schedule], plan, window)
    if starts_at is None:
        return AssignmentOption(schedule.vehicle_id, conflict, delay=None)

    origin = scheduling.find_gap(schedule, starts_at).previous.end
    return AssignmentOption(
        schedule.vehicle_id,
        conflict,
        delay=starts_at - plan.starts_at,
        approach_m=routing.get_leg(origin, plan.start).distance_m,
        approach_time=calculate_travel_time(routing, origin, plan.start),
        added_empty_m=scheduling.calculate_added_empty_m(
            routing, schedule, plan.move_to(starts_at)
        ),
        keeps_reservation=keeps_reservation,
    )


def evaluate_reserved_vehicle(
    routing: Routing, schedules: Iterable[VehicleSchedule], trip: BookedTrip
) -> AssignmentOption:
    return evaluate_vehicle_by_id(routing, schedules, trip, trip.vehicle_id)


def evaluate_vehicle_by_id(
    routing: Routing, schedules: Iterable[VehicleSchedule], trip: BookedTrip, vehicle_id: UUID
) -> AssignmentOption:
    for schedule in schedules:
        if schedule.vehicle_id == vehicle_id:
            return evaluate_vehicle(routing, schedule, trip)
    return AssignmentOption(vehicle_id, Conflict.OUT_OF_SERVICE, delay=None)


def rank_option(option: AssignmentOption) -> tuple[timedelta, float]:
    return timedelta.max if option.delay is None else option.delay, option.added_empty_m


def suggest_vehicle(
    routing: Routing, schedules: Sequence[VehicleSchedule], trip: BookedTrip
) -> AssignmentOption | None:
    """Return the reserved vehicle if it is about on time, or else the one with the least delay."""
    schedules = [item for item in schedules if item.vehicle_id not in trip.declined_vehicle_ids]
    reserved = evaluate_reserved_vehicle(routing, schedules, trip)
    if reserved.keeps_reservation and (reserved.delay or NO_DELAY) <= DELAY_TOLERANCE:
        return reserved
    if punctual := scheduling.choose_vehicle(routing, schedules, trip.plan):
        return evaluate_vehicle(routing, punctual, trip)
    options = [evaluate_vehicle(routing, schedule, trip) for schedule in schedules]
    return min((item for item in options if item.delay is not None), key=rank_option, default=None)


def is_assignment_due(
    plan: TripPlan, approach_time: timedelta, lead_time: timedelta, now: datetime
) -> bool:
    """Return whether the pickup is within `lead_time`, or the vehicle has to leave soon."""
    return plan.starts_at - max(lead_time, approach_time + DEPARTURE_NOTICE) <= now
