"""Commands for the database schema and the API schema."""

import json

import typer

from reinette.app import create_api
from reinette.commands.runner import run_with_database
from reinette.migration import migrate_database

commands = typer.Typer()


@commands.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database schema, and load the bundled data on first use."""
    run_with_database(migrate_database)
    typer.echo("The database is up to date.")


@commands.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI description of the API."""
    typer.echo(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
