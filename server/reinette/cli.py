"""The `reinette` command."""

import typer

from reinette import commands
from reinette.discovery import collect_attributes

cli = typer.Typer(
    help="Administer a Reinette server. DATABASE_URL selects the database.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
for command_group in collect_attributes(commands, "commands"):
    cli.add_typer(command_group)
