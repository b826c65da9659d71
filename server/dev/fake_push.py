"""A push gateway that records its calls in memory."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from reinette.gateways.push import DeviceToken, PushDeliveryError

PushMode = Literal["deliver", "fail", "hang"]
INVALID_TOKEN_VALUE = "invalid-token"


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    title: str
    body: str
    tokens: list[DeviceToken]
    data: dict[str, str]


class FakePushGateway:
    def __init__(self) -> None:
        self.mode: PushMode = "deliver"
        self.registered_tokens: set[DeviceToken] = set()
        self.sent: list[SentPush] = []

    async def register(self, token: DeviceToken) -> None:
        await self._apply_mode()
        self.registered_tokens.add(token)

    async def notify(
        self,
        user_id: UUID,
        title: str,
        body: str,
        *,
        tokens: Sequence[DeviceToken],
        data: Mapping[str, str],
    ) -> set[DeviceToken]:
        await self._apply_mode()
        invalid_tokens = {token for token in tokens if token.value == INVALID_TOKEN_VALUE}
        if valid_tokens := [token for token in tokens if token not in invalid_tokens]:
            self.sent.append(SentPush(user_id, title, body, valid_tokens, dict(data)))
        return invalid_tokens

    async def _apply_mode(self) -> None:
        if self.mode == "fail":
            raise PushDeliveryError("FakePushGateway.mode is 'fail'")
        if self.mode == "hang":
            await asyncio.Event().wait()
