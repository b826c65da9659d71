"""The operators' view of support threads."""

from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.models.accounts import Profile, Role
from reinette.models.support import SupportMessage, SupportThread
from reinette.schemas.base import Page
from reinette.schemas.support import SupportSummary, SupportThreadQuery, SupportThreadResponse
from reinette.services.common.audit import record_audit_entry
from reinette.services.common.live_events import publish_live_event
from reinette.services.common.pagination import fetch_page

IS_UNANSWERED = col(SupportThread.unanswered_since).is_not(None)
THREADS_STATEMENT = (
    select(Profile, SupportThread, SupportMessage)
    .outerjoin(SupportThread, col(SupportThread.user_id) == Profile.id)
    .outerjoin(SupportMessage, col(SupportMessage.id) == SupportThread.last_message_id)
)


async def count_unanswered_threads(session: AsyncSession) -> int:
    return (await session.exec(select(func.count()).where(IS_UNANSWERED))).one()


async def get_summary(context: AppContext) -> SupportSummary:
    async with context.database.read() as session:
        return SupportSummary(unanswered_count=await count_unanswered_threads(session))


async def list_threads(
    context: AppContext, query: SupportThreadQuery
) -> Page[SupportThreadResponse]:
    """Unanswered threads come longest wait first, answered threads latest message first."""
    is_answered = query.status == "answered"
    sort_column = col(
        SupportThread.last_message_at if is_answered else SupportThread.unanswered_since
    )
    statement = THREADS_STATEMENT.where(
        sort_column.is_not(None), ~IS_UNANSWERED if is_answered else IS_UNANSWERED
    )
    async with context.database.read() as session:
        rows, next_cursor = await fetch_page(
            session,
            statement,
            query,
            sort_columns=(sort_column, col(SupportThread.user_id)),
            get_sort_key=lambda row: (
                row.SupportThread.unanswered_since or row.SupportThread.last_message_at,
                row.SupportThread.user_id,
            ),
            is_descending=is_answered,
        )
    return Page(items=[describe_thread(*row) for row in rows], next_cursor=next_cursor)


async def get_thread(context: AppContext, user_id: UUID) -> SupportThreadResponse:
    """A user who has never written has an empty thread, in which an operator can write first."""
    async with context.database.read() as session:
        user = await get_thread_user(session, user_id)
        row = (await session.exec(THREADS_STATEMENT.where(Profile.id == user.id))).one()
    return describe_thread(*row)


async def resolve_thread(context: AppContext, operator: Profile, user_id: UUID) -> None:
    """Mark a thread as answered without a reply, after a closing "thanks" for example."""
    statement = (
        update(SupportThread)
        .where(col(SupportThread.user_id) == user_id, IS_UNANSWERED)
        .values(unanswered_since=None)
    )
    async with context.database.begin() as session:
        user = await get_thread_user(session, user_id)
        if (await session.exec(statement)).rowcount:
            record_audit_entry(session, operator, "support.resolved", user, context.clock.now())
            publish_live_event(session, {"type": "support_changed"}, to_operators=True)


async def get_thread_user(session: AsyncSession, user_id: UUID) -> Profile:
    user = await session.get(Profile, user_id)
    if user is None or user.deleted_at or user.role is Role.OPERATOR:
        raise NotFoundError
    return user


def describe_thread(
    user: Profile, thread: SupportThread | None, last_message: SupportMessage | None
) -> SupportThreadResponse:
    return SupportThreadResponse(
        user_id=user.id,
        name=user.name,
        role=user.role,
        email=user.email,
        phone=user.phone,
        language=user.language,
        last_message_body=last_message.body if last_message else None,
        last_message_from_role=last_message.from_role if last_message else None,
        last_message_at=last_message.sent_at if last_message else None,
        unanswered_since=thread.unanswered_since if thread else None,
    )
