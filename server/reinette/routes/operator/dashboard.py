"""The operators' dashboard."""

from fastapi import APIRouter

from reinette.routes.dependencies import Context, Operator
from reinette.schemas.dashboard import DashboardResponse
from reinette.services.reports import dashboard

router = APIRouter(prefix="/operator/dashboard", tags=["dashboard"])


@router.get("")
async def get_dashboard(context: Context, operator: Operator) -> DashboardResponse:
    return await dashboard.get_dashboard(context)
