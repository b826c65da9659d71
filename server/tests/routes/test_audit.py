from datetime import timedelta

import pytest

from reinette.models.accounts import Role
from reinette.services.common.audit import record_audit_entry
from tests.factories.accounts import create_user


@pytest.fixture
async def colleague(context, operator):
    """Returns the author of yesterday's entry. `operator` wrote today's."""
    colleague = await create_user(context, Role.OPERATOR, name="Paul Martin")
    now = context.clock.now()
    async with context.database.begin() as session:
        yesterday = now - timedelta(days=1)
        record_audit_entry(session, colleague.profile, "vehicle.created", "Van 2", yesterday)
        record_audit_entry(session, operator.profile, "credit.adjusted", "Léa", now, reason="Cash")
    return colleague


async def list_entries(client, operator, **params):
    response = await client.get("/operator/audit", params=params, headers=operator.headers)
    return response.json()["items"]


async def test_latest_entry_comes_first_with_its_author(client, operator, colleague):
    entries = await list_entries(client, operator)

    assert [(entry["operator_name"], entry["details"]) for entry in entries] == [
        ("Hélène Roux", {"reason": "Cash"}),
        ("Paul Martin", {}),
    ]


async def test_entries_are_filtered_by_operator(client, operator, colleague):
    entries = await list_entries(client, operator, operator_id=str(colleague.id))

    assert [entry["subject"] for entry in entries] == ["Van 2"]


@pytest.mark.parametrize("params", [{"q": "lea"}, {"from_date": "2027-01-14"}])
async def test_entries_are_filtered_by_subject_or_date(client, operator, colleague, params):
    entries = await list_entries(client, operator, **params)

    assert [entry["subject"] for entry in entries] == ["Léa"]
