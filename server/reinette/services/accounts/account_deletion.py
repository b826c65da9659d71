"""Deletion of a customer's own account."""

from uuid import UUID

from reinette.context import AppContext
from reinette.errors.accounts import (
    AccountHasChildrenError,
    AccountHasCreditError,
    AccountHasOpenRidesError,
    AccountHasUnfinishedPaymentError,
)
from reinette.services.accounts.anonymization import anonymize_profile
from reinette.services.booking.riders import has_open_ride
from reinette.services.family.children import list_own_children
from reinette.services.fleet.trips import lock_schedule
from reinette.services.money.credit import lock_profiles
from reinette.services.money.payments import has_unfinished_payment


async def delete_account(context: AppContext, user_id: UUID) -> None:
    """Anonymise the account, or raise the first thing that the user must settle."""
    async with context.database.begin() as session:
        # Both locks keep a booking or a top-up from committing after the checks.
        await lock_schedule(session)
        profile = (await lock_profiles(session, user_id))[user_id]
        if await has_open_ride(session, user_id):
            raise AccountHasOpenRidesError
        if await list_own_children(session, user_id):
            raise AccountHasChildrenError
        if profile.credit_cents:
            raise AccountHasCreditError
        if await has_unfinished_payment(session, user_id):
            raise AccountHasUnfinishedPaymentError
        await anonymize_profile(session, profile, context.clock.now())
