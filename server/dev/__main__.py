"""`python -m dev`: create, migrate and seed DATABASE_URL, then serve on DEV_HOST and PORT."""

import argparse
import asyncio
import os
import sys
from contextlib import suppress

import psycopg
import uvicorn
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, drop_database, get_database_url
from dev.demo import seed_demo_data
from dev.logins import LOGINS
from reinette.migration import migrate_database


def prepare_database(database_url: str, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)}:\n{error}\n\n"
            "Start PostgreSQL, or set DATABASE_URL to a server where you can create databases:\n"
            "  DATABASE_URL=postgresql://USER:PASSWORD@127.0.0.1:5432/reinette_dev npm run dev"
        )


async def serve_app(database_url: str, host: str, port: int, should_seed: bool) -> None:
    app = create_dev_app(database_url, f"http://{host}:{port}")
    await migrate_database(app.state.context.database)
    if should_seed:
        await seed_demo_data(app.state.context)
        print("Test logins (the codes appear in the debug panel and at /dev/mail):")
        for login in LOGINS:
            print(f"  {login.role:<9} {login.email}")
    print(f"API: http://{host}:{port}", flush=True)
    config = uvicorn.Config(app, host, port, log_level="warning", timeout_graceful_shutdown=2)
    await uvicorn.Server(config).serve()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-demo", action="store_true", help="load no demo data or test login")
    arguments = parser.parse_args()
    database_url = get_database_url()
    prepare_database(database_url, arguments.reset)
    host, port = os.environ.get("DEV_HOST", "127.0.0.1"), int(os.environ.get("PORT", "8000"))
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_app(database_url, host, port, not arguments.no_demo))


main()
