"""The command that creates the first operator."""

from typing import Annotated

import typer
from pydantic import ValidationError

from reinette.clock import SystemClock
from reinette.commands.runner import exit_with_error, run_with_database
from reinette.schemas.staff import StaffCreate
from reinette.services.accounts import operators

commands = typer.Typer()


@commands.command("create-operator")
def create_operator(
    email: Annotated[str, typer.Option(help="The address that receives the sign-in codes.")],
    name: Annotated[str, typer.Option(help="First and last name.")],
    phone: Annotated[str, typer.Option(help="French unless it has a country code.")],
) -> None:
    """Create an operator, who can then sign in to the console and add the others."""
    try:
        details = StaffCreate(email=email, name=name, phone=phone)
    except ValidationError as error:
        exit_with_error("\n".join(f"--{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    now = SystemClock().now()
    run_with_database(lambda database: operators.create_operator(database, details, now, None))
    typer.echo(f"{details.email} can now sign in at /console.")
