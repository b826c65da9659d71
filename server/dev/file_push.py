"""A push gateway whose state is in files, so that workers and their benchmark share it."""

import asyncio
import json
import time
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any
from uuid import UUID

from reinette.gateways.push import DeviceToken


class FilePushGateway:
    def __init__(self, directory: Path) -> None:
        self._hang_path = directory / "push-hangs"
        self._log_path = directory / "pushes.jsonl"
        self._log_path.touch()

    async def register(self, token: DeviceToken) -> None:
        await self._hang_if_set()

    async def notify(
        self,
        user_id: UUID,
        title: str,
        body: str,
        *,
        tokens: Sequence[DeviceToken],
        data: Mapping[str, str],
    ) -> set[DeviceToken]:
        await self._hang_if_set()
        with self._log_path.open("a") as log_file:
            log_file.write(json.dumps({**data, "sent_at_s": time.time()}) + "\n")
        return set()

    def set_hanging(self, is_hanging: bool) -> None:
        if is_hanging:
            self._hang_path.touch()
        else:
            self._hang_path.unlink(missing_ok=True)

    def list_pushes(self) -> list[dict[str, Any]]:
        """Return the `data` of each accepted push, plus its Unix time as `sent_at_s`."""
        return [json.loads(line) for line in self._log_path.read_text().splitlines()]

    async def _hang_if_set(self) -> None:
        if self._hang_path.exists():
            await asyncio.Event().wait()
