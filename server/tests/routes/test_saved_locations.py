from datetime import timedelta

import pytest

from reinette.services.area.saved_locations import MAX_SAVED_LOCATIONS
from tests.factories.accounts import create_user
from tests.factories.area import CHANTEMERLE, LE_MONETIER, OUTSIDE_AREA
from tests.factories.fleet import create_vehicle
from tests.factories.rides import book_ride


@pytest.fixture
def save_location(client, rider):
    async def post(name, point=CHANTEMERLE):
        body = point._asdict() | {"name": name}
        return (await client.post("/me/locations", json=body, headers=rider.headers)).json()

    return post


@pytest.fixture
def fetch_labels(client, rider):
    async def fetch(kind):
        locations = (await client.get("/me/locations", headers=rider.headers)).json()
        return [location["label"] for location in locations[kind]]

    return fetch


async def test_recent_locations_are_distinct_and_latest_first(context, clock, rider, fetch_labels):
    await create_vehicle(context)
    await book_ride(context, rider)
    await book_ride(context, rider, pickup=LE_MONETIER, scheduled_at=clock.now() + timedelta(1))

    assert await fetch_labels("recent") == ["Briançon station", "Le Monêtier church", "Chantemerle"]


async def test_saved_location_is_not_repeated_as_recent(
    context, rider, save_location, fetch_labels
):
    await create_vehicle(context)
    await book_ride(context, rider)

    await save_location("Home")

    assert await fetch_labels("recent") == ["Briançon station"]


async def test_same_name_replaces_the_location(save_location, fetch_labels):
    await save_location("Home")

    await save_location("Home", LE_MONETIER)

    assert await fetch_labels("saved") == ["Le Monêtier church"]


async def test_location_outside_the_area_is_refused(save_location):
    assert (await save_location("Gap", OUTSIDE_AREA))["code"] == "outside_area"


async def test_count_of_saved_locations_is_limited(save_location):
    for index in range(MAX_SAVED_LOCATIONS):
        await save_location(f"Location {index}")

    assert (await save_location("One more"))["code"] == "too_many_saved_locations"


async def test_owner_deletes_a_location(client, rider, save_location, fetch_labels):
    location = await save_location("Home")

    await client.delete(f"/me/locations/{location['id']}", headers=rider.headers)

    assert await fetch_labels("saved") == []


async def test_other_user_cannot_delete_a_location(client, context, save_location, fetch_labels):
    location = await save_location("Home")
    other = await create_user(context)

    response = await client.delete(f"/me/locations/{location['id']}", headers=other.headers)

    assert (response.status_code, await fetch_labels("saved")) == (404, ["Chantemerle"])
