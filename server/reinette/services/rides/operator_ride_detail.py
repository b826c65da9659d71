"""A ride as operators see it: the rider's detail, plus its people, actors and payments."""

from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.fleet import Vehicle
from reinette.models.rides import Ride, RideEvent
from reinette.schemas.operator_rides import OperatorRideDetail
from reinette.services.money.ride_payments import list_ride_payments
from reinette.services.rides.ride_access import get_visible_ride
from reinette.services.rides.ride_search import ROW_STATEMENT
from reinette.services.rides.ride_views import build_ride_detail

EVENT_STATEMENT: Select[*tuple[Any, ...]] = (
    Select(
        col(RideEvent.id),
        col(RideEvent.kind),
        col(RideEvent.occurred_at),
        col(RideEvent.reason),
        col(Profile.name).label("actor_name"),
        col(Profile.role).label("actor_role"),
    )
    .outerjoin(Profile, col(Profile.id) == RideEvent.actor_id)
    .order_by(col(RideEvent.id))
)


async def get_operator_ride_detail(
    context: AppContext, operator: Profile, ride_id: UUID
) -> OperatorRideDetail:
    async with context.database.read() as session:
        ride = await get_visible_ride(session, operator, ride_id)
        vehicle_statement = select(Vehicle.name).where(Vehicle.id == ride.vehicle_id)
        events_statement = EVENT_STATEMENT.where(RideEvent.ride_id == ride.id)
        operator_fields = await load_contacts(session, ride) | {
            "trip_id": ride.trip_id,
            "vehicle_name": (await session.exec(vehicle_statement)).first(),
            "events": (await session.exec(events_statement)).all(),
            "payments": await list_ride_payments(session, ride.id),
            "partner_rides": await list_partner_rides(session, ride),
        }
    detail = await build_ride_detail(context, operator, ride)
    return OperatorRideDetail.model_validate(dict(detail) | operator_fields)


async def load_contacts(session: AsyncSession, ride: Ride) -> dict[str, Any]:
    ids_by_field = {"rider": ride.rider_id, "parent": ride.parent_id, "driver": ride.driver_id}
    return {
        field: await session.get(Profile, profile_id) if profile_id else None
        for field, profile_id in ids_by_field.items()
    }


async def list_partner_rides(session: AsyncSession, ride: Ride) -> list[Any]:
    if ride.shared_group_id is None:
        return []
    # A group is one trip, and `trip_id` has an index.
    statement = ROW_STATEMENT.where(
        Ride.trip_id == ride.trip_id,
        Ride.shared_group_id == ride.shared_group_id,
        Ride.id != ride.id,
    )
    return list(await session.exec(statement.order_by(col(Ride.planned_pickup_at))))
