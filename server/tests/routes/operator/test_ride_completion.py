import pytest

from tests.factories.driver import book_assigned_ride, perform_actions, post_action
from tests.factories.family import create_child, list_inbox
from tests.factories.fleet import create_vehicle, get_trip
from tests.factories.payments import get_card_totals
from tests.factories.rides import DEFAULT_PRICE_CENTS


@pytest.fixture
async def driver(context):
    return (await create_vehicle(context)).driver


@pytest.fixture
async def assigned_ride(context, parent, driver):
    return await book_assigned_ride(
        context, parent, rider_id=(await create_child(context, parent)).id
    )


@pytest.fixture
async def ride(client, driver, assigned_ride):
    await perform_actions(client, driver, assigned_ride.id, "start", "pick_up")
    return assigned_ride


def post_completion(client, operator, ride):
    return client.post(f"/operator/rides/{ride.id}/complete", headers=operator.headers)


async def test_completion_charges_the_price(client, context, operator, ride):
    await post_completion(client, operator, ride)

    assert await get_card_totals(context) == (0, DEFAULT_PRICE_CENTS)


async def test_completion_frees_the_vehicle(client, context, operator, ride):
    await post_completion(client, operator, ride)

    assert (await get_trip(context, ride)).closed_at == context.clock.now()


async def test_completion_tells_the_parent_of_the_arrival(client, operator, parent, ride):
    await post_completion(client, operator, ride)

    assert "child_arrived" in [message["kind"] for message in await list_inbox(client, parent)]


async def test_repeated_completion_is_audited_once(client, operator, ride):
    await post_completion(client, operator, ride)

    response = await post_completion(client, operator, ride)

    entries = (await client.get("/operator/audit", headers=operator.headers)).json()["items"]
    assert response.json()["state"] == "completed"
    assert [entry["action"] for entry in entries] == ["ride.completed"]


async def test_completion_before_pickup_is_refused(client, operator, assigned_ride):
    response = await post_completion(client, operator, assigned_ride)

    assert response.json()["code"] == "invalid_transition"


async def test_queued_drop_off_after_completion_is_obsolete(client, operator, driver, ride):
    await post_completion(client, operator, ride)

    response = await post_action(client, driver, ride.id, "drop_off")

    assert response.json() == {"outcome": "obsolete"}
