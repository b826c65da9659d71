"""Payments, refunds, credit adjustments and the identity on receipts."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reinette.routes.csv_response import CsvResponse
from reinette.routes.dependencies import Context, IdempotencyKey, Operator, RequestLanguage
from reinette.schemas.base import Page
from reinette.schemas.operator_payments import (
    OperatorPayment,
    PaymentFilter,
    PaymentOverview,
    PaymentQuery,
    RefundRequest,
)
from reinette.schemas.receipts import CompanyResponse, CompanyUpdate
from reinette.schemas.wallet import CreditAdjustmentRequest, WalletResponse
from reinette.services.money import (
    company,
    credit_adjustments,
    payment_export,
    payment_search,
    refunds,
)

router = APIRouter(prefix="/operator", tags=["payments"])


@router.get("/payments")
async def list_payments(
    context: Context, _operator: Operator, query: Annotated[PaymentQuery, Query()]
) -> Page[OperatorPayment]:
    return await payment_search.list_payments(context, query)


@router.get("/payments/overview")
async def get_payment_overview(context: Context, _operator: Operator) -> PaymentOverview:
    return await payment_search.get_payment_overview(context)


@router.get("/payments/export", response_class=CsvResponse)
async def export_payments(
    context: Context,
    _operator: Operator,
    language: RequestLanguage,
    filters: Annotated[PaymentFilter, Query()],
) -> CsvResponse:
    chunks = await payment_export.export_payments(context, filters, language)
    return CsvResponse(chunks, "payments.csv")


@router.post("/payments/{payment_id}/refunds", status_code=HTTPStatus.NO_CONTENT)
async def refund_payment(
    context: Context,
    operator: Operator,
    payment_id: UUID,
    idempotency_key: IdempotencyKey,
    body: RefundRequest,
) -> None:
    await refunds.refund_payment(context, operator, payment_id, body, idempotency_key)


@router.post("/payments/{payment_id}/retry", status_code=HTTPStatus.NO_CONTENT)
async def retry_payment(context: Context, operator: Operator, payment_id: UUID) -> None:
    await refunds.retry_failed_operations(context, operator, payment_id)


@router.post("/credit-adjustments", status_code=HTTPStatus.CREATED)
async def adjust_credit(
    context: Context,
    operator: Operator,
    idempotency_key: IdempotencyKey,
    body: CreditAdjustmentRequest,
) -> WalletResponse:
    return await credit_adjustments.adjust_credit(context, operator, body, idempotency_key)


@router.get("/company")
async def get_company(context: Context, _operator: Operator) -> CompanyResponse:
    return await company.get_company(context)


@router.put("/company")
async def update_company(
    context: Context, operator: Operator, body: CompanyUpdate
) -> CompanyResponse:
    return await company.update_company(context, operator, body)
