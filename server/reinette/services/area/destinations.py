"""Operators' changes to airports and stations."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.area import DestinationInsideAreaError, ExitDistanceTooShortError
from reinette.errors.base import InvalidRequestError, NotFoundError
from reinette.geo.area import Area
from reinette.geo.points import Point, calculate_haversine_m
from reinette.models.accounts import Profile
from reinette.models.area import Destination, MeetingPoint
from reinette.schemas.area_editing import DestinationInput, DestinationResponse
from reinette.services.area.area import get_area, publish_area_changed
from reinette.services.common.audit import record_audit_entry


def build_response(area: Area, row: Destination, exit_point: MeetingPoint) -> DestinationResponse:
    return DestinationResponse(
        **row.model_dump(),
        exit_point_name=exit_point.name,
        is_on_known_roads=area.routing.is_on_known_roads(Point(row.lat, row.lng)),
    )


async def validate_route(session: AsyncSession, area: Area, body: DestinationInput) -> MeetingPoint:
    """Return the exit point of `body`, or raise if its position or distance is impossible."""
    exit_point = await session.get(MeetingPoint, body.exit_point_id)
    if exit_point is None:
        raise InvalidRequestError(fields={"exit_point_id": "must be the id of a meeting point"})
    if area.find_commune(body.point):
        raise DestinationInsideAreaError
    straight_m = calculate_haversine_m(Point(exit_point.lat, exit_point.lng), body.point)
    if body.exit_distance_m < straight_m:
        raise ExitDistanceTooShortError(straight_km=round(straight_m / 1000))
    return exit_point


async def list_destinations(context: AppContext) -> list[DestinationResponse]:
    area = await get_area(context)
    statement = select(Destination, MeetingPoint).join(MeetingPoint)
    async with context.database.read() as session:
        rows = await session.exec(statement.order_by(col(Destination.kind), col(Destination.name)))
        return [build_response(area, row, exit_point) for row, exit_point in rows]


async def create_destination(
    context: AppContext, operator: Profile, body: DestinationInput
) -> DestinationResponse:
    area = await get_area(context)
    values, now = body.model_dump(), context.clock.now()
    async with context.database.begin() as session:
        exit_point = await validate_route(session, area, body)
        row = Destination(**values)
        session.add(row)
        record_audit_entry(session, operator, "destination.created", row.name, now, **values)
        publish_area_changed(session)
    return build_response(area, row, exit_point)


async def update_destination(
    context: AppContext, operator: Profile, destination_id: UUID, body: DestinationInput
) -> DestinationResponse:
    area = await get_area(context)
    values, now = body.model_dump(), context.clock.now()
    async with context.database.begin() as session:
        row = await session.get(Destination, destination_id)
        if row is None:
            raise NotFoundError
        exit_point = await validate_route(session, area, body)
        row.sqlmodel_update(values)
        record_audit_entry(session, operator, "destination.updated", row.name, now, **values)
        publish_area_changed(session)
    return build_response(area, row, exit_point)
