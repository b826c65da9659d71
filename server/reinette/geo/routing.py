"""The routing table: distance, duration and line between any two points."""

from collections.abc import Iterable
from functools import lru_cache, partial
from itertools import groupby
from typing import NamedTuple

from reinette.geo.boundaries import Boundaries
from reinette.geo.locations import Leg, ServedDestination
from reinette.geo.points import Point, calculate_haversine_m
from reinette.geo.road_network import RoadNetwork, Traversal, trace_path
from reinette.geo.spatial_index import SpatialIndex

MAX_ROAD_ACCESS_M = 2000
# A point this close to a Destination is that Destination.
DESTINATION_RADIUS_M = 300
# A Destination farther than this from the known roads is routed through its exit.
MAX_DESTINATION_OFFSET_M = 500
# Speeds along the straight line to the nearest known road. Up to MAX_ROAD_ACCESS_M it stands for
# a side street; beyond, for the main roads outside the area.
ACCESS_SPEED_M_PER_S = 25 / 3.6
REMOTE_SPEED_M_PER_S = 50 / 3.6
POINT_CACHE_SIZE = 4096
LEG_CACHE_SIZE = 30_000


class Section(NamedTuple):
    """A part of a route: a path on the known roads, or a straight line if `path` is empty."""

    start: Point
    end: Point
    distance_m: float
    duration_s: float
    path: list[Traversal]


def calculate_off_road_duration_s(offset_m: float) -> float:
    access_m = min(offset_m, MAX_ROAD_ACCESS_M)
    return access_m / ACCESS_SPEED_M_PER_S + (offset_m - access_m) / REMOTE_SPEED_M_PER_S


class RoutingTable:
    def __init__(
        self,
        network: RoadNetwork,
        boundaries: Boundaries,
        destinations: Iterable[ServedDestination],
    ) -> None:
        self._network = network
        self._boundaries = boundaries
        remote_destinations = SpatialIndex(
            [item for item in destinations if not self.is_on_known_roads(item.point)]
        )
        # A vehicle's position is one end of many legs.
        self._find_remote_destination = lru_cache(POINT_CACHE_SIZE)(
            partial(remote_destinations.find_nearest, radius_m=DESTINATION_RADIUS_M)
        )
        self.get_leg = lru_cache(LEG_CACHE_SIZE)(self._calculate_leg)

    def has_road_access(self, point: Point) -> bool:
        return self._network.snap_point(point).offset_m <= MAX_ROAD_ACCESS_M

    def is_on_known_roads(self, point: Point) -> bool:
        return self._network.snap_point(point).offset_m <= MAX_DESTINATION_OFFSET_M

    def get_line(self, origin: Point, destination: Point) -> list[Point]:
        """Return at least two points, from `origin` to `destination`."""
        points = [origin]
        for section in self._plan_route(origin, destination):
            points += [*trace_path(section.path), section.end]
        distinct_points = [point for point, _ in groupby(points)]
        return distinct_points if len(distinct_points) > 1 else [origin, destination]

    def _calculate_leg(self, origin: Point, destination: Point) -> Leg:
        sections = self._plan_route(origin, destination)
        return Leg(
            distance_m=round(sum(section.distance_m for section in sections)),
            duration_s=round(sum(section.duration_s for section in sections)),
        )

    def _plan_route(self, origin: Point, destination: Point) -> list[Section]:
        if origin == destination:
            return []
        departures, arrivals = [], []
        if remote := self._find_remote_destination(destination):
            junction, share = self._join_exit_leg(remote, origin)
            arrivals.append(build_exit_section(junction, destination, remote, share))
            destination = junction
        remote = self._find_remote_destination(origin)
        if remote and origin != destination:
            junction, share = self._join_exit_leg(remote, destination)
            departures.append(build_exit_section(origin, junction, remote, share))
            origin = junction
        roads = [self._plan_road_section(origin, destination)] if origin != destination else []
        return [*departures, *roads, *arrivals]

    def _join_exit_leg(self, remote: ServedDestination, other_end: Point) -> tuple[Point, float]:
        """Return where a route joins the exit leg of `remote`, and the share of it to drive.

        A vehicle that has already left the area does not return to the exit.
        """
        share = calculate_haversine_m(other_end, remote.point) / calculate_haversine_m(
            remote.exit_point, remote.point
        )
        if share < 1 and self._is_beyond_area(other_end):
            return other_end, share
        return remote.exit_point, 1

    def _is_beyond_area(self, point: Point) -> bool:
        return self._boundaries.find_commune(point) is None

    def _plan_road_section(self, origin: Point, destination: Point) -> Section:
        snaps = self._network.snap_point(origin), self._network.snap_point(destination)
        path = self._network.find_path(*snaps)
        distance_m = sum(snap.offset_m for snap in snaps)
        duration_s = sum(calculate_off_road_duration_s(snap.offset_m) for snap in snaps)
        for traversal in path:
            share = traversal.share
            distance_m += share * traversal.edge.length_m
            duration_s += share * traversal.edge.duration_s
        return Section(origin, destination, distance_m, duration_s, path)


def build_exit_section(
    start: Point, end: Point, remote: ServedDestination, share: float
) -> Section:
    distance_m, duration_s = remote.exit_leg
    return Section(start, end, share * distance_m, share * duration_s, path=[])
