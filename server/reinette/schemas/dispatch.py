"""Schemas for the dispatch board and the assignment of trips."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from reinette.models.fleet import AutoAssignMode
from reinette.models.tariffs import ServiceCode
from reinette.rules.ride_states import RideState
from reinette.rules.scheduling import Conflict
from reinette.schemas.base import Instant, RequestModel, ResponseModel


class TripRide(ResponseModel):
    id: UUID
    reference: str
    state: RideState
    service: ServiceCode
    rider_name: str
    rider_phone: str | None
    is_child: bool
    pickup_label: str
    dropoff_label: str
    planned_pickup_at: datetime
    planned_dropoff_at: datetime
    passengers: int
    ski_count: int
    child_seat_count: int
    note: str
    accepted_at: datetime | None


class TripSummary(ResponseModel):
    id: UUID
    vehicle_id: UUID
    starts_at: datetime
    ends_at: datetime
    start_label: str
    end_label: str
    service: ServiceCode
    passengers: int
    ski_count: int
    is_assigned: bool
    is_declined: bool
    rides: list[TripRide] = Field(description="Its open rides, in pickup order.")


class VehicleOption(ResponseModel):
    vehicle_id: UUID
    vehicle_name: str
    conflict: Conflict | None = Field(description="Why it cannot serve the trip on time.")
    delay_min: int | None = Field(description="Null if it cannot serve the trip at all.")
    approach_m: int
    has_declined: bool


class TripToAssign(TripSummary):
    suggestion: VehicleOption | None


class TripDriver(ResponseModel):
    name: str
    phone: str | None


class TripDetail(TripSummary):
    driver: TripDriver | None = Field(description="Set once the trip is assigned.")
    route_line: list[tuple[float, float]] = Field(description="GeoJSON order: [lng, lat].")
    options: list[VehicleOption] = Field(description="Every vehicle in service, best first.")


class BoardPosition(ResponseModel):
    lat: float
    lng: float
    recorded_at: datetime


class BoardPeriod(ResponseModel):
    starts_at: datetime
    ends_at: datetime


class BoardVehicle(ResponseModel):
    id: UUID
    name: str
    driver_first_name: str | None
    position: BoardPosition | None = Field(description="Null after a long idle time.")
    trips: list[TripSummary] = Field(description="The open trips in the timeline's window.")
    off_duty_periods: list[BoardPeriod]


class WarningKind(StrEnum):
    NO_VEHICLE = "no_vehicle"
    SILENT_VEHICLE = "silent_vehicle"
    UNASSIGNED_NEAR_PICKUP = "unassigned_near_pickup"
    RUNNING_LATE = "running_late"
    NOT_ACCEPTED = "not_accepted"
    DRIVER_CONFLICT = "driver_conflict"


class DispatchWarning(ResponseModel):
    kind: WarningKind
    ride_id: UUID
    ride_reference: str
    pickup_at: datetime
    pickup_label: str
    trip_id: UUID | None = Field(default=None, description="Null for `driver_conflict`.")
    vehicle_name: str | None = None
    driver_name: str | None = None
    duration_min: int | None = Field(default=None, description="The delay, or the silence.")


class DispatchQuery(RequestModel):
    timeline_starts_at: Instant | None = Field(
        default=None, description="Default: the current half hour."
    )


class DispatchBoard(ResponseModel):
    now: datetime
    has_night_service: bool = Field(description="Whether the night service runs this evening.")
    to_assign_count: int
    in_progress_count: int
    completed_today_count: int
    unanswered_thread_count: int
    trips_to_assign: list[TripToAssign] = Field(description="The earliest ones.")
    timeline: BoardPeriod
    vehicles: list[BoardVehicle]
    warnings: list[DispatchWarning] = Field(description="Most urgent kind first.")


class AssignmentRequest(RequestModel):
    vehicle_id: UUID
    allows_delay: bool = Field(
        default=False, description="Postpone the pickup if the vehicle is only free later."
    )
    is_reassignment: bool = Field(
        default=False, description="Required to take the trip from its current driver."
    )


class DispatchSettingsBody(RequestModel):
    auto_assign: AutoAssignMode
