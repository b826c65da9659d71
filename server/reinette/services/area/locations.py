"""Search by text and by position."""

import asyncio

from reinette.context import AppContext
from reinette.geo.geocoder import Geocoder
from reinette.geo.points import Point
from reinette.schemas.area import (
    LocationResponse,
    NearbyMeetingPoint,
    PointResponse,
    SearchResponse,
)
from reinette.services.area.area import SEARCH_CACHE_KEY, get_area


async def get_geocoder(context: AppContext) -> Geocoder:
    async def load_geocoder() -> Geocoder:
        return await asyncio.to_thread(Geocoder, await get_area(context))

    return await context.database.cache.get(SEARCH_CACHE_KEY, load_geocoder)


async def search_locations(context: AppContext, text: str) -> SearchResponse:
    locations = (await get_geocoder(context)).search_locations(text)
    return SearchResponse(results=[LocationResponse.model_validate(item) for item in locations])


async def geocode_address(context: AppContext, text: str) -> SearchResponse:
    """Like `search_locations`, with results inside the area only."""
    response = await search_locations(context, text)
    return SearchResponse(results=[result for result in response.results if result.commune])


async def list_nearby_meeting_points(context: AppContext, point: Point) -> list[NearbyMeetingPoint]:
    area = await get_area(context)
    return [
        NearbyMeetingPoint(
            id=item.id,
            name=item.name,
            commune=item.commune,
            distance_m=round(distance_m),
            **item.point._asdict(),
        )
        for item, distance_m in area.find_meeting_points(point)
    ]


async def describe_point(context: AppContext, point: Point) -> PointResponse:
    area = await get_area(context)
    if area.find_commune(point) is None:
        return PointResponse(is_inside=False, has_road_access=False, label=None, commune=None)
    label, commune = area.describe_point(point)
    return PointResponse(
        is_inside=True,
        has_road_access=area.routing.has_road_access(point),
        label=label,
        commune=commune,
    )
