"""Prices, start dates and the service calendar."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from reinette.models.tariffs import ServiceCode
from reinette.routes.dependencies import Context, Operator
from reinette.schemas.tariffs import (
    CalendarEntryRequest,
    CalendarEntryResponse,
    CalendarFillResponse,
    CalendarResponse,
    ServiceTypeResponse,
    ServiceTypeUpdate,
)
from reinette.services.booking import calendar, tariffs

router = APIRouter(prefix="/operator", tags=["tariffs"])

EntryId = Annotated[int, Path(ge=1, lt=2**31)]


@router.get("/service-types")
async def list_service_types(context: Context, operator: Operator) -> list[ServiceTypeResponse]:
    return await tariffs.list_service_types(context)


@router.put("/service-types/{code}")
async def update_service_type(
    context: Context, operator: Operator, code: ServiceCode, body: ServiceTypeUpdate
) -> ServiceTypeResponse:
    return await tariffs.update_service_type(context, operator, code, body)


@router.get("/calendar")
async def get_calendar(context: Context, operator: Operator) -> CalendarResponse:
    return await calendar.get_calendar(context)


@router.post("/calendar", status_code=HTTPStatus.CREATED)
async def create_calendar_entry(
    context: Context, operator: Operator, body: CalendarEntryRequest
) -> CalendarEntryResponse:
    entry = await calendar.create_calendar_entry(context, operator, body)
    return CalendarEntryResponse.model_validate(entry)


@router.post("/calendar/official-holidays")
async def add_official_holidays(context: Context, operator: Operator) -> CalendarFillResponse:
    return CalendarFillResponse(added_count=await calendar.add_official_holidays(context, operator))


@router.put("/calendar/{entry_id}")
async def update_calendar_entry(
    context: Context, operator: Operator, entry_id: EntryId, body: CalendarEntryRequest
) -> CalendarEntryResponse:
    entry = await calendar.update_calendar_entry(context, operator, entry_id, body)
    return CalendarEntryResponse.model_validate(entry)


@router.delete("/calendar/{entry_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_calendar_entry(context: Context, operator: Operator, entry_id: EntryId) -> None:
    await calendar.delete_calendar_entry(context, operator, entry_id)
