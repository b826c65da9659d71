from datetime import timedelta
from uuid import uuid4

from reinette.clock import to_local_date
from reinette.models.accounts import Profile
from reinette.models.credit import CreditEntry, CreditEntryKind
from reinette.models.memberships import Membership, PlanCode
from reinette.models.payments import Payment, PaymentPurpose
from reinette.services.money import saved_cards
from reinette.services.money.credit import post_credit_entry
from reinette.services.money.payment_reconciliation import (
    reconcile_payments,
    send_payment_operations,
)
from reinette.services.money.payments import pay_with_credit

VISA_TOKEN = "fake_visa_4242_1230"
DECLINED_TOKEN = "fake_visa_0002_1230"

CREDIT_PAYER = {"method": "credit"}
SAVED_CARD_PAYER = {"method": "saved_card"}
NEW_CARD_PAYER = {"method": "new_card", "card_token": VISA_TOKEN}
DECLINED_CARD_PAYER = {"method": "new_card", "card_token": DECLINED_TOKEN}


async def add_credit(context, user, amount_cents):
    entry = CreditEntry(
        user_id=user.id,
        kind=CreditEntryKind.ADJUSTMENT,
        amount_cents=amount_cents,
        created_at=context.clock.now(),
    )
    async with context.database.begin() as session:
        await post_credit_entry(session, entry)


async def get_credit_cents(context, user):
    async with context.database.read() as session:
        return (await session.get_one(Profile, user.id)).credit_cents


async def save_card(context, user, card_token=VISA_TOKEN):
    await saved_cards.save_card(context, user.id, card_token)


async def create_membership(context, user, **fields):
    """Give `user` a 30-day plan at 30%, without changing their credit or charging a card."""
    now = context.clock.now()
    payment = Payment(
        user_id=user.id,
        beneficiary_id=user.id,
        idempotency_key=str(uuid4()),
        purpose=PaymentPurpose.PLAN,
        plan=PlanCode.MONTH,
        amount_cents=0,
        created_at=now,
    )
    defaults = {
        "plan": PlanCode.MONTH,
        "starts": to_local_date(now),
        "ends": to_local_date(now) + timedelta(days=30),
        "discount_pct": 30,
        "gift_status": None,
        "created_at": now,
    }
    membership = Membership(user_id=user.id, payment_id=payment.id, **(defaults | fields))
    async with context.database.begin() as session:
        await pay_with_credit(session, payment)
        session.add(membership)
    return membership


async def run_payment_jobs(context):
    await reconcile_payments(context)
    await send_payment_operations(context)


async def get_card_totals(context):
    """Send the queued gateway calls, then return (held_cents, charged_cents) at the gateway."""
    await send_payment_operations(context)
    charges = await context.gateways.payments.list_charges()
    held_cents = sum(charge.amount_cents for charge in charges if charge.state == "authorized")
    charged_cents = sum(charge.captured_cents - charge.refunded_cents for charge in charges)
    return held_cents, charged_cents
