"""The sweeps that bring the database and the payment gateway into agreement.

Each claims its rows by postponing their deadline, commits, and only then calls the gateway. If the
worker dies, the deadline passes and another worker repeats the idempotent call.
"""

import asyncio
import logging
from collections.abc import Awaitable
from datetime import timedelta

from sqlalchemy.orm import aliased
from sqlmodel import col, delete, exists, select, update

from reinette.context import AppContext
from reinette.gateways.payments import PaymentGateway
from reinette.models.payments import OperationKind, Payment, PaymentOperation
from reinette.services.money.payment_gateway import call_gateway, get_payment_gateway
from reinette.services.money.payments import RECONCILIATION_DELAY, run_card_payment

# Gateway calls that run at once. At most the size of the connection pool.
BATCH_SIZE = 10
MAX_RETRY_DELAY = timedelta(minutes=10)

logger = logging.getLogger(__name__)


async def reconcile_payments(context: AppContext) -> None:
    """Learn the outcome of each pending payment by repeating its authorization."""
    if context.gateways.payments is None:
        return
    while payments := await claim_pending_payments(context):
        await asyncio.gather(*(run_card_payment(context, payment) for payment in payments))


async def claim_pending_payments(context: AppContext) -> list[Payment]:
    now = context.clock.now()
    statement = (
        select(Payment)
        .where(col(Payment.reconcile_at) <= now)
        .order_by(col(Payment.reconcile_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    )
    async with context.database.begin() as session:
        payments = list(await session.exec(statement))
        for payment in payments:
            payment.reconcile_at = now + RECONCILIATION_DELAY
    return payments


async def send_payment_operations(context: AppContext) -> None:
    """Send the queued captures, voids and refunds, in order for each payment."""
    if context.gateways.payments is None:
        return
    while operations := await claim_operations(context):
        await asyncio.gather(*(send_operation(context, operation) for operation in operations))


async def claim_operations(context: AppContext) -> list[PaymentOperation]:
    now = context.clock.now()
    earlier = aliased(PaymentOperation)
    has_earlier_operation = exists().where(
        col(earlier.payment_id) == PaymentOperation.payment_id,
        col(earlier.id) < col(PaymentOperation.id),
    )
    statement = (
        select(PaymentOperation)
        .where(col(PaymentOperation.next_attempt_at) <= now, ~has_earlier_operation)
        .order_by(col(PaymentOperation.next_attempt_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.database.begin() as session:
        operations = list(await session.exec(statement))
        for operation in operations:
            operation.attempt_count += 1
            delay = min(RECONCILIATION_DELAY * operation.attempt_count, MAX_RETRY_DELAY)
            operation.next_attempt_at = now + delay
    return operations


async def send_operation(context: AppContext, operation: PaymentOperation) -> None:
    result = await call_gateway(build_gateway_call(get_payment_gateway(context), operation))
    if result is None:
        return
    is_operation = col(PaymentOperation.id) == operation.id
    async with context.database.begin() as session:
        if result.is_accepted:
            await session.exec(delete(PaymentOperation).where(is_operation))
        else:
            logger.error("Gateway refused %s of payment %s", operation.kind, operation.payment_id)
            await session.exec(
                update(PaymentOperation).where(is_operation).values(next_attempt_at=None)
            )


def build_gateway_call(gateway: PaymentGateway, operation: PaymentOperation) -> Awaitable[None]:
    match operation.kind:
        case OperationKind.CAPTURE:
            return gateway.capture(operation.payment_id, operation.amount_cents)
        case OperationKind.VOID:
            return gateway.void(operation.payment_id)
        case OperationKind.REFUND:
            return gateway.refund(
                operation.payment_id, operation.idempotency_key, operation.amount_cents
            )
