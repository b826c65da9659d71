"""Vehicle positions."""

from uuid import UUID

from fastapi import APIRouter

from reinette.routes.dependencies import AnyUser, Context, Driver
from reinette.schemas.tracking import PositionRequest, PositionResponse, RidePositionResponse
from reinette.services.driving import positions, ride_tracking

router = APIRouter(tags=["tracking"])


@router.post("/vehicles/{vehicle_id}/position")
async def record_position(
    context: Context, driver: Driver, vehicle_id: UUID, body: PositionRequest
) -> PositionResponse:
    return await positions.record_position(context, driver.id, vehicle_id, body)


@router.get("/rides/{ride_id}/position")
async def get_ride_position(context: Context, user: AnyUser, ride_id: UUID) -> RidePositionResponse:
    return await ride_tracking.get_ride_position(context, user, ride_id)
