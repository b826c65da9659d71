"""Revocable sessions and their bearer tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import UnauthenticatedError
from reinette.models.accounts import Profile, Role, UserSession
from reinette.schemas.accounts import SessionResponse
from reinette.services.common.live_events import publish_session_revoked

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "reinette"
TOKEN_LIFETIME = timedelta(days=365)
OPERATOR_TOKEN_LIFETIME = timedelta(days=14)
VERIFIED_TOKEN_CACHE_SIZE = 4096

# Built once, because it runs on every request.
SESSION_PROFILE_STATEMENT = (
    select(Profile)
    .join(UserSession, col(UserSession.user_id) == Profile.id)
    .where(UserSession.id == bindparam("session_id"), col(Profile.is_active))
)


@dataclass(frozen=True)
class Identity:
    profile: Profile
    session_id: UUID


def create_session(context: AppContext, session: AsyncSession, profile: Profile) -> SessionResponse:
    user_session = UserSession(user_id=profile.id, created_at=context.clock.now())
    session.add(user_session)
    lifetime = OPERATOR_TOKEN_LIFETIME if profile.role is Role.OPERATOR else TOKEN_LIFETIME
    claims = {
        "sub": str(profile.id),
        "sid": str(user_session.id),
        "aud": TOKEN_AUDIENCE,
        # python-jose compares `exp` with the system time, not with the injected clock.
        "exp": datetime.now(UTC) + lifetime,
    }
    token = jwt.encode(claims, context.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
    return SessionResponse(
        token=token, user_id=profile.id, is_profile_complete=profile.is_profile_complete
    )


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, secret_key: str) -> tuple[UUID, datetime]:
    """Return the session id and the expiry of `token`. A refusal is not cached."""
    try:
        claims = jwt.decode(
            token,
            secret_key,
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            options={"require_exp": True, "require_sub": True, "require_aud": True},
        )
    except JWTError:
        raise UnauthenticatedError from None
    return UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC)


async def authenticate_token(context: AppContext, token: str) -> Identity:
    session_id, expires_at = verify_token(token, context.settings.secret_key.get_secret_value())
    # A cached token may have expired since it was verified.
    if expires_at <= datetime.now(UTC):
        raise UnauthenticatedError
    async with context.database.read() as session:
        result = await session.exec(SESSION_PROFILE_STATEMENT, params={"session_id": session_id})
        profile = result.one_or_none()
    if profile is None:
        raise UnauthenticatedError
    return Identity(profile, session_id)


async def sign_out(context: AppContext, session_id: UUID) -> None:
    async with context.database.begin() as session:
        await revoke_sessions(session, col(UserSession.id) == session_id)


async def delete_expired_sessions(context: AppContext) -> None:
    """Delete the sessions whose token has expired, which stops their push notifications."""
    is_expired = col(UserSession.created_at) <= context.clock.now() - TOKEN_LIFETIME
    async with context.database.begin() as session:
        await revoke_sessions(session, is_expired)


async def revoke_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await revoke_sessions(session, col(UserSession.user_id) == user_id)


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    statement = delete(UserSession).where(condition).returning(col(UserSession.id))
    for session_id in (await session.exec(statement)).scalars():
        publish_session_revoked(session, session_id)
