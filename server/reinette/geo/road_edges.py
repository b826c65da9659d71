"""Conversion of roads to the edges of a graph, which run from junction to junction."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import shapely
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from reinette.geo.projection import project_coordinates
from reinette.models.area import RoadClass

# A route minimizes the weighted length, so it takes a side street only for a real saving.
LENGTH_WEIGHTS = {RoadClass.MAJOR: 1.0, RoadClass.MINOR: 1.25, RoadClass.SERVICE: 2.0}


class RoadRecord(NamedTuple):
    """The columns of `Road` that routing needs."""

    road_class: RoadClass
    is_one_way: bool
    speed_kmh: int
    length_m: float
    geometry: bytes


class Edge(NamedTuple):
    start_node: int
    end_node: int
    road_class: RoadClass
    is_one_way: bool
    length_m: float
    duration_s: float
    cost: float
    # In projected coordinates.
    line: shapely.LineString


def split_roads(roads: Sequence[RoadRecord]) -> list[Edge]:
    """Split `roads` at each vertex that occurs more than once."""
    if not roads:
        return []
    lines = shapely.from_wkb([road.geometry for road in roads])
    coordinates = project_coordinates(shapely.get_coordinates(lines))
    _, vertex_ids, use_counts = np.unique(
        coordinates[:, 0] + 1j * coordinates[:, 1], return_inverse=True, return_counts=True
    )
    is_junction = use_counts[vertex_ids] > 1
    offsets = [0, *np.cumsum(shapely.get_num_coordinates(lines)).tolist()]
    nodes_by_vertex_id: dict[int, int] = {}

    def get_node(index: int) -> int:
        return nodes_by_vertex_id.setdefault(int(vertex_ids[index]), len(nodes_by_vertex_id))

    edges = []
    for road, (first, end) in zip(roads, pairwise(offsets), strict=True):
        junctions = np.flatnonzero(is_junction[first + 1 : end - 1]) + first + 1
        index_ranges = list(pairwise([first, *junctions.tolist(), end - 1]))
        parts = [shapely.LineString(coordinates[start : stop + 1]) for start, stop in index_ranges]
        scale = road.length_m / sum(part.length for part in parts)
        for (start, stop), part in zip(index_ranges, parts, strict=True):
            length_m = part.length * scale
            edges.append(
                Edge(
                    start_node=get_node(start),
                    end_node=get_node(stop),
                    road_class=road.road_class,
                    is_one_way=road.is_one_way,
                    length_m=length_m,
                    duration_s=length_m / (road.speed_kmh / 3.6),
                    cost=length_m * LENGTH_WEIGHTS[road.road_class],
                    line=part,
                )
            )
    return edges


def index_arcs(edges: Sequence[Edge]) -> dict[tuple[int, int], Edge]:
    """Return the cheapest edge for each (from, to) pair of nodes, in each legal direction."""
    edges_by_arc = {}
    for edge in sorted(edges, key=lambda edge: edge.cost, reverse=True):
        edges_by_arc[edge.start_node, edge.end_node] = edge
        if not edge.is_one_way:
            edges_by_arc[edge.end_node, edge.start_node] = edge
    return edges_by_arc


def build_cost_matrix(edges_by_arc: dict[tuple[int, int], Edge]) -> "coo_array[np.float64]":
    arcs = np.array(list(edges_by_arc), dtype=np.int32)
    costs = np.array([edge.cost for edge in edges_by_arc.values()], dtype=np.float64)
    node_count = int(arcs.max()) + 1
    return coo_array((costs, (arcs[:, 0], arcs[:, 1])), shape=(node_count, node_count))


def select_main_component(edges: Sequence[Edge]) -> list[Edge]:
    """Return the longest set of `edges` in which each node can be reached from each other."""
    if not edges:
        return []
    _, labels = connected_components(build_cost_matrix(index_arcs(edges)), connection="strong")
    inner_edges = [edge for edge in edges if labels[edge.start_node] == labels[edge.end_node]]
    if not inner_edges:
        return []
    lengths_m = np.bincount(
        [labels[edge.start_node] for edge in inner_edges], [edge.length_m for edge in inner_edges]
    )
    main_label = lengths_m.argmax()
    return [edge for edge in inner_edges if labels[edge.start_node] == main_label]
