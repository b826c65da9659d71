"""Links that invite others to a shared ride. They reveal communes and a time, and nobody."""

import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_time
from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.errors.rides import InvitationUnavailableError
from reinette.geo.area import Area
from reinette.geo.points import Point, calculate_haversine_m
from reinette.language import Language, LocalizedText
from reinette.models.accounts import Profile
from reinette.models.fleet import Trip, Vehicle
from reinette.models.rides import Ride
from reinette.rules.matching import SHARED_MATCH_RADIUS_M
from reinette.rules.ride_states import RideState
from reinette.schemas.invitations import (
    InvitationLinkResponse,
    InvitationResponse,
    InvitationStatus,
)
from reinette.schemas.ride_locations import RideLocation
from reinette.services.area.area import get_area
from reinette.services.booking.matches import is_open_to_partners
from reinette.services.booking.ride_locations import describe_destination, describe_meeting_point
from reinette.services.rides.ride_access import lock_visible_ride

TOKEN_BYTE_COUNT = 16

DEPARTURE_TIME = LocalizedText(
    en="{time:%d/%m/%Y} at {time:%H:%M}", fr="{time:%d/%m/%Y} à {time:%H:%M}"
)
SHARE_MESSAGE = LocalizedText(
    en="Share my Reinette ride from {pickup} to {dropoff} on {time}, and we both pay less: {url}",
    fr="Partagez mon trajet Reinette {pickup} → {dropoff} le {time}, "
    "et nous payons tous moins cher : {url}",
)


def can_invite(ride: Ride, now: datetime) -> bool:
    is_waiting = ride.ended_at is None and ride.state is not RideState.PICKED_UP
    return is_waiting and now < ride.scheduled_at and is_open_to_partners(ride, now)


def build_invitation_url(context: AppContext, token: str) -> str:
    return f"{context.settings.public_url}/join/{token}"


def format_departure_time(scheduled_at: datetime, language: Language) -> str:
    return DEPARTURE_TIME.render(language, time=to_local_time(scheduled_at))


async def create_invitation_link(
    context: AppContext, user: Profile, ride_id: UUID, language: Language
) -> InvitationLinkResponse:
    async with context.database.begin() as session:
        ride = await lock_visible_ride(session, user, ride_id)
        if not can_invite(ride, context.clock.now()):
            raise InvitationUnavailableError
        ride.invitation_token = ride.invitation_token or secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    url = build_invitation_url(context, ride.invitation_token)
    message = SHARE_MESSAGE.render(
        language,
        pickup=ride.pickup_commune,
        dropoff=ride.dropoff_commune,
        time=format_departure_time(ride.scheduled_at, language),
        url=url,
    )
    return InvitationLinkResponse(url=url, message=message)


def suggest_location(area: Area, point: Point) -> RideLocation | None:
    """Return a public location that matches `point`, which may be somebody's home."""
    if destination := area.find_destination(point):
        return describe_destination(destination)
    nearest = min(
        area.meeting_points_by_id.values(),
        key=lambda meeting_point: calculate_haversine_m(point, meeting_point.point),
        default=None,
    )
    if nearest is None or calculate_haversine_m(point, nearest.point) > SHARED_MATCH_RADIUS_M:
        return None
    return describe_meeting_point(nearest)


async def count_free_seats(session: AsyncSession, ride: Ride) -> int:
    statement = select(func.greatest(Vehicle.seats - Trip.passengers, 0)).join(Trip)
    seat_count: int = (await session.exec(statement.where(Trip.id == ride.trip_id))).one()
    return seat_count


def get_invitation_status(ride: Ride, free_seat_count: int, now: datetime) -> InvitationStatus:
    if ride.state is RideState.CANCELLED:
        return InvitationStatus.CANCELLED
    if not can_invite(ride, now):
        return InvitationStatus.EXPIRED
    return InvitationStatus.OPEN if free_seat_count else InvitationStatus.FULL


async def get_invitation(
    context: AppContext, token: str, user_id: UUID | None
) -> InvitationResponse:
    area = await get_area(context)
    async with context.database.read() as session:
        ride = (await session.exec(select(Ride).where(Ride.invitation_token == token))).first()
        if ride is None:
            raise NotFoundError
        free_seat_count = await count_free_seats(session, ride)
        own_ride_statement = select(Ride.id).where(
            Ride.trip_id == ride.trip_id, Ride.rider_id == user_id, col(Ride.ended_at).is_(None)
        )
        own_ride_id = (await session.exec(own_ride_statement)).first()
    return InvitationResponse(
        status=get_invitation_status(ride, free_seat_count, context.clock.now()),
        service=ride.service,
        pickup_commune=ride.pickup_commune,
        dropoff_commune=ride.dropoff_commune,
        scheduled_at=ride.scheduled_at,
        free_seat_count=free_seat_count,
        suggested_pickup=suggest_location(area, Point(ride.pickup_lat, ride.pickup_lng)),
        suggested_dropoff=suggest_location(area, Point(ride.dropoff_lat, ride.dropoff_lng)),
        own_ride_id=own_ride_id,
    )
