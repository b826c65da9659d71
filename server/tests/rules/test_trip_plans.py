from reinette.rules.trip_plans import (
    RideRequest,
    create_trip_plan,
    has_excessive_pickup_delay,
    plan_stops,
)
from tests.factories.schedules import NOW, ROAD, build_point, build_time


def build_request(minute, from_km=0, to_km=10, passengers=1):
    return RideRequest(build_point(from_km), build_point(to_km), build_time(minute), passengers)


def plan_pickups(*requests):
    return [stop.pickup_at for stop in plan_stops(ROAD, requests, NOW)]


def test_nobody_is_picked_up_before_their_booked_time():
    assert plan_pickups(build_request(45), build_request(30)) == [build_time(45), build_time(30)]


def test_second_pickup_allows_for_boarding_and_driving():
    pickup_times = plan_pickups(build_request(30), build_request(30, from_km=1))

    assert pickup_times == [build_time(30), build_time(33)]


def test_nearest_dropoff_comes_first():
    far, near = plan_stops(ROAD, [build_request(30, to_km=11), build_request(30, to_km=10)], NOW)

    assert (near.dropoff_at, far.dropoff_at) == (build_time(44), build_time(47))


def test_plan_spans_all_stops_and_adds_up_the_passengers():
    requests = [build_request(35, 1, 11, passengers=2), build_request(30, passengers=3)]

    plan = create_trip_plan(requests, plan_stops(ROAD, requests, NOW))

    assert plan == (build_time(30), build_time(51), build_point(0), build_point(11), 5, 0)


def test_pickup_over_twenty_minutes_late_is_excessive():
    requests = [build_request(30), build_request(30, from_km=19)]

    assert has_excessive_pickup_delay(requests, plan_stops(ROAD, requests, NOW))
