"""The operators' list, export and detail of rides."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reinette.routes.csv_response import CsvResponse
from reinette.routes.dependencies import Context, Operator, RequestLanguage
from reinette.schemas.base import Page
from reinette.schemas.operator_rides import OperatorRideDetail, RideFilter, RideRow, RideSearchQuery
from reinette.services.rides import operator_ride_detail, ride_export, ride_search

router = APIRouter(prefix="/operator/rides", tags=["rides"])


@router.get("")
async def search_rides(
    context: Context, operator: Operator, query: Annotated[RideSearchQuery, Query()]
) -> Page[RideRow]:
    return await ride_search.search_rides(context, query)


@router.get("/export", response_class=CsvResponse)
async def export_rides(
    context: Context,
    operator: Operator,
    language: RequestLanguage,
    filters: Annotated[RideFilter, Query()],
) -> CsvResponse:
    return CsvResponse(await ride_export.export_rides(context, filters, language), "rides.csv")


@router.get("/{ride_id}")
async def get_operator_ride(
    context: Context, operator: Operator, ride_id: UUID
) -> OperatorRideDetail:
    return await operator_ride_detail.get_operator_ride_detail(context, operator, ride_id)
