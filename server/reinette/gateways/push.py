"""The interface to a push notification provider.

The server stores which user owns each token and passes the tokens to `notify`. A provider keeps no
such mapping, so a sign-out takes effect even while the provider is unreachable.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


@dataclass(frozen=True)
class DeviceToken:
    """An FCM registration token (Android) or an APNs device token (iOS)."""

    platform: DevicePlatform
    value: str


class PushDeliveryError(Exception):
    """The provider was unreachable or refused the call. The message must not contain a token."""


class PushGateway(Protocol):
    async def register(self, token: DeviceToken) -> None:
        """Prepare `token` for `notify`, or raise `PushDeliveryError`. Must be idempotent."""

    async def notify(
        self,
        user_id: UUID,
        title: str,
        body: str,
        *,
        tokens: Sequence[DeviceToken],
        data: Mapping[str, str],
    ) -> set[DeviceToken]:
        """Send a notification to `tokens`, or raise `PushDeliveryError`.

        Return the tokens that the provider reports as permanently invalid. The app reads `data`
        from the FCM `data` map, and from the top-level `body` key of an APNs payload. A retry
        repeats `data["notification_id"]`, which suits a collapse key.
        """
