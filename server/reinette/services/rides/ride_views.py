"""What riders, parents and operators read about rides. Nothing here describes a partner."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlmodel.sql.expression import Select

from reinette.context import AppContext
from reinette.geo.points import Point
from reinette.models.accounts import Profile, Role
from reinette.models.rides import Ride, RideEventKind
from reinette.rules.cancellation import calculate_cancellation_fee
from reinette.rules.matching import calculate_fallback_time
from reinette.rules.pricing import Price, apply_shared_discount
from reinette.rules.ride_states import RideState
from reinette.schemas.base import Page
from reinette.schemas.rides import (
    CancellationCause,
    RideDetail,
    RideListQuery,
    RidePeriod,
    RideSummary,
    SharingStatus,
)
from reinette.services.area.area import get_area
from reinette.services.booking.invitations import can_invite
from reinette.services.booking.ride_locations import get_location_fields
from reinette.services.booking.riders import get_rider
from reinette.services.common.pagination import fetch_page
from reinette.services.rides.ride_access import get_visible_ride

# The columns from which a `RideSummary` is built.
SUMMARY_FIELDS = [
    *(name for name in RideSummary.model_fields if name in Ride.model_fields),
    *("pickup_label", "pickup_commune", "pickup_lat", "pickup_lng", "pickup_point_id"),
    *("dropoff_label", "dropoff_commune", "dropoff_lat", "dropoff_lng"),
    *("shared_group_id", "fallback_accepted_at"),
]
# Table columns, unlike model attributes, keep the ORM's row processing off this hot path.
COLUMNS: Any = Ride.metadata.tables["ride"].columns
SUMMARY_STATEMENT: Select[*tuple[Any, ...]] = Select(*(COLUMNS[name] for name in SUMMARY_FIELDS))

# Everything in `RideDetail` that other tables hold, in one round trip.
RELATED_STATEMENT = text("""
    SELECT
        (SELECT split_part(name, ' ', 1) FROM profile WHERE id = :rider_id) AS rider_first_name,
        (SELECT split_part(name, ' ', 1) FROM profile WHERE id = :driver_id) AS driver_first_name,
        (SELECT json_build_object('plate', plate, 'description', description, 'seats', seats)
            FROM vehicle WHERE id = :vehicle_id) AS vehicle,
        (SELECT json_agg(ride_event ORDER BY id)
            FROM ride_event WHERE ride_id = :id AND kind <> 'driver_conflict') AS timeline
""")


def get_sharing_status(ride: Mapping[str, Any]) -> SharingStatus:
    if ride["shared_group_id"]:
        return SharingStatus.GROUPED
    if ride["shared"]:
        return SharingStatus.PRIVATE if ride["ended_at"] else SharingStatus.SEARCHING
    return SharingStatus.FALLBACK if ride["fallback_accepted_at"] else SharingStatus.PRIVATE


def add_summary_fields(ride: dict[str, Any]) -> dict[str, Any]:
    """Return the columns of `ride` plus the computed fields. Schemas drop the other columns."""
    sharing_status = get_sharing_status(ride)
    price_if_shared_cents = None
    if sharing_status is SharingStatus.SEARCHING:
        price_if_shared_cents = apply_shared_discount(Price(ride["price_cents"], 0)).total_cents
    charged_cents = ride["price_cents" if ride["state"] is RideState.COMPLETED else "fee_cents"]
    return ride | {
        "pickup": get_location_fields(ride, "pickup"),
        "dropoff": get_location_fields(ride, "dropoff"),
        "sharing_status": sharing_status,
        "price_if_shared_cents": price_if_shared_cents,
        "has_receipt": charged_cents > 0,
    }


def build_cancellation_fields(ride: Ride, timeline: list[dict[str, Any]]) -> dict[str, Any]:
    cause = reason = None
    if ride.state is RideState.CANCELLED:
        event = next(event for event in timeline if event["kind"] == RideEventKind.CANCELLED)
        if event["actor_id"] is None:
            cause = CancellationCause.UNPAID
        elif UUID(event["actor_id"]) in (ride.rider_id, ride.parent_id):
            cause = CancellationCause.RIDER
        else:
            cause, reason = CancellationCause.OPERATOR, event["reason"]
    return {
        "cancellation_fee_cents": calculate_cancellation_fee(ride.state, ride.price_cents),
        "cancellation_cause": cause,
        "cancellation_reason": reason,
    }


async def load_related_fields(context: AppContext, ride: Ride) -> dict[str, Any]:
    parameters = {
        name: getattr(ride, name) for name in ("id", "rider_id", "driver_id", "vehicle_id")
    }
    return (await context.database.fetch_row(RELATED_STATEMENT, parameters))._asdict()


async def build_ride_detail(context: AppContext, user: Profile, ride: Ride) -> RideDetail:
    """Return the detail of a committed `ride` that `user` may see."""
    area = await get_area(context)
    related_fields = await load_related_fields(context, ride)
    summary_fields = add_summary_fields(ride.model_dump())
    is_searching = summary_fields["sharing_status"] is SharingStatus.SEARCHING
    line = area.routing.get_line(
        Point(ride.pickup_lat, ride.pickup_lng), Point(ride.dropoff_lat, ride.dropoff_lng)
    )
    return RideDetail.model_validate(
        summary_fields
        | related_fields
        | build_cancellation_fields(ride, related_fields["timeline"])
        | {
            "price": Price(ride.base_cents, ride.member_discount_cents, ride.shared_discount_cents),
            "fallback_at": calculate_fallback_time(ride.scheduled_at) if is_searching else None,
            "can_invite": user.role is not Role.CHILD and can_invite(ride, context.clock.now()),
            "route_line": [(point.lng, point.lat) for point in line],
        }
    )


async def get_ride_detail(context: AppContext, user: Profile, ride_id: UUID) -> RideDetail:
    async with context.database.read() as session:
        ride = await get_visible_ride(session, user, ride_id)
    return await build_ride_detail(context, user, ride)


async def list_rides(context: AppContext, user: Profile, query: RideListQuery) -> Page[RideSummary]:
    async with context.database.read() as session:
        if query.idempotency_key:
            statement = SUMMARY_STATEMENT.where(
                COLUMNS.booked_by == user.id, COLUMNS.idempotency_key == query.idempotency_key
            )
        else:
            rider = await get_rider(session, user, query.rider_id)
            statement = SUMMARY_STATEMENT.where(COLUMNS.rider_id == rider.id)
        if query.period is RidePeriod.UPCOMING:
            statement = statement.where(COLUMNS.ended_at.is_(None))
        elif query.period is RidePeriod.PAST:
            statement = statement.where(COLUMNS.ended_at.is_not(None))
        rows, next_cursor = await fetch_page(
            session,
            statement,
            query,
            sort_columns=(COLUMNS.scheduled_at, COLUMNS.id),
            get_sort_key=lambda row: (row.scheduled_at, row.id),
            is_descending=query.period is not RidePeriod.UPCOMING,
        )
    items = [add_summary_fields(dict(zip(SUMMARY_FIELDS, row, strict=True))) for row in rows]
    return Page[RideSummary].model_validate({"items": items, "next_cursor": next_cursor})
