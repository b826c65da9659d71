"""Notifications derived from ride events and from a child's refused booking."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_time
from reinette.context import AppContext
from reinette.errors.base import RateLimitedError
from reinette.language import Language, LocalizedText, format_local_time, format_price
from reinette.models.accounts import Profile
from reinette.models.fleet import Vehicle
from reinette.models.notifications import NotificationKind
from reinette.models.rides import Ride, RideEvent, RideEventKind
from reinette.rules.ride_notifications import list_recipients
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.messages.notification_texts import PICKUP_CODE_SUFFIX, REASON_SUFFIX
from reinette.services.messages.notifications import notify_user

# A child who taps Pay repeatedly causes one notification.
CREDIT_LOW_LIMIT = RateLimit("credit_low_per_child", max_requests=1, window=timedelta(minutes=10))
EVENTS_WITH_PLATE = (RideEventKind.ASSIGNED, RideEventKind.ARRIVED)
DATE_TIME_FORMAT = LocalizedText(
    en="{instant.day} {instant:%b} at {instant:%H:%M}", fr="{instant:%d/%m} à {instant:%H:%M}"
)


async def notify_ride_event(session: AsyncSession, ride: Ride, event: RideEvent) -> None:
    """Notify the recipients of `event`. Runs no query if there are none."""
    recipients = list_recipients(ride, event.kind, event.actor_id)
    if not recipients:
        return
    profiles = await load_participants(session, ride)
    names = {
        "rider": profiles[ride.rider_id].name,
        "driver": profiles[ride.driver_id].first_name if ride.driver_id else "",
    }
    if event.kind in EVENTS_WITH_PLATE:
        names["plate"] = (await session.get_one(Vehicle, ride.vehicle_id)).plate
    for recipient in recipients:
        user = profiles[recipient.user_id]
        await notify_user(
            session,
            user,
            recipient.kind,
            names | format_ride_values(ride, event, user.language),
            event.occurred_at,
            ride_id=ride.id,
            child_id=ride.rider_id if user.id == ride.parent_id else None,
        )


async def notify_credit_low(context: AppContext, child: Profile, shortfall_cents: int) -> None:
    """Tell the parent that a booking by `child` was refused. Call it outside any transaction."""
    try:
        await enforce_rate_limit(context, CREDIT_LOW_LIMIT, child.id)
    except RateLimitedError:
        return
    async with context.database.begin() as session:
        parent = await session.get_one(Profile, child.parent_id)
        await notify_user(
            session,
            parent,
            NotificationKind.CHILD_CREDIT_LOW,
            {"rider": child.name, "shortfall": format_price(shortfall_cents, parent.language)},
            context.clock.now(),
            child_id=child.id,
        )


async def load_participants(session: AsyncSession, ride: Ride) -> dict[UUID, Profile]:
    user_ids = filter(None, [ride.rider_id, ride.parent_id, ride.driver_id])
    profiles = await session.exec(select(Profile).where(col(Profile.id).in_(list(user_ids))))
    return {profile.id: profile for profile in profiles}


def format_ride_values(ride: Ride, event: RideEvent, language: Language) -> dict[str, str]:
    has_operator_reason = event.reason and event.actor_id not in (
        None,
        ride.rider_id,
        ride.parent_id,
    )
    return {
        "pickup": ride.pickup_label,
        "dropoff": ride.dropoff_label,
        "pickup_at": format_local_date_time(ride.planned_pickup_at, language),
        "time": format_local_time(event.occurred_at),
        "price": format_price(ride.price_cents, language),
        "reason": (
            REASON_SUFFIX.render(language, reason=event.reason) if has_operator_reason else ""
        ),
        "pickup_code": (
            PICKUP_CODE_SUFFIX.render(language, code=ride.pickup_code) if ride.pickup_code else ""
        ),
    }


def format_local_date_time(instant: datetime, language: Language) -> str:
    return DATE_TIME_FORMAT.render(language, instant=to_local_time(instant))
