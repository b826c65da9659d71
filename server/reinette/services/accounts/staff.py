"""Helpers that create and deactivate the accounts of drivers and operators."""

from datetime import datetime

from sqlalchemy import exists
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.staff import EmailInUseError
from reinette.models.accounts import Profile, Role
from reinette.models.payments import Payment
from reinette.models.rides import Ride
from reinette.rules.phone_numbers import normalize_phone_number
from reinette.schemas.staff import StaffCreate
from reinette.services.accounts.sessions import revoke_user_sessions


async def create_staff_member(
    session: AsyncSession, role: Role, details: StaffCreate, now: datetime
) -> Profile:
    """Return a flushed profile with `role`.

    A colleague who signs in before being added gets a rider account. If that account is unused
    it takes `role`; any other account with `details.email` raises `EmailInUseError`.
    """
    statement = select(Profile).where(Profile.email == details.email).with_for_update()
    profile = (await session.exec(statement)).one_or_none()
    if profile is None:
        profile = Profile(role=role, email=details.email, created_at=now)
    elif await is_unused_rider(session, profile):
        # A rider's token lives much longer than an operator's.
        await revoke_user_sessions(session, profile.id)
    else:
        raise EmailInUseError
    profile.role = role
    profile.name = details.name
    profile.phone = normalize_phone_number(details.phone)
    await save_profile(session, profile)
    return profile


async def set_staff_active(session: AsyncSession, profile: Profile, is_active: bool) -> None:
    """Deactivation signs `profile` out of every device."""
    profile.is_active = is_active
    if not is_active:
        await revoke_user_sessions(session, profile.id)


async def save_profile(session: AsyncSession, profile: Profile) -> None:
    """Insert or update `profile`, or raise `EmailInUseError`."""
    session.add(profile)
    try:
        await session.flush()
    except IntegrityError:
        raise EmailInUseError from None


async def is_unused_rider(session: AsyncSession, profile: Profile) -> bool:
    if profile.role is not Role.RIDER or profile.credit_cents > 0:
        return False
    has_rides = exists().where(col(Ride.rider_id) == profile.id)
    has_payments = exists().where(col(Payment.user_id) == profile.id)
    return not (await session.exec(select(has_rides | has_payments))).one()
