"""Schemas for booking, paying for, cancelling and reading rides."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from reinette.models.rides import RideEventKind, RidePaymentStatus
from reinette.models.tariffs import ServiceCode
from reinette.rules.ride_states import RideState
from reinette.schemas.base import Instant, PageQuery, Reason, RequestModel, ResponseModel
from reinette.schemas.payments import Payer
from reinette.schemas.quotes import MAX_ITEM_COUNT, PriceResponse, QuoteRequest
from reinette.schemas.ride_locations import RideLocation

MAX_CHILD_SEATS = 4
MAX_AMOUNT_CENTS = 10_000_000


class BookingRequest(QuoteRequest):
    service: ServiceCode
    expected_total_cents: int = Field(
        ge=0, le=MAX_AMOUNT_CENTS, description="The quote's `private_total_cents`."
    )
    expected_pickup_at: Instant | None = Field(
        default=None,
        description="The quote's `pickup_at`. A booking for now is refused if it is much later.",
    )
    payer: Payer
    accepts_fallback: bool = Field(
        default=False, description="Consent to the private price. Required if `shared`."
    )
    bag_count: int = Field(default=0, ge=0, le=MAX_ITEM_COUNT)
    child_seat_count: int = Field(default=0, ge=0, le=MAX_CHILD_SEATS)
    note: str = Field(default="", max_length=300)
    transport_number: str | None = Field(
        default=None, max_length=20, description="Flight or train number."
    )


class RidePaymentRequest(RequestModel):
    payer: Payer


class CancellationRequest(RequestModel):
    expected_fee_cents: int = Field(
        default=0, ge=0, le=MAX_AMOUNT_CENTS, description="The fee that the rider saw."
    )


class OperatorCancellationRequest(RequestModel):
    reason: Reason


class RidePeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class RideListQuery(PageQuery):
    period: RidePeriod | None = Field(
        default=None, description="`upcoming` is soonest first; otherwise latest first."
    )
    rider_id: UUID | None = Field(default=None, description="A parent's child. Default: the user.")
    idempotency_key: str | None = Field(
        default=None,
        max_length=100,
        description="Finds the ride that the user booked with this key, for any rider.",
    )


class SharingStatus(StrEnum):
    PRIVATE = "private"
    SEARCHING = "searching"
    GROUPED = "grouped"
    # Booked as shared, and private since the fallback.
    FALLBACK = "fallback"


class RideSummary(ResponseModel):
    id: UUID
    reference: str
    state: RideState
    service: ServiceCode
    rider_id: UUID
    pickup: RideLocation
    dropoff: RideLocation
    scheduled_at: datetime
    planned_pickup_at: datetime = Field(description="The time to show. A group can shift it.")
    planned_dropoff_at: datetime
    ended_at: datetime | None
    passengers: int
    ski_count: int
    bag_count: int
    child_seat_count: int
    shared: bool
    sharing_status: SharingStatus
    price_cents: int
    price_if_shared_cents: int | None = Field(description="Set while `searching`.")
    fee_cents: int = Field(description="Charged instead of the price if cancelled or a no-show.")
    payment_status: RidePaymentStatus
    payment_due_at: datetime | None = Field(description="Set while `requested`.")
    has_receipt: bool


class RideVehicle(ResponseModel):
    plate: str
    description: str
    seats: int


class TimelineEntry(ResponseModel):
    kind: RideEventKind
    occurred_at: datetime


class CancellationCause(StrEnum):
    RIDER = "rider"
    OPERATOR = "operator"
    UNPAID = "unpaid"


class RideDetail(RideSummary):
    rider_first_name: str
    distance_m: int
    duration_s: int
    note: str
    transport_number: str | None
    pickup_code: str | None = Field(description="Children only.")
    price: PriceResponse
    fallback_at: datetime | None = Field(description="Set while `searching`.")
    can_invite: bool
    driver_first_name: str | None
    vehicle: RideVehicle | None
    arrived_at: datetime | None
    cancellation_fee_cents: int | None = Field(description="Null if the rider cannot cancel.")
    cancellation_cause: CancellationCause | None
    cancellation_reason: str | None = Field(description="What the operator wrote.")
    timeline: list[TimelineEntry]
    route_line: list[tuple[float, float]] = Field(description="GeoJSON order: [lng, lat].")
