"""The operators' support inbox."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reinette.routes.dependencies import Context, Operator
from reinette.schemas.base import Page, PageQuery
from reinette.schemas.support import (
    SupportMessageResponse,
    SupportReplyCreate,
    SupportSummary,
    SupportThreadQuery,
    SupportThreadResponse,
)
from reinette.services.messages import support, support_threads

router = APIRouter(prefix="/operator/support", tags=["support"])


@router.get("/summary")
async def get_support_summary(context: Context, operator: Operator) -> SupportSummary:
    return await support_threads.get_summary(context)


@router.get("/threads")
async def list_support_threads(
    context: Context, operator: Operator, query: Annotated[SupportThreadQuery, Query()]
) -> Page[SupportThreadResponse]:
    return await support_threads.list_threads(context, query)


@router.get("/threads/{user_id}")
async def get_support_thread(
    context: Context, operator: Operator, user_id: UUID
) -> SupportThreadResponse:
    return await support_threads.get_thread(context, user_id)


@router.get("/threads/{user_id}/messages")
async def list_thread_messages(
    context: Context, operator: Operator, user_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[SupportMessageResponse]:
    return await support.list_messages(context, user_id, query)


@router.post("/threads/{user_id}/messages", status_code=HTTPStatus.CREATED)
async def send_support_reply(
    context: Context, operator: Operator, user_id: UUID, body: SupportReplyCreate
) -> SupportMessageResponse:
    return await support.send_reply(context, operator, user_id, body)


@router.post("/threads/{user_id}/resolve", status_code=HTTPStatus.NO_CONTENT)
async def resolve_support_thread(context: Context, operator: Operator, user_id: UUID) -> None:
    await support_threads.resolve_thread(context, operator, user_id)
