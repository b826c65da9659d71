"""Operators' accounts."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from reinette.routes.dependencies import Context, Operator
from reinette.schemas.staff import StaffCreate, StaffResponse, StaffUpdate
from reinette.services.accounts import operators

router = APIRouter(prefix="/operator/staff", tags=["staff"])


@router.get("")
async def list_operators(context: Context, operator: Operator) -> list[StaffResponse]:
    return [StaffResponse.model_validate(row) for row in await operators.list_operators(context)]


@router.post("", status_code=HTTPStatus.CREATED)
async def create_operator(context: Context, operator: Operator, body: StaffCreate) -> StaffResponse:
    profile = await operators.create_operator(context.database, body, context.clock.now(), operator)
    return StaffResponse.model_validate(profile)


@router.patch("/{operator_id}")
async def update_operator(
    context: Context, operator: Operator, operator_id: UUID, body: StaffUpdate
) -> StaffResponse:
    profile = await operators.set_operator_active(context, operator, operator_id, body.is_active)
    return StaffResponse.model_validate(profile)
