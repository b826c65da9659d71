"""Removal of a closed account's personal data.

Payments, the credit ledger, memberships and receipts are accounting records, and stay.
"""

from datetime import datetime
from typing import Any

from sqlalchemy import Numeric, cast, func
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.models.accounts import Profile
from reinette.models.audit import AuditEntry
from reinette.models.fleet import Trip
from reinette.models.notifications import Notification
from reinette.models.payments import SavedCard
from reinette.models.rides import Ride
from reinette.models.saved_locations import SavedLocation
from reinette.models.support import SupportMessage
from reinette.services.accounts.sessions import revoke_user_sessions

DELETED_NAME = "—"
# Two decimals are about a kilometre, which shows the village but not the door.
COORDINATE_DECIMALS = 2


async def anonymize_profile(session: AsyncSession, profile: Profile, now: datetime) -> None:
    await revoke_user_sessions(session, profile.id)
    await anonymize_rides(session, profile)
    for statement in (
        delete(SavedCard).where(col(SavedCard.user_id) == profile.id),
        delete(SavedLocation).where(col(SavedLocation.user_id) == profile.id),
        delete(SupportMessage).where(col(SupportMessage.thread_user_id) == profile.id),
        delete(Notification).where(col(Notification.user_id) == profile.id),
        # Other users' messages about these rides quote the rider's name and stops.
        delete(Notification).where(
            col(Notification.ride_id).in_(select(Ride.id).where(Ride.rider_id == profile.id))
        ),
        delete(Notification).where(
            col(Notification.user_id) == profile.parent_id, col(Notification.child_id) == profile.id
        ),
    ):
        await session.exec(statement)
    await session.exec(
        update(AuditEntry)
        .where(col(AuditEntry.customer_id) == profile.id)
        .values(subject=DELETED_NAME)
    )
    profile.name = DELETED_NAME
    profile.email = profile.phone = profile.birth_year = None
    profile.is_active = False
    profile.deleted_at = now


async def anonymize_rides(session: AsyncSession, profile: Profile) -> None:
    """Reduce each ride of `profile`, and its trip, to communes."""
    await session.exec(
        update(Ride)
        .where(col(Ride.rider_id) == profile.id)
        .values(
            pickup_label=Ride.pickup_commune,
            dropoff_label=Ride.dropoff_commune,
            pickup_address=None,
            note="",
            transport_number=None,
            invitation_token=None,
        )
        .values(
            round_coordinates(Ride.pickup_lat, Ride.pickup_lng, Ride.dropoff_lat, Ride.dropoff_lng)
        )
    )
    trip_ids = select(Ride.trip_id).where(Ride.rider_id == profile.id)
    await session.exec(
        update(Trip)
        .where(col(Trip.id).in_(trip_ids), col(Trip.closed_at).is_not(None))
        .values(round_coordinates(Trip.start_lat, Trip.start_lng, Trip.end_lat, Trip.end_lng))
    )


def round_coordinates(*columns: Any) -> dict[Any, Any]:
    return {column: func.round(cast(column, Numeric), COORDINATE_DECIMALS) for column in columns}
