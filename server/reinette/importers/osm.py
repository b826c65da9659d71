"""Import of roads, lifts and lodging from OpenStreetMap."""

from collections.abc import Iterator
from itertools import groupby, pairwise
from pathlib import Path
from statistics import fmean
from typing import NamedTuple

import shapely
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.area_imports import OtherRegionError, PartialRoadNetworkError
from reinette.geo.points import Point, calculate_haversine_m
from reinette.geo.road_edges import RoadRecord, select_main_component, split_roads
from reinette.geo.road_network import RoadNetwork
from reinette.geo.routing import MAX_ROAD_ACCESS_M
from reinette.importers import osm_tags
from reinette.importers.base import Importer
from reinette.importers.osm_reader import Element, read_elements
from reinette.importers.report import Dataset, SkipReason
from reinette.importers.table_sync import replace_rows
from reinette.models.area import Landmark, LandmarkKind, MeetingPoint, Road, RoadClass

# About 2 km. Farther from the area only major roads are kept, for airports and stations.
LOCAL_ROAD_MARGIN_DEGREES = 0.02
# Roads that reach fewer meeting points are fragments, which must not replace the network.
MIN_REACHED_SHARE = 0.5
DATASETS_BY_KIND = {LandmarkKind.LIFT: Dataset.LIFTS, LandmarkKind.LODGING: Dataset.LODGING}


class LandmarkRecord(NamedTuple):
    kind: LandmarkKind
    name: str
    commune_id: int
    lat: float
    lng: float


def list_polylines(points: list[Point | None]) -> Iterator[list[Point]]:
    """Split a way where the extract leaves out its nodes, and drop repeated points."""
    for _, run in groupby(points, key=lambda point: point is None):
        polyline = [point for point, _ in groupby(run) if point]
        if len(polyline) > 1:
            yield polyline


def get_landmark_point(kind: LandmarkKind, points: list[Point | None]) -> Point | None:
    # Mappers draw a lift from its base to its top.
    if kind is LandmarkKind.LIFT:
        return points[0] if points else None
    outline = [point for point in dict.fromkeys(points) if point]
    return (
        Point(*(round(fmean(axis), 7) for axis in zip(*outline, strict=True))) if outline else None
    )


class OsmImporter(Importer):
    def read_file(self, path: Path) -> None:
        self._roads_by_id: dict[str, RoadRecord] = {}
        self._landmarks_by_id: dict[str, LandmarkRecord] = {}
        self._has_local_road = False
        for element in read_elements(path, self.set_progress):
            if kind := osm_tags.get_landmark_kind(element.tags):
                self._add_landmark(element, kind)
            elif profile := osm_tags.get_road_profile(element.tags):
                self._add_road(element, profile)
        if not self._has_local_road and not self._landmarks_by_id:
            raise OtherRegionError
        edges = select_main_component(split_roads(list(self._roads_by_id.values())))
        self._network = RoadNetwork(edges) if edges else None

    def _add_landmark(self, element: Element, kind: LandmarkKind) -> None:
        name = osm_tags.get_landmark_name(element.tags)
        point = get_landmark_point(kind, element.points)
        if point is None:
            self.summary.record_skip(SkipReason.MISSING_POSITION, name)
        elif (commune := self.boundaries.find_commune(point)) is None:
            self.summary.record_skip(SkipReason.OUTSIDE_AREA, name)
        elif not name:
            self.summary.record_skip(SkipReason.MISSING_NAME)
        else:
            self._landmarks_by_id[element.id] = LandmarkRecord(kind, name, commune.id, *point)

    def _add_road(self, element: Element, profile: osm_tags.RoadProfile) -> None:
        name = element.tags.get("name", "")
        points = element.points[::-1] if osm_tags.is_reversed(element.tags) else element.points
        for index, polyline in enumerate(list_polylines(points)):
            line = shapely.LineString([(point.lng, point.lat) for point in polyline])
            is_local = shapely.dwithin(self.boundaries.outline, line, LOCAL_ROAD_MARGIN_DEGREES)
            if not is_local and profile.road_class is not RoadClass.MAJOR:
                self.summary.record_skip(SkipReason.OUTSIDE_AREA, name)
            elif not osm_tags.is_public_road(element.tags):
                self.summary.record_skip(SkipReason.RESTRICTED_ROAD, name)
            else:
                self._has_local_road |= bool(is_local)
                self._roads_by_id[f"{element.id}/{index}"] = RoadRecord(
                    road_class=profile.road_class,
                    is_one_way=osm_tags.is_one_way(element.tags),
                    speed_kmh=profile.speed_kmh,
                    length_m=sum(calculate_haversine_m(*ends) for ends in pairwise(polyline)),
                    geometry=line.wkb,
                )

    async def write_rows(self, session: AsyncSession) -> None:
        if self._roads_by_id:
            await self._write_roads(session)
        for kind in LandmarkKind:
            await self._write_landmarks(session, kind)

    def _is_reached(self, point: Point) -> bool:
        network = self._network
        return network is not None and network.snap_point(point).offset_m <= MAX_ROAD_ACCESS_M

    async def _write_roads(self, session: AsyncSession) -> None:
        rows = (await session.exec(select(MeetingPoint).where(col(MeetingPoint.active)))).all()
        unreached_names = [
            row.name for row in rows if not self._is_reached(Point(row.lat, row.lng))
        ]
        reached_count = len(rows) - len(unreached_names)
        if self._network and reached_count >= MIN_REACHED_SHARE * len(rows):
            changes = await replace_rows(session, Dataset.ROADS, Road, self._roads_by_id)
            self.summary.changes.append(changes)
            self.summary.unreachable_meeting_points = sorted(unreached_names)
        elif self._landmarks_by_id:
            for _ in self._roads_by_id:
                self.summary.record_skip(SkipReason.PARTIAL_NETWORK)
        else:
            raise PartialRoadNetworkError(reached_count=reached_count, total_count=len(rows))

    async def _write_landmarks(self, session: AsyncSession, kind: LandmarkKind) -> None:
        """Replace the landmarks of `kind` in the communes for which the file has some."""
        records = {id_: item for id_, item in self._landmarks_by_id.items() if item.kind is kind}
        if not records:
            return
        commune_ids = {record.commune_id for record in records.values()}
        scope = (col(Landmark.kind) == kind) & col(Landmark.commune_id).in_(commune_ids)
        changes = await replace_rows(session, DATASETS_BY_KIND[kind], Landmark, records, scope)
        self.summary.changes.append(changes)
