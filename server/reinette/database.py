"""Connections, transactions and the events that a transaction publishes."""

import json
from collections.abc import AsyncIterator, Iterable, Mapping
from contextlib import asynccontextmanager
from typing import Any

from pydantic_core import to_json
from sqlalchemy import URL, Executable, Row, make_url, text
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.cache import ProcessCache
from reinette.settings import DatabaseSettings

EVENT_CHANNEL = "reinette_events"
CACHE_TOPIC = "cache"
CONNECT_TIMEOUT_S = 5
POOL_TIMEOUT_S = 10
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_S,
    "options": "-c timezone=UTC",
    # Detects within about 20 s a host that disappeared without closing the connection.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
}

NOTIFY_STATEMENT = text(
    f"SELECT pg_notify('{EVENT_CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) payload"
)


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def publish_event(session: AsyncSession, topics: Iterable[str], event: dict[str, Any]) -> None:
    """Deliver `event` to the subscribers of `topics` on every worker, if the session commits.

    PostgreSQL limits the encoded topics and event to 8,000 bytes.
    """
    payload = to_json({"topics": sorted(set(topics)), "event": event}).decode()
    session.info.setdefault("payloads", []).append(payload)


def invalidate_cache(session: AsyncSession, key: str) -> None:
    """Drop `key` from the `ProcessCache` of every worker, if the session commits."""
    session.info.setdefault("cache_keys", []).append(key)
    publish_event(session, [CACHE_TOPIC], {"key": key})


def decode_event(payload: str) -> tuple[list[str], dict[str, Any]]:
    message = json.loads(payload)
    return message["topics"], message["event"]


def create_engine(settings: DatabaseSettings, isolation_level: IsolationLevel) -> AsyncEngine:
    return create_async_engine(
        build_sqlalchemy_url(settings.database_url),
        isolation_level=isolation_level,
        pool_size=settings.database_pool_size,
        # An overflow connection is closed after use, and loses its prepared statements.
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        connect_args=CONNECTION_PARAMETERS,
        # Keeps personal data out of logged exceptions.
        hide_parameters=True,
    )


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.url = settings.database_url
        self.cache = ProcessCache()
        # With a pool each, reads never queue behind transactions that wait for a lock, and no
        # connection pays for a switch of isolation level.
        self.engine = create_engine(settings, "READ COMMITTED")
        self._autocommit_engine = create_engine(settings, "AUTOCOMMIT")

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Open a transaction that commits when the block exits. Helpers never commit."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            yield session
            if payloads := session.info.get("payloads"):
                connection = await session.connection()
                await connection.execute(NOTIFY_STATEMENT, {"payloads": payloads})
            await session.commit()
            # The notification reaches this worker too, but only after the response may have left.
            for key in session.info.get("cache_keys", ()):
                self.cache.invalidate(key)

    @asynccontextmanager
    async def read(self) -> AsyncIterator[AsyncSession]:
        """Open a session for queries only. It saves the BEGIN and ROLLBACK round trips."""
        async with AsyncSession(self._autocommit_engine, autoflush=False) as session:
            yield session

    async def fetch_row(self, statement: Executable, parameters: Mapping[str, Any]) -> Row[Any]:
        """Run `statement` as a transaction of its own, in one round trip, and return its row."""
        async with self._autocommit_engine.connect() as connection:
            return (await connection.execute(statement, parameters)).one()

    async def close(self) -> None:
        await self.engine.dispose()
        await self._autocommit_engine.dispose()
