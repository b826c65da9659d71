"""Booking for a telephone caller, and cancellation or completion by an operator."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from reinette.routes.dependencies import Context, IdempotencyKey, Operator
from reinette.schemas.quotes import QuoteRequest, QuoteResponse
from reinette.schemas.rides import (
    BookingRequest,
    OperatorCancellationRequest,
    RideDetail,
    RidePaymentRequest,
)
from reinette.services.booking import booking, quotes, ride_checkout
from reinette.services.rides import ride_ending, ride_views

router = APIRouter(prefix="/operator", tags=["rides"])


@router.post("/quotes")
async def create_caller_quote(
    context: Context, operator: Operator, body: QuoteRequest
) -> QuoteResponse:
    return await quotes.create_quote(context, operator, body)


@router.post("/rides", status_code=HTTPStatus.CREATED)
async def book_caller_ride(
    context: Context, operator: Operator, idempotency_key: IdempotencyKey, body: BookingRequest
) -> RideDetail:
    """The caller `rider_id` pays, from their credit or saved card."""
    ride = await booking.book_ride(context, operator, body, idempotency_key)
    return await ride_views.build_ride_detail(context, operator, ride)


@router.post("/rides/{ride_id}/payment")
async def pay_caller_ride(
    context: Context,
    operator: Operator,
    idempotency_key: IdempotencyKey,
    ride_id: UUID,
    body: RidePaymentRequest,
) -> RideDetail:
    ride = await ride_checkout.pay_ride(context, operator, ride_id, body.payer, idempotency_key)
    return await ride_views.build_ride_detail(context, operator, ride)


@router.post("/rides/{ride_id}/cancel")
async def cancel_ride_as_operator(
    context: Context, operator: Operator, ride_id: UUID, body: OperatorCancellationRequest
) -> RideDetail:
    ride = await ride_ending.cancel_ride_as_operator(context, operator, ride_id, body.reason)
    return await ride_views.build_ride_detail(context, operator, ride)


@router.post("/rides/{ride_id}/complete")
async def complete_ride_as_operator(
    context: Context, operator: Operator, ride_id: UUID
) -> RideDetail:
    """Repeating the request changes nothing, so it takes no idempotency key."""
    ride = await ride_ending.complete_ride_as_operator(context, operator, ride_id)
    return await ride_views.build_ride_detail(context, operator, ride)
