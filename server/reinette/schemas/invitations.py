"""Schemas for invitations to a shared ride. They hold no name, phone number or address."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from reinette.models.tariffs import ServiceCode
from reinette.schemas.base import ResponseModel
from reinette.schemas.ride_locations import RideLocation


class InvitationStatus(StrEnum):
    OPEN = "open"
    FULL = "full"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class InvitationLinkResponse(ResponseModel):
    url: str
    message: str = Field(description="The text to share: communes, time and `url`.")


class InvitationResponse(ResponseModel):
    status: InvitationStatus
    service: ServiceCode
    pickup_commune: str
    dropoff_commune: str
    scheduled_at: datetime
    free_seat_count: int
    suggested_pickup: RideLocation | None = Field(
        description="A meeting point, airport or station close enough to match, if one exists."
    )
    suggested_dropoff: RideLocation | None
    own_ride_id: UUID | None = Field(description="The user's ride, if already in this group.")
