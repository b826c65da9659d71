"""The served area, its named locations and roads, and the imports that load them."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from reinette.models.base import Table, create_enum_type


class Commune(Table, table=True):
    __tablename__ = "commune"

    id: int = Field(primary_key=True)
    name: str
    insee_code: str
    postcode: str
    # Position of the label on the map.
    lat: float
    lng: float
    # GeoJSON geometry. NULL for Le Laus, which the polygon of Cervières covers.
    boundary: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))


class MeetingPoint(Table, table=True):
    """Never deleted, because rides refer to it and an import would add it again."""

    __tablename__ = "meeting_point"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    lat: float
    lng: float
    commune_id: int = Field(foreign_key="commune.id")
    active: bool = True
    # True while the next import may update the row: an import created it and no operator edited it.
    follows_imports: bool = False
    # The values before the first edit, by which an import still recognizes the row.
    original_name: str | None = None
    original_lat: float | None = None
    original_lng: float | None = None


class DestinationKind(StrEnum):
    AIRPORT = "airport"
    STATION = "station"


class Destination(Table, table=True):
    __tablename__ = "destination"
    __table_args__ = (
        CheckConstraint("exit_distance_m > 0 AND exit_duration_s > 0", name="positive_exit_leg"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: DestinationKind = Field(sa_type=create_enum_type(DestinationKind))
    name: str
    lat: float
    lng: float
    active: bool = True
    # Where the route leaves the area, and the leg from there. Used when no known road reaches it.
    exit_point_id: UUID = Field(foreign_key="meeting_point.id")
    exit_distance_m: int
    exit_duration_s: int


class ImportedTable(Table):
    """A table whose rows only imports write."""

    # Derived from the source data, so that it is the same in each import.
    id: str = Field(primary_key=True)


class Address(ImportedTable, table=True):
    __tablename__ = "address"

    # NULL for a row that stands for a whole street or locality.
    number: int | None
    # "bis", "ter", "a" and so on, in lower case.
    suffix: str
    street: str
    hamlet: str
    commune_id: int = Field(foreign_key="commune.id")
    lat: float
    lng: float


class LandmarkKind(StrEnum):
    LIFT = "lift"
    LODGING = "lodging"


class Landmark(ImportedTable, table=True):
    __tablename__ = "landmark"

    kind: LandmarkKind = Field(sa_type=create_enum_type(LandmarkKind))
    name: str
    commune_id: int = Field(foreign_key="commune.id")
    lat: float
    lng: float


class RoadClass(StrEnum):
    MAJOR = "major"
    MINOR = "minor"
    SERVICE = "service"


class Road(ImportedTable, table=True):
    """A polyline. Roads connect wherever they share a vertex."""

    __tablename__ = "road"

    road_class: RoadClass = Field(sa_type=create_enum_type(RoadClass))
    # A one-way road is drivable in the order of its vertices.
    is_one_way: bool
    speed_kmh: int
    # Longer than the geometry for a bundled link, which is a straight line.
    length_m: float
    # WKB LineString of (lng, lat) vertices.
    geometry: bytes


class ImportKind(StrEnum):
    COMMUNES = "communes"
    ADDRESSES = "addresses"
    OSM = "osm"
    MEETING_POINTS = "meeting-points"


class ImportState(StrEnum):
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


class AreaImport(Table, table=True):
    __tablename__ = "area_import"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "kind", "created_at"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: ImportKind = Field(sa_type=create_enum_type(ImportKind))
    file_name: str
    state: ImportState = Field(default=ImportState.RUNNING, sa_type=create_enum_type(ImportState))
    progress_pct: int = 0
    # An `ImportSummary`, once completed.
    summary: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    # The cause of a failure, by language code.
    error_messages: dict[str, str] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    # NULL for an import from the command line.
    operator_id: UUID | None = Field(default=None, foreign_key="profile.id")
    created_at: datetime
