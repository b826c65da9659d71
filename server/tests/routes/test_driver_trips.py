from datetime import timedelta

import pytest

from tests.factories.accounts import create_user
from tests.factories.driver import book_assigned_ride, cancel_as_rider, perform_actions, post_action
from tests.factories.family import create_child, create_parent
from tests.factories.fleet import create_vehicle
from tests.factories.payments import add_credit
from tests.factories.rides import book_ride


@pytest.fixture
async def driver(context):
    return (await create_vehicle(context)).driver


@pytest.fixture
async def shared_rides(context, rider, driver):
    first_ride = await book_ride(context, rider, shared=True)
    partner = await create_user(context, name="Noah Petit")
    return first_ride, await book_assigned_ride(context, partner, shared=True)


async def get_trips(client, driver):
    return (await client.get("/driver/trips", headers=driver.headers)).json()


async def test_trip_holds_what_driver_needs(context, client, rider, driver):
    await book_assigned_ride(context, rider, passengers=2, ski_count=2, note="<b>Blue</b> door")

    [trip] = (await get_trips(client, driver))["trips"]

    expected_fields = {
        "rider_first_name": "Camille",
        "phone": "+33639981234",
        "passengers": 2,
        "ski_count": 2,
        "note": "<b>Blue</b> door",
    }
    assert trip["rides"][0].items() >= expected_fields.items()


async def test_route_line_joins_first_and_last_stop(context, client, rider, driver):
    ride = await book_assigned_ride(context, rider)

    [trip] = (await get_trips(client, driver))["trips"]

    assert trip["route_line"][0] == [ride.pickup_lng, ride.pickup_lat]
    assert trip["route_line"][-1] == [ride.dropoff_lng, ride.dropoff_lat]


async def test_reserved_ride_is_hidden_until_assigned(context, client, rider, driver):
    await book_ride(context, rider)

    assert (await get_trips(client, driver))["trips"] == []


async def test_other_drivers_trip_is_hidden(context, client, rider, driver):
    await book_assigned_ride(context, rider)
    other_driver = (await create_vehicle(context)).driver

    assert (await get_trips(client, other_driver))["trips"] == []


async def test_shared_group_is_one_trip_with_ordered_stops(client, driver, shared_rides):
    [trip] = (await get_trips(client, driver))["trips"]

    assert [stop["kind"] for stop in trip["stops"]] == ["pickup", "pickup", "dropoff", "dropoff"]


async def test_decline_returns_whole_group(client, driver, shared_rides):
    await perform_actions(client, driver, shared_rides[0].id, "decline")

    assert (await get_trips(client, driver))["trips"] == []


async def test_started_group_cannot_be_declined(client, driver, shared_rides):
    await perform_actions(client, driver, shared_rides[0].id, "start")

    response = await post_action(client, driver, shared_rides[1].id, "decline")

    assert response.json()["code"] == "invalid_transition"


async def test_cancelled_ride_moves_from_stops_to_ended_rides(client, rider, driver, shared_rides):
    cancelled_ride, remaining_ride = shared_rides

    await cancel_as_rider(client, rider, cancelled_ride.id)

    body = await get_trips(client, driver)
    assert {stop["ride_id"] for stop in body["trips"][0]["stops"]} == {str(remaining_ride.id)}
    assert [ride["state"] for ride in body["ended_rides"]] == ["cancelled"]


async def test_ended_ride_is_dropped_after_24_hours(context, client, clock, rider, driver):
    ride = await book_assigned_ride(context, rider)
    await perform_actions(client, driver, ride.id, "start", "pick_up", "drop_off")

    clock.advance(hours=24)

    assert (await get_trips(client, driver))["ended_rides"] == []


async def test_started_trip_is_listed_first(context, client, rider, driver):
    ride = await book_assigned_ride(context, rider)
    later_ride = await book_assigned_ride(
        context, rider, scheduled_at=ride.scheduled_at + timedelta(hours=2)
    )

    await perform_actions(client, driver, later_ride.id, "start")

    trip_ids = [trip["id"] for trip in (await get_trips(client, driver))["trips"]]
    assert trip_ids == [str(later_ride.trip_id), str(ride.trip_id)]


async def test_child_ride_has_pickup_code_and_parents_phone(context, client, driver):
    parent = await create_parent(context)
    child = await create_child(context, parent, phone=None)
    await add_credit(context, child, 5000)
    ride = await book_assigned_ride(context, child)

    [driver_ride] = (await get_trips(client, driver))["trips"][0]["rides"]

    assert len(ride.pickup_code) == 4
    assert driver_ride["pickup_code"] == ride.pickup_code
    assert driver_ride["phone"] == parent.profile.phone
