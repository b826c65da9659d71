"""An immutable snapshot of the served area, which each worker keeps in memory."""

from collections.abc import Sequence
from typing import NamedTuple

from reinette.errors.area import NoRoadAccessError, OutsideAreaError
from reinette.geo.boundaries import Boundaries
from reinette.geo.locations import (
    Location,
    ServedAddress,
    ServedDestination,
    ServedMeetingPoint,
)
from reinette.geo.points import Point
from reinette.geo.road_network import RoadNetwork
from reinette.geo.routing import DESTINATION_RADIUS_M, RoutingTable
from reinette.geo.spatial_index import SpatialIndex

MEETING_POINT_RADIUS_M = 150
# A point this close to a known location is that location.
SAME_LOCATION_RADIUS_M = 15
# A point within these distances takes its label from an address or from a named location.
ADDRESS_LABEL_RADIUS_M = 60
NEARBY_LABEL_RADIUS_M = 300


class PointDescription(NamedTuple):
    label: str
    # None outside the area. The name of the Destination at an airport or a station.
    commune: str | None


class Area:
    def __init__(
        self,
        boundaries: Boundaries,
        network: RoadNetwork,
        meeting_points: Sequence[ServedMeetingPoint],
        destinations: Sequence[ServedDestination],
        addresses: Sequence[ServedAddress],
        landmarks: Sequence[Location],
        inactive_destinations: Sequence[ServedDestination] = (),
    ) -> None:
        self.boundaries = boundaries
        self.network = network
        self.meeting_points_by_id = {item.id: item for item in meeting_points}
        self.destinations_by_id = {item.id: item for item in destinations}
        self.addresses = addresses
        self.landmarks = landmarks
        # Rides that were booked to a Destination keep their route after it is deactivated.
        self.routing = RoutingTable(network, boundaries, [*destinations, *inactive_destinations])
        self._meeting_point_index = SpatialIndex(meeting_points)
        self._destination_index = SpatialIndex(destinations)
        self._address_index = SpatialIndex(addresses)
        self._landmark_index = SpatialIndex(landmarks)

    def find_commune(self, point: Point) -> str | None:
        """Return the commune of `point`. A known location overrides the simplified polygons."""
        known_location = self._meeting_point_index.find_nearest(
            point, SAME_LOCATION_RADIUS_M
        ) or self._address_index.find_nearest(point, SAME_LOCATION_RADIUS_M)
        if known_location:
            return known_location.commune
        commune = self.boundaries.find_commune(point)
        return commune.name if commune else None

    def check_served(self, point: Point) -> None:
        """Raise unless `point` is inside the area and near a road."""
        if self.find_commune(point) is None:
            raise OutsideAreaError
        if not self.routing.has_road_access(point):
            raise NoRoadAccessError

    def find_destination(self, point: Point) -> ServedDestination | None:
        return self._destination_index.find_nearest(point, DESTINATION_RADIUS_M)

    def find_meeting_points(self, point: Point) -> list[tuple[ServedMeetingPoint, float]]:
        """Return the meeting points near `point` and their distances in metres, nearest first."""
        return self._meeting_point_index.find_within(point, MEETING_POINT_RADIUS_M)

    def describe_point(self, point: Point) -> PointDescription:
        if destination := self.find_destination(point):
            return PointDescription(destination.name, destination.name)
        commune = self.find_commune(point)
        if commune is None:
            return PointDescription(f"{point.lat:.5f}, {point.lng:.5f}", None)
        return PointDescription(self._find_name(point) or commune, commune)

    def _find_name(self, point: Point) -> str | None:
        location = (
            self._meeting_point_index.find_nearest(point, SAME_LOCATION_RADIUS_M)
            or self._landmark_index.find_nearest(point, SAME_LOCATION_RADIUS_M)
            or self._address_index.find_nearest(point, ADDRESS_LABEL_RADIUS_M)
        )
        if location:
            return location.name
        address = self._address_index.find_nearest(point, NEARBY_LABEL_RADIUS_M)
        return address.street if address else None
