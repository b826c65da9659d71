"""Vehicles and their trips."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import Field

from reinette.models.base import Table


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
    driver_id: UUID | None = Field(default=None, foreign_key="profile.id", unique=True)
    is_active: bool = True


class Trip(Table, table=True):
    """One vehicle run, from first pickup to last drop-off, for one ride or one shared group."""

    __tablename__ = "trip"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="times_ordered"),
        ExcludeConstraint(
            ("vehicle_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            where=text("closed_at IS NULL"),
            name="ex_trip_vehicle_overlap",
        ),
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
    assigned_at: datetime | None = None
    # Set when its last ride ends, which frees the vehicle.
    closed_at: datetime | None = None
