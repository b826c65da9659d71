"""Whether a vehicle can serve a trip, which vehicle serves it best, and when."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from reinette.geo.points import Point
from reinette.rules.service_hours import Period
from reinette.rules.trip_plans import Routing, TripPlan, calculate_travel_time

# A vehicle that is idle for longer is assumed to wait at its base.
RETURN_TO_BASE_AFTER = timedelta(hours=4)
ALTERNATIVE_COUNT = 3
ALTERNATIVE_STEP = timedelta(minutes=5)
MIN_ALTERNATIVE_SPACING = timedelta(minutes=15)
ONE_MINUTE = timedelta(minutes=1)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
END_OF_TIME = datetime(9000, 1, 1, tzinfo=UTC)


class BlockKind(StrEnum):
    # Everything before now. It ends at the vehicle's current location.
    PAST = "past"
    OFF_DUTY = "off_duty"
    TRIP = "trip"


class Block(NamedTuple):
    """A period in which a vehicle takes no other trip, with its location at both ends."""

    starts_at: datetime
    ends_at: datetime
    start: Point
    end: Point
    kind: BlockKind
    trip_id: UUID | None = None
    # The plan of a trip that a booking may move to another vehicle.
    movable_plan: TripPlan | None = None


class VehicleSchedule(NamedTuple):
    vehicle_id: UUID
    seats: int
    ski_capacity: int
    base: Point
    # Ordered by `starts_at`, beginning with the PAST block. They may overlap.
    blocks: Sequence[Block]


class Gap(NamedTuple):
    """The free time between two blocks."""

    previous: Block
    next: Block


class Displacement(NamedTuple):
    """Moving the trip `trip_id` makes room on `freed_vehicle_id`."""

    freed_vehicle_id: UUID
    trip_id: UUID
    target_vehicle_id: UUID


class Conflict(StrEnum):
    OUT_OF_SERVICE = "out_of_service"
    TOO_FEW_SEATS = "too_few_seats"
    TOO_FEW_SKI_SLOTS = "too_few_ski_slots"
    OFF_DUTY = "off_duty"
    OTHER_TRIP = "other_trip"
    PICKUP_UNREACHABLE = "pickup_unreachable"
    NEXT_TRIP_UNREACHABLE = "next_trip_unreachable"


def create_off_duty_block(period: Period, base: Point) -> Block:
    return Block(period.starts_at, period.ends_at, base, base, BlockKind.OFF_DUTY)


def create_trip_block(plan: TripPlan, trip_id: UUID, is_movable: bool = False) -> Block:
    movable_plan = plan if is_movable else None
    return Block(
        plan.starts_at, plan.ends_at, plan.start, plan.end, BlockKind.TRIP, trip_id, movable_plan
    )


def sort_blocks(blocks: Iterable[Block]) -> list[Block]:
    return sorted(blocks, key=lambda block: block.starts_at)


def remove_trips(schedule: VehicleSchedule, *trip_ids: UUID | None) -> VehicleSchedule:
    blocks = [
        block for block in schedule.blocks if not block.trip_id or block.trip_id not in trip_ids
    ]
    return schedule._replace(blocks=blocks)


def add_trip(schedule: VehicleSchedule, plan: TripPlan, trip_id: UUID) -> VehicleSchedule:
    return schedule._replace(
        blocks=sort_blocks([*schedule.blocks, create_trip_block(plan, trip_id)])
    )


def hold_until(schedule: VehicleSchedule, departs_at: datetime) -> VehicleSchedule:
    """Return `schedule` with the vehicle at its current location until `departs_at`."""
    past, *other_blocks = schedule.blocks
    return schedule._replace(blocks=[past._replace(ends_at=departs_at), *other_blocks])


def iterate_gaps(schedule: VehicleSchedule) -> Iterator[Gap]:
    previous = schedule.blocks[0]
    for block in schedule.blocks[1:]:
        yield Gap(previous, block)
        if block.ends_at >= previous.ends_at:
            previous = block
    yield Gap(previous, create_off_duty_block(Period(END_OF_TIME, END_OF_TIME), schedule.base))


def find_gap(schedule: VehicleSchedule, starts_at: datetime) -> Gap:
    return next(gap for gap in iterate_gaps(schedule) if gap.next.starts_at > starts_at)


def calculate_start_range(routing: Routing, gap: Gap, plan: TripPlan) -> Period:
    """Return the earliest and latest start of `plan` in `gap`. They cross if it does not fit."""
    approach = calculate_travel_time(routing, gap.previous.end, plan.start)
    departure = calculate_travel_time(routing, plan.end, gap.next.start)
    return Period(gap.previous.ends_at + approach, gap.next.starts_at - departure - plan.duration)


def find_capacity_conflict(schedule: VehicleSchedule, plan: TripPlan) -> Conflict | None:
    if plan.passengers > schedule.seats:
        return Conflict.TOO_FEW_SEATS
    return Conflict.TOO_FEW_SKI_SLOTS if plan.ski_count > schedule.ski_capacity else None


def find_gap_conflict(routing: Routing, gap: Gap, plan: TripPlan) -> Conflict | None:
    if plan.starts_at < gap.previous.ends_at:
        return name_conflict(gap.previous, Conflict.OTHER_TRIP)
    if plan.ends_at > gap.next.starts_at:
        return name_conflict(gap.next, Conflict.OTHER_TRIP)
    earliest_start, latest_start = calculate_start_range(routing, gap, plan)
    if plan.starts_at < earliest_start:
        return name_conflict(gap.previous, Conflict.PICKUP_UNREACHABLE)
    if plan.starts_at > latest_start:
        return name_conflict(gap.next, Conflict.NEXT_TRIP_UNREACHABLE)
    return None


def name_conflict(block: Block, trip_conflict: Conflict) -> Conflict:
    """Return the conflict that `block` causes, which is `trip_conflict` if it is a trip."""
    match block.kind:
        case BlockKind.PAST:
            return Conflict.PICKUP_UNREACHABLE
        case BlockKind.OFF_DUTY:
            return Conflict.OFF_DUTY
        case BlockKind.TRIP:
            return trip_conflict


def find_conflict(routing: Routing, schedule: VehicleSchedule, plan: TripPlan) -> Conflict | None:
    """Return why the vehicle cannot serve `plan`, or None if it can."""
    return find_capacity_conflict(schedule, plan) or find_gap_conflict(
        routing, find_gap(schedule, plan.starts_at), plan
    )


def calculate_empty_m(
    routing: Routing, base: Point, previous: Block | TripPlan, following: Block | TripPlan
) -> float:
    """Return the distance driven without passengers between two consecutive blocks."""
    if following.starts_at - previous.ends_at <= RETURN_TO_BASE_AFTER:
        return routing.get_leg(previous.end, following.start).distance_m
    return (
        routing.get_leg(previous.end, base).distance_m
        + routing.get_leg(base, following.start).distance_m
    )


def calculate_added_empty_m(routing: Routing, schedule: VehicleSchedule, plan: TripPlan) -> float:
    gap = find_gap(schedule, plan.starts_at)
    return (
        calculate_empty_m(routing, schedule.base, gap.previous, plan)
        + calculate_empty_m(routing, schedule.base, plan, gap.next)
        - calculate_empty_m(routing, schedule.base, gap.previous, gap.next)
    )


def choose_vehicle(
    routing: Routing, schedules: Iterable[VehicleSchedule], plan: TripPlan
) -> VehicleSchedule | None:
    """Return the feasible vehicle with the least added empty distance, the smallest on a tie."""
    return min(
        (schedule for schedule in schedules if not find_conflict(routing, schedule, plan)),
        key=lambda schedule: (calculate_added_empty_m(routing, schedule, plan), schedule.seats),
        default=None,
    )


def find_displacement(
    routing: Routing, schedules: Sequence[VehicleSchedule], plan: TripPlan, window: Period
) -> Displacement | None:
    """Return a move of one trip that starts in `window`, after which `plan` is feasible."""
    for schedule in schedules:
        other_schedules = [item for item in schedules if item is not schedule]
        for block in find_gap(schedule, plan.starts_at):
            if (
                block.trip_id
                and block.movable_plan
                and window.starts_at <= block.starts_at <= window.ends_at
                and not find_conflict(routing, remove_trips(schedule, block.trip_id), plan)
                and (target := choose_vehicle(routing, other_schedules, block.movable_plan))
            ):
                return Displacement(schedule.vehicle_id, block.trip_id, target.vehicle_id)
    return None


def round_up(instant: datetime, step: timedelta) -> datetime:
    return instant + (EPOCH - instant) % step


def iterate_start_ranges(
    routing: Routing,
    schedules: Iterable[VehicleSchedule],
    plan: TripPlan,
    window: Period,
    step: timedelta,
) -> Iterator[Period]:
    """Yield the ranges of `window` in which `plan` could start, each from a multiple of `step`."""
    for schedule in schedules:
        if find_capacity_conflict(schedule, plan):
            continue
        for gap in iterate_gaps(schedule):
            first_start = max(gap.previous.ends_at, window.starts_at)
            if first_start > min(gap.next.starts_at - plan.duration, window.ends_at):
                continue
            earliest_start, latest_start = calculate_start_range(routing, gap, plan)
            first_start = round_up(max(earliest_start, window.starts_at), step)
            last_start = min(latest_start, window.ends_at)
            if first_start <= last_start:
                yield Period(first_start, last_start)


def find_earliest_start(
    routing: Routing, schedules: Iterable[VehicleSchedule], plan: TripPlan, window: Period
) -> datetime | None:
    """Return the first whole minute of `window` at which a vehicle can start `plan`."""
    start_ranges = iterate_start_ranges(routing, schedules, plan, window, ONE_MINUTE)
    return min((start_range.starts_at for start_range in start_ranges), default=None)


def find_alternative_times(
    routing: Routing,
    schedules: Iterable[VehicleSchedule],
    plan: TripPlan,
    window: Period,
    is_time_allowed: Callable[[datetime], bool],
) -> list[datetime]:
    """Return the feasible starts in `window` that are nearest to that of `plan`, ascending."""
    candidates = {
        first_start + index * ALTERNATIVE_STEP
        for first_start, last_start in iterate_start_ranges(
            routing, schedules, plan, window, ALTERNATIVE_STEP
        )
        for index in range((last_start - first_start) // ALTERNATIVE_STEP + 1)
    }
    times: list[datetime] = []
    for candidate in sorted(candidates, key=lambda time: (abs(time - plan.starts_at), time)):
        is_distinct = all(abs(candidate - time) >= MIN_ALTERNATIVE_SPACING for time in times)
        if is_distinct and is_time_allowed(candidate):
            times.append(candidate)
        if len(times) == ALTERNATIVE_COUNT:
            break
    return sorted(times)
