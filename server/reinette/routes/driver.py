"""A driver's trips and actions."""

from uuid import UUID

from fastapi import APIRouter

from reinette.routes.dependencies import Context, Driver
from reinette.schemas.driver import DriverActionRequest, DriverActionResponse, DriverTripsResponse
from reinette.services.driving import driver_actions, driver_trips

router = APIRouter(prefix="/driver", tags=["driver"])


@router.get("/trips")
async def list_driver_trips(context: Context, driver: Driver) -> DriverTripsResponse:
    return await driver_trips.list_driver_trips(context, driver.id)


@router.post("/rides/{ride_id}/actions")
async def submit_driver_action(
    context: Context, driver: Driver, ride_id: UUID, body: DriverActionRequest
) -> DriverActionResponse:
    outcome = await driver_actions.submit_driver_action(context, driver.id, ride_id, body)
    return DriverActionResponse(outcome=outcome)
