"""Connections, transactions and the events that a transaction publishes."""

import json
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from typing import Any

from pydantic_core import to_json
from sqlalchemy import URL, make_url, text
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.cache import ProcessCache
from reinette.settings import DatabaseSettings

EVENT_CHANNEL = "reinette_events"
CACHE_TOPIC = "cache"
CONNECT_TIMEOUT_S = 5
POOL_TIMEOUT_S = 10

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


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.url = settings.database_url
        self.cache = ProcessCache()
        # Autocommit is the pool's default, because most sessions only read and each switch of
        # isolation level costs time. Both engines share the pool.
        self._autocommit_engine = create_async_engine(
            build_sqlalchemy_url(self.url),
            isolation_level="AUTOCOMMIT",
            pool_size=settings.database_pool_size,
            max_overflow=settings.database_pool_size,
            pool_timeout=POOL_TIMEOUT_S,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_S, "options": "-c timezone=UTC"},
            # Keeps personal data out of logged exceptions.
            hide_parameters=True,
        )
        self.engine = self._autocommit_engine.execution_options(isolation_level="READ COMMITTED")

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Open a transaction that commits when the block exits. This is the only commit point."""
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

    async def close(self) -> None:
        await self._autocommit_engine.dispose()
