"""Schemas for the operators' dashboard."""

from datetime import date
from enum import StrEnum

from pydantic import Field

from reinette.models.tariffs import ServiceCode
from reinette.rules.ride_states import RideState
from reinette.schemas.base import ResponseModel


class SetupWarning(StrEnum):
    NO_VEHICLE = "no_vehicle"
    COMPANY_INCOMPLETE = "company_incomplete"
    CALENDAR_RUNNING_OUT = "calendar_running_out"


class DayFigures(ResponseModel):
    local_date: date
    ride_count: int = Field(description="Paid rides of that day, except the cancelled ones.")
    passenger_count: int
    revenue_cents: int = Field(description="The day's receipts less its credit notes, with VAT.")


class DashboardResponse(ResponseModel):
    days: list[DayFigures] = Field(description="Oldest first. The last one is today.")
    today_counts_by_state: dict[RideState, int]
    today_counts_by_service: dict[ServiceCode, int]
    today_counts_by_hour: list[int] = Field(description="Indexed by local hour, 0 to 23.")
    in_progress_count: int = Field(description="Rides `en_route` or `picked_up`, of any day.")
    warnings: list[SetupWarning]
