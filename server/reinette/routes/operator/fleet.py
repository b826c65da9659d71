"""Vehicles and drivers."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from reinette.routes.dependencies import Context, Operator
from reinette.schemas.fleet import (
    DriverResponse,
    DriverUpdate,
    VehicleRequest,
    VehicleResponse,
    VehicleUpdate,
)
from reinette.schemas.staff import StaffCreate
from reinette.services.fleet import drivers, vehicles

router = APIRouter(prefix="/operator", tags=["fleet"])


@router.get("/vehicles")
async def list_vehicles(context: Context, operator: Operator) -> list[VehicleResponse]:
    return await vehicles.list_vehicles(context)


@router.post("/vehicles", status_code=HTTPStatus.CREATED)
async def create_vehicle(
    context: Context, operator: Operator, body: VehicleRequest
) -> VehicleResponse:
    return await vehicles.create_vehicle(context, operator, body)


@router.put("/vehicles/{vehicle_id}")
async def update_vehicle(
    context: Context, operator: Operator, vehicle_id: UUID, body: VehicleUpdate
) -> VehicleResponse:
    return await vehicles.update_vehicle(context, operator, vehicle_id, body)


@router.get("/drivers")
async def list_drivers(context: Context, operator: Operator) -> list[DriverResponse]:
    return await drivers.list_drivers(context)


@router.post("/drivers", status_code=HTTPStatus.CREATED)
async def create_driver(context: Context, operator: Operator, body: StaffCreate) -> DriverResponse:
    return await drivers.create_driver(context, operator, body)


@router.patch("/drivers/{driver_id}")
async def update_driver(
    context: Context, operator: Operator, driver_id: UUID, body: DriverUpdate
) -> DriverResponse:
    return await drivers.update_driver(context, operator, driver_id, body)
