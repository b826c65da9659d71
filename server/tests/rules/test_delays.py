from uuid import uuid4

from reinette.rules.delays import KnownLocation, OpenTrip, locate_vehicle, project_trips
from tests.factories.schedules import NOW, ROAD, build_plan, build_point, build_time


def build_location(km, minute=0):
    return KnownLocation(build_time(minute), build_point(km))


def build_trip(plan, is_assigned=True, has_passengers_on_board=False):
    return OpenTrip(uuid4(), plan, is_assigned, has_passengers_on_board)


def project_end_times(location, *trips):
    return [block.ends_at for block in project_trips(ROAD, trips, location, NOW)[1:]]


def test_vehicle_is_at_its_newest_known_location():
    locations = [build_location(5, minute=-10), build_location(7, minute=-20)]

    assert locate_vehicle(build_point(0), locations, NOW).point == build_point(5)


def test_vehicle_is_at_its_base_after_a_long_idle_time():
    location = locate_vehicle(build_point(0), [build_location(5, minute=-241)], NOW)

    assert location.point == build_point(0)


def test_trip_that_is_on_time_keeps_its_end():
    assert project_end_times(build_location(0), build_trip(build_plan(5))) == [build_time(15)]


def test_loaded_trip_ends_when_the_vehicle_can_reach_the_dropoff():
    trip = build_trip(build_plan(-9), has_passengers_on_board=True)

    assert project_end_times(build_location(3), trip) == [build_time(9)]


def test_old_position_does_not_delay_a_loaded_trip():
    trip = build_trip(build_plan(-6), has_passengers_on_board=True)

    assert project_end_times(build_location(0, minute=-6), trip) == [build_time(4)]


def test_delay_carries_over_to_the_next_trip():
    trips = [build_trip(build_plan(-5)), build_trip(build_plan(6, from_km=10, to_km=20))]

    assert project_end_times(build_location(0), *trips) == [build_time(10), build_time(20)]


def test_missed_unassigned_trip_holds_no_time():
    assert (
        project_end_times(build_location(0), build_trip(build_plan(-30), is_assigned=False)) == []
    )
