"""Schemas for what operators read about rides."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from reinette.models.accounts import Role
from reinette.models.rides import RideEventKind
from reinette.models.tariffs import ServiceCode
from reinette.rules.ride_states import RideState
from reinette.schemas.base import PageQuery, ResponseModel
from reinette.schemas.customers import Contact
from reinette.schemas.list_filters import DateRangeFilter, SearchFilter
from reinette.schemas.payments import PaymentSummary
from reinette.schemas.rides import RideDetail


class RideFilter(SearchFilter, DateRangeFilter):
    """`q` is a ride's reference, or part of its rider's name, phone number or e-mail."""

    state: RideState | None = None
    service: ServiceCode | None = None
    customer_id: UUID | None = Field(default=None, description="Includes their children's rides.")


class RideSearchQuery(RideFilter, PageQuery):
    pass


class RideRow(ResponseModel):
    id: UUID
    reference: str
    state: RideState
    service: ServiceCode
    scheduled_at: datetime
    pickup_label: str
    dropoff_label: str
    passengers: int
    shared: bool
    amount_cents: int = Field(description="The fee if cancelled or a no-show, else the price.")
    rider_name: str
    rider_phone: str | None
    vehicle_name: str | None


class RideEventResponse(ResponseModel):
    id: int
    kind: RideEventKind
    occurred_at: datetime
    reason: str | None
    actor_name: str | None = Field(description="Null when a job caused the event.")
    actor_role: Role | None


class OperatorRideDetail(RideDetail):
    trip_id: UUID | None
    rider: Contact
    parent: Contact | None
    driver: Contact | None
    vehicle_name: str | None
    events: list[RideEventResponse]
    payments: list[PaymentSummary]
    partner_rides: list[RideRow] = Field(description="The other rides of its shared group.")
