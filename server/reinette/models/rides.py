"""Rides and their timelines."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from reinette.models.base import Table, create_deferred_foreign_key, create_enum_type
from reinette.models.tariffs import ServiceCode
from reinette.rules.ride_states import RideState


class RidePaymentStatus(StrEnum):
    # The gateway has not answered yet.
    PENDING = "pending"
    DECLINED = "declined"
    PAID = "paid"


class Ride(Table, table=True):
    """psycopg parses a statement of over 50 parameters on every call, so keep to 50 columns."""

    __tablename__ = "ride"
    __table_args__ = (
        create_deferred_foreign_key("trip_id", "trip.id"),
        UniqueConstraint("booked_by", "idempotency_key"),
        Index(None, "rider_id", "scheduled_at", "id"),
        Index(None, "scheduled_at", "id"),
        Index(None, "driver_id", "ended_at"),
        # The partial indexes keep sweeps and matching independent of the size of the history.
        Index(
            "ix_ride_open_by_rider",
            "rider_id",
            "scheduled_at",
            "id",
            postgresql_where=text("ended_at IS NULL"),
        ),
        Index(
            "ix_ride_open_shared",
            "scheduled_at",
            postgresql_where=text("shared AND ended_at IS NULL"),
        ),
        Index(None, "payment_due_at", postgresql_where=text("payment_due_at IS NOT NULL")),
        Index(
            None,
            "invitation_token",
            unique=True,
            postgresql_where=text("invitation_token IS NOT NULL"),
        ),
        CheckConstraint("passengers > 0", name="has_passengers"),
        CheckConstraint("price_cents >= 0 AND discount_cents >= 0", name="amounts_not_negative"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    reference: str = Field(unique=True)
    idempotency_key: str
    state: RideState = Field(sa_type=create_enum_type(RideState))
    service: ServiceCode = Field(sa_type=create_enum_type(ServiceCode))
    rider_id: UUID = Field(foreign_key="profile.id")
    booked_by: UUID = Field(foreign_key="profile.id")
    # The rider's parent, when the rider is a child.
    parent_id: UUID | None = Field(default=None, foreign_key="profile.id")
    created_at: datetime

    pickup_point_id: UUID | None = Field(default=None, foreign_key="meeting_point.id")
    pickup_address: str | None = None
    pickup_label: str
    pickup_commune: str
    pickup_lat: float
    pickup_lng: float
    dropoff_label: str
    dropoff_commune: str
    dropoff_lat: float
    dropoff_lng: float
    distance_m: int
    duration_s: int
    scheduled_at: datetime

    passengers: int
    ski_count: int = 0
    bag_count: int = 0
    child_seat_count: int = 0
    note: str = ""
    # Flight or train number.
    transport_number: str | None = None
    # Children only: the four digits that the driver says at pickup.
    pickup_code: str | None = None

    # Becomes false when the fallback applies.
    shared: bool = False
    # Set while the ride has the shared discount.
    shared_group_id: UUID | None = None
    # When the rider agreed to pay the private price if no group forms.
    fallback_accepted_at: datetime | None = None
    invitation_token: str | None = None

    # price_cents = base_cents - discount_cents, the sum of the member and shared discounts.
    base_cents: int
    member_discount_cents: int = 0
    shared_discount_cents: int = 0
    discount_cents: int = 0
    price_cents: int
    # Charged instead of price_cents when the ride is cancelled or a no-show.
    fee_cents: int = 0
    payment_id: str | None = None
    payment_status: RidePaymentStatus = Field(
        default=RidePaymentStatus.PAID, sa_type=create_enum_type(RidePaymentStatus)
    )
    # Set only while the ride is `requested`.
    payment_due_at: datetime | None = None

    # The reservation. The stop times are those of the trip's plan.
    trip_id: UUID | None = Field(default=None, index=True)
    planned_pickup_at: datetime
    planned_dropoff_at: datetime
    # Set from `assigned` on.
    vehicle_id: UUID | None = Field(default=None, foreign_key="vehicle.id")
    driver_id: UUID | None = Field(default=None, foreign_key="profile.id")
    accepted_at: datetime | None = None
    arrived_at: datetime | None = None
    # Set on `completed`, `cancelled` and `no_show`.
    ended_at: datetime | None = None


class RideEventKind(StrEnum):
    """Every `RideState`, followed by the events that leave the state unchanged."""

    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    ASSIGNED = "assigned"
    EN_ROUTE = "en_route"
    PICKED_UP = "picked_up"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"

    PAYMENT_FAILED = "payment_failed"
    ACCEPTED = "accepted"
    # The driver declined, or the operator took the ride away from the driver.
    UNASSIGNED = "unassigned"
    ARRIVED = "arrived"
    GROUP_FORMED = "group_formed"
    GROUP_DISSOLVED = "group_dissolved"
    FALLBACK_APPLIED = "fallback_applied"
    DRIVER_CONFLICT = "driver_conflict"


class RideEvent(Table, table=True):
    __tablename__ = "ride_event"
    __table_args__ = (create_deferred_foreign_key("ride_id", "ride.id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    ride_id: UUID = Field(index=True)
    kind: RideEventKind = Field(sa_type=create_enum_type(RideEventKind))
    # NULL when a job caused the event.
    actor_id: UUID | None = Field(default=None, foreign_key="profile.id")
    # The ride's driver at the time of the event.
    driver_id: UUID | None = Field(default=None, foreign_key="profile.id")
    reason: str | None = None
    occurred_at: datetime
