from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4

from reinette.geo.points import Point
from reinette.rules.ride_states import RideState
from reinette.rules.tracking import estimate_arrivals

NOW = datetime(2027, 1, 14, 9, 0, tzinfo=UTC)


def build_ride(state, pickup_min, *, pickup_lat, dropoff_lat, trip_id=None):
    return SimpleNamespace(
        id=uuid4(),
        trip_id=trip_id or uuid4(),
        state=state,
        pickup_lat=pickup_lat,
        pickup_lng=0,
        dropoff_lat=dropoff_lat,
        dropoff_lng=0,
        planned_pickup_at=NOW + timedelta(minutes=pickup_min),
        planned_dropoff_at=NOW + timedelta(minutes=pickup_min + 20),
    )


def estimate_minutes(*rides):
    """The vehicle starts at latitude 0 and covers one degree a minute."""
    arrivals = estimate_arrivals(
        Point(0, 0), rides, NOW, lambda origin, end: 60 * abs(end.lat - origin.lat)
    )
    return {ride_id: (time - NOW) / timedelta(minutes=1) for ride_id, time in arrivals.items()}


def test_started_ride_gets_real_arrival_time():
    ride = build_ride(RideState.EN_ROUTE, 30, pickup_lat=4, dropoff_lat=20)

    assert estimate_minutes(ride) == {ride.id: 4}


def test_unstarted_ride_is_not_estimated_before_planned_time():
    ride = build_ride(RideState.ASSIGNED, 30, pickup_lat=4, dropoff_lat=20)

    assert estimate_minutes(ride) == {ride.id: 30}


def test_drop_off_estimate_includes_wait_for_partner():
    on_board = build_ride(RideState.PICKED_UP, 0, pickup_lat=0, dropoff_lat=12)
    partner = build_ride(
        RideState.EN_ROUTE, 5, pickup_lat=2, dropoff_lat=12, trip_id=on_board.trip_id
    )

    assert estimate_minutes(on_board, partner) == {partner.id: 2, on_board.id: 15}


def test_late_trip_delays_next_pickup():
    late_ride = build_ride(RideState.PICKED_UP, -30, pickup_lat=0, dropoff_lat=15)
    next_ride = build_ride(RideState.ASSIGNED, 10, pickup_lat=10, dropoff_lat=0)

    assert estimate_minutes(next_ride, late_ride)[next_ride.id] == 20


def test_distant_pickup_has_no_estimate():
    ride = build_ride(RideState.ASSIGNED, 121, pickup_lat=4, dropoff_lat=20)

    assert estimate_minutes(ride) == {}
