import asyncio
from contextlib import contextmanager

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from dev.fake_payments import FakePaymentMode
from reinette.models.rides import Ride
from reinette.scheduler import run_all_jobs
from tests.factories.accounts import create_user
from tests.factories.fleet import create_vehicle
from tests.factories.payments import (
    CREDIT_PAYER,
    DECLINED_CARD_PAYER,
    NEW_CARD_PAYER,
    add_credit,
    get_card_totals,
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

KEY = "booking-key-1"


@pytest.fixture(autouse=True)
async def vehicle(context):
    return await create_vehicle(context)


@pytest.fixture
async def declined_ride(context, rider):
    return await book_ride(context, rider, payer=DECLINED_CARD_PAYER)


@pytest.fixture
async def unanswered_ride(context, gateways, rider):
    """A ride whose card was authorised, but whose gateway response was lost."""
    await gateways.payments.set_mode(FakePaymentMode.TIMEOUT)
    ride = await book_ride(context, rider)
    await gateways.payments.set_mode(FakePaymentMode.APPROVE)
    return ride


@pytest.fixture
def post_payment(client, rider):
    async def post(ride, payer=NEW_CARD_PAYER, idempotency_key=None):
        headers = rider.build_payment_headers(idempotency_key)
        path = f"/rides/{ride.id}/payment"
        return (await client.post(path, json={"payer": payer}, headers=headers)).json()

    return post


@contextmanager
def fail_commit(ride_state):
    """Fail each commit that holds a ride in `ride_state`."""

    def raise_error(session):
        if any(isinstance(row, Ride) and row.state == ride_state for row in session):
            raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(Session, "before_commit", raise_error)
    try:
        yield
    finally:
        event.remove(Session, "before_commit", raise_error)


async def test_declined_card_keeps_the_ride_requested(declined_ride):
    assert (declined_ride.state, declined_ride.payment_status) == ("requested", "declined")


async def test_declined_ride_survives_until_its_deadline(context, clock, declined_ride):
    clock.advance(minutes=9, seconds=59)

    await run_all_jobs(context)

    assert (await get_ride(context, declined_ride.id)).state == "requested"


async def test_declined_ride_is_cancelled_after_ten_minutes(
    client, context, clock, rider, declined_ride
):
    clock.advance(minutes=10)

    await run_all_jobs(context)

    detail = await fetch_ride_detail(client, rider, declined_ride.id)
    assert (detail["state"], detail["cancellation_cause"]) == ("cancelled", "unpaid")


async def test_expired_ride_frees_its_vehicle(context, clock, declined_ride):
    clock.advance(minutes=10)
    await run_all_jobs(context)

    other = await create_user(context)
    ride = await book_ride(context, other, scheduled_at=declined_ride.scheduled_at)

    assert ride.state == "confirmed"


async def test_declined_ride_can_be_paid_another_way(context, rider, declined_ride, post_payment):
    await add_credit(context, rider, 2000)

    assert (await post_payment(declined_ride, CREDIT_PAYER))["state"] == "confirmed"


async def test_second_decline_does_not_extend_the_deadline(
    context, clock, declined_ride, post_payment
):
    clock.advance(minutes=5)

    await post_payment(declined_ride, DECLINED_CARD_PAYER)

    ride = await get_ride(context, declined_ride.id)
    assert ride.payment_due_at == declined_ride.payment_due_at


async def test_rider_with_three_declined_rides_cannot_reserve_another(client, context, rider):
    for _ in range(3):
        await create_vehicle(context)
        await book_ride(context, rider, payer=DECLINED_CARD_PAYER)

    assert (await post_booking(client, context, rider)).json()["code"] == "too_many_unpaid_rides"


async def test_payment_after_the_deadline_is_refused(clock, declined_ride, post_payment):
    clock.advance(minutes=10)

    assert (await post_payment(declined_ride))["code"] == "payment_expired"


async def test_paid_ride_cannot_be_paid_again(context, rider, post_payment):
    ride = await book_ride(context, rider)

    assert (await post_payment(ride))["code"] == "invalid_transition"


async def test_repeated_payment_request_charges_once(context, declined_ride, post_payment):
    await post_payment(declined_ride, idempotency_key=KEY)

    ride = await post_payment(declined_ride, idempotency_key=KEY)

    assert ride["state"] == "confirmed"
    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, 0)


async def test_job_confirms_a_ride_whose_gateway_response_was_lost(context, clock, unanswered_ride):
    clock.advance(seconds=30)

    await run_all_jobs(context)

    assert (await get_ride(context, unanswered_ride.id)).state == "confirmed"


async def test_authorization_that_arrives_after_cancellation_is_voided(
    client, context, clock, rider, unanswered_ride
):
    await post_cancellation(client, rider, unanswered_ride.id)
    clock.advance(seconds=30)

    await run_all_jobs(context)

    assert await get_card_totals(context) == (0, 0)


async def test_replaced_payment_is_voided_when_its_approval_arrives(
    context, clock, unanswered_ride, post_payment
):
    await post_payment(unanswered_ride)
    clock.advance(seconds=30)

    await run_all_jobs(context)

    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, 0)


async def test_retry_after_a_lost_response_returns_the_first_ride(client, context, clock, rider):
    body = await build_booking_body(context, rider)
    first = await client.post("/rides", json=body, headers=rider.build_payment_headers(KEY))
    clock.advance(hours=3)

    second = await client.post("/rides", json=body, headers=rider.build_payment_headers(KEY))

    assert second.json()["id"] == first.json()["id"]
    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, 0)


async def test_retry_after_a_gateway_timeout_confirms_the_same_ride(
    client, context, rider, unanswered_ride
):
    response = await post_booking(client, context, rider, unanswered_ride.idempotency_key)

    assert (response.json()["id"], response.json()["state"]) == (
        str(unanswered_ride.id),
        "confirmed",
    )


async def test_parallel_requests_with_one_key_book_once(client, context, rider):
    await add_credit(context, rider, 10_000)
    await create_vehicle(context)

    await asyncio.gather(
        *(post_booking(client, context, rider, KEY, payer=CREDIT_PAYER) for _ in range(5))
    )

    assert await get_credit_cents(context, rider) == 10_000 - DEFAULT_PRICE_CENTS


async def test_app_finds_a_ride_by_its_key_after_a_restart(client, context, rider):
    booked = (await post_booking(client, context, rider, KEY)).json()

    response = await client.get("/rides", params={"idempotency_key": KEY}, headers=rider.headers)

    assert [ride["id"] for ride in response.json()["items"]] == [booked["id"]]


async def test_failed_booking_commit_leaves_no_card_charge(client, context, rider):
    with fail_commit("requested"):
        response = await post_booking(client, context, rider)

    assert response.status_code == 503
    assert await context.gateways.payments.list_charges() == []


async def test_failed_booking_commit_leaves_the_credit_untouched(client, context, rider):
    await add_credit(context, rider, 2000)

    with fail_commit("confirmed"):
        response = await post_booking(client, context, rider, payer=CREDIT_PAYER)

    assert (response.status_code, await get_credit_cents(context, rider)) == (503, 2000)


async def test_hold_gets_its_ride_after_the_confirmation_commit_fails(
    client, context, clock, rider
):
    with fail_commit("confirmed"):
        response = await post_booking(client, context, rider)
    clock.advance(seconds=30)

    await run_all_jobs(context)

    rides = (await client.get("/rides", headers=rider.headers)).json()["items"]
    assert (response.status_code, [ride["state"] for ride in rides]) == (503, ["confirmed"])
    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, 0)
