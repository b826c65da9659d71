"""The immutable locations that an `Area` holds in memory."""

from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from reinette.geo.points import Point
from reinette.models.area import DestinationKind


class Leg(NamedTuple):
    distance_m: int
    duration_s: int


class LocationKind(StrEnum):
    """In the order in which equally good search results are listed."""

    MEETING_POINT = "meeting_point"
    AIRPORT = "airport"
    STATION = "station"
    LIFT = "lift"
    LODGING = "lodging"
    ADDRESS = "address"
    # An approximate position on a street.
    STREET = "street"


@dataclass(frozen=True, slots=True)
class Location:
    kind: LocationKind
    name: str
    # None for an airport or a station.
    commune: str | None
    point: Point
    # Set for a meeting point, an airport or a station.
    id: UUID | None = None

    @property
    def label(self) -> str:
        if self.commune in (None, self.name):
            return self.name
        return f"{self.name}, {self.commune}"

    @property
    def lat(self) -> float:
        return self.point.lat

    @property
    def lng(self) -> float:
        return self.point.lng


@dataclass(frozen=True, slots=True)
class ServedMeetingPoint:
    id: UUID
    name: str
    commune: str
    point: Point


@dataclass(frozen=True, slots=True)
class ServedDestination:
    id: UUID
    kind: DestinationKind
    name: str
    point: Point
    exit_point: Point
    exit_leg: Leg


class ServedAddress(NamedTuple):
    number: int | None
    suffix: str
    street: str
    hamlet: str
    commune: str
    point: Point

    @property
    def name(self) -> str:
        return format_address(self.number, self.suffix, self.street)


def format_address(number: int | None, suffix: str, street: str) -> str:
    if number is None:
        return street
    written_suffix = suffix.upper() if len(suffix) == 1 else suffix
    return " ".join(part for part in (str(number), written_suffix, street) if part)
