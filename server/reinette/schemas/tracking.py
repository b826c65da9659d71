"""Positions sent by drivers and shown to riders."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from reinette.schemas.base import Instant, Latitude, Longitude, RequestModel, ResponseModel

MAX_QUEUED_POSITIONS = 200


class PositionFields(RequestModel):
    lat: Latitude
    lng: Longitude
    heading: int = Field(default=0, ge=0, lt=360)


class QueuedPosition(PositionFields):
    recorded_at: Instant


class PositionRequest(PositionFields):
    recorded_at: Instant | None = Field(default=None, description="Default: the server's time.")
    trip_id: UUID | None = Field(
        default=None, description="The trip being served. Default: the driver's current trip."
    )
    queued_positions: list[QueuedPosition] = Field(
        default=[],
        max_length=MAX_QUEUED_POSITIONS,
        description="Earlier positions, recorded without coverage. They join the history only.",
    )


class PositionResponse(ResponseModel):
    is_tracking_needed: bool = Field(description="False once the trip has no open ride.")


class VehicleLocation(ResponseModel):
    lat: float
    lng: float
    heading: int
    recorded_at: datetime


class RidePositionResponse(ResponseModel):
    ride_id: UUID
    position: VehicleLocation | None = Field(
        default=None, description="Null while the vehicle is silent or serves another trip."
    )
    position_age_s: int | None = None
    eta_s: int | None = Field(
        default=None, description="Until the pickup, or until the drop-off once on board."
    )
    is_serving_other_trip: bool = False
