"""Sign-in of a child's phone with a code from the parent."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.accounts import AccountDeactivatedError
from reinette.errors.family import InvalidPairingCodeError
from reinette.models.accounts import Profile
from reinette.models.family import PairingCode
from reinette.rules.pairing_codes import generate_pairing_code, normalize_pairing_code
from reinette.schemas.accounts import SessionResponse
from reinette.schemas.family import PairingCodeResponse
from reinette.services.accounts.sessions import create_session, revoke_user_sessions
from reinette.services.common.code_signing import sign_code
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.family.children import get_own_child, publish_family_changed

PAIRING_CODE_LIFETIME = timedelta(minutes=15)
ISSUE_LIMIT = RateLimit("pairing_code_per_parent", max_requests=30, window=timedelta(minutes=10))
PAIR_CLIENT_LIMIT = RateLimit("pair_per_client", max_requests=60, window=timedelta(minutes=10))


async def issue_pairing_code(
    context: AppContext, parent: Profile, child_id: UUID
) -> PairingCodeResponse:
    """Create a single-use code for the child. It replaces any previous code."""
    await enforce_rate_limit(context, ISSUE_LIMIT, parent.id)
    code = generate_pairing_code()
    expires_at = context.clock.now() + PAIRING_CODE_LIFETIME
    values = {"code_hash": hash_pairing_code(context, code), "expires_at": expires_at}
    async with context.database.begin() as session:
        child = await get_own_child(session, parent, child_id)
        await session.exec(
            insert(PairingCode)
            .values(child_id=child.id, **values)
            .on_conflict_do_update(index_elements=["child_id"], set_=values)
        )
    return PairingCodeResponse(code=code, expires_at=expires_at)


async def pair_device(context: AppContext, code: str, client_host: str) -> SessionResponse:
    """Exchange `code` for a session. A child has one device, so earlier sessions are revoked."""
    await enforce_rate_limit(context, PAIR_CLIENT_LIMIT, client_host)
    consume_statement = (
        delete(PairingCode)
        .where(
            col(PairingCode.code_hash) == hash_pairing_code(context, code),
            col(PairingCode.expires_at) > context.clock.now(),
        )
        .returning(col(PairingCode.child_id))
    )
    async with context.database.begin() as session:
        child_id = (await session.exec(consume_statement)).scalar_one_or_none()
        if child_id is None:
            raise InvalidPairingCodeError
        child = await session.get_one(Profile, child_id)
        if not child.is_active:
            raise AccountDeactivatedError
        await revoke_user_sessions(session, child.id)
        publish_family_changed(session, child)
        return create_session(context, session, child)


async def unpair_device(context: AppContext, parent: Profile, child_id: UUID) -> None:
    async with context.database.begin() as session:
        await revoke_child_access(session, await get_own_child(session, parent, child_id))


async def revoke_child_access(session: AsyncSession, child: Profile) -> None:
    """Delete the unused pairing code and the sessions of `child`."""
    await session.exec(delete(PairingCode).where(col(PairingCode.child_id) == child.id))
    await revoke_user_sessions(session, child.id)
    publish_family_changed(session, child)


def hash_pairing_code(context: AppContext, code: str) -> str:
    return sign_code(context, "pairing", normalize_pairing_code(code))
