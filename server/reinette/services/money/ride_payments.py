"""The payments of a ride. `Ride.payment_id` names the current one; earlier ones are released."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.payments import Payment, PaymentPurpose
from reinette.models.rides import Ride
from reinette.schemas.payments import Payer
from reinette.services.money.payments import lock_payment, start_payment
from reinette.services.money.receipts import issue_ride_receipt
from reinette.services.money.settlement import settle_payment

# A card hold expires after about five days. One day of margin covers the ride and capture retries.
MAX_HOLD_LEAD_TIME = timedelta(days=4)


async def create_ride_payment(
    context: AppContext,
    session: AsyncSession,
    ride: Ride,
    *,
    account: Profile,
    payer: Payer,
    amount_cents: int,
    idempotency_key: str,
) -> Payment:
    """Start a payment by `account` for `ride`, which is new or locked, and make it current."""
    now = context.clock.now()
    if previous_payment := await lock_ride_payment(session, ride):
        await settle_payment(session, previous_payment, 0, now)
    payment = Payment(
        user_id=account.id,
        idempotency_key=idempotency_key,
        purpose=PaymentPurpose.RIDE,
        ride_id=ride.id,
        beneficiary_id=ride.rider_id,
        amount_cents=amount_cents,
        should_capture=ride.scheduled_at - now > MAX_HOLD_LEAD_TIME,
        created_at=now,
    )
    ride.payment_id = str(payment.id)
    session.add(ride)
    await start_payment(context, session, payment, account, payer)
    return payment


async def lock_ride_payment(session: AsyncSession, ride: Ride) -> Payment | None:
    return await lock_payment(session, UUID(ride.payment_id)) if ride.payment_id else None


async def settle_ride(session: AsyncSession, ride: Ride, final_cents: int, now: datetime) -> None:
    """Charge `final_cents` for `ride`, which is locked and has just reached its final state."""
    if payment := await lock_ride_payment(session, ride):
        await settle_payment(session, payment, final_cents, now)
        if payment.net_cents > 0:
            await issue_ride_receipt(session, ride, payment, now)


async def list_ride_payments(session: AsyncSession, ride_id: UUID) -> list[Payment]:
    statement = select(Payment).where(Payment.ride_id == ride_id).order_by(col(Payment.created_at))
    return list(await session.exec(statement))
