from dataclasses import dataclass
from itertools import count

from reinette.models.accounts import Role
from reinette.models.fleet import Trip, Vehicle
from reinette.models.rides import Ride
from reinette.services.fleet import trips
from reinette.services.fleet.fleet_invariants import find_fleet_violations
from tests.factories.accounts import SignedInUser, create_user

vehicle_numbers = count(1)


@dataclass(frozen=True)
class FleetVehicle:
    vehicle: Vehicle
    driver: SignedInUser

    @property
    def id(self):
        return self.vehicle.id


async def create_vehicle(context, *, driver=None, **fields):
    """Create a van with a driver, based at Briançon station and always in service."""
    driver = driver or await create_user(context, Role.DRIVER, name="Julien Blanc")
    number = next(vehicle_numbers)
    defaults = {
        "name": f"Van {number}",
        "description": "Grey van",
        "plate": f"GH-{number:03}-RT",
        "seats": 8,
        "ski_capacity": 8,
    }
    vehicle = Vehicle(driver_id=driver.id, **(defaults | fields))
    async with context.database.begin() as session:
        session.add(vehicle)
    return FleetVehicle(vehicle, driver)


async def assign_ride(context, ride_id):
    """Assign the trip of a confirmed ride to its reserved vehicle."""
    async with context.database.begin() as session:
        await trips.lock_schedule(session)
        ride = await session.get_one(Ride, ride_id)
        trip = await session.get_one(Trip, ride.trip_id)
        vehicle = await session.get_one(Vehicle, trip.vehicle_id)
        await trips.assign_trip(session, trip, vehicle, actor_id=None, now=context.clock.now())
    return ride


async def get_trip(context, ride):
    async with context.database.read() as session:
        return await session.get_one(Trip, (await session.get_one(Ride, ride.id)).trip_id)


async def list_fleet_violations(context):
    async with context.database.read() as session:
        return await find_fleet_violations(session)


async def post_assignment(client, operator, ride, vehicle, **fields):
    body = {"vehicle_id": str(vehicle.id), **fields}
    path = f"/operator/trips/{ride.trip_id}/assign"
    return await client.post(path, json=body, headers=operator.headers)
