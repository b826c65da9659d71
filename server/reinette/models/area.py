"""The served area and its named locations."""

from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from reinette.models.base import Table, create_enum_type


class Commune(Table, table=True):
    __tablename__ = "commune"

    id: int = Field(primary_key=True)
    name: str
    insee_code: str
    # GeoJSON geometry. NULL for Le Laus, which the polygon of Cervières covers.
    boundary: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))


class MeetingPoint(Table, table=True):
    __tablename__ = "meeting_point"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    lat: float
    lng: float
    commune_id: int = Field(foreign_key="commune.id")
    active: bool = True


class DestinationKind(StrEnum):
    AIRPORT = "airport"
    STATION = "station"


class Destination(Table, table=True):
    __tablename__ = "destination"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: DestinationKind = Field(sa_type=create_enum_type(DestinationKind))
    name: str
    lat: float
    lng: float
