"""Shortest paths between positions on the road graph."""

from collections.abc import Sequence
from functools import lru_cache
from itertools import pairwise, product
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse.csgraph import dijkstra
from shapely.ops import substring

from reinette.geo.points import Point
from reinette.geo.projection import project_point, unproject_coordinates
from reinette.geo.road_edges import Edge, build_cost_matrix, index_arcs

SNAP_CACHE_SIZE = 10_000
TREE_CACHE_BYTES = 16 * 1024 * 1024
TREE_BYTES_PER_NODE = 12
# A position this close to a junction is on it, and may leave by any of its roads.
JUNCTION_TOLERANCE_M = 1
LINE_TOLERANCE_M = 3


class Snap(NamedTuple):
    """The nearest position on a road."""

    edge: Edge
    # 0 at the start node of `edge`, 1 at its end node.
    fraction: float
    offset_m: float


class Traversal(NamedTuple):
    """A drive along part of an edge."""

    edge: Edge
    start_fraction: float
    end_fraction: float

    @property
    def share(self) -> float:
        return abs(self.end_fraction - self.start_fraction)

    @property
    def cost(self) -> float:
        return self.share * self.edge.cost

    @property
    def is_legal(self) -> bool:
        is_reversed = self.end_fraction < self.start_fraction
        is_negligible = self.share * self.edge.length_m <= JUNCTION_TOLERANCE_M
        return not (self.edge.is_one_way and is_reversed) or is_negligible

    @property
    def line(self) -> shapely.Geometry:
        if self.share < 1:
            return substring(
                self.edge.line, self.start_fraction, self.end_fraction, normalized=True
            )
        return self.edge.line if self.end_fraction else self.edge.line.reverse()


class ShortestPathTree(NamedTuple):
    costs: NDArray[np.float64]
    predecessors: NDArray[np.int32]


def list_edge_ends(edge: Edge) -> list[tuple[int, float]]:
    return [(edge.start_node, 0.0), (edge.end_node, 1.0)]


def trace_path(path: Sequence[Traversal]) -> list[Point]:
    """Return the simplified line of `path`."""
    coordinates = shapely.get_coordinates([traversal.line for traversal in path])
    if len(coordinates) > 2:
        simplified = shapely.LineString(coordinates).simplify(
            LINE_TOLERANCE_M, preserve_topology=False
        )
        coordinates = shapely.get_coordinates(simplified)
    return [Point(lat, lng) for lng, lat in unproject_coordinates(coordinates).tolist()]


class RoadNetwork:
    def __init__(self, edges: Sequence[Edge]) -> None:
        """`edges` must be strongly connected, so that a path always exists."""
        self.edges = edges
        self._edges_by_arc = index_arcs(edges)
        self._cost_matrix = build_cost_matrix(self._edges_by_arc).tocsr()
        self._line_tree = shapely.STRtree([edge.line for edge in edges])
        tree_count = TREE_CACHE_BYTES // (TREE_BYTES_PER_NODE * self._cost_matrix.shape[0])
        self._get_tree = lru_cache(tree_count)(self._calculate_tree)
        self.snap_point = lru_cache(SNAP_CACHE_SIZE)(self._snap_point)

    def find_path(self, origin: Snap, destination: Snap) -> list[Traversal]:
        departures = [
            (node, traversal)
            for node, fraction in list_edge_ends(origin.edge)
            if (traversal := Traversal(origin.edge, origin.fraction, fraction)).is_legal
        ]
        arrivals = [
            (node, traversal)
            for node, fraction in list_edge_ends(destination.edge)
            if (traversal := Traversal(destination.edge, fraction, destination.fraction)).is_legal
        ]
        options = [
            (
                first.cost + self._get_tree(source).costs[target] + last.cost,
                source,
                target,
                first,
                last,
            )
            for (source, first), (target, last) in product(departures, arrivals)
        ]
        cost, source, target, first, last = min(options, key=lambda option: option[0])
        direct = Traversal(origin.edge, origin.fraction, destination.fraction)
        if origin.edge is destination.edge and direct.is_legal and direct.cost <= cost:
            return [direct]
        return [first, *self._list_traversals(source, target), last]

    def _snap_point(self, point: Point) -> Snap:
        position = shapely.Point(project_point(point))
        edge = self.edges[int(self._line_tree.nearest(position))]
        fraction = edge.line.project(position, normalized=True)
        return Snap(edge, fraction, edge.line.distance(position))

    def _calculate_tree(self, source: int) -> ShortestPathTree:
        costs, predecessors = dijkstra(
            self._cost_matrix, indices=[source], return_predecessors=True
        )
        return ShortestPathTree(costs[0], predecessors[0])

    def _list_traversals(self, source: int, target: int) -> list[Traversal]:
        predecessors = self._get_tree(source).predecessors
        nodes = [target]
        while nodes[-1] != source:
            nodes.append(predecessors.item(nodes[-1]))
        traversals = []
        for arc in pairwise(reversed(nodes)):
            edge = self._edges_by_arc[arc]
            is_forward = edge.start_node == arc[0]
            traversals.append(Traversal(edge, 0, 1) if is_forward else Traversal(edge, 1, 0))
        return traversals
