import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import event

from reinette.language import Language
from reinette.models.notifications import NotificationKind
from reinette.models.rides import RideEventKind
from reinette.scheduler import run_all_jobs
from reinette.services.messages.notification_texts import TEXTS
from reinette.services.rides.ride_events import record_ride_event
from tests.factories.accounts import create_user
from tests.factories.driver import (
    book_assigned_ride,
    cancel_as_rider,
    perform_actions,
    post_action,
)
from tests.factories.family import create_child, create_parent, list_inbox, register_push_token
from tests.factories.fleet import create_vehicle
from tests.factories.payments import DECLINED_CARD_PAYER, add_credit
from tests.factories.rides import book_ride, post_booking


@pytest.fixture(autouse=True)
async def driver(context):
    return (await create_vehicle(context, plate="GH-482-RN")).driver


@pytest.fixture
async def child(context, parent):
    child = await create_child(context, parent)
    await add_credit(context, child, 2000)
    return child


@pytest.fixture
async def child_ride(context, clock, child):
    """An assigned ride, at its pickup time of 12:00."""
    ride = await book_assigned_ride(context, child)
    clock.set(ride.scheduled_at)
    return ride


@pytest.fixture
async def ride_in_progress(client, clock, driver, child_ride):
    """A ride that was picked up at 12:00. The clock is at 12:15."""
    await perform_actions(client, driver, child_ride.id, "start", "pick_up")
    clock.advance(minutes=15)
    return child_ride


@pytest.fixture
def list_bodies(client):
    async def list_bodies(user, kind):
        return [item["body"] for item in await list_inbox(client, user) if item["kind"] == kind]

    return list_bodies


def test_every_kind_has_a_text():
    assert TEXTS.keys() == set(NotificationKind)


async def test_event_without_recipient_runs_no_query(context, clock, rider):
    ride = await book_ride(context, rider)
    statements = []

    async with context.database.begin() as session:
        event.listen(session.sync_session, "do_orm_execute", statements.append)
        event.listen(session.sync_session, "before_flush", lambda *_: statements.append("flush"))
        await record_ride_event(
            session, ride, RideEventKind.CONFIRMED, actor_id=rider.id, occurred_at=clock.now()
        )

        assert statements == []


async def test_adults_own_booking_notifies_nobody(client, context, rider):
    await book_ride(context, rider)

    assert await list_inbox(client, rider) == []


async def test_parent_hears_of_booking(context, parent, child, list_bodies):
    ride = await book_ride(context, child)

    assert await list_bodies(parent, "child_booked") == [
        f"Léa rides from {ride.pickup_label} to {ride.dropoff_label} on 14 Jan at 12:00, "
        "for 19.14\xa0€."
    ]


async def test_child_hears_of_booking_by_parent(context, parent, child, list_bodies):
    await book_ride(context, parent, rider_id=child.id)

    assert len(await list_bodies(child, "ride_booked")) == 1


async def test_parent_hears_of_pickup(parent, ride_in_progress, list_bodies):
    assert await list_bodies(parent, "child_picked_up") == [
        f"Julien picked Léa up at {ride_in_progress.pickup_label} at 12:00."
    ]


async def test_arrival_is_pushed_with_specified_text(
    client, context, gateways, parent, driver, ride_in_progress
):
    await register_push_token(client, parent)
    await perform_actions(client, driver, ride_in_progress.id, "drop_off")

    await run_all_jobs(context)

    arrival = gateways.push.sent[-1]
    assert arrival.body == f"Léa arrived at {ride_in_progress.dropoff_label} at 12:15."
    assert (arrival.user_id, arrival.data["ride_id"]) == (parent.id, str(ride_in_progress.id))


async def test_replayed_drop_off_quotes_original_time(
    client, clock, parent, driver, ride_in_progress, list_bodies
):
    occurred_at = clock.now().isoformat()
    clock.advance(minutes=20)

    await post_action(client, driver, ride_in_progress.id, "drop_off", occurred_at=occurred_at)

    assert (await list_bodies(parent, "child_arrived"))[0].endswith("at 12:15.")


async def test_parallel_drop_offs_store_one_arrival(
    client, parent, driver, ride_in_progress, list_bodies
):
    await asyncio.gather(
        *(post_action(client, driver, ride_in_progress.id, "drop_off") for _ in range(4))
    )

    assert len(await list_bodies(parent, "child_arrived")) == 1


async def test_drop_off_does_not_wait_for_hanging_gateways(
    client, gateways, parent, driver, ride_in_progress, list_bodies
):
    await register_push_token(client, parent)
    gateways.push.mode = gateways.mail.mode = "hang"

    await perform_actions(client, driver, ride_in_progress.id, "drop_off")

    assert len(await list_bodies(parent, "child_arrived")) == 1


async def test_parent_hears_of_cancellation_by_child(
    client, parent, child, child_ride, list_bodies
):
    await cancel_as_rider(client, child, child_ride.id)

    assert len(await list_bodies(parent, "child_cancelled")) == 1


async def test_parent_hears_of_no_show(client, clock, parent, driver, child_ride, list_bodies):
    await perform_actions(client, driver, child_ride.id, "start", "arrive")
    clock.advance(minutes=10)

    await perform_actions(client, driver, child_ride.id, "no_show")

    assert await list_bodies(parent, "child_no_show") == [
        f"Julien waited at {child_ride.pickup_label} until 12:10 and could not find Léa."
    ]


async def test_repeated_refusals_for_low_credit_notify_parent_once(
    client, context, parent, list_bodies
):
    child = await create_child(context, parent)
    await add_credit(context, child, 1500)

    for _ in range(2):
        await post_booking(client, context, child)

    assert await list_bodies(parent, "child_credit_low") == [
        "Léa tried to book a ride and is 4.14\xa0€ short."
    ]


async def test_each_recipient_reads_own_language(context, list_bodies):
    parent = await create_parent(context, language=Language.FR)
    child = await create_child(context, parent, language=Language.EN)

    await book_ride(context, parent, rider_id=child.id)

    assert (await list_bodies(parent, "child_booked"))[0].endswith(
        "14/01 à 12:00, pour 19,14\xa0€."
    )
    assert (await list_bodies(child, "ride_booked"))[0].endswith("on 14 Jan at 12:00.")


async def test_rider_hears_plate_at_assignment(child, child_ride, list_bodies):
    assert "GH-482-RN" in (await list_bodies(child, "ride_assigned"))[0]


async def test_child_hears_pickup_code_at_driver_arrival(
    client, child, driver, child_ride, list_bodies
):
    await perform_actions(client, driver, child_ride.id, "start", "arrive")

    [body] = await list_bodies(child, "driver_arrived")

    assert body.endswith(f"The driver will say the code {child_ride.pickup_code}.")


async def test_rider_hears_shared_price_when_group_forms(context, rider, list_bodies):
    await book_ride(context, rider, shared=True)

    await book_ride(context, await create_user(context), shared=True)

    assert (await list_bodies(rider, "group_formed"))[0].endswith("now costs 13.40\xa0€.")


async def test_rider_hears_private_price_when_partner_cancels(client, context, rider, list_bodies):
    partner = await create_user(context)
    await book_ride(context, rider, shared=True)
    partner_ride = await book_ride(context, partner, shared=True)

    await cancel_as_rider(client, partner, partner_ride.id)

    assert (await list_bodies(rider, "group_dissolved"))[0].endswith("costs 19.14\xa0€.")


async def test_rider_hears_of_fallback(context, clock, rider, list_bodies):
    ride = await book_ride(context, rider, shared=True)
    clock.set(ride.scheduled_at - timedelta(minutes=30))

    await run_all_jobs(context)

    assert (await list_bodies(rider, "fallback_applied"))[0].endswith("for 19.14\xa0€.")


async def test_rider_hears_of_failed_payment(context, rider, list_bodies):
    await book_ride(context, rider, payer=DECLINED_CARD_PAYER)

    assert len(await list_bodies(rider, "payment_failed")) == 1


async def test_failed_payment_for_child_goes_to_parent_only(context, parent, child, list_bodies):
    await book_ride(context, parent, rider_id=child.id, payer=DECLINED_CARD_PAYER)

    assert len(await list_bodies(parent, "payment_failed")) == 1
    assert await list_bodies(child, "payment_failed") == []


async def test_rider_hears_of_expiry(context, clock, rider, list_bodies):
    await book_ride(context, rider, payer=DECLINED_CARD_PAYER)
    clock.advance(minutes=10)

    await run_all_jobs(context)

    assert (await list_bodies(rider, "ride_expired"))[0].endswith("was not paid in time.")


async def test_rider_hears_reason_of_operators_cancellation(
    client, context, rider, operator, list_bodies
):
    ride = await book_ride(context, rider)

    await client.post(
        f"/operator/rides/{ride.id}/cancel", json={"reason": "Snow"}, headers=operator.headers
    )

    assert (await list_bodies(rider, "ride_cancelled"))[0].endswith("cancelled. Reason: Snow")


async def test_rider_does_not_hear_of_own_cancellation(client, child, child_ride, list_bodies):
    await cancel_as_rider(client, child, child_ride.id)

    assert await list_bodies(child, "ride_cancelled") == []


async def test_driver_hears_of_assignment(driver, child_ride, list_bodies):
    assert len(await list_bodies(driver, "trip_assigned")) == 1


async def test_driver_hears_of_cancellation(client, driver, child, child_ride, list_bodies):
    await cancel_as_rider(client, child, child_ride.id)

    assert len(await list_bodies(driver, "trip_cancelled")) == 1


async def test_driver_does_not_hear_of_own_decline(client, driver, child_ride, list_bodies):
    await perform_actions(client, driver, child_ride.id, "decline")

    assert await list_bodies(driver, "trip_unassigned") == []
