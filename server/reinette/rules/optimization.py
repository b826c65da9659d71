"""Exchange of reservations between vehicles, to reduce empty distance. No pickup time moves.

A booking takes the best vehicle at that moment, which later bookings and cancellations make a
worse choice. The timeline is therefore cut at regular times. At each cut, every vehicle offers the
run of unassigned trips that follows, and a minimum-cost matching redistributes the runs.
"""

from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime, timedelta
from itertools import islice, takewhile
from math import inf
from typing import NamedTuple
from uuid import UUID

from scipy.optimize import linear_sum_assignment

from reinette.rules import scheduling
from reinette.rules.assignment import BookedTrip
from reinette.rules.scheduling import Gap, VehicleSchedule
from reinette.rules.trip_plans import Routing, TripPlan

CUT_HORIZON = timedelta(hours=3)
CUT_INTERVAL = timedelta(minutes=10)
# Whole runs first (None), then one or two trips, which fit where a long run does not.
RUN_LENGTH_LIMITS = (None, 1, 2)
# Keeps a run where it is unless moving it saves more than this.
MIN_SAVING_M = 100
# The cost of leaving a run on a vehicle that can no longer serve it on time.
CONFLICT_PENALTY_M = 1_000_000


class Run(NamedTuple):
    """Consecutive unassigned trips of one vehicle, and the gap that they would leave."""

    trips: list[BookedTrip]
    # The trips as if they were one, or None if there are none.
    plan: TripPlan | None
    gap: Gap


def merge_plans(plans: Sequence[TripPlan]) -> TripPlan:
    return plans[0]._replace(
        ends_at=plans[-1].ends_at,
        end=plans[-1].end,
        passengers=max(plan.passengers for plan in plans),
        ski_count=max(plan.ski_count for plan in plans),
    )


def find_run(
    schedule: VehicleSchedule,
    trips_by_id: Mapping[UUID, BookedTrip],
    cut_at: datetime,
    length_limit: int | None,
) -> Run:
    gaps = [gap for gap in scheduling.iterate_gaps(schedule) if gap.next.starts_at > cut_at]
    trip_ids = takewhile(lambda item: item in trips_by_id, (gap.next.trip_id for gap in gaps))
    trips = [trips_by_id[trip_id] for trip_id in islice(trip_ids, length_limit) if trip_id]
    plan = merge_plans([trip.plan for trip in trips]) if trips else None
    return Run(trips, plan, Gap(gaps[0].previous, gaps[len(trips)].next))


def calculate_run_cost(routing: Routing, schedule: VehicleSchedule, gap: Gap, run: Run) -> float:
    """Return the empty distance of `run` in `gap`, which is infinite if it does not fit."""
    if run.plan is None:
        return scheduling.calculate_empty_m(routing, schedule.base, gap.previous, gap.next)
    if (
        scheduling.find_gap_conflict(routing, gap, run.plan)
        or scheduling.find_capacity_conflict(schedule, run.plan)
        or any(schedule.vehicle_id in trip.declined_vehicle_ids for trip in run.trips)
    ):
        return inf
    approach_m = scheduling.calculate_empty_m(routing, schedule.base, gap.previous, run.plan)
    return approach_m + scheduling.calculate_empty_m(routing, schedule.base, run.plan, gap.next)


def exchange_runs(
    routing: Routing, schedules: Sequence[VehicleSchedule], runs: Sequence[Run]
) -> Iterator[VehicleSchedule]:
    """Yield each of `schedules` with the run that the cheapest matching gives it."""
    costs = [
        [calculate_run_cost(routing, schedule, own_run.gap, run) for run in runs]
        for schedule, own_run in zip(schedules, runs, strict=True)
    ]
    for index, row in enumerate(costs):
        row[index] = min(row[index], CONFLICT_PENALTY_M) - MIN_SAVING_M
    _, run_indexes = linear_sum_assignment(costs)
    for schedule, own_run, run_index in zip(schedules, runs, run_indexes.tolist(), strict=True):
        if runs[run_index] is not own_run:
            schedule = scheduling.remove_trips(schedule, *(trip.id for trip in own_run.trips))
            for trip in runs[run_index].trips:
                schedule = scheduling.add_trip(schedule, trip.plan, trip.id)
        yield schedule


def optimize_reservations(
    routing: Routing,
    schedules: Sequence[VehicleSchedule],
    trips: Sequence[BookedTrip],
    now: datetime,
) -> dict[UUID, UUID]:
    """Return the new vehicle id of each of the unassigned `trips` that should move, by trip id."""
    trips_by_id = {trip.id: trip for trip in trips}
    for index in range(CUT_HORIZON // CUT_INTERVAL):
        for length_limit in RUN_LENGTH_LIMITS:
            cut_at = now + index * CUT_INTERVAL
            runs = [find_run(item, trips_by_id, cut_at, length_limit) for item in schedules]
            if any(run.trips for run in runs):
                schedules = list(exchange_runs(routing, schedules, runs))
    return {
        block.trip_id: schedule.vehicle_id
        for schedule in schedules
        for block in schedule.blocks
        if block.trip_id in trips_by_id
        and trips_by_id[block.trip_id].vehicle_id != schedule.vehicle_id
    }


def are_moves_feasible(
    routing: Routing, schedules: Sequence[VehicleSchedule], moved_trips: Sequence[BookedTrip]
) -> bool:
    """Return whether each of `moved_trips` fits on its new `vehicle_id` once all have moved."""
    trip_ids = [trip.id for trip in moved_trips]
    schedules_by_id = {
        item.vehicle_id: scheduling.remove_trips(item, *trip_ids) for item in schedules
    }
    for trip in moved_trips:
        schedule = schedules_by_id.get(trip.vehicle_id)
        if schedule is None or scheduling.find_conflict(routing, schedule, trip.plan):
            return False
        schedules_by_id[trip.vehicle_id] = scheduling.add_trip(schedule, trip.plan, trip.id)
    return True
