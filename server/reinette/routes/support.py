"""The support thread of the signed-in user."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from reinette.models.accounts import Profile, Role
from reinette.routes.dependencies import Context, require_role
from reinette.schemas.base import Page, PageQuery
from reinette.schemas.support import SupportMessageCreate, SupportMessageResponse
from reinette.services.messages import support

ThreadUser = Annotated[
    Profile, Depends(require_role(Role.RIDER, Role.PARENT, Role.CHILD, Role.DRIVER))
]

router = APIRouter(tags=["support"])


@router.get("/support/messages")
async def list_support_messages(
    context: Context, user: ThreadUser, query: Annotated[PageQuery, Query()]
) -> Page[SupportMessageResponse]:
    return await support.list_messages(context, user.id, query)


@router.post("/support/messages", status_code=HTTPStatus.CREATED)
async def send_support_message(
    context: Context, user: ThreadUser, body: SupportMessageCreate
) -> SupportMessageResponse:
    return await support.send_message(context, user, body)
