"""A rider's recent and saved locations."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from reinette.routes.dependencies import Context, Customer
from reinette.schemas.ride_locations import (
    SavedLocationRequest,
    SavedLocationResponse,
    UserLocationsResponse,
)
from reinette.services.area import saved_locations

router = APIRouter(prefix="/me/locations", tags=["locations"])


@router.get("")
async def list_user_locations(context: Context, user: Customer) -> UserLocationsResponse:
    return await saved_locations.list_user_locations(context, user)


@router.post("")
async def save_location(
    context: Context, user: Customer, body: SavedLocationRequest
) -> SavedLocationResponse:
    location = await saved_locations.save_location(context, user, body)
    return SavedLocationResponse.model_validate(location)


@router.delete("/{location_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_location(context: Context, user: Customer, location_id: UUID) -> None:
    await saved_locations.delete_location(context, user, location_id)
