"""Credit: balance, history and top-ups."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reinette.routes.dependencies import AdultCustomer, Context, Customer, IdempotencyKey
from reinette.schemas.base import Page
from reinette.schemas.wallet import (
    ChildTopUpRequest,
    CreditEntryQuery,
    CreditEntryResponse,
    TopUpRequest,
    TopUpResponse,
    WalletResponse,
)
from reinette.services.money import wallet

router = APIRouter(tags=["wallet"])


@router.get("/wallet")
async def get_wallet(
    context: Context, user: Customer, child_id: UUID | None = None
) -> WalletResponse:
    return await wallet.get_wallet(context, user, child_id)


@router.get("/wallet/entries")
async def list_credit_entries(
    context: Context, user: Customer, query: Annotated[CreditEntryQuery, Query()]
) -> Page[CreditEntryResponse]:
    return await wallet.list_credit_entries(context, user, query)


@router.post("/wallet/topups", status_code=HTTPStatus.CREATED)
async def top_up_own_credit(
    context: Context, user: AdultCustomer, idempotency_key: IdempotencyKey, body: TopUpRequest
) -> TopUpResponse:
    return await wallet.top_up_credit(context, user, None, body, idempotency_key)


@router.post("/family/topups", status_code=HTTPStatus.CREATED)
async def top_up_child_credit(
    context: Context, user: AdultCustomer, idempotency_key: IdempotencyKey, body: ChildTopUpRequest
) -> TopUpResponse:
    return await wallet.top_up_credit(context, user, body.child_id, body, idempotency_key)
