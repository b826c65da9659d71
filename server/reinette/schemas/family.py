"""Schemas for children and pairing."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from reinette.rules.ride_states import RideState
from reinette.schemas.base import Name, PhoneText, RequestModel, ResponseModel


class ChildCreate(RequestModel):
    name: Name
    birth_year: int
    phone: PhoneText | None = None
    allows_night_rides: bool = True
    allows_shared_rides: bool = False


class ChildUpdate(RequestModel):
    """An omitted field keeps its value. An empty `phone` removes the number."""

    name: Name | None = None
    birth_year: int | None = None
    phone: PhoneText | None = None
    allows_night_rides: bool | None = None
    allows_shared_rides: bool | None = None


class ChildRide(ResponseModel):
    id: UUID
    state: RideState
    pickup_label: str
    dropoff_label: str
    planned_pickup_at: datetime
    planned_dropoff_at: datetime
    ended_at: datetime | None
    driver_first_name: str | None = None


class ChildResponse(ResponseModel):
    id: UUID
    name: str
    birth_year: int
    phone: str | None
    credit_cents: int
    allows_night_rides: bool
    allows_shared_rides: bool
    paired_at: datetime | None = Field(default=None, description="Null without a paired device.")
    last_ride: ChildRide | None = Field(
        default=None, description="The earliest open ride, or else the ride that ended last."
    )


class PairingCodeResponse(ResponseModel):
    code: str
    expires_at: datetime


class PairRequest(RequestModel):
    code: str = Field(max_length=20)
