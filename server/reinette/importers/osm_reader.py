"""Streaming of the tagged nodes and ways of an OpenStreetMap file."""

from collections.abc import Callable, Iterator
from pathlib import Path
from typing import NamedTuple

import osmium

from reinette.errors.area_imports import UnreadableFileError
from reinette.geo.points import Point
from reinette.importers.files import GZIP_SIGNATURE, read_signature

RELEVANT_KEYS = ("highway", "aerialway", "tourism")
FORMATS_BY_SIGNATURE = {b"\x00\x00": "pbf", GZIP_SIGNATURE: "osm.gz", b"BZ": "osm.bz2"}


class Element(NamedTuple):
    # "n123" or "w123".
    id: str
    tags: dict[str, str]
    # One for a node. None stands for a node of a way that the extract leaves out.
    points: list[Point | None]


def convert_location(location: osmium.osm.Location) -> Point | None:
    return Point(location.lat, location.lon) if location.valid() else None


def read_elements(path: Path, on_progress: Callable[[float], None]) -> Iterator[Element]:
    """Read the nodes and then the ways in two passes, because Overpass writes ways first."""
    file = osmium.io.File(str(path), FORMATS_BY_SIGNATURE.get(read_signature(path)[:2], "osm"))
    locations = osmium.NodeLocationsForWays(osmium.index.create_map("flex_mem"))
    locations.ignore_errors()
    try:
        for progress, entity in ((0.5, osmium.osm.NODE), (1.0, osmium.osm.WAY)):
            processor = osmium.FileProcessor(file, entity).with_filter(locations)
            for item in processor.with_filter(osmium.filter.KeyFilter(*RELEVANT_KEYS)):
                if isinstance(item, osmium.osm.Node):
                    yield Element(f"n{item.id}", dict(item.tags), [convert_location(item.location)])
                elif isinstance(item, osmium.osm.Way):
                    points = [convert_location(node.location) for node in item.nodes]
                    yield Element(f"w{item.id}", dict(item.tags), points)
            on_progress(progress)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise UnreadableFileError(expected_format="OSM XML/PBF", cause=str(error)) from None
