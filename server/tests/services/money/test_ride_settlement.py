from datetime import timedelta

from tests.factories.driver import book_assigned_ride, cancel_as_rider
from tests.factories.fleet import create_vehicle
from tests.factories.payments import CREDIT_PAYER, add_credit, get_card_totals, get_credit_cents
from tests.factories.purchases import complete_new_ride
from tests.factories.rides import DEFAULT_PRICE_CENTS, book_ride

FEE_CENTS = DEFAULT_PRICE_CENTS // 2


async def test_booking_only_holds_the_price(context, rider):
    await create_vehicle(context)

    await book_ride(context, rider)

    assert await get_card_totals(context) == (DEFAULT_PRICE_CENTS, 0)


async def test_completion_captures_the_price(client, context, rider):
    await complete_new_ride(client, context, rider)

    assert await get_card_totals(context) == (0, DEFAULT_PRICE_CENTS)


async def test_ride_beyond_the_life_of_a_hold_is_charged_at_booking(context, clock, rider):
    await create_vehicle(context)

    await book_ride(context, rider, scheduled_at=clock.now() + timedelta(days=6))

    assert await get_card_totals(context) == (0, DEFAULT_PRICE_CENTS)


async def test_cancellation_refunds_a_prepaid_ride_less_the_fee(client, context, clock, rider):
    await create_vehicle(context)
    ride = await book_assigned_ride(context, rider, scheduled_at=clock.now() + timedelta(days=6))

    await cancel_as_rider(client, rider, ride.id)

    assert await get_card_totals(context) == (0, FEE_CENTS)


async def test_cancellation_returns_credit_less_the_fee(client, context, rider):
    await create_vehicle(context)
    await add_credit(context, rider, DEFAULT_PRICE_CENTS)
    ride = await book_assigned_ride(context, rider, payer=CREDIT_PAYER)

    await cancel_as_rider(client, rider, ride.id)

    assert await get_credit_cents(context, rider) == DEFAULT_PRICE_CENTS - FEE_CENTS
