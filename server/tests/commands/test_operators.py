import asyncio

from typer.testing import CliRunner

from reinette.cli import cli
from reinette.services.accounts.operators import list_operators


async def run_create_operator(database_url, email="helene@example.com"):
    arguments = ["create-operator", "--email", email, "--name", "Hélène", "--phone", "0639981234"]
    # The command starts its own event loop.
    return await asyncio.to_thread(
        CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url}
    )


async def test_command_creates_an_operator(context, database_url):
    await run_create_operator(database_url)

    assert [operator.email for operator in await list_operators(context)] == ["helene@example.com"]


async def test_invalid_address_names_its_option(database_url):
    result = await run_create_operator(database_url, "helene")

    assert result.exit_code == 1
    assert result.stderr.startswith("--email:")


async def test_second_run_is_refused(database_url):
    await run_create_operator(database_url)

    result = await run_create_operator(database_url)

    assert result.exit_code == 1
    assert "already uses" in result.stderr
