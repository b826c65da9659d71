import asyncio

import pytest
from typer.testing import CliRunner

from reinette.cli import cli
from tests.factories.accounts import create_user
from tests.factories.payments import CREDIT_PAYER
from tests.factories.purchases import (
    buy_plan,
    complete_new_ride,
    execute_sql,
    list_money_violations,
    post_topup,
)
from tests.factories.rides import book_ride


@pytest.fixture(autouse=True)
async def create_history(client, context, rider):
    await post_topup(client, rider)
    await buy_plan(client, rider, payer=CREDIT_PAYER)
    await complete_new_ride(client, context, rider)
    await book_ride(context, await create_user(context))


async def run_command(database_url):
    return await asyncio.to_thread(
        CliRunner().invoke, cli, ["check-invariants"], env={"DATABASE_URL": database_url}
    )


@pytest.mark.parametrize(
    ("corruption", "expected_message"),
    [
        (
            "UPDATE profile SET credit_cents = credit_cents + 1",
            "differs from the sum of its ledger",
        ),
        ("UPDATE payment SET refunded_cents = 1 WHERE purpose = 'topup'", "its ledger entries"),
        ("UPDATE payment SET state = 'voided' WHERE state = 'authorized'", "no payment covers"),
        ("UPDATE ride SET payment_id = NULL", "another payment replaced it"),
        ("UPDATE ride SET ended_at = created_at", "its hold outlives its ride"),
        ("UPDATE ride SET price_cents = 1, base_cents = 1 + discount_cents", "its price or fee"),
        ("UPDATE payment SET refunded_cents = 1 WHERE purpose = 'plan'", "its receipts differ"),
        ("DELETE FROM membership", "has no membership"),
        ("UPDATE payment SET state = 'declined' WHERE purpose = 'plan'", "not a captured plan"),
        ("UPDATE receipt_counter SET last_number = 9", "have a gap"),
        ("UPDATE payment_operation SET next_attempt_at = NULL", "the gateway refused"),
    ],
)
async def test_corruption_is_reported(context, corruption, expected_message):
    await execute_sql(context, corruption)

    assert expected_message in "\n".join(await list_money_violations(context))


async def test_command_succeeds_on_a_consistent_database(database_url):
    result = await run_command(database_url)

    assert (result.exit_code, result.output) == (0, "All money and fleet invariants hold.\n")


async def test_command_fails_and_names_the_row(context, database_url, rider):
    await execute_sql(context, "UPDATE profile SET credit_cents = 1")

    result = await run_command(database_url)

    assert result.exit_code == 1
    assert f"profile {rider.id}" in result.output
