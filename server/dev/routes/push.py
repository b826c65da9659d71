"""The calls and the mode of the fake push gateway."""

from typing import cast

from fastapi import APIRouter

from dev.fake_push import FakePushGateway, PushMode, SentPush
from reinette.routes.dependencies import Context
from reinette.schemas.base import RequestModel, ResponseModel

router = APIRouter()


class PushModeUpdate(RequestModel):
    mode: PushMode


class PushState(ResponseModel):
    mode: PushMode
    # Newest first.
    sent: list[SentPush]


@router.get("/push")
async def get_push_state(context: Context) -> PushState:
    gateway = cast(FakePushGateway, context.gateways.push)
    return PushState(mode=gateway.mode, sent=gateway.sent[::-1])


@router.put("/push")
async def set_push_mode(context: Context, body: PushModeUpdate) -> PushState:
    cast(FakePushGateway, context.gateways.push).mode = body.mode
    return await get_push_state(context)
