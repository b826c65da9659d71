"""A driver's trips and actions."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from reinette.models.driver_actions import DriverActionOutcome
from reinette.rules.driver_actions import DriverActionKind
from reinette.rules.ride_states import RideState
from reinette.rules.tracking import StopKind
from reinette.schemas.base import Instant, RequestModel, ResponseModel


class DriverActionRequest(RequestModel):
    id: str = Field(min_length=8, max_length=100, description="A repeated id applies once.")
    kind: DriverActionKind
    occurred_at: Instant | None = Field(default=None, description="Default: the server's time.")


class DriverActionResponse(ResponseModel):
    outcome: DriverActionOutcome


class DriverVehicle(ResponseModel):
    id: UUID
    name: str
    plate: str


class DriverRide(ResponseModel):
    id: UUID
    reference: str
    state: RideState
    rider_first_name: str
    phone: str | None = Field(description="The rider's, or the parent's if a child has none.")
    scheduled_at: datetime
    accepted_at: datetime | None
    arrived_at: datetime | None
    passengers: int
    ski_count: int
    bag_count: int
    child_seat_count: int
    note: str
    transport_number: str | None
    pickup_code: str | None


class DriverStop(ResponseModel):
    ride_id: UUID
    kind: StopKind
    label: str
    commune: str
    lat: float
    lng: float
    planned_at: datetime


class DriverTrip(ResponseModel):
    id: UUID
    vehicle_id: UUID
    rides: list[DriverRide]
    stops: list[DriverStop]
    route_line: list[tuple[float, float]] = Field(
        description="[lng, lat] pairs. Empty for all but the first few trips."
    )


class EndedDriverRide(ResponseModel):
    """Holds no phone number and no address, which the driver no longer needs."""

    id: UUID
    state: RideState
    rider_first_name: str
    pickup_commune: str
    dropoff_commune: str
    planned_pickup_at: datetime
    ended_at: datetime


class DriverTripsResponse(ResponseModel):
    vehicle: DriverVehicle | None
    trips: list[DriverTrip] = Field(description="In service order.")
    ended_rides: list[EndedDriverRide] = Field(description="Of the last 24 hours, newest first.")
