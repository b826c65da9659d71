"""Booking: one transaction reserves a vehicle, stores the ride and starts its payment."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Any

from reinette.context import AppContext
from reinette.errors.accounts import ProfileIncompleteError
from reinette.errors.base import ServiceUnavailableError
from reinette.errors.payments import AccountClosedError, CreditLowError
from reinette.errors.rides import (
    FallbackConsentRequiredError,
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
from reinette.services.area.area import get_area
from reinette.services.booking import offers, ride_checkout
from reinette.services.booking.booking_checks import choose_slot, confirm_price, load_earlier_rides
from reinette.services.booking.offers import OfferQuery
from reinette.services.booking.riders import get_rider
from reinette.services.booking.tariffs import get_tariffs
from reinette.services.common.audit import record_audit_entry
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.fleet.trips import lock_schedule, reserve_slot
from reinette.services.messages.ride_notifications import notify_credit_low
from reinette.services.money.ride_payments import lock_ride_payment
from reinette.services.rides.ride_access import lock_ride
from reinette.services.rides.ride_events import record_ride_event

BOOKING_LIMIT = RateLimit("bookings_per_user", max_requests=60, window=timedelta(minutes=10))
# A declined ride reserves a vehicle at no cost, so one rider could otherwise block the fleet.
MAX_DECLINED_RIDES = 3
# Below the app's 15 s request timeout, so that no abandoned request stays in the queue.
QUEUE_TIMEOUT_S = 8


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


@asynccontextmanager
async def acquire_booking_semaphore(context: AppContext) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_S):
            await context.booking_semaphore.acquire()
    except TimeoutError:
        raise ServiceUnavailableError from None
    try:
        yield
    finally:
        context.booking_semaphore.release()


async def store_booking(
    context: AppContext, area: Area, user: Profile, request: BookingRequest, idempotency_key: str
) -> tuple[Ride, Payment | None]:
    tariffs = await get_tariffs(context)
    async with acquire_booking_semaphore(context), context.database.begin() as session:
        await lock_schedule(session)
        rider = await get_rider(session, user, request.rider_id)
        earlier_rides = await load_earlier_rides(session, user, rider, idempotency_key)
        # A deletion may have committed since the request was authenticated.
        if earlier_rides.rider_deleted_at:
            raise AccountClosedError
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
