"""The inbox, its outbox and push tokens."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field

from reinette.gateways.push import DevicePlatform
from reinette.models.base import Table, create_enum_type


class NotificationKind(StrEnum):
    # To a rider.
    RIDE_BOOKED = "ride_booked"
    RIDE_ASSIGNED = "ride_assigned"
    DRIVER_ARRIVED = "driver_arrived"
    GROUP_FORMED = "group_formed"
    GROUP_DISSOLVED = "group_dissolved"
    FALLBACK_APPLIED = "fallback_applied"
    PAYMENT_FAILED = "payment_failed"
    RIDE_EXPIRED = "ride_expired"
    RIDE_CANCELLED = "ride_cancelled"
    RIDE_NO_SHOW = "ride_no_show"
    # To a parent.
    CHILD_BOOKED = "child_booked"
    CHILD_PICKED_UP = "child_picked_up"
    CHILD_ARRIVED = "child_arrived"
    CHILD_CANCELLED = "child_cancelled"
    CHILD_NO_SHOW = "child_no_show"
    CHILD_CREDIT_LOW = "child_credit_low"
    # To a driver.
    TRIP_ASSIGNED = "trip_assigned"
    TRIP_UNASSIGNED = "trip_unassigned"
    TRIP_CANCELLED = "trip_cancelled"
    # To any user.
    SUPPORT_REPLIED = "support_replied"


class Notification(Table, table=True):
    """An inbox message, rendered in the recipient's language when it was created."""

    __tablename__ = "notification"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notification_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "uq_notification_arrival",
            "ride_id",
            unique=True,
            postgresql_where=text("kind = 'child_arrived'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id")
    kind: NotificationKind = Field(sa_type=create_enum_type(NotificationKind))
    title: str
    body: str
    ride_id: UUID | None = Field(default=None, foreign_key="ride.id", index=True)
    # Set on a parent's notification about a child.
    child_id: UUID | None = Field(default=None, foreign_key="profile.id")
    created_at: datetime
    read_at: datetime | None = None


class Channel(StrEnum):
    PUSH = "push"
    MAIL = "mail"


class OutboxEntry(Table, table=True):
    """The delivery of one notification over one channel."""

    __tablename__ = "outbox_entry"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    notification_id: UUID = Field(
        foreign_key="notification.id", ondelete="CASCADE", primary_key=True
    )
    channel: Channel = Field(sa_type=create_enum_type(Channel), primary_key=True)
    attempt_count: int = 0
    # NULL once the entry is delivered or abandoned.
    next_attempt_at: datetime | None
    delivered_at: datetime | None = None


class PushToken(Table, table=True):
    """Belongs to a session, so that revoking the session stops its push notifications."""

    __tablename__ = "push_token"

    token: str = Field(primary_key=True)
    platform: DevicePlatform = Field(sa_type=create_enum_type(DevicePlatform))
    session_id: UUID = Field(foreign_key="user_session.id", ondelete="CASCADE", index=True)
