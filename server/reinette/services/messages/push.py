"""Push tokens, and calls to the push gateway with a deadline."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import ServiceUnavailableError, UnauthenticatedError
from reinette.gateways.push import DeviceToken, PushDeliveryError
from reinette.models.accounts import UserSession
from reinette.models.notifications import Notification, PushToken
from reinette.services.accounts.sessions import Identity
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit

# Leaves time for the e-mail fallback within the 30 s that an arrival message may take.
PUSH_TIMEOUT_S = 5.0
REGISTER_LIMIT = RateLimit("push_token_per_user", max_requests=60, window=timedelta(minutes=10))

logger = logging.getLogger(__name__)


async def register_push_token(context: AppContext, identity: Identity, token: DeviceToken) -> None:
    """Give `token` to the caller's session, taking it from any session that had it before."""
    await enforce_rate_limit(context, REGISTER_LIMIT, identity.profile.id)
    owner = {"session_id": identity.session_id, "platform": token.platform}
    async with context.database.begin() as session:
        if not await session.get(UserSession, identity.session_id, with_for_update=True):
            raise UnauthenticatedError
        await delete_session_token(session, identity.session_id)
        await session.exec(
            insert(PushToken)
            .values(token=token.value, **owner)
            .on_conflict_do_update(index_elements=["token"], set_=owner)
        )
    if context.gateways.push is None:
        return
    try:
        async with enforce_push_timeout():
            await context.gateways.push.register(token)
    except PushDeliveryError as error:
        logger.warning("Push token not registered: %s", error)
        raise ServiceUnavailableError from None


async def unregister_push_token(context: AppContext, session_id: UUID) -> None:
    """A provider accepts a push that the phone blocks, which would suppress the e-mail fallback."""
    async with context.database.begin() as session:
        await delete_session_token(session, session_id)


async def delete_session_token(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(PushToken).where(col(PushToken.session_id) == session_id))


async def load_tokens_by_user_id(
    session: AsyncSession, user_ids: Iterable[UUID]
) -> dict[UUID, list[DeviceToken]]:
    statement = (
        select(UserSession.user_id, PushToken)
        .join(PushToken, col(PushToken.session_id) == UserSession.id)
        .where(col(UserSession.user_id).in_(user_ids))
    )
    tokens_by_user_id = defaultdict(list)
    for user_id, row in await session.exec(statement):
        tokens_by_user_id[user_id].append(DeviceToken(row.platform, row.token))
    return tokens_by_user_id


async def send_push(
    context: AppContext, notification: Notification, tokens: list[DeviceToken]
) -> bool:
    """Return whether the provider accepted any of `tokens`, or raise `PushDeliveryError`."""
    if context.gateways.push is None or not tokens:
        return False
    async with enforce_push_timeout():
        invalid_tokens = await context.gateways.push.notify(
            notification.user_id,
            notification.title,
            notification.body,
            tokens=tokens,
            data=build_push_data(notification),
        )
    if invalid_tokens:
        is_invalid = col(PushToken.token).in_(token.value for token in invalid_tokens)
        async with context.database.begin() as session:
            await session.exec(delete(PushToken).where(is_invalid))
    return not invalid_tokens.issuperset(tokens)


def build_push_data(notification: Notification) -> dict[str, str]:
    """Return the fields from which the app chooses the screen to open."""
    fields = {
        "notification_id": notification.id,
        "user_id": notification.user_id,
        "kind": notification.kind,
        "ride_id": notification.ride_id,
        "child_id": notification.child_id,
    }
    return {name: str(value) for name, value in fields.items() if value}


@asynccontextmanager
async def enforce_push_timeout() -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(PUSH_TIMEOUT_S):
            yield
    except TimeoutError:
        raise PushDeliveryError(f"push gateway timed out after {PUSH_TIMEOUT_S} s") from None
