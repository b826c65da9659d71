"""The operators' list of payments and its totals."""

from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from reinette.clock import to_local_date, to_utc_instant
from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.payments import Payment, PaymentOperation, PaymentSource, PaymentState
from reinette.models.receipts import Receipt
from reinette.models.rides import Ride
from reinette.schemas.base import Page
from reinette.schemas.operator_payments import (
    OperatorPayment,
    PaymentFilter,
    PaymentOverview,
    PaymentQuery,
)
from reinette.services.common.list_filters import build_date_condition, build_profile_condition
from reinette.services.common.pagination import SortKey, fetch_page
from reinette.services.money.refunds import get_refundable_cents
from reinette.services.rides.ride_search import find_ride_id_by_reference

SORT_COLUMNS = (col(Payment.created_at), col(Payment.id))

HAS_FAILED_OPERATION = col(Payment.id).in_(
    select(PaymentOperation.payment_id).where(col(PaymentOperation.next_attempt_at).is_(None))
)
# Scalar subqueries rather than joins, so that PostgreSQL runs them for the rows of a page only.
CUSTOMER_NAME = select(Profile.name).where(Profile.id == Payment.user_id).label("customer_name")
RIDE_REFERENCE = select(Ride.reference).where(Ride.id == Payment.ride_id).label("ride_reference")
RECEIPT_NUMBER = (
    select(Receipt.number)
    .where(Receipt.payment_id == Payment.id, Receipt.total_cents > 0)
    .label("receipt_number")
)


def get_sort_key(row: Any) -> SortKey:
    return row.Payment.created_at, row.Payment.id


async def build_payment_statement(
    session: AsyncSession, filters: PaymentFilter, extra_column: ColumnElement[Any]
) -> Select[*tuple[Any, ...]]:
    statement: Select[*tuple[Any, ...]] = Select(
        Payment, CUSTOMER_NAME, RIDE_REFERENCE, RECEIPT_NUMBER, extra_column
    )
    if filters.q:
        statement = statement.where(await build_search_condition(session, filters.q))
    if filters.purpose:
        statement = statement.where(Payment.purpose == filters.purpose)
    if filters.has_failed_operation:
        statement = statement.where(HAS_FAILED_OPERATION)
    return statement.where(build_date_condition(col(Payment.created_at), filters))


async def build_search_condition(session: AsyncSession, text: str) -> ColumnElement[bool]:
    if ride_id := await find_ride_id_by_reference(session, text):
        return col(Payment.ride_id) == ride_id
    return col(Payment.user_id).in_(select(Profile.id).where(build_profile_condition(text)))


async def list_payments(context: AppContext, query: PaymentQuery) -> Page[OperatorPayment]:
    async with context.database.read() as session:
        statement = await build_payment_statement(session, query, HAS_FAILED_OPERATION)
        rows, next_cursor = await fetch_page(
            session,
            statement,
            query,
            sort_columns=SORT_COLUMNS,
            get_sort_key=get_sort_key,
        )
    items = [
        OperatorPayment(
            **payment.model_dump(),
            customer_name=customer_name,
            ride_reference=ride_reference,
            receipt_number=receipt_number,
            refundable_cents=get_refundable_cents(payment, has_receipt=receipt_number is not None),
            has_failed_operation=has_failed_operation,
        )
        for payment, customer_name, ride_reference, receipt_number, has_failed_operation in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_payment_overview(context: AppContext) -> PaymentOverview:
    today_start = to_utc_instant(to_local_date(context.clock.now()))
    totals = {
        "charged_today_cents": select(
            func.sum(Payment.captured_cents - Payment.refunded_cents)
        ).where(Payment.created_at >= today_start, Payment.source == PaymentSource.CARD),
        "held_cents": select(func.sum(Payment.amount_cents)).where(
            Payment.state == PaymentState.AUTHORIZED
        ),
        "outstanding_credit_cents": select(func.sum(Profile.credit_cents)),
        "failed_operation_count": select(func.count()).where(
            col(PaymentOperation.next_attempt_at).is_(None)
        ),
    }
    async with context.database.read() as session:
        return PaymentOverview(
            **{name: (await session.exec(total)).one() or 0 for name, total in totals.items()}
        )
