"""For whom a user books or lists rides."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.base import InvalidRequestError, NotFoundError
from reinette.models.accounts import Profile, Role
from reinette.models.rides import Ride
from reinette.services.family.children import get_own_child

RIDING_ROLES = (Role.RIDER, Role.PARENT, Role.CHILD)


async def get_rider(session: AsyncSession, user: Profile, rider_id: UUID | None) -> Profile:
    """Return `user`, the child `rider_id` of a parent, or the caller `rider_id` of an operator."""
    if user.role is Role.OPERATOR:
        return await get_caller(session, rider_id)
    if rider_id is None or rider_id == user.id:
        return user
    return await get_own_child(session, user, rider_id)


async def get_caller(session: AsyncSession, rider_id: UUID | None) -> Profile:
    if rider_id is None:
        raise InvalidRequestError(fields={"rider_id": "is required for an operator"})
    caller = await session.get(Profile, rider_id)
    if caller is None or caller.role not in RIDING_ROLES or not caller.is_active:
        raise NotFoundError
    return caller


async def has_open_ride(session: AsyncSession, rider_id: UUID) -> bool:
    statement = select(Ride.id).where(Ride.rider_id == rider_id, col(Ride.ended_at).is_(None))
    return (await session.exec(statement.limit(1))).first() is not None
