"""The credit ledger. `post_credit_entry` is the only writer of `Profile.credit_cents`."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.payments import AccountClosedError, CreditLowError
from reinette.models.accounts import Profile
from reinette.models.credit import CreditEntry, CreditEntryKind
from reinette.services.common.live_events import publish_live_event

# FOR NO KEY UPDATE does not block foreign key checks.
LOCK_PROFILES_STATEMENT = (
    select(Profile)
    .where(col(Profile.id) == any_(bindparam("user_ids")))
    .order_by(col(Profile.id))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True, autoflush=False)
)


async def lock_profiles(session: AsyncSession, *user_ids: UUID) -> dict[UUID, Profile]:
    """Lock and reload the profiles, in id order."""
    # Reloading would discard unflushed changes to a profile. Other rows wait for the commit, so
    # that a booking inserts its ride once, in its final state.
    if any(isinstance(row, Profile) for row in (*session.new, *session.dirty)):
        await session.flush()
    profiles = await session.exec(LOCK_PROFILES_STATEMENT, params={"user_ids": list(user_ids)})
    return {profile.id: profile for profile in profiles}


async def post_credit_entry(session: AsyncSession, entry: CreditEntry) -> None:
    """Append `entry` and update the balance. Raise `CreditLowError` if it would be negative."""
    if entry.amount_cents == 0:
        return
    profile = (await lock_profiles(session, entry.user_id))[entry.user_id]
    if profile.deleted_at and entry.amount_cents > 0:
        if profile.parent_id is None:
            raise AccountClosedError
        # Money owed to a removed child goes to the parent, like the child's remaining credit.
        entry.user_id = profile.parent_id
        await post_credit_entry(session, entry)
        return
    balance_cents = profile.credit_cents + entry.amount_cents
    if balance_cents < 0:
        raise CreditLowError(shortfall_cents=-balance_cents)
    profile.credit_cents = balance_cents
    session.add(entry)
    publish_live_event(
        session, {"type": "wallet_changed"}, user_ids=[profile.id, profile.parent_id]
    )
    publish_live_event(session, {"type": "profile_changed"}, user_ids=[profile.id])
    if profile.parent_id:
        publish_live_event(session, {"type": "family_changed"}, user_ids=[profile.parent_id])


async def transfer_credit(
    session: AsyncSession, sender_id: UUID, recipient_id: UUID, now: datetime
) -> int:
    """Move the whole balance of `sender_id` to `recipient_id`, and return the amount in cents."""
    amount_cents = (await lock_profiles(session, sender_id, recipient_id))[sender_id].credit_cents
    for user_id, signed_cents in ((sender_id, -amount_cents), (recipient_id, amount_cents)):
        entry = CreditEntry(
            user_id=user_id,
            kind=CreditEntryKind.TRANSFER,
            amount_cents=signed_cents,
            created_at=now,
        )
        await post_credit_entry(session, entry)
    return amount_cents
