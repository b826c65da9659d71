"""The data that clients draw as the map. It is serialized once for each version of the area."""

import asyncio
import hashlib
from typing import NamedTuple

import numpy as np
import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from reinette.context import AppContext
from reinette.geo.area import Area
from reinette.geo.projection import OUTPUT_DECIMALS, project_coordinates, unproject_coordinates
from reinette.models.area import RoadClass
from reinette.schemas.area import (
    AreaResponse,
    Geometry,
    MapDestination,
    MapLabel,
    MapMeetingPoint,
    MapRoads,
)
from reinette.services.area.area import MAP_CACHE_KEY, get_area

CREDITS = [
    "© OpenStreetMap contributors",
    "IGN",
    "Base Adresse Nationale",
    "CC du Briançonnais",
    "Région Sud",
]
OUTLINE_TOLERANCE_M = 20
OUTLINE_GAP_M = 100
ROAD_TOLERANCE_M = 5
ROAD_MARGIN_M = 3000


class MapPayload(NamedTuple):
    body: bytes
    etag: str


def convert_to_geojson(projected_geometry: BaseGeometry) -> Geometry:
    geometry = shapely.transform(projected_geometry, unproject_coordinates)
    return Geometry.model_validate(mapping(geometry))


def build_road_geometry(area: Area, road_class: RoadClass, extent: BaseGeometry) -> Geometry:
    lines = [edge.line for edge in area.network.edges if edge.road_class is road_class]
    visible_lines = [line for line in lines if extent.intersects(line)]
    merged = shapely.line_merge(shapely.MultiLineString(visible_lines))
    simplified = shapely.simplify(merged, ROAD_TOLERANCE_M, preserve_topology=False)
    return convert_to_geojson(shapely.MultiLineString(list(shapely.get_parts(simplified))))


def build_map_payload(area: Area) -> MapPayload:
    outline = shapely.transform(area.boundaries.outline, project_coordinates)
    # Growing and shrinking closes the gaps between separately simplified communes.
    outline = outline.buffer(OUTLINE_GAP_M).buffer(-OUTLINE_GAP_M)
    extent = outline.buffer(ROAD_MARGIN_M)
    shapely.prepare(extent)
    response = AreaResponse(
        bounds=np.round(area.boundaries.outline.bounds, OUTPUT_DECIMALS).tolist(),
        outline=convert_to_geojson(outline.simplify(OUTLINE_TOLERANCE_M)),
        roads=MapRoads(
            major=build_road_geometry(area, RoadClass.MAJOR, extent),
            minor=build_road_geometry(area, RoadClass.MINOR, extent),
        ),
        meeting_points=[
            MapMeetingPoint(
                id=item.id, name=item.name, commune=item.commune, **item.point._asdict()
            )
            for item in area.meeting_points_by_id.values()
        ],
        destinations=[
            MapDestination(id=item.id, name=item.name, kind=item.kind, **item.point._asdict())
            for item in area.destinations_by_id.values()
        ],
        communes=[MapLabel.model_validate(commune) for commune in area.boundaries.communes],
        credits=CREDITS,
    )
    body = response.model_dump_json().encode()
    # Weak, because the compression middleware changes the bytes.
    return MapPayload(body, f'W/"{hashlib.sha256(body).hexdigest()[:32]}"')


async def get_map_payload(context: AppContext) -> MapPayload:
    async def load_payload() -> MapPayload:
        return await asyncio.to_thread(build_map_payload, await get_area(context))

    return await context.database.cache.get(MAP_CACHE_KEY, load_payload)
