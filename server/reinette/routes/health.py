"""The health check, for load balancers and the app's reachability probe."""

from fastapi import APIRouter

from reinette.routes.dependencies import Context
from reinette.services.common.health import check_database

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(context: Context) -> dict[str, str]:
    await check_database(context)
    return {"status": "ok"}
