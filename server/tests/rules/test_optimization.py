from hypothesis import given, settings
from hypothesis import strategies as st

from reinette.rules.optimization import are_moves_feasible, optimize_reservations
from reinette.rules.scheduling import find_conflict
from tests.factories.schedules import NOW, ROAD, build_plan, build_schedule, get_booked_trip

FROM_BASE = build_plan(90, from_km=0, to_km=10)
FROM_FAR_END = build_plan(90, from_km=30, to_km=20)

plans = st.builds(
    build_plan,
    st.integers(30, 200),
    from_km=st.integers(0, 14),
    to_km=st.integers(15, 30),
    passengers=st.integers(1, 8),
)


def test_two_vehicles_exchange_trips_that_start_near_each_other():
    at_base, at_far_end = build_schedule(FROM_FAR_END), build_schedule(FROM_BASE, km=30)
    trips = [get_booked_trip(at_base, FROM_FAR_END), get_booked_trip(at_far_end, FROM_BASE)]

    moves = optimize_reservations(ROAD, [at_base, at_far_end], trips, NOW)

    assert moves == {trips[0].id: at_far_end.vehicle_id, trips[1].id: at_base.vehicle_id}


def test_assigned_trip_is_not_displaced():
    at_base, at_far_end = build_schedule(FROM_FAR_END), build_schedule(FROM_BASE, km=30)
    trips = [get_booked_trip(at_base, FROM_FAR_END)]

    assert optimize_reservations(ROAD, [at_base, at_far_end], trips, NOW) == {}


def test_trip_stays_when_moving_saves_nothing():
    reserved = build_schedule(FROM_BASE)
    trips = [get_booked_trip(reserved, FROM_BASE)]

    assert optimize_reservations(ROAD, [build_schedule(), reserved], trips, NOW) == {}


def test_trip_does_not_move_to_a_vehicle_that_declined_it():
    reserved, nearby = build_schedule(FROM_FAR_END), build_schedule(km=30)
    trips = [get_booked_trip(reserved, FROM_FAR_END, declined_by=[nearby])]

    assert optimize_reservations(ROAD, [reserved, nearby], trips, NOW) == {}


def test_trip_leaves_a_vehicle_that_would_be_late():
    late, other = build_schedule(FROM_BASE, km=91), build_schedule(km=-90)
    trip = get_booked_trip(late, FROM_BASE)

    assert optimize_reservations(ROAD, [late, other], [trip], NOW) == {trip.id: other.vehicle_id}


def test_move_into_a_time_that_was_booked_meanwhile_is_not_feasible():
    reserved, busy = build_schedule(FROM_BASE), build_schedule(FROM_FAR_END)
    moved_trip = get_booked_trip(reserved, FROM_BASE)._replace(vehicle_id=busy.vehicle_id)

    assert not are_moves_feasible(ROAD, [reserved, busy], [moved_trip])


def select_feasible_plans(requested_plans, seats):
    accepted_plans = []
    for plan in requested_plans:
        if not find_conflict(ROAD, build_schedule(*accepted_plans, seats=seats), plan):
            accepted_plans.append(plan)
    return accepted_plans


@settings(max_examples=50)
@given(st.lists(st.tuples(st.lists(plans, max_size=8), st.sampled_from([4, 8])), max_size=4))
def test_moves_are_always_feasible(vehicles):
    schedules, trips = [], []
    for requested_plans, seats in vehicles:
        accepted_plans = select_feasible_plans(requested_plans, seats)
        schedules.append(build_schedule(*accepted_plans, seats=seats))
        trips += [get_booked_trip(schedules[-1], plan) for plan in accepted_plans]

    moves = optimize_reservations(ROAD, schedules, trips, NOW)

    moved_trips = [trip._replace(vehicle_id=moves[trip.id]) for trip in trips if trip.id in moves]
    assert are_moves_feasible(ROAD, schedules, moved_trips)
