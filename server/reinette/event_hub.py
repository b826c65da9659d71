"""Fan-out of PostgreSQL notifications to the WebSocket connections of this worker."""

import asyncio
import json
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg

from reinette.database import (
    CACHE_TOPIC,
    CONNECTION_PARAMETERS,
    EVENT_CHANNEL,
    Database,
    build_libpq_url,
    decode_event,
)

RECONNECT_DELAY_S = 1
MAX_QUEUED_EVENTS = 256
# NOTIFY has no replay. This event tells a client that it may have missed others and must reload.
RESYNC_MESSAGE = json.dumps({"type": "resync"})

logger = logging.getLogger(__name__)


class EventHub:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._queues_by_topic: dict[str, set[asyncio.Queue[str]]] = defaultdict(set)

    @contextmanager
    def subscribe(self, topics: list[str]) -> Iterator[asyncio.Queue[str]]:
        """Yield a queue of the JSON-encoded events published to any of `topics`."""
        queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_EVENTS)
        for topic in topics:
            self._queues_by_topic[topic].add(queue)
        try:
            yield queue
        finally:
            for topic in topics:
                self._queues_by_topic[topic].discard(queue)
                if not self._queues_by_topic[topic]:
                    del self._queues_by_topic[topic]

    async def run(self) -> None:
        """Listen until cancelled, reconnecting after each database failure."""
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError:
                logger.warning("LISTEN connection lost; reconnecting in %s s", RECONNECT_DELAY_S)
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            build_libpq_url(self._database.url), autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self._database.cache.clear()
            self._broadcast(list(self._queues_by_topic), RESYNC_MESSAGE)
            async for notification in connection.notifies():
                topics, event = decode_event(notification.payload)
                if CACHE_TOPIC in topics:
                    self._database.cache.invalidate(event["key"])
                else:
                    self._broadcast(topics, json.dumps(event))

    def _broadcast(self, topics: list[str], message: str) -> None:
        queues = {queue for topic in topics for queue in self._queues_by_topic.get(topic, ())}
        for queue in queues:
            if queue.full():
                while not queue.empty():
                    queue.get_nowait()
                queue.put_nowait(RESYNC_MESSAGE)
            queue.put_nowait(message)
