"""The PDF of a payment: its receipt, followed by any credit notes."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.models.accounts import Profile, Role
from reinette.models.payments import Payment
from reinette.models.receipts import Receipt
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.money.receipt_pdf import render_receipts
from reinette.services.rides.ride_access import get_visible_ride

DOWNLOAD_LIMIT = RateLimit("receipt", max_requests=20, window=timedelta(minutes=1))


@dataclass(frozen=True)
class ReceiptFile:
    number: str
    content: bytes


async def get_ride_receipt(context: AppContext, user: Profile, ride_id: UUID) -> ReceiptFile:
    async with context.database.read() as session:
        ride = await get_visible_ride(session, user, ride_id)
    if ride.payment_id is None:
        raise NotFoundError
    return await build_receipt_file(context, user, UUID(ride.payment_id))


async def get_payment_receipt(context: AppContext, user: Profile, payment_id: UUID) -> ReceiptFile:
    async with context.database.read() as session:
        payment = await session.get(Payment, payment_id)
    if payment is None or (payment.user_id != user.id and user.role is not Role.OPERATOR):
        raise NotFoundError
    return await build_receipt_file(context, user, payment_id)


async def build_receipt_file(context: AppContext, user: Profile, payment_id: UUID) -> ReceiptFile:
    await enforce_rate_limit(context, DOWNLOAD_LIMIT, user.id)
    statement = select(Receipt).where(Receipt.payment_id == payment_id)
    async with context.database.read() as session:
        receipts = list(await session.exec(statement.order_by(col(Receipt.number))))
    if not receipts:
        raise NotFoundError
    return ReceiptFile(receipts[0].number, await asyncio.to_thread(render_receipts, receipts))
