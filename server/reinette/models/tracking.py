"""Vehicle positions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from reinette.models.base import Table


class PositionColumns(Table):
    lat: float
    lng: float
    # Degrees clockwise from north.
    heading: int


class VehiclePosition(PositionColumns, table=True):
    """The history of positions. The primary key makes a repeated upload harmless."""

    __tablename__ = "vehicle_position"
    # Rows arrive roughly in time order, so a BRIN index serves the retention job at little cost.
    __table_args__ = (Index(None, "recorded_at", postgresql_using="brin"),)

    vehicle_id: UUID = Field(foreign_key="vehicle.id", primary_key=True)
    recorded_at: datetime = Field(primary_key=True)


class LatestVehiclePosition(PositionColumns, table=True):
    """The position of each vehicle with the greatest `recorded_at`."""

    __tablename__ = "latest_vehicle_position"

    vehicle_id: UUID = Field(foreign_key="vehicle.id", primary_key=True)
    recorded_at: datetime
    # The trip that the vehicle was serving. Only its riders may see the coordinates.
    trip_id: UUID | None = None
