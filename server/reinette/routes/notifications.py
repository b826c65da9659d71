"""The inbox and the push token of the signed-in user."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from reinette.gateways.push import DeviceToken
from reinette.routes.dependencies import AnyUser, Context, CurrentIdentity
from reinette.schemas.base import Page, PageQuery
from reinette.schemas.notifications import (
    MarkReadRequest,
    NotificationResponse,
    PushTokenUpdate,
    UnreadCounts,
)
from reinette.services.messages import inbox, push

router = APIRouter(tags=["notifications"])


@router.get("/inbox")
async def list_notifications(
    context: Context, user: AnyUser, query: Annotated[PageQuery, Query()]
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(context, user.id, query)


@router.get("/inbox/unread")
async def count_unread_notifications(context: Context, user: AnyUser) -> UnreadCounts:
    return await inbox.count_unread(context, user.id)


@router.post("/inbox/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notifications_read(context: Context, user: AnyUser, body: MarkReadRequest) -> None:
    await inbox.mark_read(context, user.id, body.kind)


@router.put("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(
    context: Context, identity: CurrentIdentity, body: PushTokenUpdate
) -> None:
    await push.register_push_token(context, identity, DeviceToken(body.platform, body.token))


@router.delete("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
async def unregister_push_token(context: Context, identity: CurrentIdentity) -> None:
    await push.unregister_push_token(context, identity.session_id)
