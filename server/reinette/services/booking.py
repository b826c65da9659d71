"""Booking: one transaction reserves a vehicle, stores the ride and starts its payment."""

import random
import secrets
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Row, text
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date
from reinette.context import AppContext
from reinette.errors.accounts import ProfileIncompleteError
from reinette.errors.fleet import NoVehicleAvailableError
from reinette.errors.payments import CreditLowError
from reinette.errors.rides import (
    FallbackConsentRequiredError,
    PriceChangedError,
    TooManyUnpaidRidesError,
)
from reinette.geo.area import Area
from reinette.models.accounts import Profile, Role
from reinette.models.payments import Payment
from reinette.models.rides import Ride, RideEventKind, RidePaymentStatus
from reinette.rules.booking_window import PAYMENT_WINDOW
from reinette.rules.pricing import Price
from reinette.rules.ride_states import RideState
from reinette.schemas.rides import BookingRequest
from reinette.services import offers, ride_checkout
from reinette.services.area import get_area
from reinette.services.audit import record_audit_entry
from reinette.services.member_discounts import get_member_discount_pct
from reinette.services.offers import OfferQuery
from reinette.services.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.ride_access import lock_ride
from reinette.services.ride_events import record_ride_event
from reinette.services.ride_notifications import notify_credit_low
from reinette.services.ride_payments import lock_ride_payment
from reinette.services.riders import get_rider
from reinette.services.slots import Slot
from reinette.services.tariffs import get_tariffs
from reinette.services.trips import lock_schedule, reserve_slot

BOOKING_LIMIT = RateLimit("bookings_per_user", max_requests=60, window=timedelta(minutes=10))
# No 0, 1, I, L or O, which are confused when read aloud or copied.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
REFERENCE_LENGTH = 6
# At a million rides, all of them are taken in one booking out of 10^11.
REFERENCE_CANDIDATE_COUNT = 4

# A declined ride reserves a vehicle at no cost, so one rider could otherwise block the fleet.
MAX_DECLINED_RIDES = 3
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
            AS free_reference
""")


async def book_ride(
    context: AppContext, user: Profile, request: BookingRequest, idempotency_key: str
) -> Ride:
    """Book a ride. A repeated `idempotency_key` returns the first ride and resumes its payment."""
    if user.role is not Role.OPERATOR and not user.is_profile_complete:
        raise ProfileIncompleteError
    if request.shared and not request.accepts_fallback:
        raise FallbackConsentRequiredError
    await enforce_rate_limit(context, BOOKING_LIMIT, user.id)
    area = await get_area(context)
    try:
        ride, payment = await store_booking(context, area, user, request, idempotency_key)
    except CreditLowError as error:
        if user.role is Role.CHILD:
            await notify_credit_low(context, user, error.details["shortfall_cents"])
        raise
    return await ride_checkout.finish_payment(context, area, ride, payment)


async def store_booking(
    context: AppContext, area: Area, user: Profile, request: BookingRequest, idempotency_key: str
) -> tuple[Ride, Payment | None]:
    tariffs = await get_tariffs(context)
    async with context.database.begin() as session:
        await lock_schedule(session)
        rider = await get_rider(session, user, request.rider_id)
        earlier_rides = await load_earlier_rides(session, user, rider, idempotency_key)
        if earlier_rides.repeated_ride_id:
            ride = await lock_ride(session, earlier_rides.repeated_ride_id)
            return ride, await lock_ride_payment(session, ride)
        if earlier_rides.declined_count >= MAX_DECLINED_RIDES:
            raise TooManyUnpaidRidesError

        now = context.clock.now()
        query = offers.create_offer_query(area, tariffs, rider, request, now)
        slot, scheduled_at = await choose_slot(session, query, request)
        price = await confirm_price(session, query, request, scheduled_at)
        ride = Ride(
            reference=earlier_rides.free_reference,
            idempotency_key=idempotency_key,
            booked_by=user.id,
            scheduled_at=scheduled_at,
            planned_pickup_at=slot.pickup_at,
            planned_dropoff_at=slot.dropoff_at,
            **build_ride_fields(query, request, price),
        )
        await reserve_slot(session, slot, ride, now)
        payment = await ride_checkout.start_ride_payment(
            context, session, user, ride, request.payer, idempotency_key
        )
        await record_ride_event(
            session, ride, RideEventKind.REQUESTED, actor_id=user.id, occurred_at=now
        )
        await ride_checkout.apply_payment_outcome(session, area, ride, payment, now)
        if user.role is Role.OPERATOR:
            record_audit_entry(
                session, user, "ride.booked", ride.reference, now, price_cents=ride.price_cents
            )
    return ride, payment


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


def build_ride_fields(query: OfferQuery, request: BookingRequest, price: Price) -> dict[str, Any]:
    rider, pickup, dropoff = query.rider, query.itinerary.pickup, query.itinerary.dropoff
    return {
        "state": RideState.REQUESTED,
        "service": request.service,
        "rider_id": rider.id,
        "parent_id": rider.parent_id,
        "created_at": query.now,
        "pickup_point_id": pickup.meeting_point_id,
        "pickup_address": None if pickup.meeting_point_id else pickup.label,
        "pickup_label": pickup.label,
        "pickup_commune": pickup.commune,
        "pickup_lat": pickup.lat,
        "pickup_lng": pickup.lng,
        "dropoff_label": dropoff.label,
        "dropoff_commune": dropoff.commune,
        "dropoff_lat": dropoff.lat,
        "dropoff_lng": dropoff.lng,
        "distance_m": query.itinerary.leg.distance_m,
        "duration_s": query.itinerary.leg.duration_s,
        "passengers": request.passengers,
        "ski_count": request.ski_count,
        "bag_count": request.bag_count,
        "child_seat_count": request.child_seat_count,
        "note": request.note,
        "transport_number": request.transport_number or None,
        "pickup_code": f"{secrets.randbelow(10_000):04}" if rider.role is Role.CHILD else None,
        "shared": request.shared,
        "fallback_accepted_at": query.now if request.shared else None,
        "base_cents": price.base_cents,
        "member_discount_cents": price.member_discount_cents,
        "discount_cents": price.member_discount_cents,
        "price_cents": price.total_cents,
        "payment_status": RidePaymentStatus.PENDING,
        "payment_due_at": query.now + PAYMENT_WINDOW,
    }
