"""Creation of notifications, in the transaction of the change that they report."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.models.accounts import Profile
from reinette.models.notifications import Channel, Notification, NotificationKind, OutboxEntry
from reinette.services.common.live_events import publish_live_event
from reinette.services.messages.notification_texts import TEXTS


async def notify_user(
    session: AsyncSession,
    user: Profile,
    kind: NotificationKind,
    values: Mapping[str, str],
    now: datetime,
    *,
    ride_id: UUID | None = None,
    child_id: UUID | None = None,
) -> None:
    """Store an inbox message and queue its push. `values` fills the templates of `kind`."""
    notification = Notification(
        user_id=user.id,
        kind=kind,
        title=TEXTS[kind].title.render(user.language, **values),
        body=TEXTS[kind].body.render(user.language, **values),
        ride_id=ride_id,
        child_id=child_id,
        created_at=now,
    )
    session.add(notification)
    await session.flush()
    session.add(
        OutboxEntry(notification_id=notification.id, channel=Channel.PUSH, next_attempt_at=now)
    )
    publish_inbox_changed(session, user.id)


def publish_inbox_changed(session: AsyncSession, user_id: UUID) -> None:
    publish_live_event(session, {"type": "inbox_changed"}, user_ids=[user_id])
