"""The debug panel's "Drive a vehicle" tool."""

import asyncio
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlmodel import col, select

from dev.vehicle_simulator import prepare_trip
from reinette.models.rides import Ride
from reinette.routes.dependencies import Context
from reinette.rules.ride_states import TRACKED_STATES, RideState
from reinette.schemas.base import RequestModel, ResponseModel

MAX_LISTED_RIDES = 8

router = APIRouter()
tasks_by_vehicle_id: dict[UUID, asyncio.Task[None]] = {}


class DrivableRide(ResponseModel):
    id: UUID
    reference: str
    state: RideState
    pickup_label: str
    dropoff_label: str
    planned_pickup_at: datetime


class DriveRequest(RequestModel):
    ride_id: UUID
    step_interval_s: float = Field(default=1, ge=0, le=10)


@router.get("/drive")
async def list_drivable_rides(context: Context) -> list[DrivableRide]:
    """Return the paid, open rides that were booked last."""
    statement = (
        select(Ride)
        .where(col(Ride.state).in_([RideState.CONFIRMED, *TRACKED_STATES]))
        .order_by(col(Ride.created_at).desc())
        .limit(MAX_LISTED_RIDES)
    )
    async with context.database.read() as session:
        return [DrivableRide.model_validate(ride) for ride in await session.exec(statement)]


@router.post("/drive", status_code=HTTPStatus.ACCEPTED)
async def drive_ride(context: Context, body: DriveRequest) -> None:
    simulator = await prepare_trip(context, body.ride_id)
    if previous_task := tasks_by_vehicle_id.get(simulator.vehicle_id):
        previous_task.cancel()
    task = asyncio.create_task(simulator.run(body.step_interval_s))
    tasks_by_vehicle_id[simulator.vehicle_id] = task
