"""Radius search over items that have a position."""

from collections.abc import Sequence
from typing import Generic, Protocol, TypeVar

import numpy as np
import shapely

from reinette.geo.points import Point, calculate_haversine_m
from reinette.geo.projection import project_point

# Covers the scale error of the projection, so that the haversine distance alone decides.
RADIUS_MARGIN = 1.1


class Positioned(Protocol):
    @property
    def point(self) -> Point: ...


Item = TypeVar("Item", bound=Positioned)


class SpatialIndex(Generic[Item]):
    def __init__(self, items: Sequence[Item]) -> None:
        self._items = items
        coordinates = np.reshape([project_point(item.point) for item in items], (-1, 2))
        self._tree = shapely.STRtree(np.asarray(shapely.points(coordinates)))

    def find_within(self, point: Point, radius_m: float) -> list[tuple[Item, float]]:
        """Return the items within `radius_m` of `point` and their distances, nearest first."""
        indexes = self._tree.query(
            shapely.Point(project_point(point)), "dwithin", radius_m * RADIUS_MARGIN
        )
        items = [self._items[index] for index in indexes]
        measured = [(item, calculate_haversine_m(point, item.point)) for item in items]
        return sorted((pair for pair in measured if pair[1] <= radius_m), key=lambda pair: pair[1])

    def find_nearest(self, point: Point, radius_m: float) -> Item | None:
        matches = self.find_within(point, radius_m)
        return matches[0][0] if matches else None
