"""A customer's credit: balance, history and top-ups."""

from uuid import UUID

from sqlmodel import col, select

from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.credit import CreditEntry
from reinette.models.payments import Payment, PaymentPurpose
from reinette.models.rides import Ride
from reinette.schemas.base import Page
from reinette.schemas.wallet import (
    CreditEntryQuery,
    CreditEntryResponse,
    TopUpRequest,
    TopUpResponse,
    WalletResponse,
)
from reinette.services.common.pagination import fetch_page
from reinette.services.common.rate_limits import enforce_rate_limit
from reinette.services.money.payments import start_payment
from reinette.services.money.purchases import (
    PURCHASE_LIMIT,
    check_same_purchase,
    complete_purchase,
    get_beneficiary,
    lock_purchase,
)


async def get_wallet(context: AppContext, user: Profile, child_id: UUID | None) -> WalletResponse:
    async with context.database.read() as session:
        return WalletResponse.model_validate(await get_beneficiary(session, user, child_id))


async def list_credit_entries(
    context: AppContext, user: Profile, query: CreditEntryQuery
) -> Page[CreditEntryResponse]:
    async with context.database.read() as session:
        owner = await get_beneficiary(session, user, query.child_id)
        rows, next_cursor = await fetch_page(
            session,
            select(CreditEntry, Ride.id, Ride.dropoff_label)
            .select_from(CreditEntry)
            .outerjoin(Payment)
            .outerjoin(Ride, col(Ride.id) == Payment.ride_id)
            .where(CreditEntry.user_id == owner.id),
            query,
            sort_columns=(col(CreditEntry.created_at), col(CreditEntry.id)),
            get_sort_key=lambda row: (row.CreditEntry.created_at, row.CreditEntry.id),
        )
    items = [
        CreditEntryResponse(**entry.model_dump(), ride_id=ride_id, dropoff_label=dropoff_label)
        for entry, ride_id, dropoff_label in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def top_up_credit(
    context: AppContext,
    user: Profile,
    child_id: UUID | None,
    request: TopUpRequest,
    idempotency_key: str,
) -> TopUpResponse:
    await enforce_rate_limit(context, PURCHASE_LIMIT, user.id)
    async with context.database.begin() as session:
        beneficiary = await get_beneficiary(session, user, child_id)
        payment = Payment(
            user_id=user.id,
            idempotency_key=idempotency_key,
            purpose=PaymentPurpose.TOPUP,
            beneficiary_id=beneficiary.id,
            amount_cents=request.amount_cents,
            created_at=context.clock.now(),
        )
        if earlier_payment := await lock_purchase(session, user, beneficiary, idempotency_key):
            check_same_purchase(earlier_payment, payment)
            payment = earlier_payment
        else:
            await start_payment(context, session, payment, user, request.payer)
    await complete_purchase(context, payment)
    async with context.database.read() as session:
        credit_cents = (await session.get_one(Profile, beneficiary.id)).credit_cents
    return TopUpResponse(
        payment_id=payment.id, amount_cents=payment.amount_cents, credit_cents=credit_cents
    )
