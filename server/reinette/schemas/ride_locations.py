"""Schemas for the two ends of a ride, and for recent and saved locations."""

from uuid import UUID

from pydantic import Field

from reinette.schemas.base import Latitude, Longitude, RequestModel, ResponseModel


class RideLocationRequest(RequestModel):
    lat: Latitude
    lng: Longitude
    label: str | None = Field(
        default=None,
        max_length=200,
        description="The address that the rider chose. Default: the nearest known location.",
    )
    meeting_point_id: UUID | None = Field(
        default=None, description="An active meeting point overrides `lat`, `lng` and `label`."
    )


class RideLocation(ResponseModel):
    """Also valid as a `RideLocationRequest`, to book a ride again."""

    label: str
    commune: str = Field(description="For an airport or a station outside the area, its name.")
    lat: float
    lng: float
    meeting_point_id: UUID | None


class SavedLocationRequest(RideLocationRequest):
    name: str = Field(
        min_length=1, max_length=40, description="Replaces a saved location of the same name."
    )


class SavedLocationResponse(RideLocation):
    id: UUID
    name: str


class UserLocationsResponse(ResponseModel):
    saved: list[SavedLocationResponse]
    recent: list[RideLocation]
