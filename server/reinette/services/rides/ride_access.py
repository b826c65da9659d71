"""Loading of a ride that a user may see. Any other ride is `not_found`."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.base import NotFoundError
from reinette.models.accounts import Profile, Role
from reinette.models.rides import Ride


def check_ride_access(user: Profile, ride: Ride | None) -> Ride:
    """Return `ride` if `user` is its rider, the rider's parent or an operator."""
    if ride and (user.role is Role.OPERATOR or user.id in (ride.rider_id, ride.parent_id)):
        return ride
    raise NotFoundError


async def get_visible_ride(session: AsyncSession, user: Profile, ride_id: UUID) -> Ride:
    return check_ride_access(user, await session.get(Ride, ride_id))


async def lock_ride(session: AsyncSession, ride_id: UUID) -> Ride:
    """Lock with FOR NO KEY UPDATE, which does not block inserts that reference the ride."""
    ride = await session.get(Ride, ride_id, with_for_update={"key_share": True})
    if ride is None:
        raise NotFoundError
    return ride


async def lock_visible_ride(session: AsyncSession, user: Profile, ride_id: UUID) -> Ride:
    return check_ride_access(user, await lock_ride(session, ride_id))
