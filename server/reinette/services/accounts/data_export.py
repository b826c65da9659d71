"""A copy of the personal data held about a user and their children."""

from datetime import timedelta
from typing import Any

from sqlmodel import col, select

from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.credit import CreditEntry
from reinette.models.memberships import Membership
from reinette.models.notifications import Notification
from reinette.models.payments import Payment, SavedCard
from reinette.models.rides import Ride
from reinette.models.saved_locations import SavedLocation
from reinette.models.support import SupportMessage
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.family.children import list_own_children

EXPORT_LIMIT = RateLimit("data_export", max_requests=5, window=timedelta(hours=1))

# For each section of the export, the table and the column that names the owner of a row.
SECTIONS: dict[str, tuple[Any, Any]] = {
    "profiles": (Profile, Profile.id),
    "rides": (Ride, Ride.rider_id),
    "saved_locations": (SavedLocation, SavedLocation.user_id),
    "saved_cards": (SavedCard, SavedCard.user_id),
    "payments": (Payment, Payment.user_id),
    "credit_entries": (CreditEntry, CreditEntry.user_id),
    "memberships": (Membership, Membership.user_id),
    "notifications": (Notification, Notification.user_id),
    "support_messages": (SupportMessage, SupportMessage.thread_user_id),
}
SECRET_FIELDS = {"card_token", "provider_pm_id", "idempotency_key", "invitation_token"}


async def export_personal_data(
    context: AppContext, user: Profile
) -> dict[str, list[dict[str, Any]]]:
    await enforce_rate_limit(context, EXPORT_LIMIT, user.id)
    sections = {}
    async with context.database.read() as session:
        owner_ids = [user.id, *(child.id for child in await list_own_children(session, user.id))]
        for name, (table, owner_column) in SECTIONS.items():
            rows = await session.exec(select(table).where(col(owner_column).in_(owner_ids)))
            sections[name] = [row.model_dump(exclude=SECRET_FIELDS) for row in rows]
    return sections
