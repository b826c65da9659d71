"""The server's time, which the console uses in place of the browser's."""

from datetime import datetime

from fastapi import APIRouter

from reinette.routes.dependencies import Context, Operator

router = APIRouter(prefix="/operator", tags=["clock"])


@router.get("/clock")
async def get_clock(context: Context, operator: Operator) -> dict[str, datetime]:
    return {"now": context.clock.now()}
