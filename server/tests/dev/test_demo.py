from datetime import UTC, datetime

import pytest
from sqlmodel import func, select

from dev.demo import seed_demo_data
from reinette.models.rides import Ride
from reinette.services.fleet.fleet_invariants import find_fleet_violations
from reinette.services.money.money_invariants import find_money_violations


async def count_rides(context):
    async with context.database.read() as session:
        return (await session.exec(select(func.count()).select_from(Ride))).one()


@pytest.mark.parametrize("hour", [2, 14])
async def test_demo_data_satisfies_invariants(app, context, clock, hour):
    clock.set(datetime(2027, 1, 16, hour, 7, tzinfo=UTC))

    await seed_demo_data(app)

    async with context.database.read() as session:
        assert await find_money_violations(session) + await find_fleet_violations(session) == []


async def test_demo_data_is_loaded_once(app, context):
    await seed_demo_data(app)
    ride_count = await count_rides(context)

    await seed_demo_data(app)

    assert await count_rides(context) == ride_count > 0
