"""Editing of meeting points and destinations."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from reinette.routes.dependencies import Context, Operator
from reinette.schemas.area_editing import (
    DestinationInput,
    DestinationResponse,
    MeetingPointInput,
    MeetingPointResponse,
)
from reinette.services.area import destinations, meeting_points

router = APIRouter(prefix="/operator", tags=["area"])


@router.get("/meeting-points")
async def list_meeting_points(context: Context, _operator: Operator) -> list[MeetingPointResponse]:
    return await meeting_points.list_meeting_points(context)


@router.post("/meeting-points", status_code=HTTPStatus.CREATED)
async def create_meeting_point(
    context: Context, operator: Operator, body: MeetingPointInput
) -> MeetingPointResponse:
    return await meeting_points.create_meeting_point(context, operator, body)


@router.put("/meeting-points/{meeting_point_id}")
async def update_meeting_point(
    context: Context, operator: Operator, meeting_point_id: UUID, body: MeetingPointInput
) -> MeetingPointResponse:
    return await meeting_points.update_meeting_point(context, operator, meeting_point_id, body)


@router.get("/destinations")
async def list_destinations(context: Context, _operator: Operator) -> list[DestinationResponse]:
    return await destinations.list_destinations(context)


@router.post("/destinations", status_code=HTTPStatus.CREATED)
async def create_destination(
    context: Context, operator: Operator, body: DestinationInput
) -> DestinationResponse:
    return await destinations.create_destination(context, operator, body)


@router.put("/destinations/{destination_id}")
async def update_destination(
    context: Context, operator: Operator, destination_id: UUID, body: DestinationInput
) -> DestinationResponse:
    return await destinations.update_destination(context, operator, destination_id, body)
