import pytest
from sqlalchemy import text

from tests.factories.driver import book_assigned_ride
from tests.factories.fleet import create_vehicle, list_fleet_violations


@pytest.mark.parametrize(
    ("corruption", "expected_text"),
    [
        ("UPDATE vehicle SET seats = 1", "exceeds the seats"),
        ("UPDATE trip SET passengers = 1", "totals differ"),
        ("UPDATE trip SET closed_at = starts_at", "not within an open trip"),
        ("UPDATE trip SET assigned_at = NULL", "disagree on the assigned vehicle"),
    ],
)
async def test_corruption_is_reported(context, rider, corruption, expected_text):
    await create_vehicle(context)
    await book_assigned_ride(context, rider, passengers=2)
    async with context.database.begin() as session:
        await session.exec(text(corruption))

    [violation] = await list_fleet_violations(context)

    assert expected_text in violation
