"""Per-worker cache for data that is read on most requests and rarely changes."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any, TypeVar

Value = TypeVar("Value")


class ProcessCache:
    def __init__(self) -> None:
        self._tasks: dict[str, asyncio.Task[Any]] = {}

    async def get(self, key: str, load: Callable[[], Coroutine[Any, Any, Value]]) -> Value:
        """Return the value of `key`. Concurrent callers share one call of `load`.

        `load` usually needs a connection, so call this before opening a session.
        """
        if key not in self._tasks:
            self._tasks[key] = asyncio.create_task(load())
        task: asyncio.Task[Value] = self._tasks[key]
        try:
            return await asyncio.shield(task)
        except Exception:
            self.invalidate(key)
            raise

    def invalidate(self, key: str) -> None:
        self._tasks.pop(key, None)

    def clear(self) -> None:
        self._tasks.clear()
