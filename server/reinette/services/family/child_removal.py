"""Removal of a child from a family."""

from uuid import UUID

from reinette.context import AppContext
from reinette.errors.family import ChildHasOpenRidesError
from reinette.models.accounts import Profile, Role
from reinette.services.accounts.anonymization import anonymize_profile
from reinette.services.booking.riders import has_open_ride
from reinette.services.family.children import get_own_child, list_own_children
from reinette.services.family.pairing import revoke_child_access
from reinette.services.fleet.trips import lock_schedule
from reinette.services.money.credit import lock_profiles, transfer_credit


async def remove_child(context: AppContext, user: Profile, child_id: UUID) -> None:
    """Close the child's account and move its credit to the parent."""
    now = context.clock.now()
    async with context.database.begin() as session:
        # A booking holds this lock too, so none can commit between the check and the removal.
        await lock_schedule(session)
        child = await get_own_child(session, user, child_id)
        parent = (await lock_profiles(session, user.id, child.id))[user.id]
        if await has_open_ride(session, child.id):
            raise ChildHasOpenRidesError(name=child.name)
        await transfer_credit(session, child.id, parent.id, now)
        await revoke_child_access(session, child)
        await anonymize_profile(session, child, now)
        if not await list_own_children(session, parent.id):
            parent.role = Role.RIDER
