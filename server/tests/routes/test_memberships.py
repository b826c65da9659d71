import asyncio
from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from dev.fake_payments import FakePaymentMode
from reinette.services.memberships.member_discounts import get_member_discount_pct
from reinette.services.memberships.memberships import redeem_unclaimed_payments
from tests.factories.accounts import create_user
from tests.factories.family import create_child, create_parent
from tests.factories.payments import (
    CREDIT_PAYER,
    DECLINED_CARD_PAYER,
    add_credit,
    get_card_totals,
    get_credit_cents,
)
from tests.factories.purchases import (
    buy_plan,
    complete_new_ride,
    get_membership_status,
    list_money_violations,
    post_membership,
    post_plan_payment,
    post_topup,
)


async def pay_for_plan(client, user, **fields):
    return (await post_plan_payment(client, user, **fields)).json()["payment_id"]


async def get_discount_pct(context, user, local_date):
    async with context.database.read() as session:
        return await get_member_discount_pct(session, user.id, local_date)


async def test_plans_show_the_dates_of_a_purchase_today(client, rider):
    plans = (await client.get("/plans", headers=rider.headers)).json()

    assert [
        (plan["code"], plan["price_cents"], plan["starts"], plan["ends"]) for plan in plans
    ] == [
        ("month", 1200, "2027-01-14", "2027-02-13"),
        ("season", 4900, "2027-01-14", "2027-04-30"),
    ]


async def test_purchase_activates_the_plan(client, context, rider):
    await buy_plan(client, rider)

    status = await get_membership_status(client, rider)

    assert (status["active"]["ends"], status["remaining_day_count"]) == ("2027-02-13", 30)
    assert await get_card_totals(context) == (0, 1200)


async def test_plan_starts_on_the_local_date(client, clock, rider):
    clock.set(datetime(2027, 1, 14, 23, 30, tzinfo=UTC))

    assert (await buy_plan(client, rider)).json()["starts"] == "2027-01-15"


@pytest.mark.parametrize(
    ("local_date", "expected_pct"),
    [
        (date(2027, 1, 13), 0),
        (date(2027, 1, 14), 30),
        (date(2027, 2, 13), 30),
        (date(2027, 2, 14), 0),
    ],
)
async def test_plan_covers_its_dates_inclusively(client, context, rider, local_date, expected_pct):
    await buy_plan(client, rider)

    assert await get_discount_pct(context, rider, local_date) == expected_pct


async def test_season_bought_early_is_upcoming(client, clock, rider):
    clock.set(datetime(2026, 11, 1, 9, tzinfo=UTC))
    await buy_plan(client, rider, plan="season")

    status = await get_membership_status(client, rider)

    assert (status["active"], status["upcoming"]["starts"]) == (None, "2026-12-01")


async def test_finished_season_cannot_be_bought(client, clock, rider):
    clock.set(datetime(2027, 5, 1, 9, tzinfo=UTC))

    assert (await buy_plan(client, rider, plan="season")).json()["code"] == "plan_unavailable"


async def test_second_plan_is_refused_before_any_charge(client, context, rider):
    await buy_plan(client, rider)

    response = await buy_plan(client, rider, plan="season")

    assert response.json()["code"] == "membership_active"
    assert await get_card_totals(context) == (0, 1200)


async def test_parallel_purchases_give_one_plan_and_one_charge(client, context, rider):
    responses = await asyncio.gather(*(buy_plan(client, rider) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert await get_card_totals(context) == (0, 1200)
    assert await list_money_violations(context) == []


async def test_retried_payment_charges_once(client, context, rider):
    first_response = await post_plan_payment(client, rider, "first-attempt")

    response = await post_plan_payment(client, rider, "first-attempt")

    assert response.json() == first_response.json()
    assert await get_card_totals(context) == (0, 1200)


async def test_price_other_than_the_plans_is_refused(client, rider):
    response = await post_plan_payment(client, rider, expected_price_cents=1)

    assert response.json()["code"] == "price_changed"


async def test_plan_can_be_bought_after_a_decline(client, rider):
    declined_response = await buy_plan(client, rider, payer=DECLINED_CARD_PAYER)

    assert declined_response.json()["code"] == "payment_declined"
    assert (await buy_plan(client, rider)).status_code == 201


async def test_credit_pays_for_a_plan(client, context, rider):
    await add_credit(context, rider, 2000)

    await buy_plan(client, rider, payer=CREDIT_PAYER)

    assert await get_credit_cents(context, rider) == 800


async def test_low_credit_reports_the_shortfall(client, context, rider):
    await add_credit(context, rider, 1000)

    response = await buy_plan(client, rider, payer=CREDIT_PAYER)

    assert response.json() == {
        "code": "credit_low",
        "message": "Not enough credit: 2.00\xa0€ more is needed.",
        "details": {"shortfall_cents": 200},
    }


async def test_forged_payment_id_buys_no_membership(client, rider):
    assert (await post_membership(client, rider, uuid4())).json()["code"] == "invalid_payment"


async def test_payment_of_another_user_buys_no_membership(client, context, rider):
    payment_id = await pay_for_plan(client, await create_user(context))

    assert (await post_membership(client, rider, payment_id)).json()["code"] == "invalid_payment"


async def test_payment_for_the_cheaper_plan_buys_no_season(client, rider):
    payment_id = await pay_for_plan(client, rider, plan="month")

    response = await post_membership(client, rider, payment_id, plan="season")

    assert response.json()["code"] == "invalid_payment"


async def test_topup_of_the_same_amount_buys_no_membership(client, rider):
    payment_id = (await post_topup(client, rider, amount_cents=1200)).json()["payment_id"]

    assert (await post_membership(client, rider, payment_id)).json()["code"] == "invalid_payment"


async def test_pending_payment_buys_no_membership(client, gateways, rider):
    await gateways.payments.set_mode(FakePaymentMode.TIMEOUT)
    await post_plan_payment(client, rider)
    [charge] = await gateways.payments.list_charges()

    response = await post_membership(client, rider, charge.payment_id)

    assert response.json()["code"] == "invalid_payment"


async def test_reused_payment_id_buys_no_second_membership(client, clock, rider):
    payment_id = (await buy_plan(client, rider)).json()["payment_id"]
    clock.advance(days=31)

    response = await post_membership(client, rider, payment_id)

    assert response.json()["code"] == "payment_already_used"
    assert (await get_membership_status(client, rider))["active"] is None


async def test_parallel_redemptions_use_a_payment_once(client, rider):
    payment_id = await pay_for_plan(client, rider)

    responses = await asyncio.gather(
        *(post_membership(client, rider, payment_id) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_restore_finds_the_unredeemed_payment(client, rider):
    payment_id = await pay_for_plan(client, rider)

    response = await client.get("/memberships/payments/unredeemed", headers=rider.headers)

    assert response.json()["payment_id"] == payment_id


async def test_job_redeems_a_payment_that_the_app_left(client, context, clock, rider):
    await pay_for_plan(client, rider)
    clock.advance(minutes=1)

    await redeem_unclaimed_payments(context)

    assert (await get_membership_status(client, rider))["active"]["plan"] == "month"


async def test_job_refunds_the_plan_of_a_removed_child(client, context, clock):
    parent = await create_parent(context)
    child = await create_child(context, parent)
    await pay_for_plan(client, parent, child_id=str(child.id))
    await client.delete(f"/family/children/{child.id}", headers=parent.headers)
    clock.advance(minutes=1)

    await redeem_unclaimed_payments(context)

    assert await get_card_totals(context) == (0, 0)
    assert await list_money_violations(context) == []


async def test_plan_bought_for_a_child_covers_the_child_only(client, context):
    parent = await create_parent(context)
    child = await create_child(context, parent)

    await buy_plan(client, parent, child_id=str(child.id))

    assert await get_discount_pct(context, child, date(2027, 1, 14)) == 30
    assert await get_discount_pct(context, parent, date(2027, 1, 14)) == 0


async def test_gift_folder_is_due_once_per_user(client, clock, rider, operator):
    await buy_plan(client, rider)
    clock.advance(days=31)
    await buy_plan(client, rider)

    members = (await client.get("/operator/memberships", headers=operator.headers)).json()["items"]

    assert [member["gift_status"] for member in members] == [None, "pending"]


async def test_savings_sum_the_discounts_of_completed_rides(client, context, rider):
    await buy_plan(client, rider)
    ride = await complete_new_ride(client, context, rider)

    status = await get_membership_status(client, rider)

    assert status["saved_cents"] == ride.member_discount_cents == 574
