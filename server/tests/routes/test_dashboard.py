from datetime import timedelta

import pytest

from tests.factories.driver import book_assigned_ride, cancel_as_rider, perform_actions
from tests.factories.fleet import create_vehicle
from tests.factories.rides import DEFAULT_PRICE_CENTS, book_ride


@pytest.fixture
async def vehicle(context):
    return await create_vehicle(context)


async def get_dashboard(client, operator):
    return (await client.get("/operator/dashboard", headers=operator.headers)).json()


async def test_new_installation_is_told_what_to_set_up(client, operator):
    warnings = (await get_dashboard(client, operator))["warnings"]

    assert {"no_vehicle", "company_incomplete"} <= set(warnings)


async def test_vehicle_with_a_driver_ends_its_warning(client, operator, vehicle):
    assert "no_vehicle" not in (await get_dashboard(client, operator))["warnings"]


async def test_ride_counts_at_its_local_hour(client, context, operator, rider, vehicle):
    await book_ride(context, rider, passengers=3)

    dashboard = await get_dashboard(client, operator)

    assert dashboard["today_counts_by_hour"].index(1) == 12
    assert dashboard["days"][-1] == {
        "local_date": "2027-01-14",
        "ride_count": 1,
        "passenger_count": 3,
        "revenue_cents": 0,
    }


async def test_ride_after_local_midnight_counts_on_the_next_day(
    client, context, clock, operator, rider, vehicle
):
    await book_ride(context, rider, scheduled_at=clock.now() + timedelta(hours=14, minutes=30))
    clock.advance(days=1)

    days = (await get_dashboard(client, operator))["days"]

    assert [day["ride_count"] for day in days[-2:]] == [0, 1]


async def test_cancelled_ride_counts_only_its_fee(client, context, operator, rider, vehicle):
    ride = await book_assigned_ride(context, rider)
    await cancel_as_rider(client, rider, ride.id)

    today = (await get_dashboard(client, operator))["days"][-1]

    assert (today["ride_count"], today["revenue_cents"]) == (0, DEFAULT_PRICE_CENTS // 2)


async def test_started_ride_is_in_progress(client, context, operator, rider, vehicle):
    ride = await book_assigned_ride(context, rider, scheduled_at=None)
    await perform_actions(client, vehicle.driver, ride.id, "accept", "start")

    assert (await get_dashboard(client, operator))["in_progress_count"] == 1
