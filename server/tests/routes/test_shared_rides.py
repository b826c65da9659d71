import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from dev.fake_payments import FakePaymentMode
from reinette.models.rides import Ride
from reinette.scheduler import run_all_jobs
from tests.factories.accounts import create_user
from tests.factories.area import CHANTEMERLE, LE_MONETIER
from tests.factories.fleet import assign_ride, create_vehicle
from tests.factories.payments import DECLINED_CARD_PAYER, create_membership, get_card_totals
from tests.factories.rides import (
    DEFAULT_PRICE_CENTS,
    book_ride,
    build_booking_body,
    fetch_quote_option,
    fetch_ride_detail,
    get_ride,
    post_booking,
    post_cancellation,
    set_ride_state,
)

SHARED_PRICE_CENTS = 1340


@pytest.fixture(autouse=True)
async def vehicle(context):
    return await create_vehicle(context)


@pytest.fixture
async def partner(context):
    return await create_user(context, name="Noah Petit", phone="+33639980000")


@pytest.fixture
async def ride(context, rider, vehicle):
    return await book_ride(context, rider, shared=True)


@pytest.fixture
def join_ride(context, partner, ride):
    def book(user=partner, **fields):
        fields = {"shared": True, "scheduled_at": ride.scheduled_at} | fields
        return book_ride(context, user, **fields)

    return book


@pytest.fixture
def fetch_sharing(client, rider, ride):
    async def fetch():
        detail = await fetch_ride_detail(client, rider, ride.id)
        return detail["sharing_status"], detail["price_cents"], detail["price_if_shared_cents"]

    return fetch


@pytest.fixture
def run_jobs_before_pickup(context, clock, ride):
    async def run(**lead_time):
        clock.set(ride.scheduled_at - timedelta(**lead_time))
        await run_all_jobs(context)

    return run


SEARCHING = ("searching", DEFAULT_PRICE_CENTS, SHARED_PRICE_CENTS)
GROUPED = ("grouped", SHARED_PRICE_CENTS, None)
FALLBACK = ("fallback", DEFAULT_PRICE_CENTS, None)


async def test_ride_without_a_partner_has_both_prices(fetch_sharing):
    assert await fetch_sharing() == SEARCHING


async def test_partner_gives_the_first_rider_the_discount(join_ride, fetch_sharing):
    await join_ride()

    assert await fetch_sharing() == GROUPED


async def test_group_is_one_trip(ride, join_ride):
    assert (await join_ride()).trip_id == ride.trip_id


async def test_member_in_a_group_pays_9_80_for_a_base_of_20(
    client, context, operator, partner, join_ride
):
    tariff = {"base_price_cents": 2000, "per_km_cents": 0, "start_date": None}
    await client.put("/operator/service-types/private", json=tariff, headers=operator.headers)
    await create_membership(context, partner)

    assert (await join_ride()).price_cents == 980


async def test_completion_captures_the_shared_price_of_the_private_hold(context, ride, join_ride):
    await join_ride()
    await assign_ride(context, ride.id)

    await set_ride_state(context, ride.id, "en_route", "picked_up", "completed")

    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, SHARED_PRICE_CENTS)


async def test_quote_counts_matches_before_sharing_is_on(client, context, partner, ride):
    assert (await fetch_quote_option(client, context, partner))["matching_ride_count"] == 1


@pytest.mark.parametrize(
    "fields", [{"passengers": 8}, {"pickup": LE_MONETIER}, {"scheduled_at": "2027-01-14T11:21Z"}]
)
async def test_quote_does_not_count_a_ride_that_cannot_be_joined(
    client, context, partner, ride, fields
):
    option = await fetch_quote_option(client, context, partner, **fields)

    assert option["matching_ride_count"] == 0


async def test_private_ride_is_never_matched(client, context, rider, partner):
    await book_ride(context, rider)

    assert (await fetch_quote_option(client, context, partner))["matching_ride_count"] == 0


async def test_two_bookings_of_one_account_form_no_group(context, rider, join_ride, fetch_sharing):
    await create_vehicle(context)

    await join_ride(rider)

    assert await fetch_sharing() == SEARCHING


async def test_unpaid_partner_forms_no_group(join_ride, fetch_sharing):
    await join_ride(payer=DECLINED_CARD_PAYER)

    assert await fetch_sharing() == SEARCHING


async def test_rides_that_were_both_unpaid_form_a_group_once_paid(
    context, clock, gateways, rider, partner
):
    await create_vehicle(context)
    await gateways.payments.set_mode(FakePaymentMode.TIMEOUT)
    rides = [await book_ride(context, user, shared=True) for user in (rider, partner)]
    await gateways.payments.set_mode(FakePaymentMode.APPROVE)
    clock.advance(seconds=30)

    await run_all_jobs(context)

    prices = [(await get_ride(context, ride.id)).price_cents for ride in rides]
    assert prices == [SHARED_PRICE_CENTS] * 2


async def test_partner_of_an_assigned_ride_is_assigned(context, vehicle, ride, join_ride):
    await assign_ride(context, ride.id)

    assert (await join_ride()).vehicle_id == vehicle.id


async def test_ride_stays_shared_until_its_cutoff(run_jobs_before_pickup, fetch_sharing):
    await run_jobs_before_pickup(minutes=30, seconds=1)

    assert await fetch_sharing() == SEARCHING


async def test_ride_without_a_partner_becomes_private(run_jobs_before_pickup, fetch_sharing):
    await run_jobs_before_pickup(minutes=30)

    assert await fetch_sharing() == FALLBACK


async def test_fallback_leaves_a_group_alone(join_ride, run_jobs_before_pickup, fetch_sharing):
    await join_ride()

    await run_jobs_before_pickup(minutes=30)

    assert await fetch_sharing() == GROUPED


async def test_fallback_applies_once_an_unpaid_partner_expires(
    join_ride, run_jobs_before_pickup, fetch_sharing
):
    await run_jobs_before_pickup(minutes=35)
    await join_ride(payer=DECLINED_CARD_PAYER)

    await run_jobs_before_pickup(minutes=30)
    while_paying = await fetch_sharing()
    await run_jobs_before_pickup(minutes=25)

    assert (while_paying, await fetch_sharing()) == (SEARCHING, FALLBACK)


async def test_late_booking_without_a_match_is_refused_as_shared(client, context, clock, rider):
    scheduled_at = clock.now() + timedelta(minutes=29)

    response = await post_booking(client, context, rider, shared=True, scheduled_at=scheduled_at)

    assert response.json()["code"] == "too_late_to_share"


async def test_late_quote_without_a_match_has_the_private_price(client, context, rider):
    option = await fetch_quote_option(client, context, rider, shared=True, scheduled_at=None)

    assert (option["sharing_unavailable_reason"], option["price"]["total_cents"]) == (
        "too_late_to_share",
        DEFAULT_PRICE_CENTS,
    )


async def test_booking_for_now_joins_an_existing_group(context, join_ride, run_jobs_before_pickup):
    await join_ride()
    await run_jobs_before_pickup(minutes=18)

    late_ride = await join_ride(await create_user(context), scheduled_at=None)

    assert late_ride.price_cents == SHARED_PRICE_CENTS


async def test_discount_ends_when_the_partner_cancels_before_the_cutoff(
    client, partner, join_ride, fetch_sharing
):
    await post_cancellation(client, partner, (await join_ride()).id)

    assert await fetch_sharing() == SEARCHING


async def test_discount_stays_when_the_partner_cancels_after_the_cutoff(
    client, partner, join_ride, run_jobs_before_pickup, fetch_sharing
):
    partner_ride = await join_ride()
    await run_jobs_before_pickup(minutes=30)

    await post_cancellation(client, partner, partner_ride.id)

    await run_jobs_before_pickup(minutes=29)
    assert await fetch_sharing() == GROUPED


async def test_ride_is_matched_again_when_its_partner_cancels(
    client, context, partner, ride, join_ride
):
    partner_ride = await join_ride(passengers=7)
    await create_vehicle(context)
    third_ride = await join_ride(await create_user(context))

    await post_cancellation(client, partner, partner_ride.id)

    assert (await get_ride(context, ride.id)).shared_group_id == third_ride.trip_id


async def test_parallel_joins_and_a_cancellation_never_exceed_the_seats(
    client, context, partner, ride, join_ride
):
    await join_ride(await create_user(context), passengers=5)
    partner_ride = await join_ride()
    users = [await create_user(context) for _ in range(8)]
    body = await build_booking_body(context, users[0], shared=True)

    responses = await asyncio.gather(
        *(client.post("/rides", json=body, headers=user.build_payment_headers()) for user in users),
        post_cancellation(client, partner, partner_ride.id),
    )

    async with context.database.read() as session:
        counts = await session.exec(select(Ride.passengers).where(Ride.state == "confirmed"))
    assert sum(counts) in (7, 8)
    assert {response.status_code for response in responses} == {200, 201, 409}


async def test_rider_learns_nothing_about_a_partner(client, rider, partner, ride, join_ride):
    home = {"lat": CHANTEMERLE.lat + 0.00123, "lng": CHANTEMERLE.lng, "label": "7 Impasse Secrète"}
    partner_ride = await join_ride(pickup=home)

    response = await client.get(f"/rides/{ride.id}", headers=rider.headers)

    secrets = ["Noah", "639980000", "Secrète", home["lat"], partner.id, partner_ride.id]
    assert response.json()["sharing_status"] == "grouped"
    assert [secret for secret in secrets if str(secret) in response.text] == []


async def test_rider_cannot_read_the_ride_of_a_partner(client, rider, join_ride):
    assert (await fetch_ride_detail(client, rider, (await join_ride()).id))["code"] == "not_found"
