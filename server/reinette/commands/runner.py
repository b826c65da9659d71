"""Shared setup and error reporting for commands that use the database."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from reinette.database import Database
from reinette.errors.base import RefusalError
from reinette.language import Language
from reinette.settings import DatabaseSettings

Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def run_with_database(action: Callable[[Database], Awaitable[Result]]) -> Result:
    """Run `action` against DATABASE_URL. A refusal prints its message and exits with status 1."""
    try:
        database = Database(DatabaseSettings())
    except ValidationError:
        exit_with_error("Set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/DATABASE.")

    async def run_and_close() -> Result:
        try:
            return await action(database)
        finally:
            await database.close()

    try:
        return asyncio.run(run_and_close())
    except RefusalError as refusal:
        exit_with_error(refusal.render_message(Language.EN))
    except OperationalError as error:
        exit_with_error(f"PostgreSQL at DATABASE_URL is unreachable: {error.orig}")
