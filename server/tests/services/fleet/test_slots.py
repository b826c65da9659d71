import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from reinette.errors.fleet import NoVehicleAvailableError, PartyTooLargeError
from reinette.models.fleet import Trip
from reinette.services.booking.ride_checkout import resolve_unpaid_rides
from reinette.services.fleet.reservations import improve_reservations
from tests.factories.accounts import create_user
from tests.factories.area import BRIANCON_STATION, CHANTEMERLE, LE_MONETIER, NEVACHE
from tests.factories.driver import (
    book_assigned_ride,
    cancel_as_rider,
    perform_actions,
    post_position,
)
from tests.factories.fleet import assign_ride, create_vehicle, get_trip, list_fleet_violations
from tests.factories.payments import DECLINED_CARD_PAYER, get_card_totals
from tests.factories.rides import DEFAULT_PRICE_CENTS, book_ride, build_booking_body

NOW_FROM_STATION = {"pickup": BRIANCON_STATION, "dropoff": CHANTEMERLE, "scheduled_at": None}


@pytest.fixture
async def van(context):
    return await create_vehicle(context)


def add_minutes(clock, minutes):
    return clock.now() + timedelta(minutes=minutes)


async def test_twenty_parallel_bookings_for_one_vehicle_charge_one_rider(client, context, van):
    riders = [await create_user(context) for _ in range(20)]
    body = await build_booking_body(context, riders[0])

    responses = await asyncio.gather(
        *(
            client.post("/rides", json=body, headers=rider.build_payment_headers())
            for rider in riders
        )
    )

    outcomes = Counter(
        (response.status_code, response.json().get("code")) for response in responses
    )
    assert outcomes == {(201, None): 1, (409, "no_vehicle_available"): 19}
    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, 0)


async def test_database_refuses_overlapping_trips(context, rider, van):
    trip = await get_trip(context, await book_ride(context, rider))

    with pytest.raises(IntegrityError, match="ex_trip_vehicle_overlap"):
        async with context.database.begin() as session:
            session.add(Trip(**trip.model_dump(exclude={"id"})))


@pytest.mark.parametrize("index", range(3))
async def test_alternative_time_can_be_booked(context, rider, van, index):
    await book_ride(context, rider)
    with pytest.raises(NoVehicleAvailableError) as refusal:
        await book_ride(context, rider)
    alternative_time = refusal.value.details["alternative_times"][index]

    ride = await book_ride(context, rider, scheduled_at=alternative_time)

    assert ride.planned_pickup_at == alternative_time


async def test_alternatives_reach_into_the_next_shift(context, rider, clock):
    await create_vehicle(context, service_hours=[[3, 20 * 60, 7 * 60]])

    with pytest.raises(NoVehicleAvailableError) as refusal:
        await book_ride(context, rider, pickup=BRIANCON_STATION, dropoff=CHANTEMERLE)

    assert refusal.value.details["alternative_times"][0] == add_minutes(clock, 600)


async def test_party_that_fits_no_vehicle_is_told_so(context, rider, van):
    with pytest.raises(PartyTooLargeError):
        await book_ride(context, rider, passengers=9)


async def test_cancelled_ride_frees_its_vehicle(client, context, rider, van):
    await cancel_as_rider(client, rider, (await book_ride(context, rider)).id)

    assert (await book_ride(context, rider)).state == "confirmed"


async def test_unpaid_ride_frees_its_vehicle_when_it_expires(context, rider, van, clock):
    unpaid_ride = await book_ride(context, rider, payer=DECLINED_CARD_PAYER)
    clock.advance(minutes=11)
    await resolve_unpaid_rides(context)

    ride = await book_ride(context, rider, scheduled_at=unpaid_ride.scheduled_at)

    assert ride.state == "confirmed"


async def test_now_is_the_lead_time_for_a_vehicle_at_the_pickup(context, rider, van, clock):
    ride = await book_ride(context, rider, **NOW_FROM_STATION)

    assert ride.planned_pickup_at == add_minutes(clock, 3)


async def test_now_counts_from_the_reported_position(client, context, rider, van, clock):
    await post_position(client, van, NEVACHE)

    ride = await book_ride(context, rider, **NOW_FROM_STATION)

    assert ride.planned_pickup_at > add_minutes(clock, 25)


async def test_now_counts_from_the_last_dropoff(client, context, rider, van, clock):
    ride = await book_assigned_ride(context, rider, dropoff=LE_MONETIER)
    clock.set(ride.planned_dropoff_at)
    await perform_actions(client, van.driver, ride.id, "start", "pick_up", "drop_off")

    next_ride = await book_ride(context, rider, **NOW_FROM_STATION)

    assert next_ride.planned_pickup_at > add_minutes(clock, 15)


async def test_vehicle_that_runs_late_is_not_offered_at_its_planned_end(
    client, context, rider, van, clock
):
    ride = await book_assigned_ride(context, rider)
    clock.set(ride.planned_dropoff_at)
    await perform_actions(client, van.driver, ride.id, "start", "pick_up")
    await post_position(client, van, CHANTEMERLE)

    next_ride = await book_ride(context, rider, **NOW_FROM_STATION)

    assert next_ride.planned_pickup_at >= clock.now() + timedelta(seconds=ride.duration_s)


@pytest.fixture
async def ride_on_only_large_van(context, rider, van):
    ride = await book_ride(context, rider)
    await create_vehicle(context, seats=4)
    return ride


async def test_booking_moves_a_reservation_to_make_room(
    context, rider, van, ride_on_only_large_van
):
    large_ride = await book_ride(context, rider, passengers=6)

    assert (await get_trip(context, large_ride)).vehicle_id == van.id
    assert await list_fleet_violations(context) == []


async def test_booking_never_moves_an_assigned_trip(context, rider, ride_on_only_large_van):
    await assign_ride(context, ride_on_only_large_van.id)

    with pytest.raises(NoVehicleAvailableError):
        await book_ride(context, rider, passengers=6)


async def test_sweep_moves_a_reservation_to_a_nearer_vehicle(context, rider, van):
    ride = await book_ride(context, rider, pickup=LE_MONETIER, dropoff=CHANTEMERLE)
    nearby = await create_vehicle(context, base_lat=LE_MONETIER.lat, base_lng=LE_MONETIER.lng)

    await improve_reservations(context)

    assert (await get_trip(context, ride)).vehicle_id == nearby.id
