"""A row that cannot be processed does not block the other rows of its sweep."""

from datetime import timedelta

import pytest

from reinette.models.fleet import AutoAssignMode
from reinette.scheduler import run_all_jobs
from reinette.services.fleet.auto_assignment import set_auto_assign_mode
from tests.factories.accounts import create_user
from tests.factories.fleet import create_vehicle
from tests.factories.payments import DECLINED_CARD_PAYER
from tests.factories.purchases import execute_sql, get_membership_status, post_plan_payment
from tests.factories.rides import book_ride, get_ride


@pytest.fixture
async def other_rider(context):
    return await create_user(context)


@pytest.fixture
def book_two_rides(context, clock, rider, other_rider):
    """Return the second of two rides that do not match. Updates of the first one fail."""

    async def book(**fields):
        rides = []
        for user, hours in [(rider, 2), (other_rider, 3)]:
            await create_vehicle(context)
            scheduled_at = clock.now() + timedelta(hours=hours)
            rides.append(await book_ride(context, user, scheduled_at=scheduled_at, **fields))
        await reject_updates(context, "ride", rides[0].id)
        return rides[1]

    return book


async def reject_updates(context, table_name, row_id):
    await execute_sql(context, f"ALTER TABLE {table_name} ADD CHECK (id <> '{row_id}') NOT VALID")


async def test_expiry_continues_after_a_failing_ride(context, clock, book_two_rides):
    ride = await book_two_rides(payer=DECLINED_CARD_PAYER)
    clock.advance(minutes=10)

    await run_all_jobs(context)

    assert (await get_ride(context, ride.id)).state == "cancelled"


async def test_fallback_continues_after_a_failing_ride(context, clock, book_two_rides):
    ride = await book_two_rides(shared=True)
    clock.set(ride.scheduled_at)

    await run_all_jobs(context)

    assert not (await get_ride(context, ride.id)).shared


async def test_auto_assignment_continues_after_a_failing_ride(
    context, clock, operator, book_two_rides
):
    ride = await book_two_rides()
    await set_auto_assign_mode(context, operator.profile, AutoAssignMode.ALWAYS)
    clock.set(ride.scheduled_at - timedelta(hours=1))

    await run_all_jobs(context)

    assert (await get_ride(context, ride.id)).state == "assigned"


async def test_redemption_continues_after_a_failing_payment(
    client, context, clock, rider, other_rider
):
    payment_id = (await post_plan_payment(client, rider)).json()["payment_id"]
    await post_plan_payment(client, other_rider)
    await reject_updates(context, "payment", payment_id)
    clock.advance(minutes=1)

    await run_all_jobs(context)

    assert (await get_membership_status(client, other_rider))["active"]["plan"] == "month"


async def test_failing_row_is_logged_with_its_id(context, clock, rider, caplog):
    await create_vehicle(context)
    ride = await book_ride(context, rider, payer=DECLINED_CARD_PAYER)
    await reject_updates(context, "ride", ride.id)
    clock.advance(minutes=10)

    await run_all_jobs(context)

    assert f"resolve_unpaid_ride failed for row {ride.id}" in caplog.messages
