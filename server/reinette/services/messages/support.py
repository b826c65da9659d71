"""Messages in a support thread, from its user and from operators."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from reinette.context import AppContext
from reinette.models.accounts import Profile, Role
from reinette.models.notifications import NotificationKind
from reinette.models.rides import Ride
from reinette.models.support import SupportMessage, SupportThread
from reinette.schemas.base import Page, PageQuery
from reinette.schemas.support import (
    SupportMessageCreate,
    SupportMessageResponse,
    SupportReplyCreate,
)
from reinette.services.common.audit import record_audit_entry
from reinette.services.common.live_events import publish_live_event
from reinette.services.common.pagination import fetch_page
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.messages.notifications import notify_user
from reinette.services.messages.support_threads import get_thread_user
from reinette.services.rides.ride_access import check_ride_access

MESSAGE_LIMIT = RateLimit("support_per_user", max_requests=40, window=timedelta(minutes=10))
PREVIEW_LENGTH = 160


async def list_messages(
    context: AppContext, thread_user_id: UUID, query: PageQuery
) -> Page[SupportMessageResponse]:
    async with context.database.read() as session:
        rows, next_cursor = await fetch_page(
            session,
            select_messages(thread_user_id),
            query,
            sort_columns=(col(SupportMessage.sent_at), col(SupportMessage.id)),
            get_sort_key=lambda row: (row.SupportMessage.sent_at, row.SupportMessage.id),
        )
    return Page(items=[describe_message(*row) for row in rows], next_cursor=next_cursor)


async def send_message(
    context: AppContext, user: Profile, request: SupportMessageCreate
) -> SupportMessageResponse:
    await enforce_rate_limit(context, MESSAGE_LIMIT, user.id)
    message = build_message(user, user.id, request, context.clock.now())
    async with context.database.begin() as session:
        if request.ride_id:
            await check_ride_participant(session, user, request.ride_id)
        await store_message(session, message)
        return await get_message(session, message)


async def send_reply(
    context: AppContext, operator: Profile, thread_user_id: UUID, request: SupportReplyCreate
) -> SupportMessageResponse:
    now = context.clock.now()
    message = build_message(operator, thread_user_id, request, now)
    async with context.database.begin() as session:
        user = await get_thread_user(session, thread_user_id)
        if await store_message(session, message):
            values = {"author": operator.first_name, "preview": build_preview(message.body)}
            await notify_user(session, user, NotificationKind.SUPPORT_REPLIED, values, now)
            record_audit_entry(session, operator, "support.replied", user, now)
        return await get_message(session, message)


def build_message(
    author: Profile, thread_user_id: UUID, request: SupportReplyCreate, now: datetime
) -> SupportMessage:
    return SupportMessage(
        **request.model_dump(),
        thread_user_id=thread_user_id,
        author_id=author.id,
        from_role=author.role,
        sent_at=now,
    )


def build_preview(body: str) -> str:
    """Shorten `body` for a push notification, whose payload is limited to 4 kB."""
    return body if len(body) <= PREVIEW_LENGTH else f"{body[:PREVIEW_LENGTH]}…"


async def check_ride_participant(session: AsyncSession, user: Profile, ride_id: UUID) -> None:
    ride = await session.get(Ride, ride_id)
    if not (ride and ride.driver_id == user.id):
        check_ride_access(user, ride)


async def store_message(session: AsyncSession, message: SupportMessage) -> bool:
    """Insert `message` and update its thread. Return `False` if its key is already stored."""
    statement = (
        insert(SupportMessage)
        .values(message.model_dump())
        .on_conflict_do_nothing()
        .returning(col(SupportMessage.id))
    )
    if (await session.exec(statement)).first() is None:
        return False
    await update_thread(session, message)
    publish_live_event(
        session, {"type": "support_changed"}, user_ids=[message.thread_user_id], to_operators=True
    )
    return True


async def update_thread(session: AsyncSession, message: SupportMessage) -> None:
    is_reply = message.from_role is Role.OPERATOR
    last_message: dict[str, Any] = {
        "last_message_id": message.id,
        "last_message_at": message.sent_at,
    }
    first_unanswered_at = func.coalesce(SupportThread.unanswered_since, message.sent_at)
    await session.exec(
        insert(SupportThread)
        .values(
            user_id=message.thread_user_id,
            unanswered_since=None if is_reply else message.sent_at,
            **last_message,
        )
        .on_conflict_do_update(
            index_elements=["user_id"],
            set_=last_message | {"unanswered_since": None if is_reply else first_unanswered_at},
        )
    )


async def get_message(session: AsyncSession, message: SupportMessage) -> SupportMessageResponse:
    """Return the stored version of `message`, which is an earlier one after a retry."""
    statement = select_messages(message.thread_user_id).where(
        SupportMessage.idempotency_key == message.idempotency_key
    )
    return describe_message(*(await session.exec(statement)).one())


def select_messages(thread_user_id: UUID) -> Select[SupportMessage, Profile, str]:
    return (
        select(SupportMessage, Profile, col(Ride.reference))
        .join(Profile, col(Profile.id) == SupportMessage.author_id)
        .outerjoin(Ride, col(Ride.id) == SupportMessage.ride_id)
        .where(SupportMessage.thread_user_id == thread_user_id)
    )


def describe_message(
    message: SupportMessage, author: Profile, ride_reference: str | None
) -> SupportMessageResponse:
    return SupportMessageResponse(
        id=message.id,
        idempotency_key=message.idempotency_key,
        from_role=message.from_role,
        author_first_name=author.first_name,
        body=message.body,
        ride_id=message.ride_id,
        ride_reference=ride_reference,
        sent_at=message.sent_at,
    )
