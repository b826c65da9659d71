"""`reinette check-invariants`."""

import typer

from reinette.commands.runner import exit_with_error, run_with_database
from reinette.database import Database
from reinette.services.fleet.fleet_invariants import find_fleet_violations
from reinette.services.money.money_invariants import find_money_violations

commands = typer.Typer()


async def find_violations(database: Database) -> list[str]:
    async with database.read() as session:
        return await find_money_violations(session) + await find_fleet_violations(session)


@commands.command("check-invariants")
def check_invariants() -> None:
    """Verify the money and fleet invariants. Print each violation and exit with status 1."""
    if violations := run_with_database(find_violations):
        exit_with_error("\n".join(violations))
    typer.echo("All money and fleet invariants hold.")
