"""Schemas for support threads."""

from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from reinette.language import Language
from reinette.models.accounts import Role
from reinette.schemas.base import PageQuery, RequestModel, ResponseModel

MAX_MESSAGE_LENGTH = 2000


class SupportReplyCreate(RequestModel):
    idempotency_key: str = Field(
        default_factory=lambda: str(uuid4()),
        min_length=8,
        max_length=100,
        description="A retry with the same key stores the message once.",
    )
    body: str = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class SupportMessageCreate(SupportReplyCreate):
    ride_id: UUID | None = None


class SupportMessageResponse(ResponseModel):
    id: UUID
    idempotency_key: str
    from_role: Role
    author_first_name: str
    body: str
    ride_id: UUID | None
    ride_reference: str | None
    sent_at: datetime


class SupportThreadQuery(PageQuery):
    status: Literal["unanswered", "answered"] = "unanswered"


class SupportThreadResponse(ResponseModel):
    """The `last_message_*` fields are null until the thread has a message."""

    user_id: UUID
    name: str
    role: Role
    email: str | None
    phone: str | None
    language: Language
    last_message_body: str | None
    last_message_from_role: Role | None
    last_message_at: datetime | None
    unanswered_since: datetime | None


class SupportSummary(ResponseModel):
    unanswered_count: int
