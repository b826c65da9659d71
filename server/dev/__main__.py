"""`python -m dev`: create, migrate and seed DATABASE_URL, then serve on DEV_HOST and PORT."""

import argparse
import asyncio
import os
import sys
from contextlib import AbstractContextManager, nullcontext, suppress
from datetime import datetime

import psycopg
import uvicorn
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import (
    connect_to_server,
    create_database_if_missing,
    create_temporary_database,
    drop_database,
    get_database_url,
)
from dev.demo import seed_demo_data
from dev.logins import LOGINS
from reinette.migration import migrate_database


def check_postgresql(database_url: str) -> None:
    try:
        connect_to_server(database_url).close()
    except psycopg.Error as error:
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}:\n{error}\n\n"
            "Start PostgreSQL, or set DATABASE_URL to a server where you can create databases:\n"
            "  DATABASE_URL=postgresql://USER:PASSWORD@127.0.0.1:5432/reinette_dev npm run dev"
        )


def open_database(arguments: argparse.Namespace) -> AbstractContextManager[str]:
    database_url = get_database_url()
    check_postgresql(database_url)
    if arguments.temporary:
        return create_temporary_database()
    if arguments.reset:
        drop_database(database_url)
    create_database_if_missing(database_url)
    return nullcontext(database_url)


async def serve_app(database_url: str, arguments: argparse.Namespace) -> None:
    host, port = os.environ.get("DEV_HOST", "127.0.0.1"), int(os.environ.get("PORT", "8000"))
    app = create_dev_app(database_url, f"http://{host}:{port}")
    if arguments.now:
        app.state.context.clock.set(arguments.now)
    await migrate_database(app.state.context.database)
    if not arguments.no_demo:
        await seed_demo_data(app)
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
    parser.add_argument("--temporary", action="store_true", help="use a database dropped at exit")
    parser.add_argument("--now", type=datetime.fromisoformat, help="initial ISO 8601 clock time")
    arguments = parser.parse_args()
    with open_database(arguments) as database_url, suppress(KeyboardInterrupt):
        asyncio.run(serve_app(database_url, arguments))


main()
