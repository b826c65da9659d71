"""Creation and removal of the databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from reinette.database import CONNECT_TIMEOUT_S, build_libpq_url

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/reinette_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def get_database_identifier(database_url: str) -> sql.Identifier:
    return sql.Identifier(str(make_url(database_url).database))


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database on the server of `database_url`."""
    maintenance_url = build_libpq_url(replace_database_name(database_url, "postgres"))
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_S)


def create_database_if_missing(database_url: str, template_url: str | None = None) -> None:
    template = get_database_identifier(template_url) if template_url else sql.SQL("DEFAULT")
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
    with connect_to_server(database_url) as connection:
        name = make_url(database_url).database
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(statement.format(get_database_identifier(database_url), template))


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        # WITH (FORCE) would need superuser rights whenever an autovacuum worker is connected.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [make_url(database_url).database],
        )
        statement = sql.SQL("DROP DATABASE IF EXISTS {}")
        connection.execute(statement.format(get_database_identifier(database_url)))


@contextmanager
def create_temporary_database(template_url: str | None = None) -> Iterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it afterwards."""
    database_url = replace_database_name(get_database_url(), f"reinette_tmp_{uuid4().hex}")
    create_database_if_missing(database_url, template_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
