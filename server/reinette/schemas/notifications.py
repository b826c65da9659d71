"""Schemas for the inbox and push tokens."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from reinette.gateways.push import DevicePlatform
from reinette.models.notifications import NotificationKind
from reinette.schemas.base import RequestModel, ResponseModel


class NotificationResponse(ResponseModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    ride_id: UUID | None
    child_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class UnreadCounts(ResponseModel):
    unread_count: int
    # The support replies among `unread_count`.
    support_unread_count: int


class MarkReadRequest(RequestModel):
    """Without `kind`, the request applies to every notification."""

    kind: NotificationKind | None = None


class PushTokenUpdate(RequestModel):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    platform: DevicePlatform
