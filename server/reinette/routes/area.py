"""The map, meeting points, search and geocoding."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from reinette.routes.dependencies import AnyUser, Context
from reinette.schemas.area import (
    AreaResponse,
    GeocodeRequest,
    NearbyMeetingPoint,
    PointQuery,
    PointResponse,
    SearchQuery,
    SearchResponse,
)
from reinette.services.area import area_map, locations

router = APIRouter(tags=["area"])


@router.get(
    "/area",
    response_model=AreaResponse,
    responses={HTTPStatus.NOT_MODIFIED.value: {"description": "If-None-Match holds the ETag."}},
)
async def get_area_map(context: Context, _user: AnyUser, request: Request) -> Response:
    payload = await area_map.get_map_payload(context)
    headers = {"ETag": payload.etag, "Cache-Control": "private, no-cache"}
    if payload.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(payload.body, headers=headers, media_type="application/json")


@router.get("/meeting-points")
async def list_nearby_meeting_points(
    context: Context, _user: AnyUser, query: Annotated[PointQuery, Query()]
) -> list[NearbyMeetingPoint]:
    return await locations.list_nearby_meeting_points(context, query.point)


@router.post("/geocode")
async def geocode_address(context: Context, _user: AnyUser, body: GeocodeRequest) -> SearchResponse:
    return await locations.geocode_address(context, body.address)


@router.get("/locations/search")
async def search_locations(
    context: Context, _user: AnyUser, query: Annotated[SearchQuery, Query()]
) -> SearchResponse:
    return await locations.search_locations(context, query.q)


@router.get("/locations/describe")
async def describe_point(
    context: Context, _user: AnyUser, query: Annotated[PointQuery, Query()]
) -> PointResponse:
    return await locations.describe_point(context, query.point)
