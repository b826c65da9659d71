import asyncio

import pytest

from tests.factories.accounts import create_user
from tests.factories.family import create_child, create_parent
from tests.factories.fleet import create_vehicle
from tests.factories.payments import (
    NEW_CARD_PAYER,
    add_credit,
    create_membership,
    get_credit_cents,
)
from tests.factories.rides import (
    DEFAULT_PRICE_CENTS,
    book_ride,
    build_booking_body,
    fetch_ride_detail,
    get_ride,
    post_booking,
    post_cancellation,
)


@pytest.fixture(autouse=True)
async def vehicle(context):
    return await create_vehicle(context)


@pytest.fixture
async def child(context, parent):
    child = await create_child(context, parent)
    await add_credit(context, child, 2000)
    return child


async def turn_sharing_off(client, parent, child):
    body = {"allows_shared_rides": False}
    await client.patch(f"/family/children/{child.id}", json=body, headers=parent.headers)


async def test_booking_debits_the_credit_of_the_child(context, child):
    await book_ride(context, child)

    assert await get_credit_cents(context, child) == 2000 - DEFAULT_PRICE_CENTS


async def test_child_cannot_use_a_card(client, context, child):
    response = await post_booking(client, context, child, payer=NEW_CARD_PAYER)

    assert response.json()["code"] == "credit_only"


async def test_low_credit_is_refused_with_the_shortfall(client, context, parent):
    refusal = (await post_booking(client, context, await create_child(context, parent))).json()

    assert (refusal["code"], refusal["details"]["shortfall_cents"]) == (
        "credit_low",
        DEFAULT_PRICE_CENTS,
    )


async def test_low_credit_tells_the_parent(client, context, parent):
    await post_booking(client, context, await create_child(context, parent))

    inbox = (await client.get("/inbox", headers=parent.headers)).json()
    assert [message["kind"] for message in inbox["items"]] == ["child_credit_low"]


async def test_two_parallel_bookings_with_credit_for_one(client, context, child):
    await create_vehicle(context)

    responses = await asyncio.gather(*(post_booking(client, context, child) for _ in range(2)))

    assert sorted(item.json().get("code", "accepted") for item in responses) == [
        "accepted",
        "credit_low",
    ]
    assert await get_credit_cents(context, child) == 2000 - DEFAULT_PRICE_CENTS


async def test_only_the_ride_of_a_child_has_a_pickup_code(context, rider, child):
    await create_vehicle(context)

    child_code, adult_code = [(await book_ride(context, u)).pickup_code for u in (child, rider)]

    assert (len(child_code), child_code.isdigit(), adult_code) == (4, True, None)


async def test_night_setting_also_blocks_a_private_ride(client, context, parent):
    child = await create_child(context, parent, allows_night_rides=False)

    response = await post_booking(client, context, child, scheduled_at="2027-01-14T20:00+01:00")

    assert response.json()["code"] == "night_rides_not_allowed"


async def test_shared_rides_are_off_by_default(client, context, child):
    response = await post_booking(client, context, child, shared=True)

    assert response.json()["code"] == "shared_rides_not_allowed"


async def test_child_cannot_publish_an_invitation(client, context, parent):
    child = await create_child(context, parent, allows_shared_rides=True)
    ride = await book_ride(context, parent, rider_id=child.id, shared=True)

    response = await client.post(f"/rides/{ride.id}/invitation", headers=child.headers)

    assert response.status_code == 403


async def test_parent_pays_for_the_ride_that_they_book_for_a_child(context, parent, child):
    ride = await book_ride(context, parent, rider_id=child.id)

    assert (ride.rider_id, await get_credit_cents(context, child)) == (child.id, 2000)


async def test_plan_of_the_parent_does_not_cover_the_child(context, parent, child):
    await create_membership(context, parent)

    assert (await book_ride(context, parent, rider_id=child.id)).member_discount_cents == 0


async def test_parent_lists_the_rides_of_a_child(client, context, parent, child):
    ride = await book_ride(context, child)

    response = await client.get(f"/rides?rider_id={child.id}", headers=parent.headers)

    assert [item["id"] for item in response.json()["items"]] == [str(ride.id)]


async def test_parent_cancels_the_ride_of_a_child(client, context, parent, child):
    await post_cancellation(client, parent, (await book_ride(context, child)).id)

    assert await get_credit_cents(context, child) == 2000


async def test_other_parent_cannot_read_the_ride(client, context, child):
    ride = await book_ride(context, child)

    detail = await fetch_ride_detail(client, await create_parent(context), ride.id)

    assert detail["code"] == "not_found"


async def test_other_parent_cannot_list_the_rides(client, context, child):
    headers = (await create_parent(context)).headers

    assert (await client.get(f"/rides?rider_id={child.id}", headers=headers)).status_code == 404


async def test_other_parent_cannot_book_for_the_child(client, context, parent, child):
    body = await build_booking_body(context, parent, rider_id=child.id)
    headers = (await create_parent(context)).build_payment_headers()

    assert (await client.post("/rides", json=body, headers=headers)).status_code == 404


async def test_nobody_joins_a_booked_ride_once_the_parent_turns_sharing_off(
    client, context, rider, parent
):
    await create_vehicle(context)
    child = await create_child(context, parent, allows_shared_rides=True)
    ride = await book_ride(context, parent, rider_id=child.id, shared=True)

    await turn_sharing_off(client, parent, child)

    assert (await book_ride(context, rider, shared=True)).trip_id != ride.trip_id


async def test_ride_is_not_matched_again_once_the_parent_turns_sharing_off(
    client, context, rider, parent
):
    child = await create_child(context, parent, allows_shared_rides=True)
    ride = await book_ride(context, parent, rider_id=child.id, shared=True)
    partner_ride = await book_ride(context, rider, shared=True, passengers=7)
    await create_vehicle(context)
    await book_ride(context, await create_user(context), shared=True)
    await turn_sharing_off(client, parent, child)

    await post_cancellation(client, rider, partner_ride.id)

    assert (await get_ride(context, ride.id)).shared_group_id is None
