"""Meeting points and destinations, as operators edit them."""

from uuid import UUID

from pydantic import Field

from reinette.models.area import DestinationKind
from reinette.schemas.area import MapDestination, MapMeetingPoint, PointQuery
from reinette.schemas.base import Name


class MeetingPointInput(PointQuery):
    name: Name
    active: bool = True


class MeetingPointResponse(MapMeetingPoint):
    active: bool


class DestinationInput(PointQuery):
    kind: DestinationKind
    name: Name
    active: bool = True
    exit_point_id: UUID = Field(description="The meeting point at which the route leaves the area.")
    exit_distance_m: int = Field(ge=100, le=1_000_000)
    exit_duration_s: int = Field(ge=60, le=12 * 3600)


class DestinationResponse(MapDestination):
    active: bool
    exit_point_id: UUID
    exit_point_name: str
    exit_distance_m: int
    exit_duration_s: int
    is_on_known_roads: bool = Field(description="If true, routes ignore the exit values.")
