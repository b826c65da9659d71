"""Vehicles, their availability and their trips."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, ExcludeConstraint
from sqlmodel import Field

from reinette.geo.points import Point
from reinette.models.base import Table, create_enum_type

# Briançon station.
DEFAULT_BASE = Point(44.8892, 6.6330)
DISPATCH_SETTINGS_ID = 1


class Vehicle(Table, table=True):
    __tablename__ = "vehicle"
    __table_args__ = (CheckConstraint("seats > 0 AND ski_capacity >= 0", name="capacity_valid"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # What operators call it, such as "Van 2".
    name: str
    # What riders look for, such as "Grey van".
    description: str = ""
    plate: str = Field(unique=True)
    seats: int
    ski_capacity: int
    # A vehicle without a driver takes no bookings.
    driver_id: UUID | None = Field(default=None, foreign_key="profile.id", unique=True)
    is_active: bool = True
    # Where the vehicle is parked while off duty.
    base_lat: float = DEFAULT_BASE.lat
    base_lng: float = DEFAULT_BASE.lng
    # `WeeklyShift` values as [weekday, start_minute, end_minute]. NULL means always in service.
    service_hours: list[list[int]] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    # Where and when its latest ride ended.
    last_stop_lat: float | None = None
    last_stop_lng: float | None = None
    last_stop_at: datetime | None = None


class VehicleTimeOff(Table, table=True):
    __tablename__ = "vehicle_time_off"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="times_ordered"),
        Index(None, "vehicle_id", "ends_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    vehicle_id: UUID = Field(foreign_key="vehicle.id")
    starts_at: datetime
    ends_at: datetime
    reason: str = ""


class Trip(Table, table=True):
    """One vehicle run, from first pickup to last drop-off, for one ride or one shared group."""

    __tablename__ = "trip"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="times_ordered"),
        # Deferred, so that one transaction can exchange the trips of two vehicles.
        ExcludeConstraint(
            ("vehicle_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            where=text("closed_at IS NULL"),
            name="ex_trip_vehicle_overlap",
            deferrable=True,
            initially="DEFERRED",
        ),
        Index(None, "vehicle_id", "starts_at", postgresql_where=text("closed_at IS NULL")),
        Index(None, "starts_at", postgresql_where=text("closed_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Reserved at booking. Riders and drivers see it only once `assigned_at` is set.
    vehicle_id: UUID = Field(foreign_key="vehicle.id")
    starts_at: datetime
    ends_at: datetime
    start_lat: float
    start_lng: float
    end_lat: float
    end_lng: float
    # Totals of its open rides.
    passengers: int = 1
    ski_count: int = 0
    assigned_at: datetime | None = None
    # Vehicles whose drivers declined it. Only an operator gives it to one of them again.
    declined_vehicle_ids: list[UUID] = Field(
        default_factory=list, sa_type=ARRAY(Uuid), sa_column_kwargs={"server_default": "{}"}
    )
    # An edit made its vehicle unable to serve it, and no other vehicle was free.
    is_stranded: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    # Set when its last ride ends, which frees the vehicle.
    closed_at: datetime | None = None


class AutoAssignMode(StrEnum):
    OFF = "off"
    NIGHT = "night"
    ALWAYS = "always"


class DispatchSettings(Table, table=True):
    """A single row."""

    __tablename__ = "dispatch_settings"
    __table_args__ = (CheckConstraint(f"id = {DISPATCH_SETTINGS_ID}", name="single_row"),)

    id: int = Field(default=DISPATCH_SETTINGS_ID, primary_key=True)
    auto_assign: AutoAssignMode = Field(
        default=AutoAssignMode.OFF, sa_type=create_enum_type(AutoAssignMode)
    )
