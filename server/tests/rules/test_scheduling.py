from itertools import pairwise
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from reinette.rules import scheduling
from reinette.rules.scheduling import Conflict, choose_vehicle, find_conflict
from reinette.rules.trip_plans import calculate_travel_time
from tests.factories.schedules import ROAD, build_period, build_plan, build_schedule, build_time

DAY = build_period(0, 600)

plans = st.builds(
    build_plan, st.integers(0, 300), from_km=st.integers(0, 14), to_km=st.integers(15, 30)
)


def find_alternatives(schedule, plan, is_time_allowed=lambda _: True):
    return scheduling.find_alternative_times(ROAD, [schedule], plan, DAY, is_time_allowed)


def fill_schedule(requested_plans):
    schedule = build_schedule()
    for plan in requested_plans:
        if find_conflict(ROAD, schedule, plan) is None:
            schedule = scheduling.add_trip(schedule, plan, uuid4())
    return schedule


@pytest.mark.parametrize(
    ("minute", "expected_conflict"),
    [
        (40, None),
        (41, Conflict.NEXT_TRIP_UNREACHABLE),
        (55, Conflict.OTHER_TRIP),
        (65, Conflict.OTHER_TRIP),
        (79, Conflict.PICKUP_UNREACHABLE),
        (80, None),
    ],
)
def test_trip_needs_time_for_the_empty_runs_around_another_trip(minute, expected_conflict):
    schedule = build_schedule(build_plan(60))

    assert find_conflict(ROAD, schedule, build_plan(minute)) is expected_conflict


def test_pickup_is_unreachable_from_a_distant_current_location():
    assert find_conflict(ROAD, build_schedule(km=20), build_plan(19)) is Conflict.PICKUP_UNREACHABLE


@pytest.mark.parametrize(
    ("load", "expected_conflict"),
    [
        ({"passengers": 4, "ski_count": 2}, None),
        ({"passengers": 5}, Conflict.TOO_FEW_SEATS),
        ({"ski_count": 3}, Conflict.TOO_FEW_SKI_SLOTS),
    ],
)
def test_load_must_fit_the_capacity(load, expected_conflict):
    schedule = build_schedule(seats=4, ski_capacity=2)

    assert find_conflict(ROAD, schedule, build_plan(30, **load)) is expected_conflict


@pytest.mark.parametrize(
    ("minute", "expected_conflict"),
    [
        (45, None),
        (46, Conflict.OFF_DUTY),
        (90, Conflict.OFF_DUTY),
        (124, Conflict.OFF_DUTY),
        (125, None),
    ],
)
def test_service_hours_include_the_runs_from_and_to_the_base(minute, expected_conflict):
    schedule = build_schedule(off_duty=[(60, 120)])

    assert find_conflict(ROAD, schedule, build_plan(minute, from_km=5)) is expected_conflict


def test_short_time_off_inside_a_longer_one_opens_no_gap():
    schedule = build_schedule(off_duty=[(0, 300), (30, 40)])

    assert find_conflict(ROAD, schedule, build_plan(100)) is Conflict.OFF_DUTY


def test_vehicle_that_ends_near_the_pickup_is_chosen():
    idle, nearby = build_schedule(), build_schedule(build_plan(10, to_km=20))

    assert choose_vehicle(ROAD, [idle, nearby], build_plan(60, from_km=20, to_km=0)) is nearby


def test_vehicle_whose_next_pickup_is_near_the_dropoff_is_chosen():
    idle, outbound = build_schedule(), build_schedule(build_plan(90, from_km=20, to_km=0))

    assert choose_vehicle(ROAD, [idle, outbound], build_plan(30, to_km=20)) is outbound


def test_smaller_vehicle_is_chosen_on_a_tie():
    van, car = build_schedule(seats=8), build_schedule(seats=4)

    assert choose_vehicle(ROAD, [van, car], build_plan(30)) is car


def test_earliest_start_skips_a_gap_that_is_too_short():
    schedule = build_schedule(build_plan(15))

    assert scheduling.find_earliest_start(ROAD, [schedule], build_plan(0), DAY) == build_time(35)


def test_alternatives_are_the_nearest_distinct_times_on_both_sides():
    times = find_alternatives(build_schedule(build_plan(60)), build_plan(60))

    assert times == [build_time(25), build_time(40), build_time(80)]


def test_alternatives_leave_out_times_that_are_not_allowed():
    times = find_alternatives(
        build_schedule(build_plan(60)), build_plan(60), lambda time: time >= build_time(100)
    )

    assert times == [build_time(100), build_time(115), build_time(130)]


@given(st.lists(plans, max_size=30))
def test_every_accepted_trip_is_reachable_from_the_previous_one(requested_plans):
    for previous, block in pairwise(fill_schedule(requested_plans).blocks):
        travel_time = calculate_travel_time(ROAD, previous.end, block.start)
        assert previous.ends_at + travel_time <= block.starts_at


@given(st.lists(plans, max_size=10), plans)
def test_every_alternative_is_feasible(requested_plans, plan):
    schedule = fill_schedule(requested_plans)

    times = find_alternatives(schedule, plan)

    assert [find_conflict(ROAD, schedule, plan.move_to(time)) for time in times] == [None] * 3


def test_displacement_needs_another_vehicle_for_the_moved_trip():
    block = scheduling.create_trip_block(build_plan(60), uuid4(), is_movable=True)
    schedule = build_schedule()
    schedule.blocks.append(block)
    other = build_schedule(build_plan(65))

    assert scheduling.find_displacement(ROAD, [schedule, other], build_plan(60), DAY) is None
