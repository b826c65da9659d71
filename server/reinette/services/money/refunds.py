"""Operators' corrections to a payment: refunds, and retries of refused gateway calls."""

from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.errors.payments import IdempotencyKeyReusedError, NotRefundableError
from reinette.models.accounts import Profile
from reinette.models.credit import CreditEntry, CreditEntryKind
from reinette.models.payments import Payment, PaymentOperation, PaymentPurpose, Refund
from reinette.models.receipts import Receipt
from reinette.schemas.operator_payments import RefundRequest
from reinette.services.common.audit import record_audit_entry
from reinette.services.memberships.memberships import revoke_membership
from reinette.services.money.credit import post_credit_entry
from reinette.services.money.payments import lock_payment
from reinette.services.money.receipts import find_sale_receipt, issue_credit_note
from reinette.services.money.settlement import refund_to_source


def get_refundable_cents(payment: Payment, has_receipt: bool) -> int:
    """A ride or plan is refundable once its receipt exists. An open ride is cancelled instead."""
    return payment.net_cents if has_receipt or payment.purpose is PaymentPurpose.TOPUP else 0


async def refund_payment(
    context: AppContext,
    operator: Profile,
    payment_id: UUID,
    request: RefundRequest,
    idempotency_key: str,
) -> None:
    async with context.database.begin() as session:
        payment = await lock_payment(session, payment_id)
        if payment is None:
            raise NotFoundError
        statement = select(Refund).where(
            Refund.payment_id == payment_id, Refund.idempotency_key == idempotency_key
        )
        if earlier_refund := (await session.exec(statement)).one_or_none():
            if earlier_refund.amount_cents != request.amount_cents:
                raise IdempotencyKeyReusedError
            return
        receipt = await find_sale_receipt(session, payment_id)
        refundable_cents = get_refundable_cents(payment, has_receipt=receipt is not None)
        if request.amount_cents > refundable_cents:
            raise NotRefundableError(refundable_cents=refundable_cents)
        refund = Refund(
            **request.model_dump(),
            payment_id=payment_id,
            idempotency_key=idempotency_key,
            operator_id=operator.id,
            created_at=context.clock.now(),
        )
        await apply_refund(session, payment, receipt, refund)
        customer = await session.get_one(Profile, payment.user_id)
        record_audit_entry(
            session,
            operator,
            "payment.refunded",
            customer,
            refund.created_at,
            **request.model_dump(),
        )


async def apply_refund(
    session: AsyncSession, payment: Payment, receipt: Receipt | None, refund: Refund
) -> None:
    now = refund.created_at
    session.add(refund)
    if payment.purpose is PaymentPurpose.TOPUP:
        beneficiary = await session.get_one(Profile, payment.beneficiary_id)
        entry = CreditEntry(
            # The credit of a removed child has moved to the parent, who paid the top-up.
            user_id=payment.user_id if beneficiary.deleted_at else beneficiary.id,
            kind=CreditEntryKind.TOPUP_REFUND,
            amount_cents=-refund.amount_cents,
            payment_id=payment.id,
            created_at=now,
        )
        await post_credit_entry(session, entry)
    await refund_to_source(session, payment, refund.amount_cents, now)
    if payment.purpose is PaymentPurpose.PLAN and payment.net_cents == 0:
        await revoke_membership(session, payment, now)
    if receipt:
        await issue_credit_note(session, receipt, refund.amount_cents, now)


async def retry_failed_operations(context: AppContext, operator: Profile, payment_id: UUID) -> None:
    now = context.clock.now()
    statement = (
        update(PaymentOperation)
        .where(col(PaymentOperation.payment_id) == payment_id)
        .where(col(PaymentOperation.next_attempt_at).is_(None))
        .values(next_attempt_at=now)
    )
    async with context.database.begin() as session:
        if (await session.exec(statement)).rowcount == 0:
            raise NotFoundError
        payment = await session.get_one(Payment, payment_id)
        customer = await session.get_one(Profile, payment.user_id)
        record_audit_entry(session, operator, "payment.retried", customer, now)
