"""Operators' changes to meeting points."""

from uuid import UUID

from sqlmodel import col, func, select

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.geo.area import Area
from reinette.geo.points import Point
from reinette.models.accounts import Profile
from reinette.models.area import Commune, MeetingPoint
from reinette.schemas.area_editing import MeetingPointInput, MeetingPointResponse
from reinette.services.area.area import get_area, publish_area_changed
from reinette.services.common.audit import record_audit_entry


def build_response(row: MeetingPoint, commune_name: str) -> MeetingPointResponse:
    return MeetingPointResponse(**row.model_dump(), commune=commune_name)


def locate_served_point(area: Area, point: Point) -> Commune:
    area.check_served(point)
    name = area.find_commune(point)
    return next(commune for commune in area.boundaries.communes if commune.name == name)


async def list_meeting_points(context: AppContext) -> list[MeetingPointResponse]:
    """Not paginated: the console draws all of them on one map."""
    statement = select(MeetingPoint, Commune.name).join(Commune)
    async with context.database.read() as session:
        rows = await session.exec(statement.order_by(func.normalize_text(col(MeetingPoint.name))))
        return [build_response(row, commune_name) for row, commune_name in rows]


async def create_meeting_point(
    context: AppContext, operator: Profile, body: MeetingPointInput
) -> MeetingPointResponse:
    commune = locate_served_point(await get_area(context), body.point)
    values, now = body.model_dump(), context.clock.now()
    row = MeetingPoint(**values, commune_id=commune.id)
    async with context.database.begin() as session:
        session.add(row)
        record_audit_entry(session, operator, "meeting_point.created", row.name, now, **values)
        publish_area_changed(session)
    return build_response(row, commune.name)


async def update_meeting_point(
    context: AppContext, operator: Profile, meeting_point_id: UUID, body: MeetingPointInput
) -> MeetingPointResponse:
    """Booked rides keep the name and the position that they stored."""
    area = await get_area(context)
    values, now = body.model_dump(), context.clock.now()
    async with context.database.begin() as session:
        row = await session.get(MeetingPoint, meeting_point_id, with_for_update={"key_share": True})
        if row is None:
            raise NotFoundError
        # A point that lost its road in an import can still be renamed or hidden.
        if body.point != (row.lat, row.lng):
            row.commune_id = locate_served_point(area, body.point).id
        if row.original_name is None:
            row.original_name, row.original_lat, row.original_lng = row.name, row.lat, row.lng
        row.sqlmodel_update({**values, "follows_imports": False})
        record_audit_entry(session, operator, "meeting_point.updated", row.name, now, **values)
        publish_area_changed(session)
        commune = await session.get_one(Commune, row.commune_id)
    return build_response(row, commune.name)
