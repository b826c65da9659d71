import asyncio
from uuid import uuid4

from tests.factories.family import create_child
from tests.factories.fleet import create_vehicle
from tests.factories.payments import CREDIT_PAYER, add_credit, get_card_totals, get_credit_cents
from tests.factories.purchases import (
    buy_plan,
    complete_new_ride,
    get_membership_status,
    list_money_violations,
    post_refund,
    post_topup,
)
from tests.factories.rides import DEFAULT_PRICE_CENTS, book_ride


async def post_adjustment(client, operator, user_id, amount_cents, idempotency_key=None):
    return await client.post(
        "/operator/credit-adjustments",
        json={"user_id": str(user_id), "amount_cents": amount_cents, "reason": "Cash at the desk"},
        headers=operator.build_payment_headers(idempotency_key),
    )


async def test_refund_of_a_card_ride_returns_to_the_card(client, context, rider, operator):
    ride = await complete_new_ride(client, context, rider)

    await post_refund(client, operator, ride.payment_id, 500)

    assert await get_card_totals(context) == (0, DEFAULT_PRICE_CENTS - 500)
    assert await list_money_violations(context) == []


async def test_refund_of_a_credit_ride_returns_to_credit(client, context, rider, operator):
    await add_credit(context, rider, DEFAULT_PRICE_CENTS)
    ride = await complete_new_ride(client, context, rider, payer=CREDIT_PAYER)

    await post_refund(client, operator, ride.payment_id, 500)

    assert await get_credit_cents(context, rider) == 500
    assert await list_money_violations(context) == []


async def test_retried_refund_applies_once(client, context, rider, operator):
    ride = await complete_new_ride(client, context, rider)

    for _ in range(2):
        await post_refund(client, operator, ride.payment_id, 500, "first-attempt")

    assert await get_card_totals(context) == (0, DEFAULT_PRICE_CENTS - 500)


async def test_parallel_refunds_never_exceed_the_charge(client, context, rider, operator):
    ride = await complete_new_ride(client, context, rider)

    responses = await asyncio.gather(
        *(post_refund(client, operator, ride.payment_id, 1000) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [204, 409, 409]
    assert await get_card_totals(context) == (0, DEFAULT_PRICE_CENTS - 1000)


async def test_open_ride_cannot_be_refunded(client, context, rider, operator):
    await create_vehicle(context)
    await add_credit(context, rider, DEFAULT_PRICE_CENTS)
    ride = await book_ride(context, rider, payer=CREDIT_PAYER)

    response = await post_refund(client, operator, ride.payment_id, 500)

    assert response.json()["code"] == "not_refundable"


async def test_refund_of_an_unknown_payment_is_not_found(client, operator):
    assert (await post_refund(client, operator, uuid4(), 500)).json()["code"] == "not_found"


async def test_refund_of_a_topup_takes_the_credit_back(client, context, rider, operator):
    payment_id = (await post_topup(client, rider)).json()["payment_id"]

    await post_refund(client, operator, payment_id, 1500)

    assert await get_credit_cents(context, rider) == 500
    assert await get_card_totals(context) == (0, 500)


async def test_spent_topup_cannot_be_refunded(client, context, rider, operator):
    payment_id = (await post_topup(client, rider)).json()["payment_id"]
    await buy_plan(client, rider, payer=CREDIT_PAYER)

    response = await post_refund(client, operator, payment_id, 2000)

    assert response.json()["code"] == "credit_low"
    assert await get_card_totals(context) == (0, 2000)


async def test_full_refund_of_a_plan_ends_the_membership(client, context, rider, operator):
    payment_id = (await buy_plan(client, rider)).json()["payment_id"]

    await post_refund(client, operator, payment_id, 1200)

    status = await get_membership_status(client, rider)
    assert (status["active"], status["gift_status"]) == (None, None)
    assert await list_money_violations(context) == []


async def test_partial_refund_of_a_plan_keeps_the_membership(client, rider, operator):
    membership = (await buy_plan(client, rider)).json()

    await post_refund(client, operator, membership["payment_id"], 200)

    assert (await get_membership_status(client, rider))["active"] == membership


async def test_plan_can_be_bought_again_after_a_full_refund(client, rider, operator):
    payment_id = (await buy_plan(client, rider)).json()["payment_id"]
    await post_refund(client, operator, payment_id, 1200)

    assert (await buy_plan(client, rider, plan="season")).status_code == 201


async def test_adjustment_shows_in_the_history_with_its_reason(client, rider, operator):
    await post_adjustment(client, operator, rider.id, 3000)

    [entry] = (await client.get("/wallet/entries", headers=rider.headers)).json()["items"]

    assert (entry["amount_cents"], entry["reason"]) == (3000, "Cash at the desk")


async def test_adjustment_is_audited(client, rider, operator):
    await post_adjustment(client, operator, rider.id, 3000)

    [entry] = (await client.get("/operator/audit", headers=operator.headers)).json()["items"]

    assert (entry["action"], entry["subject"]) == ("credit.adjusted", "Camille Faure")


async def test_parallel_retries_of_an_adjustment_apply_once(client, context, rider, operator):
    await asyncio.gather(
        *(post_adjustment(client, operator, rider.id, 3000, "first-attempt") for _ in range(3))
    )

    assert await get_credit_cents(context, rider) == 3000


async def test_adjustment_cannot_make_credit_negative(client, context, rider, operator):
    await add_credit(context, rider, 500)

    response = await post_adjustment(client, operator, rider.id, -501)

    assert response.json()["code"] == "credit_low"
    assert await get_credit_cents(context, rider) == 500


async def test_staff_cannot_receive_credit(client, operator):
    response = await post_adjustment(client, operator, operator.id, 3000)

    assert response.json()["code"] == "not_found"


async def test_topup_of_a_removed_child_is_refunded_from_the_credit_of_the_parent(
    client, context, operator, parent
):
    child = await create_child(context, parent)
    payment_id = (await post_topup(client, parent, child=child)).json()["payment_id"]
    await client.delete(f"/family/children/{child.id}", headers=parent.headers)

    await post_refund(client, operator, payment_id, 2000)

    assert await get_card_totals(context) == (0, 0)
    assert await get_credit_cents(context, parent) == 0
