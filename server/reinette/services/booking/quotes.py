"""Quotes: every service type for one route and time. A quote reserves nothing."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date
from reinette.context import AppContext
from reinette.errors.base import RefusalError
from reinette.errors.fleet import NoVehicleAvailableError
from reinette.models.accounts import Profile
from reinette.models.tariffs import ServiceCode
from reinette.rules.matching import calculate_fallback_time
from reinette.rules.pricing import apply_shared_discount
from reinette.schemas.quotes import (
    PriceResponse,
    QuoteOption,
    QuoteRequest,
    QuoteResponse,
    SharingUnavailableReason,
    UnavailableReason,
)
from reinette.services.area.area import get_area
from reinette.services.booking import offers
from reinette.services.booking.offers import OfferQuery
from reinette.services.booking.riders import get_rider
from reinette.services.booking.tariffs import get_tariffs
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.fleet.slots import Slot
from reinette.services.memberships.member_discounts import get_member_discount_pct

QUOTE_LIMIT = RateLimit("quotes_per_user", max_requests=300, window=timedelta(minutes=1))


async def create_quote(context: AppContext, user: Profile, request: QuoteRequest) -> QuoteResponse:
    await enforce_rate_limit(context, QUOTE_LIMIT, user.id)
    area, tariffs = await get_area(context), await get_tariffs(context)
    async with context.database.read() as session:
        rider = await get_rider(session, user, request.rider_id)
        query = offers.create_offer_query(area, tariffs, rider, request, context.clock.now())
        own_slot: Slot | NoVehicleAvailableError
        try:
            own_slot = await offers.find_own_slot(session, query, query.itinerary.services)
        except NoVehicleAvailableError as error:
            own_slot = error
        local_date = to_local_date(get_scheduled_time(query, own_slot))
        discount_pct = await get_member_discount_pct(session, rider.id, local_date)
        options = [
            await build_option(session, query, service, own_slot, discount_pct, request.shared)
            for service in ServiceCode
        ]
    lacks_vehicle = any(
        option.unavailable_reason is UnavailableReason.NO_VEHICLE_AVAILABLE for option in options
    )
    return QuoteResponse(
        pickup=query.itinerary.pickup,
        dropoff=query.itinerary.dropoff,
        distance_m=query.itinerary.leg.distance_m,
        duration_s=query.itinerary.leg.duration_s,
        member_discount_pct=discount_pct,
        options=options,
        alternative_times=(
            own_slot.details["alternative_times"]
            if lacks_vehicle and isinstance(own_slot, NoVehicleAvailableError)
            else []
        ),
    )


def get_scheduled_time(query: OfferQuery, own_slot: Slot | NoVehicleAvailableError) -> datetime:
    if isinstance(own_slot, Slot):
        return own_slot.pickup_at
    return query.ride_request.scheduled_at or query.now


async def build_option(
    session: AsyncSession,
    query: OfferQuery,
    service: ServiceCode,
    own_slot: Slot | NoVehicleAvailableError,
    member_discount_pct: int,
    is_shared: bool,
) -> QuoteOption:
    scheduled_at, slot = get_scheduled_time(query, own_slot), own_slot
    is_open = not offers.find_service_refusal(query, service, scheduled_at)
    matches = await offers.find_offer_matches(session, query, service) if is_open else []
    if is_shared and matches:
        scheduled_at, slot = matches[0].scheduled_at, matches[0].slot

    refusal: RefusalError | None = offers.find_service_refusal(query, service, scheduled_at)
    if refusal is None and isinstance(slot, NoVehicleAvailableError):
        refusal = slot
    sharing_refusal = offers.find_sharing_refusal(query, scheduled_at, has_match=bool(matches))
    price = offers.calculate_private_price(query, service, member_discount_pct)
    if is_shared and not sharing_refusal:
        price = apply_shared_discount(price)
    fallback_at = calculate_fallback_time(scheduled_at)
    return QuoteOption(
        service=service,
        available=refusal is None,
        unavailable_reason=UnavailableReason(refusal.code) if refusal else None,
        start_date=refusal.details.get("start_date") if refusal else None,
        opens_at=refusal.details.get("opens_at") if refusal else None,
        pickup_at=slot.pickup_at if refusal is None and isinstance(slot, Slot) else None,
        price=PriceResponse.model_validate(price),
        matching_ride_count=sum(match.paid_ride_count for match in matches),
        sharing_unavailable_reason=(
            SharingUnavailableReason(sharing_refusal.code) if sharing_refusal else None
        ),
        fallback_at=fallback_at if fallback_at > query.now else None,
    )
