"""Plans and memberships. A purchase is a payment, then a membership that redeems it."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from reinette.routes.dependencies import AdultCustomer, Context, Customer, IdempotencyKey
from reinette.schemas.memberships import (
    MembershipRequest,
    MembershipResponse,
    MembershipStatus,
    PlanOffer,
    PlanPaymentRequest,
    PlanPaymentResponse,
)
from reinette.services.memberships import memberships, plan_payments, plans

router = APIRouter(tags=["memberships"])


@router.get("/plans")
async def list_plan_offers(context: Context, _user: Customer) -> list[PlanOffer]:
    return await plans.list_plan_offers(context)


@router.get("/memberships")
async def get_membership_status(
    context: Context, user: Customer, child_id: UUID | None = None
) -> MembershipStatus:
    return await memberships.get_membership_status(context, user, child_id)


@router.post("/memberships/payments", status_code=HTTPStatus.CREATED)
async def pay_for_plan(
    context: Context, user: AdultCustomer, idempotency_key: IdempotencyKey, body: PlanPaymentRequest
) -> PlanPaymentResponse:
    return await plan_payments.pay_for_plan(context, user, body, idempotency_key)


@router.get("/memberships/payments/unredeemed")
async def get_restorable_payment(
    context: Context, user: AdultCustomer, child_id: UUID | None = None
) -> PlanPaymentResponse | None:
    return await plan_payments.get_restorable_payment(context, user, child_id)


@router.post("/memberships", status_code=HTTPStatus.CREATED)
async def create_membership(
    context: Context, user: AdultCustomer, body: MembershipRequest
) -> MembershipResponse:
    return await memberships.create_membership(context, user, body)
