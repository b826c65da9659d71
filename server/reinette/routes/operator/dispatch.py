"""The dispatch board and the assignment of trips."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reinette.routes.dependencies import Context, Operator
from reinette.schemas.dispatch import (
    AssignmentRequest,
    DispatchBoard,
    DispatchQuery,
    DispatchSettingsBody,
    TripDetail,
)
from reinette.services.fleet import assignments, auto_assignment, dispatch_board

router = APIRouter(prefix="/operator", tags=["dispatch"])


@router.get("/dispatch")
async def get_dispatch_board(
    context: Context, operator: Operator, query: Annotated[DispatchQuery, Query()]
) -> DispatchBoard:
    return await dispatch_board.get_dispatch_board(context, query.timeline_starts_at)


@router.get("/trips/{trip_id}")
async def get_trip(context: Context, operator: Operator, trip_id: UUID) -> TripDetail:
    return await assignments.get_trip_detail(context, trip_id)


@router.post("/trips/{trip_id}/assign", status_code=HTTPStatus.NO_CONTENT)
async def assign_trip(
    context: Context, operator: Operator, trip_id: UUID, body: AssignmentRequest
) -> None:
    await assignments.assign_trip(context, operator, trip_id, body)


@router.post("/trips/{trip_id}/unassign", status_code=HTTPStatus.NO_CONTENT)
async def unassign_trip(context: Context, operator: Operator, trip_id: UUID) -> None:
    await assignments.unassign_trip(context, operator, trip_id)


@router.get("/dispatch-settings")
async def get_dispatch_settings(context: Context, operator: Operator) -> DispatchSettingsBody:
    return DispatchSettingsBody(auto_assign=await auto_assignment.get_auto_assign_mode(context))


@router.put("/dispatch-settings")
async def update_dispatch_settings(
    context: Context, operator: Operator, body: DispatchSettingsBody
) -> DispatchSettingsBody:
    await auto_assignment.set_auto_assign_mode(context, operator, body.auto_assign)
    return body
