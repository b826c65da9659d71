"""Quotes, and a customer's rides."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reinette.routes.dependencies import Context, Customer, IdempotencyKey
from reinette.schemas.base import Page
from reinette.schemas.quotes import QuoteRequest, QuoteResponse
from reinette.schemas.rides import (
    BookingRequest,
    CancellationRequest,
    RideDetail,
    RideListQuery,
    RidePaymentRequest,
    RideSummary,
)
from reinette.services.booking import booking, quotes, ride_checkout
from reinette.services.rides import ride_ending, ride_views

router = APIRouter(tags=["rides"])


@router.post("/quotes")
async def create_quote(context: Context, user: Customer, body: QuoteRequest) -> QuoteResponse:
    return await quotes.create_quote(context, user, body)


@router.post("/rides", status_code=HTTPStatus.CREATED)
async def book_ride(
    context: Context, user: Customer, idempotency_key: IdempotencyKey, body: BookingRequest
) -> RideDetail:
    """The ride stays `requested` if the card is declined or the gateway does not answer."""
    ride = await booking.book_ride(context, user, body, idempotency_key)
    return await ride_views.build_ride_detail(context, user, ride)


@router.get("/rides")
async def list_rides(
    context: Context, user: Customer, query: Annotated[RideListQuery, Query()]
) -> Page[RideSummary]:
    return await ride_views.list_rides(context, user, query)


@router.get("/rides/{ride_id}")
async def get_ride(context: Context, user: Customer, ride_id: UUID) -> RideDetail:
    return await ride_views.get_ride_detail(context, user, ride_id)


@router.post("/rides/{ride_id}/payment")
async def pay_ride(
    context: Context,
    user: Customer,
    idempotency_key: IdempotencyKey,
    ride_id: UUID,
    body: RidePaymentRequest,
) -> RideDetail:
    ride = await ride_checkout.pay_ride(context, user, ride_id, body.payer, idempotency_key)
    return await ride_views.build_ride_detail(context, user, ride)


@router.post("/rides/{ride_id}/cancel")
async def cancel_ride(
    context: Context, user: Customer, ride_id: UUID, body: CancellationRequest | None = None
) -> RideDetail:
    """Repeating the request changes nothing, so it takes no idempotency key."""
    expected_fee_cents = body.expected_fee_cents if body else 0
    ride = await ride_ending.cancel_ride(context, user, ride_id, expected_fee_cents)
    return await ride_views.build_ride_detail(context, user, ride)
