import random
from datetime import datetime, timedelta

import pytest
from sqlmodel import select

from reinette.models.audit import AuditEntry
from tests.factories.accounts import create_user
from tests.factories.area import CHANTEMERLE, TURIN_AIRPORT
from tests.factories.fleet import create_vehicle
from tests.factories.payments import (
    CREDIT_PAYER,
    SAVED_CARD_PAYER,
    add_credit,
    create_membership,
    get_card_totals,
    get_credit_cents,
    save_card,
)
from tests.factories.rides import (
    DEFAULT_PRICE_CENTS,
    book_ride,
    build_booking_body,
    fetch_quote_option,
    get_ride,
    post_booking,
)


@pytest.fixture(autouse=True)
async def vehicle(context):
    return await create_vehicle(context)


async def test_card_booking_is_confirmed(client, context, rider):
    response = await post_booking(client, context, rider)

    assert response.status_code == 201
    assert [entry["kind"] for entry in response.json()["timeline"]] == ["requested", "confirmed"]


async def test_card_booking_holds_the_price_without_charging_it(context, rider):
    await book_ride(context, rider)

    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, 0)


async def test_credit_booking_is_debited_at_once(context, rider):
    await add_credit(context, rider, 2000)

    await book_ride(context, rider, payer=CREDIT_PAYER)

    assert await get_credit_cents(context, rider) == 2000 - DEFAULT_PRICE_CENTS


async def test_booking_keeps_the_details_for_the_driver(client, context, rider):
    details = {"passengers": 3, "ski_count": 2, "bag_count": 4, "note": "<b>Blue door</b>"}

    ride = (await post_booking(client, context, rider, **details)).json()

    assert {name: ride[name] for name in details} == details


async def test_time_after_the_clock_change_is_stored_in_utc(client, context, clock, rider):
    clock.set(datetime.fromisoformat("2027-03-20T12:00+01:00"))

    response = await post_booking(client, context, rider, scheduled_at="2027-03-28T10:00+02:00")

    assert response.json()["scheduled_at"] == "2027-03-28T08:00:00Z"


async def test_booking_for_now_takes_the_earliest_feasible_pickup(context, clock, rider):
    ride = await book_ride(context, rider, scheduled_at=None)

    assert timedelta(minutes=10) < ride.scheduled_at - clock.now() < timedelta(minutes=20)


async def test_booking_for_now_is_refused_if_the_quoted_pickup_is_gone(client, context, rider):
    option = await fetch_quote_option(client, context, rider, scheduled_at=None)
    await book_ride(context, await create_user(context), scheduled_at=None)

    response = await post_booking(
        client, context, rider, scheduled_at=None, expected_pickup_at=option["pickup_at"]
    )

    assert response.json()["code"] == "no_vehicle_available"


async def test_position_of_a_meeting_point_books_that_meeting_point(context, rider):
    ride = await book_ride(context, rider, pickup=CHANTEMERLE)

    assert (bool(ride.pickup_point_id), ride.pickup_address) == (True, None)


async def test_reference_that_is_taken_is_skipped(context, clock, rider):
    references = set()
    for day_count in (1, 2):
        random.seed(1)
        ride = await book_ride(context, rider, scheduled_at=clock.now() + timedelta(day_count))
        references.add(ride.reference)

    assert len(references) == 2


async def test_member_discount_is_rounded_half_up(client, context, rider, operator):
    tariff = {"base_price_cents": 1015, "per_km_cents": 0, "start_date": None}
    await client.put("/operator/service-types/private", json=tariff, headers=operator.headers)
    await create_membership(context, rider)

    ride = await book_ride(context, rider)

    assert (ride.discount_cents, ride.price_cents) == (305, 710)


async def test_tariff_change_leaves_a_booked_price_alone(client, context, rider, operator):
    ride = await book_ride(context, rider)
    tariff = {"base_price_cents": 5000, "per_km_cents": 0, "start_date": None}

    await client.put("/operator/service-types/private", json=tariff, headers=operator.headers)

    response = await client.get(f"/rides/{ride.id}", headers=rider.headers)
    assert response.json()["price"]["total_cents"] == DEFAULT_PRICE_CENTS


async def test_stale_total_is_refused_with_the_new_one(client, context, rider):
    refusal = (await post_booking(client, context, rider, expected_total_cents=1500)).json()

    assert (refusal["code"], refusal["details"]) == (
        "price_changed",
        {"total_cents": DEFAULT_PRICE_CENTS},
    )


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"service": "night", "scheduled_at": "2027-01-19T22:00+01:00"}, "service_not_open"),
        ({"service": "airport", "dropoff": TURIN_AIRPORT}, "service_not_open"),
        ({"service": "private", "dropoff": TURIN_AIRPORT}, "wrong_service"),
        ({"shared": True, "accepts_fallback": False}, "fallback_consent_required"),
        ({"payer": CREDIT_PAYER}, "credit_low"),
        ({"payer": SAVED_CARD_PAYER}, "no_saved_card"),
        ({"passengers": 9}, "party_too_large"),
    ],
)
async def test_refused_booking_leaves_no_ride(client, context, rider, fields, expected_code):
    response = await post_booking(client, context, rider, **fields)

    assert response.json()["code"] == expected_code
    assert (await client.get("/rides", headers=rider.headers)).json()["items"] == []


async def test_airport_pickup_keeps_its_flight_number(client, context, clock, rider):
    clock.set(datetime.fromisoformat("2027-02-01T00:00+01:00"))

    response = await post_booking(
        client,
        context,
        rider,
        service="airport",
        pickup=TURIN_AIRPORT,
        dropoff=CHANTEMERLE,
        scheduled_at="2027-02-06T14:00+01:00",
        transport_number="BA2578",
    )

    assert (response.json()["state"], response.json()["transport_number"]) == (
        "confirmed",
        "BA2578",
    )


async def test_incomplete_profile_cannot_book(client, context):
    user = await create_user(context, phone=None)

    assert (await post_booking(client, context, user)).json()["code"] == "profile_incomplete"


async def test_alternative_time_of_a_refusal_can_be_booked(client, context, rider):
    await book_ride(context, await create_user(context))
    refusal = (await post_booking(client, context, rider)).json()

    ride = await book_ride(context, rider, scheduled_at=refusal["details"]["alternative_times"][0])

    assert ride.state == "confirmed"


async def test_operator_books_with_the_saved_card_of_a_caller(client, context, rider, operator):
    await save_card(context, rider)

    response = await post_booking(
        client, context, operator, rider_id=rider.id, payer=SAVED_CARD_PAYER
    )

    ride = await get_ride(context, response.json()["id"])
    assert (ride.state, ride.rider_id, ride.booked_by) == ("confirmed", rider.id, operator.id)


async def test_booking_for_a_caller_is_audited(context, rider, operator):
    await add_credit(context, rider, 2000)

    ride = await book_ride(context, operator, rider_id=rider.id, payer=CREDIT_PAYER)

    async with context.database.read() as session:
        entry = (await session.exec(select(AuditEntry))).one()
    assert (entry.action, entry.subject) == ("ride.booked", ride.reference)


async def test_rider_cannot_book_for_another_adult(client, context, rider):
    other = await create_user(context)
    body = await build_booking_body(context, rider) | {"rider_id": str(other.id)}

    response = await client.post("/rides", json=body, headers=rider.build_payment_headers())

    assert response.status_code == 404
