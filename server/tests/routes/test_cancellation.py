import asyncio

import pytest

from reinette.models.fleet import Trip
from tests.factories.accounts import create_user
from tests.factories.fleet import assign_ride, create_vehicle
from tests.factories.payments import CREDIT_PAYER, add_credit, get_card_totals, get_credit_cents
from tests.factories.rides import (
    DEFAULT_PRICE_CENTS,
    book_ride,
    fetch_ride_detail,
    get_ride,
    post_cancellation,
    set_ride_state,
)

HALF_PRICE_CENTS = 957


@pytest.fixture(autouse=True)
async def vehicle(context):
    return await create_vehicle(context)


@pytest.fixture
async def ride(context, rider, vehicle):
    return await book_ride(context, rider)


@pytest.fixture
async def assigned_ride(context, ride):
    return await assign_ride(context, ride.id)


@pytest.fixture
def cancel_as_operator(client, operator):
    def post(ride, reason="Road closed"):
        path = f"/operator/rides/{ride.id}/cancel"
        return client.post(path, json={"reason": reason}, headers=operator.headers)

    return post


async def test_cancellation_before_assignment_voids_the_hold(client, context, rider, ride):
    await post_cancellation(client, rider, ride.id)

    assert await get_card_totals(context) == (0, 0)


async def test_free_cancellation_needs_no_body(client, rider, ride):
    response = await client.post(f"/rides/{ride.id}/cancel", headers=rider.headers)

    assert (response.json()["state"], response.json()["cancellation_cause"]) == (
        "cancelled",
        "rider",
    )


async def test_cancellation_returns_credit(client, context, rider):
    await add_credit(context, rider, 2000)
    ride = await book_ride(context, rider, payer=CREDIT_PAYER)

    await post_cancellation(client, rider, ride.id)

    assert await get_credit_cents(context, rider) == 2000


async def test_cancellation_frees_the_vehicle(client, context, rider, ride):
    await post_cancellation(client, rider, ride.id)

    assert (await book_ride(context, await create_user(context))).state == "confirmed"


async def test_detail_shows_the_fee_once_assigned(client, rider, assigned_ride):
    detail = await fetch_ride_detail(client, rider, assigned_ride.id)

    assert detail["cancellation_fee_cents"] == HALF_PRICE_CENTS


async def test_cancellation_after_assignment_charges_half(client, context, rider, assigned_ride):
    await post_cancellation(client, rider, assigned_ride.id, HALF_PRICE_CENTS)

    assert await get_card_totals(context) == (0, HALF_PRICE_CENTS)


async def test_fee_above_the_one_shown_is_refused(client, rider, assigned_ride):
    refusal = (await post_cancellation(client, rider, assigned_ride.id, 0)).json()

    assert (refusal["code"], refusal["details"]) == ("fee_changed", {"fee_cents": HALF_PRICE_CENTS})


async def test_fee_below_the_one_shown_is_the_one_charged(client, rider, ride):
    response = await post_cancellation(client, rider, ride.id, HALF_PRICE_CENTS)

    assert response.json()["fee_cents"] == 0


async def test_repeated_cancellation_charges_once(client, context, rider, assigned_ride):
    await post_cancellation(client, rider, assigned_ride.id, HALF_PRICE_CENTS)

    response = await post_cancellation(client, rider, assigned_ride.id, HALF_PRICE_CENTS)

    assert (response.status_code, await get_card_totals(context)) == (200, (0, HALF_PRICE_CENTS))


async def test_rider_cannot_cancel_after_pickup(client, context, rider, assigned_ride):
    await set_ride_state(context, assigned_ride.id, "en_route", "picked_up")

    response = await post_cancellation(client, rider, assigned_ride.id, DEFAULT_PRICE_CENTS)

    assert response.json()["code"] == "invalid_transition"


async def test_rider_cannot_cancel_the_ride_of_another(client, context, ride):
    response = await post_cancellation(client, await create_user(context), ride.id)

    assert response.status_code == 404


async def test_operator_cancels_after_pickup_with_a_full_refund(
    context, assigned_ride, cancel_as_operator
):
    await set_ride_state(context, assigned_ride.id, "en_route", "picked_up")

    response = await cancel_as_operator(assigned_ride)

    assert (response.json()["state"], await get_card_totals(context)) == ("cancelled", (0, 0))


async def test_rider_sees_the_reason_of_the_operator(client, rider, ride, cancel_as_operator):
    await cancel_as_operator(ride, "Avalanche risk")

    detail = await fetch_ride_detail(client, rider, ride.id)
    assert (detail["cancellation_cause"], detail["cancellation_reason"]) == (
        "operator",
        "Avalanche risk",
    )


async def test_operator_must_give_a_reason(ride, cancel_as_operator):
    assert (await cancel_as_operator(ride, " ")).status_code == 422


@pytest.mark.parametrize("cancellation_delay_s", [0, 0.005, 0.02, 0.1])
async def test_parallel_cancel_and_assign_agree_on_fee_and_vehicle(
    client, context, rider, operator, vehicle, ride, cancellation_delay_s
):
    async def cancel():
        await asyncio.sleep(cancellation_delay_s)
        await post_cancellation(client, rider, ride.id, HALF_PRICE_CENTS)

    assignment, _ = await asyncio.gather(
        client.post(
            f"/operator/trips/{ride.trip_id}/assign",
            json={"vehicle_id": str(vehicle.id)},
            headers=operator.headers,
        ),
        cancel(),
    )

    ride = await get_ride(context, ride.id)
    async with context.database.read() as session:
        trip = await session.get_one(Trip, ride.trip_id)
    expected = (HALF_PRICE_CENTS, vehicle.id) if assignment.is_success else (0, None)
    assert (ride.state, (ride.fee_cents, ride.vehicle_id)) == ("cancelled", expected)
    assert (trip.closed_at, await get_card_totals(context)) == (ride.ended_at, (0, ride.fee_cents))
