"""Import of meeting points from a GTFS feed, its stops.txt, or a spreadsheet's CSV."""

from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.area_imports import SwappedCoordinatesError
from reinette.geo.points import Point
from reinette.geo.spatial_index import SpatialIndex
from reinette.geo.words import list_significant_words
from reinette.importers.base import Importer
from reinette.importers.csv_rows import Column, Row, read_rows
from reinette.importers.files import read_lines
from reinette.importers.report import Dataset, DatasetChanges, SkipReason
from reinette.importers.stop_names import format_stop_name
from reinette.models.area import ImportKind, MeetingPoint

COLUMNS = [
    Column("name", ("stop_name", "name", "nom", "libelle", "arret")),
    Column("latitude", ("stop_lat", "latitude", "lat")),
    Column("longitude", ("stop_lon", "longitude", "lng", "lon", "long")),
    Column("location_type", ("location_type",), is_required=False),
]
# GTFS entrances, generic nodes and boarding areas.
STATION_PART_TYPES = ("2", "3", "4")
# Two stops are one if they are this close, whatever their names, or if their names agree.
SAME_POSITION_RADIUS_M = 30
SAME_NAME_RADIUS_M = 200


class Stop(NamedTuple):
    name: str
    point: Point
    commune_id: int


class KnownStop(NamedTuple):
    """A name and a position under which `row` is, or was, known."""

    name: str
    point: Point
    row: MeetingPoint


def is_same_stop(name: str, other_name: str, distance_m: float) -> bool:
    if distance_m <= SAME_POSITION_RADIUS_M:
        return True
    words, other_words = set(list_significant_words(name)), set(list_significant_words(other_name))
    return bool(words & other_words) and (words <= other_words or other_words <= words)


def list_known_stops(rows: Sequence[MeetingPoint]) -> list[KnownStop]:
    known_stops = [KnownStop(row.name, Point(row.lat, row.lng), row) for row in rows]
    for row in rows:
        if row.original_name and row.original_lat and row.original_lng:
            original_point = Point(row.original_lat, row.original_lng)
            known_stops.append(KnownStop(row.original_name, original_point, row))
    return known_stops


def find_existing_row(stop: Stop, index: SpatialIndex[KnownStop]) -> MeetingPoint | None:
    for known_stop, distance_m in index.find_within(stop.point, SAME_NAME_RADIUS_M):
        if is_same_stop(stop.name, known_stop.name, distance_m):
            return known_stop.row
    return None


class MeetingPointImporter(Importer):
    def read_file(self, path: Path) -> None:
        self._has_swapped_row = False
        rows = read_rows(read_lines(path, ImportKind.MEETING_POINTS, self.set_progress), COLUMNS)
        # Of two duplicates the first is kept, and a name in mixed case has its accents.
        sorted_rows = sorted(rows, key=lambda row: row.cells["name"].isupper())
        stops = [stop for row in sorted_rows if (stop := self._parse_stop(row))]
        if not stops:
            raise SwappedCoordinatesError if self._has_swapped_row else self.explain_empty_result()
        self._stops = self._merge_duplicates(stops)

    def _parse_stop(self, row: Row) -> Stop | None:
        point, raw_name = row.parse_point(), row.cells["name"]
        if row.cells["location_type"] in STATION_PART_TYPES:
            self.summary.record_skip(SkipReason.NOT_A_STOP, raw_name)
        elif point is None:
            self.summary.record_skip(SkipReason.MISSING_POSITION, raw_name)
        elif (commune := self.boundaries.find_commune(point)) is None:
            self._has_swapped_row |= bool(self.boundaries.find_commune(Point(point.lng, point.lat)))
            self.summary.record_skip(SkipReason.OUTSIDE_AREA, raw_name)
        elif name := format_stop_name(raw_name, [item.name for item in self.boundaries.communes]):
            return Stop(name, point, commune.id)
        else:
            self.summary.record_skip(SkipReason.MISSING_NAME, f"#{row.line}")
        return None

    def _merge_duplicates(self, stops: list[Stop]) -> list[Stop]:
        index = SpatialIndex(stops)
        kept_stops: dict[Stop, None] = {}
        for stop in stops:
            if any(
                other in kept_stops and is_same_stop(stop.name, other.name, distance_m)
                for other, distance_m in index.find_within(stop.point, SAME_NAME_RADIUS_M)
            ):
                self.summary.record_skip(SkipReason.DUPLICATE, stop.name)
            else:
                kept_stops[stop] = None
        return list(kept_stops)

    async def write_rows(self, session: AsyncSession) -> None:
        # FOR NO KEY UPDATE waits for an operator's edit, and does not block bookings.
        rows = (await session.exec(select(MeetingPoint).with_for_update(key_share=True))).all()
        index = SpatialIndex(list_known_stops(rows))
        stops_and_rows = [(stop, find_existing_row(stop, index)) for stop in self._stops]
        changes = DatasetChanges(dataset=Dataset.MEETING_POINTS)
        # A row follows one stop only, and an identical stop has priority.
        followed_ids = {row.id for stop, row in stops_and_rows if row and is_identical(stop, row)}
        for stop, row in stops_and_rows:
            values = {"name": stop.name, "commune_id": stop.commune_id, **stop.point._asdict()}
            if row is None:
                session.add(MeetingPoint(**values, follows_imports=True))
                changes.added_count += 1
            elif is_identical(stop, row):
                changes.unchanged_count += 1
            elif row.follows_imports and row.id not in followed_ids:
                row.sqlmodel_update(values)
                followed_ids.add(row.id)
                changes.changed_count += 1
            else:
                self.summary.record_skip(SkipReason.EXISTING_MEETING_POINT, row.name)
        self.summary.changes.append(changes)


def is_identical(stop: Stop, row: MeetingPoint) -> bool:
    return (stop.name, *stop.point) == (row.name, row.lat, row.lng)
