import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from dev.fake_payments import FakePaymentMode
from reinette.errors.payments import AccountClosedError
from reinette.schemas.wallet import TopUpRequest
from reinette.services.accounts.account_deletion import delete_account
from reinette.services.money.wallet import top_up_credit
from tests.factories.family import create_child, create_parent
from tests.factories.fleet import create_vehicle
from tests.factories.payments import (
    CREDIT_PAYER,
    DECLINED_CARD_PAYER,
    NEW_CARD_PAYER,
    SAVED_CARD_PAYER,
    add_credit,
    get_card_totals,
    get_credit_cents,
    run_payment_jobs,
    save_card,
)
from tests.factories.purchases import execute_sql, post_topup
from tests.factories.rides import DEFAULT_PRICE_CENTS, book_ride

IDEMPOTENCY_KEY = "first-attempt"


async def test_topup_charges_the_card_and_adds_credit(client, context, rider):
    await save_card(context, rider)

    response = await post_topup(client, rider, payer=SAVED_CARD_PAYER)

    assert response.json()["credit_cents"] == 2000
    assert await get_card_totals(context) == (0, 2000)


async def test_topup_retried_after_a_lost_response_charges_once(client, context, rider):
    lost_response = await post_topup(client, rider, IDEMPOTENCY_KEY)

    response = await post_topup(client, rider, IDEMPOTENCY_KEY)

    assert response.json() == lost_response.json()
    assert await get_credit_cents(context, rider) == 2000
    assert await get_card_totals(context) == (0, 2000)


async def test_parallel_retries_of_a_topup_charge_once(client, context, rider):
    responses = await asyncio.gather(
        *(post_topup(client, rider, IDEMPOTENCY_KEY) for _ in range(8))
    )

    assert {response.status_code for response in responses} == {201}
    assert await get_credit_cents(context, rider) == 2000
    assert await get_card_totals(context) == (0, 2000)


async def test_parallel_topups_all_count(client, context, rider):
    await asyncio.gather(*(post_topup(client, rider) for _ in range(8)))

    assert await get_credit_cents(context, rider) == 16_000


async def test_idempotency_key_with_another_amount_is_refused(client, context, rider):
    await post_topup(client, rider, IDEMPOTENCY_KEY)

    response = await post_topup(client, rider, IDEMPOTENCY_KEY, amount_cents=5000)

    assert response.json()["code"] == "idempotency_key_reused"
    assert await get_card_totals(context) == (0, 2000)


async def test_declined_topup_adds_no_credit(client, context, rider):
    response = await post_topup(client, rider, payer=DECLINED_CARD_PAYER)

    assert response.json()["code"] == "payment_declined"
    assert await get_credit_cents(context, rider) == 0


async def test_topup_from_a_missing_saved_card_is_refused(client, rider):
    response = await post_topup(client, rider, payer=SAVED_CARD_PAYER)

    assert response.json()["code"] == "no_saved_card"


@pytest.mark.parametrize(
    "fields",
    [
        {"amount_cents": 499},
        {"amount_cents": 50_001},
        {"amount_cents": -2000},
        {"payer": CREDIT_PAYER},
        {"payer": {"method": "new_card"}},
    ],
)
async def test_invalid_topup_is_refused(client, rider, fields):
    assert (await post_topup(client, rider, **fields)).json()["code"] == "invalid_request"


async def test_parent_tops_up_the_child_only(client, context):
    parent = await create_parent(context)
    child = await create_child(context, parent)

    await post_topup(client, parent, child=child)

    assert await get_credit_cents(context, child) == 2000
    assert await get_credit_cents(context, parent) == 0


async def test_child_of_another_family_cannot_be_topped_up(client, context, rider):
    child = await create_child(context, await create_parent(context))

    assert (await post_topup(client, rider, child=child)).json()["code"] == "not_found"
    assert await get_card_totals(context) == (0, 0)


@pytest.mark.parametrize("path", ["/wallet", "/wallet/entries", "/memberships"])
async def test_child_of_another_family_cannot_be_read(client, context, rider, path):
    child = await create_child(context, await create_parent(context))

    response = await client.get(path, params={"child_id": str(child.id)}, headers=rider.headers)

    assert response.json()["code"] == "not_found"


async def test_topup_reconciled_after_the_child_is_removed_goes_to_the_parent(
    client, context, gateways, clock
):
    parent = await create_parent(context)
    child = await create_child(context, parent)
    await gateways.payments.set_mode(FakePaymentMode.TIMEOUT)
    await post_topup(client, parent, child=child)
    await client.delete(f"/family/children/{child.id}", headers=parent.headers)

    await gateways.payments.set_mode(FakePaymentMode.APPROVE)
    clock.advance(minutes=1)
    await run_payment_jobs(context)

    assert await get_credit_cents(context, parent) == 2000


async def test_topup_authenticated_before_the_account_is_deleted_charges_nothing(context, rider):
    await delete_account(context, rider.id)
    request = TopUpRequest(amount_cents=2000, payer=NEW_CARD_PAYER)

    with pytest.raises(AccountClosedError):
        await top_up_credit(context, rider.profile, None, request, IDEMPOTENCY_KEY)

    assert await get_card_totals(context) == (0, 0)


async def test_history_lists_the_newest_entry_first(client, context, clock, rider):
    await create_vehicle(context)
    await post_topup(client, rider)
    clock.advance(minutes=1)
    ride = await book_ride(context, rider, payer=CREDIT_PAYER)

    items = (await client.get("/wallet/entries", headers=rider.headers)).json()["items"]

    assert [(item["kind"], item["amount_cents"], item["ride_id"]) for item in items] == [
        ("ride", -DEFAULT_PRICE_CENTS, str(ride.id)),
        ("topup", 2000, None),
    ]


async def test_history_continues_from_its_cursor(client, context, clock, rider):
    for amount_cents in (100, 200):
        clock.advance(minutes=1)
        await add_credit(context, rider, amount_cents)
    first_page = (await client.get("/wallet/entries?limit=1", headers=rider.headers)).json()

    response = await client.get(
        "/wallet/entries", params={"cursor": first_page["next_cursor"]}, headers=rider.headers
    )

    assert [item["amount_cents"] for item in response.json()["items"]] == [100]


@pytest.mark.parametrize(
    "statement", ["UPDATE credit_entry SET amount_cents = 1", "DELETE FROM credit_entry"]
)
async def test_ledger_is_append_only(context, rider, statement):
    await add_credit(context, rider, 500)

    with pytest.raises(IntegrityError, match="append-only"):
        await execute_sql(context, statement)
