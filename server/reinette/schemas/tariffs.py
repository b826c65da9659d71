"""Schemas for service types and the service calendar."""

from datetime import date
from typing import Annotated, Self

from pydantic import Field, model_validator

from reinette.models.tariffs import CalendarPeriod, ServiceCode
from reinette.schemas.base import RequestModel, ResponseModel

MAX_BASE_PRICE_CENTS = 100_000
MAX_PER_KM_CENTS = 5_000
MAX_PERIOD_DAYS = 366

CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]


class ServiceTypeUpdate(RequestModel):
    # At least 1, because a ride is confirmed by a payment and a payment has an amount.
    base_price_cents: int = Field(ge=1, le=MAX_BASE_PRICE_CENTS)
    per_km_cents: int = Field(ge=0, le=MAX_PER_KM_CENTS)
    start_date: CalendarDate | None


class ExamplePrice(ResponseModel):
    distance_m: int
    standard_cents: int
    shared_cents: int
    member_cents: int = Field(description="With the highest member discount.")
    member_shared_cents: int


class ServiceTypeResponse(ResponseModel):
    code: ServiceCode
    base_price_cents: int
    per_km_cents: int
    start_date: date | None
    has_started: bool
    example: ExamplePrice


class CalendarEntryRequest(RequestModel):
    period: CalendarPeriod
    from_date: CalendarDate
    to_date: CalendarDate

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if not 0 <= (self.to_date - self.from_date).days < MAX_PERIOD_DAYS:
            raise ValueError(f"to_date must be 0 to {MAX_PERIOD_DAYS - 1} days after from_date")
        return self


class CalendarEntryResponse(ResponseModel):
    id: int
    period: CalendarPeriod
    from_date: date
    to_date: date


class CalendarResponse(ResponseModel):
    today: date
    entries: list[CalendarEntryResponse] = Field(description="Those that end today or later.")
    night_dates: list[date] = Field(description="The evenings with night service, for a year.")
    last_date: date | None
    is_running_out: bool = Field(description="Whether riders can book beyond `last_date`.")


class CalendarFillResponse(ResponseModel):
    added_count: int
