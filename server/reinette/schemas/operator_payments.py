"""Payments as operators see them."""

from uuid import UUID

from pydantic import Field

from reinette.models.memberships import PlanCode
from reinette.models.payments import PaymentPurpose
from reinette.schemas.base import PageQuery, Reason, RequestModel, ResponseModel
from reinette.schemas.list_filters import DateRangeFilter, SearchFilter
from reinette.schemas.payments import PaymentSummary

MAX_REFUND_CENTS = 1_000_000


class PaymentFilter(SearchFilter, DateRangeFilter):
    """`q` is a ride reference, or part of a customer's name, e-mail or phone number."""

    purpose: PaymentPurpose | None = None
    # Only the payments with a gateway call that the provider refused.
    has_failed_operation: bool = False


class PaymentQuery(PaymentFilter, PageQuery):
    pass


class OperatorPayment(PaymentSummary):
    purpose: PaymentPurpose
    plan: PlanCode | None
    user_id: UUID
    customer_name: str
    ride_id: UUID | None
    ride_reference: str | None
    receipt_number: str | None
    refundable_cents: int
    has_failed_operation: bool


class PaymentOverview(ResponseModel):
    # Card payments made today, less their refunds.
    charged_today_cents: int
    # Card holds for rides that have not ended.
    held_cents: int
    # The credit of all customers.
    outstanding_credit_cents: int
    failed_operation_count: int


class RefundRequest(RequestModel):
    amount_cents: int = Field(ge=1, le=MAX_REFUND_CENTS)
    reason: Reason
