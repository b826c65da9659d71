"""Sign-in and sign-up by e-mailed code."""

import asyncio
import logging
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta

from passlib.context import CryptContext
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.accounts import (
    AccountDeactivatedError,
    CodeLockedError,
    InvalidCodeError,
    MailUnavailableError,
)
from reinette.gateways.mail import Mail, MailDeliveryError
from reinette.language import Language, LocalizedText
from reinette.models.accounts import Profile, Role, SignInCode
from reinette.schemas.accounts import SessionResponse
from reinette.services.accounts.sessions import create_session
from reinette.services.common.code_signing import sign_code
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.messages.mail import send_mail

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
CODE_HASHER = CryptContext(["pbkdf2_sha256"], pbkdf2_sha256__rounds=10_000)

ADDRESS_LIMITS = (
    RateLimit("code_per_address", max_requests=5, window=timedelta(minutes=10)),
    RateLimit("code_per_address_daily", max_requests=20, window=timedelta(days=1)),
)
# High enough for the guests of a hotel, who share one IP address.
CODE_CLIENT_LIMIT = RateLimit("code_per_client", max_requests=200, window=timedelta(minutes=10))
VERIFY_CLIENT_LIMIT = RateLimit("verify_per_client", max_requests=600, window=timedelta(minutes=10))

CODE_SUBJECT = LocalizedText(en="{code} is your Reinette code", fr="{code} est votre code Reinette")
CODE_BODY = LocalizedText(
    en="Your Reinette sign-in code is {code}.\n\n"
    "It works once, for ten minutes. If you did not ask for it, you can ignore this e-mail.",
    fr="Votre code de connexion Reinette est {code}.\n\n"
    "Il est valable une fois, pendant dix minutes. "
    "Si vous ne l’avez pas demandé, ignorez cet e-mail.",
)

logger = logging.getLogger(__name__)


async def send_sign_in_code(
    context: AppContext, email: str, client_host: str, language: Language
) -> None:
    await enforce_rate_limit(context, CODE_CLIENT_LIMIT, client_host)
    for limit in ADDRESS_LIMITS:
        await enforce_rate_limit(context, limit, email)

    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await asyncio.to_thread(CODE_HASHER.hash, sign_code(context, email, code))
    expires_at = context.clock.now() + CODE_LIFETIME
    async with context.database.begin() as session:
        session.add(SignInCode(email=email, code_hash=code_hash, expires_at=expires_at))

    subject, body = (text.render(language, code=code) for text in (CODE_SUBJECT, CODE_BODY))
    try:
        await send_mail(context, Mail(email, subject, body))
    except MailDeliveryError as error:
        logger.error("Sign-in code not sent: %s", error)
        raise MailUnavailableError from None


async def verify_sign_in_code(
    context: AppContext, email: str, code: str, client_host: str, language: Language
) -> SessionResponse:
    """Exchange a code for a session. The first sign-in of an address creates a rider."""
    await enforce_rate_limit(context, VERIFY_CLIENT_LIMIT, client_host)
    now = context.clock.now()
    async with context.database.begin() as session:
        outstanding_codes = await lock_outstanding_codes(session, email, now)
        usable_codes = [
            row for row in outstanding_codes if row.failed_attempt_count < MAX_FAILED_ATTEMPTS
        ]
        if outstanding_codes and not usable_codes:
            raise CodeLockedError
        if await asyncio.to_thread(has_match, usable_codes, sign_code(context, email, code)):
            await session.exec(delete(SignInCode).where(col(SignInCode.email) == email))
            profile = await get_or_create_profile(session, email, language, now)
            return create_session(context, session, profile)
        count_failed_attempt(usable_codes)
    # Raised after the commit, which stores the failed attempt.
    raise InvalidCodeError


async def delete_expired_codes(context: AppContext) -> None:
    is_expired = col(SignInCode.expires_at) <= context.clock.now()
    async with context.database.begin() as session:
        await session.exec(delete(SignInCode).where(is_expired))


def has_match(codes: Sequence[SignInCode], signed_code: str) -> bool:
    return any(CODE_HASHER.verify(signed_code, row.code_hash) for row in codes)


def count_failed_attempt(codes: Sequence[SignInCode]) -> None:
    """Give all `codes` the same count, so that they lock together."""
    failed_attempt_count = max((row.failed_attempt_count for row in codes), default=0) + 1
    for row in codes:
        row.failed_attempt_count = failed_attempt_count


async def lock_outstanding_codes(
    session: AsyncSession, email: str, now: datetime
) -> Sequence[SignInCode]:
    statement = (
        select(SignInCode)
        .where(SignInCode.email == email, SignInCode.expires_at > now)
        .order_by(col(SignInCode.id))
        .with_for_update()
    )
    return (await session.exec(statement)).all()


async def get_or_create_profile(
    session: AsyncSession, email: str, language: Language, now: datetime
) -> Profile:
    profile = (await session.exec(select(Profile).where(Profile.email == email))).one_or_none()
    if profile is None:
        profile = Profile(role=Role.RIDER, email=email, language=language, created_at=now)
        session.add(profile)
        await session.flush()
    if not profile.is_active:
        raise AccountDeactivatedError
    return profile
