from datetime import timedelta

import pytest

from reinette.services.fleet.auto_assignment import assign_due_trips
from tests.factories.accounts import create_user
from tests.factories.area import TURIN_AIRPORT
from tests.factories.driver import book_assigned_ride, perform_actions
from tests.factories.fleet import create_vehicle, list_fleet_violations, post_assignment
from tests.factories.payments import DECLINED_CARD_PAYER
from tests.factories.rides import book_ride, get_ride


@pytest.fixture
async def van(context):
    return await create_vehicle(context)


@pytest.fixture
async def ride(context, rider, van):
    return await book_ride(context, rider)


async def set_auto_assign(client, operator, mode):
    body = {"auto_assign": mode}
    await client.put("/operator/dispatch-settings", json=body, headers=operator.headers)


async def get_ride_after_sweep(context, clock, ride, minutes_before_pickup):
    clock.set(ride.scheduled_at - timedelta(minutes=minutes_before_pickup))
    await assign_due_trips(context)
    return await get_ride(context, ride.id)


async def test_assignment_gives_the_ride_to_the_driver(client, context, operator, van, ride):
    await post_assignment(client, operator, ride, van)

    ride = await get_ride(context, ride.id)
    assert (ride.state, ride.vehicle_id, ride.driver_id) == ("assigned", van.id, van.driver.id)


async def test_one_assignment_covers_a_whole_group(client, context, operator, van):
    rides = [await book_ride(context, await create_user(context), shared=True) for _ in range(2)]

    await post_assignment(client, operator, rides[0], van)

    assert [(await get_ride(context, ride.id)).state for ride in rides] == ["assigned"] * 2


async def test_ride_that_joins_an_assigned_trip_is_assigned(context, rider, van):
    await book_assigned_ride(context, rider, shared=True)

    partner_ride = await book_ride(context, await create_user(context), shared=True)

    assert (partner_ride.state, partner_ride.vehicle_id) == ("assigned", van.id)


async def test_group_moves_to_a_vehicle_with_enough_seats(context, rider, van):
    await create_vehicle(context, seats=4)
    first_ride = await book_ride(context, rider, shared=True, passengers=3)

    second_ride = await book_ride(context, await create_user(context), shared=True, passengers=3)

    assert second_ride.trip_id == first_ride.trip_id
    assert await list_fleet_violations(context) == []


async def test_unpaid_ride_cannot_be_assigned(client, context, operator, rider, van):
    ride = await book_ride(context, rider, payer=DECLINED_CARD_PAYER)

    response = await post_assignment(client, operator, ride, van)

    assert response.json()["code"] == "invalid_transition"


async def test_refusal_says_why_the_vehicle_does_not_fit(client, context, operator, rider, van):
    ride = await book_ride(context, rider, passengers=5)

    response = await post_assignment(client, operator, ride, await create_vehicle(context, seats=4))

    assert response.json()["message"] == "This vehicle cannot take this trip: it has too few seats."


async def test_busy_vehicle_is_refused_without_consent_to_a_delay(
    client, context, operator, rider, van, ride
):
    await create_vehicle(context)
    parallel_ride = await book_ride(context, rider)

    response = await post_assignment(client, operator, parallel_ride, van)

    assert response.json()["details"]["conflict"] == "other_trip"


async def test_consent_to_a_delay_postpones_the_pickup(client, context, operator, rider, van, ride):
    await create_vehicle(context)
    parallel_ride = await book_ride(context, rider)

    await post_assignment(client, operator, parallel_ride, van, allows_delay=True)

    assert (await get_ride(context, parallel_ride.id)).planned_pickup_at > ride.planned_dropoff_at
    assert await list_fleet_violations(context) == []


async def test_reassignment_takes_a_started_ride_from_its_driver(
    client, context, operator, van, ride
):
    await post_assignment(client, operator, ride, van)
    await perform_actions(client, van.driver, ride.id, "start")
    other = await create_vehicle(context)

    await post_assignment(client, operator, ride, other, is_reassignment=True)

    ride = await get_ride(context, ride.id)
    assert (ride.state, ride.driver_id, ride.accepted_at) == ("assigned", other.driver.id, None)


async def test_stale_board_does_not_override_another_assignment(
    client, context, operator, van, ride
):
    await post_assignment(client, operator, ride, van)

    response = await post_assignment(client, operator, ride, await create_vehicle(context))

    assert response.json()["code"] == "trip_already_assigned"


async def test_trip_with_passengers_on_board_cannot_be_reassigned(
    client, context, operator, van, ride
):
    await post_assignment(client, operator, ride, van)
    await perform_actions(client, van.driver, ride.id, "start", "pick_up")

    response = await post_assignment(
        client, operator, ride, await create_vehicle(context), is_reassignment=True
    )

    assert response.json()["code"] == "passengers_on_board"


async def test_unassignment_returns_the_ride_to_confirmed(client, context, operator, van, ride):
    await post_assignment(client, operator, ride, van)

    await client.post(f"/operator/trips/{ride.trip_id}/unassign", headers=operator.headers)

    ride = await get_ride(context, ride.id)
    assert (ride.state, ride.vehicle_id) == ("confirmed", None)


@pytest.mark.parametrize(
    ("mode", "minutes_before_pickup", "expected_state"),
    [
        ("off", 5, "confirmed"),
        ("night", 5, "confirmed"),
        ("always", 61, "confirmed"),
        ("always", 60, "assigned"),
    ],
)
async def test_automatic_assignment_of_a_daytime_ride(
    client, context, clock, operator, ride, mode, minutes_before_pickup, expected_state
):
    await set_auto_assign(client, operator, mode)

    ride = await get_ride_after_sweep(context, clock, ride, minutes_before_pickup)

    assert ride.state == expected_state


async def test_night_mode_assigns_a_night_ride(client, context, clock, operator, rider, van):
    await set_auto_assign(client, operator, "night")
    ride = await book_ride(context, rider, scheduled_at=clock.now() + timedelta(hours=10))

    assert (await get_ride_after_sweep(context, clock, ride, 60)).state == "assigned"


async def test_airport_pickup_is_assigned_before_the_vehicle_must_leave(
    client, context, clock, operator, rider, van
):
    await set_auto_assign(client, operator, "always")
    clock.advance(days=20)
    scheduled_at = clock.now() + timedelta(hours=5)
    ride = await book_ride(
        context, rider, service="airport", pickup=TURIN_AIRPORT, scheduled_at=scheduled_at
    )

    assert (await get_ride_after_sweep(context, clock, ride, 125)).state == "assigned"


async def test_declined_trip_goes_to_another_vehicle(client, context, clock, operator, van, ride):
    await set_auto_assign(client, operator, "always")
    other = await create_vehicle(context)
    await get_ride_after_sweep(context, clock, ride, 60)
    await perform_actions(client, van.driver, ride.id, "decline")

    assert (await get_ride_after_sweep(context, clock, ride, 59)).vehicle_id == other.id
