"""Issuing of receipts and credit notes. It locks the receipt counter, so call it last."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date, to_local_time
from reinette.language import Language
from reinette.models.accounts import Profile
from reinette.models.memberships import Membership, PlanCode
from reinette.models.payments import Payment, PaymentSource
from reinette.models.receipts import COMPANY_ID, Company, Receipt, ReceiptCounter
from reinette.models.rides import Ride
from reinette.rules import receipts as texts
from reinette.rules.receipts import calculate_included_vat
from reinette.rules.ride_states import RideState
from reinette.schemas.receipts import CompanyResponse, ReceiptContent, ReceiptLine


async def issue_ride_receipt(
    session: AsyncSession, ride: Ride, payment: Payment, now: datetime
) -> None:
    customer = await session.get_one(Profile, payment.user_id)
    description = [
        texts.RIDE_TITLE.render(customer.language, reference=ride.reference),
        # Communes only: a receipt outlives the deletion of the rider's addresses.
        f"{ride.pickup_commune} → {ride.dropoff_commune}",
        texts.RIDE_TIME.render(
            customer.language, time=to_local_time(ride.scheduled_at), passengers=ride.passengers
        ),
    ]
    lines = build_ride_lines(ride, payment.net_cents, customer.language)
    await issue_sale_receipt(session, payment, customer, description, lines, now)


def build_ride_lines(ride: Ride, total_cents: int, language: Language) -> list[ReceiptLine]:
    if ride.state is RideState.CANCELLED:
        amounts = [(texts.CANCELLATION_FEE, total_cents)]
    elif ride.state is RideState.NO_SHOW:
        amounts = [(texts.NO_SHOW_FEE, total_cents)]
    else:
        amounts = [
            (texts.FARE, total_cents + ride.member_discount_cents + ride.shared_discount_cents),
            (texts.MEMBER_DISCOUNT, -ride.member_discount_cents),
            (texts.SHARED_DISCOUNT, -ride.shared_discount_cents),
        ]
    return [
        ReceiptLine(label=label.render(language), amount_cents=amount_cents)
        for label, amount_cents in amounts
        if amount_cents
    ]


async def issue_membership_receipt(
    session: AsyncSession, membership: Membership, payment: Payment, now: datetime
) -> None:
    customer = await session.get_one(Profile, payment.user_id)
    title = texts.MONTH_PLAN if membership.plan is PlanCode.MONTH else texts.SEASON_PLAN
    label = title.render(customer.language)
    period = texts.PLAN_PERIOD.render(
        customer.language, starts=membership.starts, ends=membership.ends
    )
    lines = [ReceiptLine(label=label, amount_cents=payment.net_cents)]
    await issue_sale_receipt(session, payment, customer, [label, period], lines, now)


async def issue_sale_receipt(
    session: AsyncSession,
    payment: Payment,
    customer: Profile,
    description: list[str],
    lines: list[ReceiptLine],
    now: datetime,
) -> None:
    method = texts.CARD if payment.source is PaymentSource.CARD else texts.CREDIT
    content = ReceiptContent(
        language=customer.language,
        company=CompanyResponse.model_validate(await session.get_one(Company, COMPANY_ID)),
        customer_name=customer.name,
        description=description,
        lines=lines,
        payment_method=method.render(customer.language, last4=payment.card_last4),
    )
    await add_receipt(session, payment.id, content, now)


async def find_sale_receipt(session: AsyncSession, payment_id: UUID) -> Receipt | None:
    statement = select(Receipt).where(Receipt.payment_id == payment_id, Receipt.total_cents > 0)
    return (await session.exec(statement)).one_or_none()


async def issue_credit_note(
    session: AsyncSession, receipt: Receipt, amount_cents: int, now: datetime
) -> None:
    """Offset `amount_cents` of `receipt`, at the VAT rate of `receipt`."""
    content = ReceiptContent.model_validate(receipt.content)
    label = texts.REFUND.render(content.language, number=receipt.number)
    content.lines = [ReceiptLine(label=label, amount_cents=-amount_cents)]
    await add_receipt(session, receipt.payment_id, content, now)


async def add_receipt(
    session: AsyncSession, payment_id: UUID, content: ReceiptContent, now: datetime
) -> None:
    total_cents = sum(line.amount_cents for line in content.lines)
    session.add(
        Receipt(
            number=await allocate_receipt_number(session, to_local_date(now).year),
            payment_id=payment_id,
            total_cents=total_cents,
            vat_cents=calculate_included_vat(total_cents, content.company.vat_rate_bp),
            content=content.model_dump(mode="json"),
            issued_at=now,
        )
    )


async def allocate_receipt_number(session: AsyncSession, year: int) -> str:
    statement = (
        insert(ReceiptCounter)
        .values(year=year, last_number=1)
        .on_conflict_do_update(
            index_elements=["year"], set_={"last_number": ReceiptCounter.last_number + 1}
        )
        .returning(col(ReceiptCounter.last_number))
    )
    return f"{year}-{(await session.exec(statement)).scalar_one():06d}"
