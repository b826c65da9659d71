"""The mode and the charges of the fake payment gateway."""

from typing import cast

from fastapi import APIRouter

from dev.fake_payments import FakeCharge, FakePaymentGateway, FakePaymentMode
from reinette.routes.dependencies import Context
from reinette.schemas.base import DEFAULT_PAGE_SIZE, RequestModel, ResponseModel

router = APIRouter()


class FakePaymentUpdate(RequestModel):
    mode: FakePaymentMode


class FakePaymentStatus(ResponseModel):
    mode: FakePaymentMode
    charges: list[FakeCharge]


@router.get("/payments")
async def get_payment_status(context: Context) -> FakePaymentStatus:
    gateway = cast(FakePaymentGateway, context.gateways.payments)
    return FakePaymentStatus(
        mode=await gateway.get_mode(), charges=await gateway.list_charges(DEFAULT_PAGE_SIZE)
    )


@router.put("/payments")
async def set_payment_mode(context: Context, body: FakePaymentUpdate) -> FakePaymentStatus:
    await cast(FakePaymentGateway, context.gateways.payments).set_mode(body.mode)
    return await get_payment_status(context)
