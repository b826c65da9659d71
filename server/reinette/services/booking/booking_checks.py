"""What a booking verifies under the schedule lock, before it writes anything."""

import random
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Row, text
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date
from reinette.errors.fleet import NoVehicleAvailableError
from reinette.errors.rides import (
    PriceChangedError,
)
from reinette.models.accounts import Profile
from reinette.rules.pricing import Price
from reinette.schemas.rides import BookingRequest
from reinette.services.booking import offers
from reinette.services.booking.offers import OfferQuery
from reinette.services.fleet.slots import Slot
from reinette.services.memberships.member_discounts import get_member_discount_pct

# No 0, 1, I, L or O, which are confused when read aloud or copied.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
REFERENCE_LENGTH = 6
# At a million rides, all of them are taken in one booking out of 10^11.
REFERENCE_CANDIDATE_COUNT = 4

# How much later than quoted the pickup of a booking for "now" may be.
PICKUP_TOLERANCE = timedelta(minutes=5)

# One round trip, because it runs under the schedule lock.
EARLIER_RIDES_STATEMENT = text("""
    SELECT
        (SELECT id FROM ride WHERE booked_by = :booked_by AND idempotency_key = :idempotency_key)
            AS repeated_ride_id,
        (SELECT count(*) FROM ride
            WHERE rider_id = :rider_id AND ended_at IS NULL AND payment_status = 'declined')
            AS declined_count,
        (SELECT candidate FROM unnest(CAST(:references AS text[])) AS candidate
            WHERE NOT EXISTS (SELECT FROM ride WHERE reference = candidate) LIMIT 1)
            AS free_reference,
        (SELECT deleted_at FROM profile WHERE id = :rider_id) AS rider_deleted_at
""")


def generate_reference() -> str:
    return "".join(random.choices(REFERENCE_ALPHABET, k=REFERENCE_LENGTH))


async def load_earlier_rides(
    session: AsyncSession, user: Profile, rider: Profile, idempotency_key: str
) -> Row[Any]:
    parameters = {
        "booked_by": user.id,
        "rider_id": rider.id,
        "idempotency_key": idempotency_key,
        "references": [generate_reference() for _ in range(REFERENCE_CANDIDATE_COUNT)],
    }
    connection = await session.connection()
    return (await connection.execute(EARLIER_RIDES_STATEMENT, parameters)).one()


async def choose_slot(
    session: AsyncSession, query: OfferQuery, request: BookingRequest
) -> tuple[Slot, datetime]:
    """Return the slot to reserve and the booked time. A shared request prefers to join a trip."""
    service = request.service
    # Checked first as well, so that a closed service is not reported as a busy fleet.
    if request.scheduled_at and (
        refusal := offers.find_service_refusal(query, service, request.scheduled_at)
    ):
        raise refusal
    matches = []
    if request.shared:
        matches = await offers.find_offer_matches(session, query, service, max_count=1)
    if matches:
        slot, scheduled_at = matches[0].slot, matches[0].scheduled_at
    else:
        slot = await offers.find_own_slot(session, query, (service,))
        scheduled_at = slot.pickup_at
    refusal = offers.find_service_refusal(query, service, scheduled_at)
    if request.shared and not refusal:
        refusal = offers.find_sharing_refusal(query, scheduled_at, has_match=bool(matches))
    if refusal:
        raise refusal
    quoted_at = None if request.scheduled_at else request.expected_pickup_at
    if quoted_at and slot.pickup_at > quoted_at + PICKUP_TOLERANCE:
        raise NoVehicleAvailableError(alternative_times=[scheduled_at])
    return slot, scheduled_at


async def confirm_price(
    session: AsyncSession, query: OfferQuery, request: BookingRequest, scheduled_at: datetime
) -> Price:
    """Return the private price, provided that it is the one the rider saw."""
    local_date = to_local_date(scheduled_at)
    discount_pct = await get_member_discount_pct(session, query.rider.id, local_date)
    price = offers.calculate_private_price(query, request.service, discount_pct)
    if price.total_cents != request.expected_total_cents:
        raise PriceChangedError(total_cents=price.total_cents)
    return price
