from datetime import timedelta

import pytest

from tests.factories.accounts import create_user
from tests.factories.area import BRIANCON_STATION, CHANTEMERLE
from tests.factories.fleet import assign_ride, create_vehicle
from tests.factories.rides import (
    book_ride,
    fetch_ride_detail,
    post_booking,
    post_cancellation,
    set_ride_state,
)


@pytest.fixture(autouse=True)
async def vehicle(context):
    return await create_vehicle(context, plate="GH-482-RN")


@pytest.fixture
async def ride_ids(context, clock, rider, vehicle):
    """Three rides, soonest first."""
    times = [clock.now() + timedelta(days=day_count) for day_count in (1, 2, 3)]
    return [str((await book_ride(context, rider, scheduled_at=time)).id) for time in times]


@pytest.fixture
def fetch_page(client, rider):
    async def fetch(user=rider, **params):
        page = (await client.get("/rides", params=params, headers=user.headers)).json()
        return [ride["id"] for ride in page["items"]], page["next_cursor"]

    return fetch


async def test_upcoming_rides_are_open_and_soonest_first(client, rider, ride_ids, fetch_page):
    await post_cancellation(client, rider, ride_ids[1])

    assert await fetch_page(period="upcoming") == ([ride_ids[0], ride_ids[2]], None)


async def test_past_rides_have_ended_and_are_latest_first(client, rider, ride_ids, fetch_page):
    for ride_id in ride_ids[:2]:
        await post_cancellation(client, rider, ride_id)

    assert await fetch_page(period="past") == ([ride_ids[1], ride_ids[0]], None)


async def test_cursor_continues_the_list(ride_ids, fetch_page):
    _, cursor = await fetch_page(limit=2)

    assert await fetch_page(limit=2, cursor=cursor) == ([ride_ids[0]], None)


async def test_list_omits_the_rides_of_others(context, ride_ids, fetch_page):
    assert await fetch_page(await create_user(context)) == ([], None)


async def test_reserved_vehicle_is_hidden_until_assignment(client, context, rider):
    detail = await fetch_ride_detail(client, rider, (await book_ride(context, rider)).id)

    assert (detail["vehicle"], detail["driver_first_name"]) == (None, None)


async def test_assigned_ride_shows_the_plate_and_the_first_name_only(client, context, rider):
    ride = await assign_ride(context, (await book_ride(context, rider)).id)

    detail = await fetch_ride_detail(client, rider, ride.id)

    assert (detail["vehicle"]["plate"], detail["driver_first_name"]) == ("GH-482-RN", "Julien")


async def test_timeline_of_a_completed_ride_has_every_state(client, context, rider):
    ride = await assign_ride(context, (await book_ride(context, rider)).id)
    await set_ride_state(context, ride.id, "en_route", "picked_up", "completed")

    detail = await fetch_ride_detail(client, rider, ride.id)

    assert [entry["kind"] for entry in detail["timeline"]] == [
        *["requested", "confirmed", "assigned"],
        *["en_route", "picked_up", "completed"],
    ]


async def test_route_line_runs_from_pickup_to_dropoff(client, context, rider):
    line = (await post_booking(client, context, rider)).json()["route_line"]

    assert line[0] == pytest.approx([CHANTEMERLE.lng, CHANTEMERLE.lat])
    assert line[-1] == pytest.approx([BRIANCON_STATION.lng, BRIANCON_STATION.lat])


async def test_ends_of_a_ride_can_be_posted_to_book_the_return(client, context, clock, rider):
    first = (await post_booking(client, context, rider)).json()

    response = await post_booking(
        client,
        context,
        rider,
        pickup=first["dropoff"],
        dropoff=first["pickup"],
        scheduled_at=clock.now() + timedelta(hours=6),
    )

    ride = response.json()
    assert (ride["pickup"]["label"], ride["dropoff"]["label"]) == (
        "Briançon station",
        "Chantemerle",
    )
