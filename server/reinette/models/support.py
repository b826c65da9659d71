"""Support threads between a user and the operators."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from reinette.models.accounts import Role
from reinette.models.base import Table, create_enum_type


class SupportMessage(Table, table=True):
    __tablename__ = "support_message"
    __table_args__ = (
        UniqueConstraint("thread_user_id", "idempotency_key"),
        Index(None, "thread_user_id", "sent_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    thread_user_id: UUID = Field(foreign_key="profile.id")
    idempotency_key: str
    author_id: UUID = Field(foreign_key="profile.id")
    from_role: Role = Field(sa_type=create_enum_type(Role))
    body: str
    ride_id: UUID | None = Field(default=None, foreign_key="ride.id")
    sent_at: datetime


class SupportThread(Table, table=True):
    """The summary of a user's messages, which keeps the operators' list independent of volume."""

    __tablename__ = "support_thread"
    __table_args__ = (
        Index(
            None,
            "unanswered_since",
            "user_id",
            postgresql_where=text("unanswered_since IS NOT NULL"),
        ),
        Index(None, "last_message_at", "user_id"),
    )

    user_id: UUID = Field(foreign_key="profile.id", primary_key=True)
    last_message_id: UUID = Field(foreign_key="support_message.id", ondelete="CASCADE", index=True)
    last_message_at: datetime
    # The time of the first message that no operator has answered or resolved.
    unanswered_since: datetime | None = None
