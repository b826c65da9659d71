"""Schema migration and first-time loading of the bundled data."""

import asyncio
from importlib.resources import files

from alembic import command
from alembic.config import Config

from reinette import data
from reinette.database import Database
from reinette.discovery import collect_attributes


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(files("migrations")))
    return config


async def migrate_database(database: Database) -> None:
    """Upgrade the schema, then load each bundled data set that has never been loaded."""
    await asyncio.to_thread(command.upgrade, build_alembic_config(database.url), "head")
    async with database.begin() as session:
        for load_defaults in collect_attributes(data, "load_defaults"):
            await load_defaults(session)
