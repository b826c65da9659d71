"""After each fault, the jobs must leave the gateway and the database in agreement."""

import asyncio
import os
import sys
from contextlib import asynccontextmanager, suppress
from functools import partial

import httpx
import pytest
from sqlalchemy import text

from dev.fake_payments import FakePaymentMode
from dev.ports import find_free_port
from reinette.rules.ride_states import RideState
from reinette.scheduler import run_all_jobs
from reinette.services.money import payment_gateway
from reinette.services.money.payment_reconciliation import send_payment_operations
from tests.factories.driver import cancel_as_rider
from tests.factories.fleet import create_vehicle
from tests.factories.payments import (
    CREDIT_PAYER,
    NEW_CARD_PAYER,
    add_credit,
    get_card_totals,
    get_credit_cents,
)
from tests.factories.purchases import (
    complete_new_ride,
    fail_commits,
    get_membership_status,
    list_money_violations,
    post_plan_payment,
    post_refund,
    post_topup,
)
from tests.factories.rides import DEFAULT_PRICE_CENTS, book_ride, get_ride, post_booking

POLL_INTERVAL_S = 0.05
POLL_TIMEOUT_S = 120
IDEMPOTENCY_KEY = "first-attempt"


@pytest.fixture(autouse=True)
async def check_invariants_afterwards(context):
    yield
    assert await list_money_violations(context) == []


@asynccontextmanager
async def fail_gateway(context, mode):
    await context.gateways.payments.set_mode(mode)
    with pytest.MonkeyPatch.context() as monkeypatch:
        if mode is FakePaymentMode.HANG:
            monkeypatch.setattr(payment_gateway, "GATEWAY_TIMEOUT_S", 0.2)
        yield
    await context.gateways.payments.set_mode(FakePaymentMode.APPROVE)


async def run_jobs_later(context):
    """Run the jobs of two workers at once, then once more for what they queued."""
    context.clock.advance(minutes=1)
    await asyncio.gather(run_all_jobs(context), run_all_jobs(context))
    await run_all_jobs(context)


async def wait_until(get_condition):
    async with asyncio.timeout(POLL_TIMEOUT_S):
        while True:
            with suppress(httpx.ConnectError):
                if await get_condition():
                    return
            await asyncio.sleep(POLL_INTERVAL_S)


@asynccontextmanager
async def start_worker(context):
    """Yield a server process on the test's database, and a client for it."""
    port = find_free_port()
    environment = {"DATABASE_URL": context.database.url, "DEV_HOST": "127.0.0.1", "PORT": str(port)}
    arguments = ["-m", "dev", "--no-demo", "--now", context.clock.now().isoformat()]
    process = await asyncio.create_subprocess_exec(
        sys.executable, *arguments, env=os.environ | environment
    )
    try:
        async with httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", trust_env=False, timeout=POLL_TIMEOUT_S
        ) as client:
            await wait_until(lambda: client.get("/health"))
            yield process, client
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


each_gateway_fault = pytest.mark.parametrize(
    "mode", [FakePaymentMode.TIMEOUT, FakePaymentMode.HANG]
)


@each_gateway_fault
async def test_unanswered_topup_is_finished_by_the_job(client, context, rider, mode):
    async with fail_gateway(context, mode):
        response = await post_topup(client, rider)

    await run_jobs_later(context)

    assert response.json()["code"] == "payment_pending"
    assert await get_credit_cents(context, rider) == 2000
    assert await get_card_totals(context) == (0, 2000)


async def test_retry_racing_the_job_credits_once(client, context, rider):
    async with fail_gateway(context, FakePaymentMode.TIMEOUT):
        await post_topup(client, rider, "first-attempt")

    await asyncio.gather(run_jobs_later(context), post_topup(client, rider, "first-attempt"))

    assert await get_credit_cents(context, rider) == 2000
    assert await get_card_totals(context) == (0, 2000)


@each_gateway_fault
async def test_unanswered_plan_payment_becomes_a_membership(client, context, rider, mode):
    async with fail_gateway(context, mode):
        await post_plan_payment(client, rider)

    await run_jobs_later(context)

    assert (await get_membership_status(client, rider))["active"]["plan"] == "month"
    assert await get_card_totals(context) == (0, 1200)


@each_gateway_fault
async def test_authorization_after_cancellation_is_voided(client, context, rider, mode):
    await create_vehicle(context)
    async with fail_gateway(context, mode):
        ride = await book_ride(context, rider)
        await cancel_as_rider(client, rider, ride.id)

    await run_jobs_later(context)

    assert [charge.state for charge in await context.gateways.payments.list_charges()] == ["voided"]


async def test_authorization_after_paying_another_way_is_voided(client, context, rider):
    await create_vehicle(context)
    await add_credit(context, rider, DEFAULT_PRICE_CENTS)
    async with fail_gateway(context, FakePaymentMode.TIMEOUT):
        ride = await book_ride(context, rider)
    await client.post(
        f"/rides/{ride.id}/payment",
        json={"payer": CREDIT_PAYER},
        headers=rider.build_payment_headers(),
    )

    await run_jobs_later(context)

    assert await get_credit_cents(context, rider) == 0
    assert await get_card_totals(context) == (0, 0)


@each_gateway_fault
async def test_unanswered_capture_and_refund_apply_once(client, context, rider, operator, mode):
    ride = await complete_new_ride(client, context, rider)
    await post_refund(client, operator, ride.payment_id, 500)
    async with fail_gateway(context, mode):
        await send_payment_operations(context)

    await run_jobs_later(context)

    assert await get_card_totals(context) == (0, DEFAULT_PRICE_CENTS - 500)


async def test_refund_with_a_lost_response_applies_once(client, context, rider, operator):
    payment_id = (await post_topup(client, rider)).json()["payment_id"]
    await post_refund(client, operator, payment_id, 500)
    async with fail_gateway(context, FakePaymentMode.TIMEOUT):
        await send_payment_operations(context)

    await run_jobs_later(context)

    assert await get_card_totals(context) == (0, 1500)


async def test_refused_capture_waits_for_an_operator(client, context, rider, operator):
    ride = await complete_new_ride(client, context, rider)
    set_hold_state = text("UPDATE fake_payments.charge SET state = :state")
    async with context.database.engine.begin() as connection:
        await connection.execute(set_hold_state, {"state": "expired"})
    await send_payment_operations(context)
    failed_path = "/operator/payments?has_failed_operation=true"
    failed_payments = (await client.get(failed_path, headers=operator.headers)).json()["items"]

    async with context.database.engine.begin() as connection:
        await connection.execute(set_hold_state, {"state": "authorized"})
    await client.post(f"/operator/payments/{ride.payment_id}/retry", headers=operator.headers)

    assert [payment["id"] for payment in failed_payments] == [ride.payment_id]
    assert await get_card_totals(context) == (0, DEFAULT_PRICE_CENTS)


async def test_failed_commit_of_a_booking_leaves_no_charge(client, context, rider):
    await create_vehicle(context)
    async with fail_commits(context, "INSERT ON ride"):
        response = await post_booking(client, context, rider)

    await run_jobs_later(context)

    assert response.json()["code"] == "service_unavailable"
    assert await context.gateways.payments.list_charges() == []


async def test_failed_commit_after_authorization_still_confirms_the_ride(client, context, rider):
    await create_vehicle(context)
    async with fail_commits(context, "UPDATE ON payment"):
        response = await post_booking(client, context, rider)

    await run_jobs_later(context)

    [ride] = (await client.get("/rides", headers=rider.headers)).json()["items"]
    assert response.json()["code"] == "service_unavailable"
    assert (await get_ride(context, ride["id"])).state is RideState.CONFIRMED
    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, 0)


async def test_worker_killed_between_charge_and_commit_loses_no_cent(context, rider):
    async with (
        start_worker(context) as (process, worker_client),
        context.database.engine.begin() as connection,
    ):
        # Blocks the worker's second transaction, which follows the charge.
        await connection.execute(text("LOCK TABLE credit_entry IN SHARE MODE"))
        request = asyncio.create_task(post_topup(worker_client, rider))
        await wait_until(context.gateways.payments.list_charges)
        process.kill()
        with pytest.raises(httpx.TransportError):
            await request

    context.clock.advance(seconds=POLL_TIMEOUT_S)
    await wait_until(lambda: run_jobs_and_get_credit(context, rider))

    assert await get_credit_cents(context, rider) == 2000
    assert await get_card_totals(context) == (0, 2000)


async def test_booking_retried_after_a_killed_worker_is_charged_once(client, context, rider):
    await create_vehicle(context)
    async with (
        start_worker(context) as (process, worker_client),
        context.database.engine.begin() as connection,
    ):
        await connection.execute(text("LOCK TABLE saved_card IN SHARE MODE"))
        # The worker saves the card in its second transaction, which follows the authorization.
        payer = NEW_CARD_PAYER | {"should_save_card": True}
        post = partial(
            post_booking, context=context, user=rider, idempotency_key=IDEMPOTENCY_KEY, payer=payer
        )
        request = asyncio.create_task(post(worker_client))
        await wait_until(context.gateways.payments.list_charges)
        process.kill()
        with pytest.raises(httpx.TransportError):
            await request

    response = await post(client)

    assert response.json()["state"] == "confirmed"
    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, 0)


async def run_jobs_and_get_credit(context, user):
    """The job skips the payment until PostgreSQL has rolled back the dead worker's transaction."""
    await run_all_jobs(context)
    return await get_credit_cents(context, user)
