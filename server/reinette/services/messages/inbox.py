"""Reading of a user's notifications."""

from uuid import UUID

from sqlmodel import col, func, select, update

from reinette.context import AppContext
from reinette.models.notifications import Notification, NotificationKind
from reinette.schemas.base import Page, PageQuery
from reinette.schemas.notifications import NotificationResponse, UnreadCounts
from reinette.services.common.pagination import fetch_page
from reinette.services.messages.notifications import publish_inbox_changed

IS_UNREAD = col(Notification.read_at).is_(None)


async def list_notifications(
    context: AppContext, user_id: UUID, query: PageQuery
) -> Page[NotificationResponse]:
    async with context.database.read() as session:
        rows, next_cursor = await fetch_page(
            session,
            select(Notification).where(Notification.user_id == user_id),
            query,
            sort_columns=(col(Notification.created_at), col(Notification.id)),
            get_sort_key=lambda row: (row.created_at, row.id),
        )
    return Page[NotificationResponse](items=rows, next_cursor=next_cursor)


async def count_unread(context: AppContext, user_id: UUID) -> UnreadCounts:
    is_support_reply = col(Notification.kind) == NotificationKind.SUPPORT_REPLIED
    statement = select(func.count(), func.count().filter(is_support_reply)).where(
        Notification.user_id == user_id, IS_UNREAD
    )
    async with context.database.read() as session:
        unread_count, support_unread_count = (await session.exec(statement)).one()
    return UnreadCounts(unread_count=unread_count, support_unread_count=support_unread_count)


async def mark_read(context: AppContext, user_id: UUID, kind: NotificationKind | None) -> None:
    statement = (
        update(Notification)
        .where(col(Notification.user_id) == user_id, IS_UNREAD)
        .values(read_at=context.clock.now())
    )
    if kind is not None:
        statement = statement.where(col(Notification.kind) == kind)
    async with context.database.begin() as session:
        if (await session.exec(statement)).rowcount:
            publish_inbox_changed(session, user_id)
