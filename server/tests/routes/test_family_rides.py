import asyncio
from datetime import timedelta

import pytest

from tests.factories.driver import book_assigned_ride, cancel_as_rider
from tests.factories.family import create_child
from tests.factories.fleet import create_vehicle
from tests.factories.payments import add_credit
from tests.factories.rides import book_ride, build_booking_body


@pytest.fixture
async def child(context, parent):
    await create_vehicle(context)
    child = await create_child(context, parent)
    await add_credit(context, child, 10_000)
    return child


@pytest.fixture
def book_in_days(context, clock, child):
    return lambda days: book_ride(context, child, scheduled_at=clock.now() + timedelta(days=days))


async def get_last_ride(client, parent):
    return (await client.get("/family/children", headers=parent.headers)).json()[0]["last_ride"]


async def test_last_ride_is_earliest_open_ride(client, parent, child, book_in_days):
    await cancel_as_rider(client, child, (await book_in_days(1)).id)
    await book_in_days(3)
    earliest_open_ride = await book_in_days(2)

    assert (await get_last_ride(client, parent))["id"] == str(earliest_open_ride.id)


async def test_last_ride_is_ride_that_ended_last(client, clock, parent, child, book_in_days):
    rides = [await book_in_days(2), await book_in_days(1)]
    for ride in rides:
        clock.advance(minutes=1)
        await cancel_as_rider(client, child, ride.id)

    assert (await get_last_ride(client, parent))["id"] == str(rides[-1].id)


async def test_last_ride_names_driver(client, context, parent, child):
    await book_assigned_ride(context, child)

    assert (await get_last_ride(client, parent))["driver_first_name"] == "Julien"


async def test_child_with_open_ride_cannot_be_removed(client, context, parent, child):
    await book_ride(context, child)

    response = await client.delete(f"/family/children/{child.id}", headers=parent.headers)

    assert response.json()["code"] == "child_has_open_rides"


async def test_support_message_carries_ride_reference(client, context, parent, child):
    ride = await book_ride(context, child)
    body = {"body": "Can she bring skis?", "ride_id": str(ride.id)}

    response = await client.post("/support/messages", json=body, headers=parent.headers)

    assert response.json()["ride_reference"] == ride.reference


async def test_parallel_removal_and_booking_by_card_do_not_both_succeed(
    client, context, parent, child
):
    body = await build_booking_body(context, parent, rider_id=child.id)

    responses = await asyncio.gather(
        client.post("/rides", json=body, headers=parent.build_payment_headers()),
        client.delete(f"/family/children/{child.id}", headers=parent.headers),
    )

    assert [response.status_code for response in responses] in ([201, 409], [404, 204])
