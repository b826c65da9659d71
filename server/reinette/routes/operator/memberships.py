"""Plans, members and gift folders."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reinette.models.memberships import PlanCode
from reinette.routes.dependencies import Context, Operator
from reinette.schemas.base import Page
from reinette.schemas.memberships import MemberQuery, MemberResponse, MembershipOverview, PlanUpdate
from reinette.services.memberships import members, plans

router = APIRouter(prefix="/operator", tags=["memberships"])


@router.get("/plans")
async def get_membership_overview(context: Context, _operator: Operator) -> MembershipOverview:
    return await plans.get_membership_overview(context)


@router.put("/plans/{code}", status_code=HTTPStatus.NO_CONTENT)
async def update_plan(
    context: Context, operator: Operator, code: PlanCode, body: PlanUpdate
) -> None:
    await plans.update_plan(context, operator, code, body)


@router.get("/memberships")
async def list_members(
    context: Context, _operator: Operator, query: Annotated[MemberQuery, Query()]
) -> Page[MemberResponse]:
    return await members.list_members(context, query)


@router.post("/memberships/{membership_id}/gift", status_code=HTTPStatus.NO_CONTENT)
async def mark_gift_sent(context: Context, operator: Operator, membership_id: UUID) -> None:
    await members.mark_gift_sent(context, operator, membership_id)
