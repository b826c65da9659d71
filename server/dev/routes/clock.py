"""The adjustable clock."""

from typing import cast

from fastapi import APIRouter

from dev.clock import AdjustableClock
from reinette.routes.dependencies import Context
from reinette.scheduler import run_all_jobs
from reinette.schemas.base import Instant, RequestModel

router = APIRouter()


class ClockState(RequestModel):
    now: Instant


@router.get("/clock")
async def get_clock(context: Context) -> ClockState:
    return ClockState(now=context.clock.now())


@router.post("/clock")
async def set_clock(context: Context, body: ClockState) -> ClockState:
    cast(AdjustableClock, context.clock).set(body.now)
    await run_all_jobs(context)
    return await get_clock(context)
