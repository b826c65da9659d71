"""Schemas for quotes."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from reinette.models.tariffs import ServiceCode
from reinette.schemas.base import Instant, RequestModel, ResponseModel
from reinette.schemas.ride_locations import RideLocation, RideLocationRequest

MAX_PASSENGERS = 16
MAX_ITEM_COUNT = 16
MAX_TOKEN_LENGTH = 64


class QuoteRequest(RequestModel):
    pickup: RideLocationRequest
    dropoff: RideLocationRequest
    scheduled_at: Instant | None = Field(
        default=None, description="Null is the earliest feasible pickup."
    )
    passengers: int = Field(default=1, ge=1, le=MAX_PASSENGERS)
    ski_count: int = Field(default=0, ge=0, le=MAX_ITEM_COUNT)
    shared: bool = False
    rider_id: UUID | None = Field(
        default=None, description="A parent's child, or an operator's caller. Default: the user."
    )
    invitation_token: str | None = Field(
        default=None,
        max_length=MAX_TOKEN_LENGTH,
        description="The group of this invitation is preferred to other matches.",
    )


class PriceResponse(ResponseModel):
    base_cents: int
    member_discount_cents: int
    shared_discount_cents: int
    total_cents: int
    private_total_cents: int = Field(description="The total without the shared discount.")


class UnavailableReason(StrEnum):
    """The code with which `POST /rides` would refuse the option."""

    SERVICE_NOT_OPEN = "service_not_open"
    WRONG_SERVICE = "wrong_service"
    NIGHT_RIDES_NOT_ALLOWED = "night_rides_not_allowed"
    NO_VEHICLE_AVAILABLE = "no_vehicle_available"
    PARTY_TOO_LARGE = "party_too_large"


class SharingUnavailableReason(StrEnum):
    """The code with which `POST /rides` would refuse `shared`."""

    SHARED_RIDES_NOT_ALLOWED = "shared_rides_not_allowed"
    TOO_LATE_TO_SHARE = "too_late_to_share"


class QuoteOption(ResponseModel):
    service: ServiceCode
    available: bool
    unavailable_reason: UnavailableReason | None
    start_date: date | None = Field(description="Set while the service type has not started.")
    opens_at: datetime | None = Field(description="Set while the night service is closed.")
    pickup_at: datetime | None = Field(description="The planned pickup, if `available`.")
    price: PriceResponse = Field(
        description="Has the shared discount if the request is `shared` and sharing is available."
    )
    matching_ride_count: int = Field(description="Counted whether or not the request is `shared`.")
    sharing_unavailable_reason: SharingUnavailableReason | None
    fallback_at: datetime | None = Field(
        description="When a shared booking without a partner would become private."
    )


class QuoteResponse(ResponseModel):
    pickup: RideLocation
    dropoff: RideLocation
    distance_m: int
    duration_s: int
    member_discount_pct: int
    options: list[QuoteOption]
    alternative_times: list[datetime] = Field(
        description="Up to three feasible times, if no vehicle is free at the requested one."
    )
