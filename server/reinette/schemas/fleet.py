"""Schemas for vehicles and drivers."""

from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from reinette.models.fleet import DEFAULT_BASE
from reinette.schemas.base import (
    Instant,
    Latitude,
    Longitude,
    Name,
    PhoneText,
    RequestModel,
    ResponseModel,
)
from reinette.schemas.dispatch import TripSummary
from reinette.schemas.staff import StaffResponse

MAX_SEATS = 60
MAX_SHIFT_COUNT = 28
MAX_TIME_OFF_COUNT = 100

MinuteOfDay = Annotated[int, Field(ge=0, lt=24 * 60)]


class Shift(RequestModel):
    """A shift that does not end after it starts ends on the next day."""

    weekday: int = Field(ge=0, le=6, description="0 is Monday.")
    start_minute: MinuteOfDay
    end_minute: MinuteOfDay


class TimeOffRequest(RequestModel):
    starts_at: Instant
    ends_at: Instant
    reason: str = Field(default="", max_length=120)

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.ends_at <= self.starts_at:
            raise ValueError("ends_at must be after starts_at")
        return self


class VehicleRequest(RequestModel):
    name: Name
    description: str = Field(default="", max_length=80)
    plate: Annotated[str, Field(min_length=1, max_length=20), AfterValidator(str.upper)]
    seats: int = Field(ge=1, le=MAX_SEATS)
    ski_capacity: int = Field(ge=0, le=MAX_SEATS)
    driver_id: UUID | None = None
    is_active: bool = True
    base_lat: Latitude = DEFAULT_BASE.lat
    base_lng: Longitude = DEFAULT_BASE.lng
    service_hours: list[Shift] | None = Field(
        default=None, max_length=MAX_SHIFT_COUNT, description="Null is always in service."
    )
    time_off: list[TimeOffRequest] = Field(default=[], max_length=MAX_TIME_OFF_COUNT)


class VehicleUpdate(VehicleRequest):
    accepted_trip_ids: list[UUID] = Field(
        default=[],
        max_length=5000,
        description="The trips of the `rides_affected` refusal that the operator has seen.",
    )


class TimeOffResponse(ResponseModel):
    starts_at: datetime
    ends_at: datetime
    reason: str


class VehicleResponse(ResponseModel):
    id: UUID
    name: str
    description: str
    plate: str
    seats: int
    ski_capacity: int
    driver_id: UUID | None
    driver_name: str | None
    is_active: bool
    base_lat: float
    base_lng: float
    service_hours: list[Shift] | None
    time_off: list[TimeOffResponse] = Field(description="Periods that have not ended.")


class AffectedTrip(TripSummary):
    replacement_vehicle_name: str | None = Field(description="Null if no other vehicle is free.")


class DriverUpdate(RequestModel):
    name: Name | None = None
    phone: PhoneText | None = None
    is_active: bool | None = None


class DriverResponse(StaffResponse):
    vehicle_name: str | None
