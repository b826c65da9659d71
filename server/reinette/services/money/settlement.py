"""Changes to the amount that an approved payment keeps. The caller has locked the payment.

Credit returns at once. Card calls are queued, and `send_payment_operations` sends them.
"""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.models.credit import CreditEntry, CreditEntryKind
from reinette.models.payments import (
    OperationKind,
    Payment,
    PaymentOperation,
    PaymentSource,
    PaymentState,
)
from reinette.services.money.credit import post_credit_entry


async def settle_payment(
    session: AsyncSession, payment: Payment, final_cents: int, now: datetime
) -> None:
    """Keep at most `final_cents` of `payment`, and release the remainder to its source."""
    if payment.state is PaymentState.PENDING:
        payment.is_abandoned = True
    elif payment.state is PaymentState.AUTHORIZED and final_cents == 0:
        payment.state = PaymentState.VOIDED
        queue_operation(session, payment, OperationKind.VOID, payment.amount_cents, now)
    elif payment.state is PaymentState.AUTHORIZED:
        payment.state = PaymentState.CAPTURED
        payment.captured_cents = min(final_cents, payment.amount_cents)
        queue_operation(session, payment, OperationKind.CAPTURE, payment.captured_cents, now)
    elif payment.net_cents > final_cents:
        await refund_to_source(session, payment, payment.net_cents - final_cents, now)


async def refund_to_source(
    session: AsyncSession, payment: Payment, amount_cents: int, now: datetime
) -> None:
    payment.refunded_cents += amount_cents
    if payment.source is PaymentSource.CARD:
        queue_operation(session, payment, OperationKind.REFUND, amount_cents, now)
        return
    entry = CreditEntry(
        user_id=payment.user_id,
        kind=CreditEntryKind.REFUND,
        amount_cents=amount_cents,
        payment_id=payment.id,
        created_at=now,
    )
    await post_credit_entry(session, entry)


def queue_operation(
    session: AsyncSession, payment: Payment, kind: OperationKind, amount_cents: int, now: datetime
) -> None:
    session.add(
        PaymentOperation(
            payment_id=payment.id, kind=kind, amount_cents=amount_cents, next_attempt_at=now
        )
    )
