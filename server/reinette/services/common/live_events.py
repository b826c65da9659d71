"""Events for WebSocket clients.

An event is `{"type": ..., ...}`. A `<domain>_changed` event carries ids only, and makes the client
reload that domain over HTTP.
"""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.database import publish_event
from reinette.models.accounts import Profile, Role

OPERATORS_TOPIC = "operators"
SESSION_REVOKED_EVENT = {"type": "session_revoked"}


def list_topics(profile: Profile, session_id: UUID) -> list[str]:
    topics = [f"user:{profile.id}", f"session:{session_id}"]
    return [*topics, OPERATORS_TOPIC] if profile.role is Role.OPERATOR else topics


def publish_live_event(
    session: AsyncSession,
    event: dict[str, Any],
    *,
    user_ids: Iterable[UUID | None] = (),
    to_operators: bool = False,
) -> None:
    """Send `event` when `session` commits. `None` entries of `user_ids` are skipped."""
    topics = [f"user:{user_id}" for user_id in user_ids if user_id]
    publish_event(session, [*topics, OPERATORS_TOPIC] if to_operators else topics, event)


def publish_session_revoked(session: AsyncSession, session_id: UUID) -> None:
    publish_event(session, [f"session:{session_id}"], SESSION_REVOKED_EVENT)
