"""The steps that top-ups and plan payments share."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.payments import (
    AccountClosedError,
    IdempotencyKeyReusedError,
    PaymentDeclinedError,
    PaymentPendingError,
)
from reinette.models.accounts import Profile
from reinette.models.payments import Payment, PaymentState
from reinette.services.common.rate_limits import RateLimit
from reinette.services.family.children import get_own_child
from reinette.services.money.credit import lock_profiles
from reinette.services.money.payments import run_card_payment

PURCHASE_LIMIT = RateLimit("purchase", max_requests=30, window=timedelta(hours=1))


async def get_beneficiary(session: AsyncSession, user: Profile, child_id: UUID | None) -> Profile:
    """Return the child `child_id` of `user`, or `user` if `child_id` is None."""
    return await get_own_child(session, user, child_id) if child_id else user


async def lock_purchase(
    session: AsyncSession, user: Profile, beneficiary: Profile, idempotency_key: str
) -> Payment | None:
    """Serialise the purchases of both profiles. Return the earlier payment of a repeated key."""
    profiles = await lock_profiles(session, user.id, beneficiary.id)
    # A deletion may have committed since the request was authenticated.
    if any(profile.deleted_at for profile in profiles.values()):
        raise AccountClosedError
    statement = select(Payment).where(
        Payment.user_id == user.id,
        Payment.idempotency_key == idempotency_key,
        col(Payment.ride_id).is_(None),
    )
    return (await session.exec(statement)).one_or_none()


def check_same_purchase(earlier_payment: Payment, payment: Payment) -> None:
    fields = {"purpose", "beneficiary_id", "plan", "amount_cents"}
    if earlier_payment.model_dump(include=fields) != payment.model_dump(include=fields):
        raise IdempotencyKeyReusedError


async def complete_purchase(context: AppContext, payment: Payment) -> Payment:
    """Charge the card of a pending `payment`. Raise unless the payment is approved."""
    payment = await run_card_payment(context, payment)
    if payment.state is PaymentState.PENDING:
        raise PaymentPendingError
    if payment.state is PaymentState.DECLINED:
        raise PaymentDeclinedError
    return payment
