"""The map, search results and points."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from reinette.geo.locations import LocationKind
from reinette.geo.points import Point
from reinette.models.area import DestinationKind
from reinette.schemas.base import Latitude, Longitude, RequestModel, ResponseModel

SearchText = Annotated[str, Field(max_length=200)]


class PointQuery(RequestModel):
    lat: Latitude
    lng: Longitude

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


class SearchQuery(RequestModel):
    q: SearchText


class GeocodeRequest(RequestModel):
    address: SearchText


class LocationResponse(ResponseModel):
    kind: LocationKind
    id: UUID | None = Field(description="Set for a meeting point, an airport or a station.")
    name: str
    label: str = Field(description="The name and the commune.")
    commune: str | None = Field(description="Null for an airport or a station.")
    lat: float
    lng: float


class SearchResponse(ResponseModel):
    results: list[LocationResponse] = Field(description="Best first.")


class PointResponse(ResponseModel):
    is_inside: bool
    has_road_access: bool
    label: str | None
    commune: str | None


class MapLabel(ResponseModel):
    name: str
    lat: float
    lng: float


class MapMeetingPoint(MapLabel):
    id: UUID
    commune: str


class NearbyMeetingPoint(MapMeetingPoint):
    distance_m: int


class MapDestination(MapLabel):
    id: UUID
    kind: DestinationKind


class Geometry(ResponseModel):
    """A GeoJSON geometry."""

    type: Literal["Polygon", "MultiPolygon", "MultiLineString"]
    coordinates: list[Any]


class MapRoads(ResponseModel):
    major: Geometry
    minor: Geometry


class AreaResponse(ResponseModel):
    bounds: list[float] = Field(description="West, south, east and north.")
    outline: Geometry
    roads: MapRoads
    meeting_points: list[MapMeetingPoint]
    destinations: list[MapDestination]
    communes: list[MapLabel]
    credits: list[str]
