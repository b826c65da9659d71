"""The polygons of the served communes."""

from collections.abc import Iterable

import shapely
from shapely.geometry import shape

from reinette.geo.points import Point
from reinette.models.area import Commune


class Boundaries:
    def __init__(self, communes: Iterable[Commune]) -> None:
        self.communes = [commune for commune in communes if commune.boundary]
        self._polygons = [shape(commune.boundary or {}) for commune in self.communes]
        shapely.prepare(self._polygons)
        self.outline = shapely.union_all(self._polygons)
        shapely.prepare(self.outline)

    def find_commune(self, point: Point) -> Commune | None:
        is_covered = shapely.intersects_xy(self._polygons, point.lng, point.lat)
        return self.communes[is_covered.argmax()] if is_covered.any() else None

    def is_near(self, point: Point, max_degrees: float) -> bool:
        return bool(shapely.dwithin(self.outline, shapely.Point(point.lng, point.lat), max_degrees))
