"""The three steps of a payment.

1. `start_payment` commits the intent with the caller's transaction. Credit is debited here.
2. `request_authorization` calls the gateway, outside any transaction.
3. `record_authorization` stores the outcome in a second transaction.

A card payment that stops after step 1 stays pending; `reconcile_payments` repeats steps 2 and 3.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.payments import CreditOnlyError, NoSavedCardError
from reinette.gateways.payments import AuthorizationRequest, Card
from reinette.models.accounts import Profile, Role
from reinette.models.credit import CreditEntry, CreditEntryKind, CreditTopUp
from reinette.models.payments import (
    Payment,
    PaymentPurpose,
    PaymentSource,
    PaymentState,
    SavedCard,
)
from reinette.schemas.payments import Payer, PayerMethod
from reinette.services.money.credit import post_credit_entry
from reinette.services.money.payment_gateway import GatewayResult, call_gateway, get_payment_gateway
from reinette.services.money.saved_cards import store_card
from reinette.services.money.settlement import settle_payment

# Above GATEWAY_TIMEOUT_S, so that the job rarely repeats a call that is still running.
RECONCILIATION_DELAY = timedelta(seconds=15)


async def start_payment(
    context: AppContext, session: AsyncSession, payment: Payment, account: Profile, payer: Payer
) -> None:
    """Insert `payment`: captured if it is paid with the credit of `account`, otherwise pending."""
    if payer.method is PayerMethod.CREDIT or payment.amount_cents == 0:
        await pay_with_credit(session, payment)
        return
    if account.role is Role.CHILD:
        raise CreditOnlyError
    get_payment_gateway(context)
    if payer.method is PayerMethod.SAVED_CARD:
        card = await session.get(SavedCard, account.id)
        if card is None:
            raise NoSavedCardError
        payment.card_token = card.provider_pm_id
        payment.card_brand, payment.card_last4 = card.brand, card.last4
    else:
        payment.card_token, payment.should_save_card = payer.card_token, payer.should_save_card
    payment.reconcile_at = payment.created_at + RECONCILIATION_DELAY
    session.add(payment)


async def pay_with_credit(session: AsyncSession, payment: Payment) -> None:
    payment.source = PaymentSource.CREDIT
    payment.state = PaymentState.CAPTURED
    payment.captured_cents = payment.amount_cents
    session.add(payment)
    entry = CreditEntry(
        user_id=payment.user_id,
        kind=CreditEntryKind(payment.purpose),
        amount_cents=-payment.amount_cents,
        payment_id=payment.id,
        created_at=payment.created_at,
    )
    await post_credit_entry(session, entry)


async def request_authorization(
    context: AppContext, payment: Payment
) -> GatewayResult[Card] | None:
    """Return the gateway's answer. Return None if it is unknown, or `payment` is not pending."""
    if payment.card_token is None:
        return None
    request = AuthorizationRequest(
        payment_id=payment.id,
        user_id=payment.user_id,
        card_token=payment.card_token,
        amount_cents=payment.amount_cents,
        should_capture=payment.should_capture,
        should_save_card=payment.should_save_card,
    )
    return await call_gateway(get_payment_gateway(context).authorize(request))


async def lock_payment(session: AsyncSession, payment_id: UUID) -> Payment | None:
    return await session.get(
        Payment, payment_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def record_authorization(
    session: AsyncSession, payment_id: UUID, result: GatewayResult[Card] | None, now: datetime
) -> Payment:
    """Lock and return the payment, after applying `result` if it is still pending."""
    payment = await lock_payment(session, payment_id)
    assert payment, f"payment {payment_id} does not exist"
    if result is None or payment.state is not PaymentState.PENDING:
        return payment
    payment.card_token = payment.reconcile_at = None
    if result.value is None:
        payment.state = PaymentState.DECLINED
        payment.awaits_membership = False
    else:
        await apply_approval(session, payment, result.value, now)
    return payment


async def apply_approval(
    session: AsyncSession, payment: Payment, card: Card, now: datetime
) -> None:
    payment.state = PaymentState.CAPTURED if payment.should_capture else PaymentState.AUTHORIZED
    payment.captured_cents = payment.amount_cents if payment.should_capture else 0
    payment.card_brand, payment.card_last4 = card.brand, card.last4
    if payment.is_abandoned:
        await settle_payment(session, payment, 0, now)
        return
    if payment.purpose is PaymentPurpose.TOPUP:
        await credit_topup(session, payment, now)
    if payment.should_save_card:
        await store_card(session, payment.user_id, card)


async def credit_topup(session: AsyncSession, payment: Payment, now: datetime) -> None:
    is_own_credit = payment.beneficiary_id == payment.user_id
    session.add(
        CreditTopUp(
            parent_id=payment.user_id,
            child_id=None if is_own_credit else payment.beneficiary_id,
            amount_cents=payment.amount_cents,
            payment_id=payment.id,
            created_at=now,
        )
    )
    entry = CreditEntry(
        user_id=payment.beneficiary_id,
        kind=CreditEntryKind.TOPUP,
        amount_cents=payment.amount_cents,
        payment_id=payment.id,
        created_at=now,
    )
    await post_credit_entry(session, entry)


async def run_card_payment(context: AppContext, payment: Payment) -> Payment:
    """Run steps 2 and 3, and return the updated payment."""
    result = await request_authorization(context, payment)
    if result is None:
        return payment
    async with context.database.begin() as session:
        return await record_authorization(session, payment.id, result, context.clock.now())


async def has_unfinished_payment(session: AsyncSession, user_id: UUID) -> bool:
    """Tell whether a job may still credit or refund `user_id`, which blocks account deletion."""
    is_unfinished = (col(Payment.state) == PaymentState.PENDING) | col(Payment.awaits_membership)
    statement = select(Payment.id).where(Payment.user_id == user_id, is_unfinished).limit(1)
    return (await session.exec(statement)).first() is not None
