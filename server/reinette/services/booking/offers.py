"""Availability and price of a request. Quotes and bookings share it, so they always agree."""

from dataclasses import dataclass
from datetime import date, datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date
from reinette.errors.base import RefusalError
from reinette.errors.rides import (
    NightRidesNotAllowedError,
    ServiceNotOpenError,
    SharedRidesNotAllowedError,
    TooLateToShareError,
    WrongServiceError,
)
from reinette.geo.area import Area
from reinette.models.accounts import Profile, Role
from reinette.models.tariffs import ServiceCode
from reinette.rules.booking_window import check_booking_window
from reinette.rules.matching import calculate_fallback_time
from reinette.rules.night_service import find_next_opening, is_night_service_open, is_night_time
from reinette.rules.pricing import Price, calculate_price
from reinette.rules.trip_plans import RideRequest
from reinette.schemas.quotes import QuoteRequest
from reinette.services.booking.matches import MAX_CHECKED_GROUPS, Match, MatchQuery, find_matches
from reinette.services.booking.ride_locations import Itinerary, get_point, resolve_itinerary
from reinette.services.booking.tariffs import Tariffs, has_service_started
from reinette.services.fleet.slots import Slot, find_slot


@dataclass(frozen=True)
class OfferQuery:
    """A validated request, with the data that decides it."""

    area: Area
    tariffs: Tariffs
    rider: Profile
    itinerary: Itinerary
    ride_request: RideRequest
    invitation_token: str | None
    now: datetime


def create_offer_query(
    area: Area, tariffs: Tariffs, rider: Profile, request: QuoteRequest, now: datetime
) -> OfferQuery:
    itinerary = resolve_itinerary(area, request.pickup, request.dropoff)
    if request.scheduled_at:
        check_booking_window(request.scheduled_at, now)
    ride_request = RideRequest(
        get_point(itinerary.pickup),
        get_point(itinerary.dropoff),
        request.scheduled_at,
        request.passengers,
        request.ski_count,
    )
    return OfferQuery(area, tariffs, rider, itinerary, ride_request, request.invitation_token, now)


def get_future_start_date(query: OfferQuery, service: ServiceCode) -> date | None:
    service_type = query.tariffs.service_types[service]
    has_started = has_service_started(service_type, to_local_date(query.now))
    return None if has_started else service_type.start_date


def find_service_refusal(
    query: OfferQuery, service: ServiceCode, scheduled_at: datetime
) -> RefusalError | None:
    """Return why `service` cannot be booked for `scheduled_at`, whatever the fleet."""
    holiday_dates = query.tariffs.holiday_dates
    if start_date := get_future_start_date(query, service):
        return ServiceNotOpenError(start_date=start_date)
    if service not in query.itinerary.services:
        return WrongServiceError()
    if service is ServiceCode.NIGHT and not is_night_service_open(scheduled_at, holiday_dates):
        return ServiceNotOpenError(opens_at=find_next_opening(scheduled_at, holiday_dates))
    if not is_time_allowed_for_rider(query.rider, scheduled_at):
        return NightRidesNotAllowedError()
    return None


def is_time_allowed_for_rider(rider: Profile, scheduled_at: datetime) -> bool:
    return rider.allows_night_rides or not is_night_time(scheduled_at)


def is_sharing_allowed_for_rider(rider: Profile) -> bool:
    return rider.role is not Role.CHILD or rider.allows_shared_rides


def find_sharing_refusal(
    query: OfferQuery, scheduled_at: datetime, has_match: bool
) -> RefusalError | None:
    if not is_sharing_allowed_for_rider(query.rider):
        return SharedRidesNotAllowedError()
    if not has_match and calculate_fallback_time(scheduled_at) <= query.now:
        return TooLateToShareError()
    return None


async def find_offer_matches(
    session: AsyncSession,
    query: OfferQuery,
    service: ServiceCode,
    max_count: int = MAX_CHECKED_GROUPS,
) -> list[Match]:
    if not is_sharing_allowed_for_rider(query.rider):
        return []
    match_query = MatchQuery(query.rider.id, service, query.ride_request, query.invitation_token)
    return await find_matches(session, query.area.routing, match_query, query.now, max_count)


async def find_own_slot(
    session: AsyncSession, query: OfferQuery, services: tuple[ServiceCode, ...]
) -> Slot:
    """Return a slot for a trip of its own. Alternative times suit at least one of `services`."""

    def is_time_allowed(instant: datetime) -> bool:
        return not all(find_service_refusal(query, service, instant) for service in services)

    return await find_slot(
        session, query.area.routing, query.ride_request, query.now, is_time_allowed
    )


def calculate_private_price(
    query: OfferQuery, service: ServiceCode, member_discount_pct: int
) -> Price:
    service_type = query.tariffs.service_types[service]
    return calculate_price(
        service_type.base_price_cents,
        service_type.per_km_cents,
        query.itinerary.leg.distance_m,
        member_discount_pct,
    )
