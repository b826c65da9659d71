"""Payment for a plan, the first step of a purchase. `create_membership` is the second."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.memberships import (
    PlanPriceChangedError,
    PlanUnavailableError,
    PurchaseInProgressError,
)
from reinette.models.accounts import Profile
from reinette.models.memberships import Plan
from reinette.models.payments import Payment, PaymentPurpose
from reinette.schemas.memberships import PlanPaymentRequest, PlanPaymentResponse
from reinette.services.common.rate_limits import enforce_rate_limit
from reinette.services.memberships.memberships import check_period_is_free, get_paid_period
from reinette.services.money.payments import start_payment
from reinette.services.money.purchases import (
    PURCHASE_LIMIT,
    check_same_purchase,
    complete_purchase,
    get_beneficiary,
    lock_purchase,
)


async def pay_for_plan(
    context: AppContext, user: Profile, request: PlanPaymentRequest, idempotency_key: str
) -> PlanPaymentResponse:
    await enforce_rate_limit(context, PURCHASE_LIMIT, user.id)
    async with context.database.begin() as session:
        holder = await get_beneficiary(session, user, request.child_id)
        plan = await session.get_one(Plan, request.plan)
        payment = Payment(
            user_id=user.id,
            idempotency_key=idempotency_key,
            purpose=PaymentPurpose.PLAN,
            beneficiary_id=holder.id,
            plan=plan.code,
            awaits_membership=True,
            amount_cents=request.expected_price_cents,
            created_at=context.clock.now(),
        )
        if earlier_payment := await lock_purchase(session, user, holder, idempotency_key):
            check_same_purchase(earlier_payment, payment)
            payment = earlier_payment
        else:
            await check_plan_purchase(session, holder, plan, payment)
            await start_payment(context, session, payment, user, request.payer)
    return describe_plan_payment(await complete_purchase(context, payment), plan)


async def check_plan_purchase(
    session: AsyncSession, holder: Profile, plan: Plan, payment: Payment
) -> None:
    if not plan.is_on_sale:
        raise PlanUnavailableError
    if payment.amount_cents != plan.price_cents:
        raise PlanPriceChangedError(price_cents=plan.price_cents)
    await check_period_is_free(session, holder.id, get_paid_period(payment, plan))
    if await find_unredeemed_payment(session, holder.id):
        raise PurchaseInProgressError


async def find_unredeemed_payment(session: AsyncSession, holder_id: UUID) -> Payment | None:
    statement = select(Payment).where(
        Payment.beneficiary_id == holder_id, col(Payment.awaits_membership)
    )
    return (await session.exec(statement)).one_or_none()


async def get_restorable_payment(
    context: AppContext, user: Profile, child_id: UUID | None
) -> PlanPaymentResponse | None:
    """Return the approved plan payment that has no membership yet, if there is one."""
    async with context.database.read() as session:
        holder = await get_beneficiary(session, user, child_id)
        payment = await find_unredeemed_payment(session, holder.id)
        if payment is None or not payment.is_approved:
            return None
        return describe_plan_payment(payment, await session.get_one(Plan, payment.plan))


def describe_plan_payment(payment: Payment, plan: Plan) -> PlanPaymentResponse:
    starts, ends = get_paid_period(payment, plan)
    return PlanPaymentResponse(payment_id=payment.id, plan=plan.code, starts=starts, ends=ends)
