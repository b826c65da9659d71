from datetime import timedelta

import pytest

from reinette.rules.assignment import evaluate_vehicle, is_assignment_due, suggest_vehicle
from reinette.rules.scheduling import Conflict
from tests.factories.schedules import NOW, ROAD, build_plan, build_schedule, get_booked_trip

PLAN = build_plan(20)


def suggest_for(reserved, *others, declined_by=()):
    trip = get_booked_trip(reserved, PLAN, declined_by)
    return suggest_vehicle(ROAD, [reserved, *others], trip)


def test_reserved_vehicle_is_suggested_despite_a_small_delay():
    reserved = build_schedule(PLAN, km=25)

    assert suggest_for(reserved, build_schedule()).vehicle_id == reserved.vehicle_id


def test_punctual_vehicle_replaces_a_late_one():
    punctual = build_schedule()

    assert suggest_for(build_schedule(PLAN, km=26), punctual).vehicle_id == punctual.vehicle_id


def test_late_vehicle_keeps_its_trip_when_it_is_the_only_one():
    option = suggest_for(build_schedule(PLAN, build_plan(40), km=35))

    assert (option.keeps_reservation, option.delay) == (True, timedelta(minutes=15))


def test_vehicle_that_declined_is_not_suggested():
    reserved = build_schedule(PLAN)

    assert suggest_for(reserved, declined_by=[reserved]) is None


def test_broken_down_vehicle_is_not_suggested():
    assert suggest_for(build_schedule(PLAN, off_duty=[(0, 600)])) is None


def test_busy_vehicle_reports_its_conflict_and_when_it_could_come():
    trip = get_booked_trip(build_schedule(PLAN), PLAN)

    option = evaluate_vehicle(ROAD, build_schedule(build_plan(15)), trip)

    assert (option.conflict, option.delay) == (Conflict.OTHER_TRIP, timedelta(minutes=15))


@pytest.mark.parametrize(
    ("minute", "approach_min", "expected"),
    [(60, 10, True), (61, 10, False), (115, 100, True), (116, 100, False)],
)
def test_assignment_is_due_at_the_lead_time_or_before_a_long_approach(
    minute, approach_min, expected
):
    approach_time, lead_time = timedelta(minutes=approach_min), timedelta(hours=1)

    assert is_assignment_due(build_plan(minute), approach_time, lead_time, NOW) is expected
