"""Drives a ride's vehicle along its route, through the same services as a driver's app."""

import asyncio
import math
from uuid import UUID, uuid4

from shapely import LineString

from reinette.context import AppContext
from reinette.errors.ride_states import InvalidTransitionError
from reinette.geo.points import Point
from reinette.models.fleet import Trip, Vehicle
from reinette.models.rides import Ride
from reinette.rules.driver_actions import DriverActionKind
from reinette.rules.ride_states import TRACKED_STATES, RideState
from reinette.rules.tracking import Stop, StopKind, list_remaining_stops
from reinette.schemas.driver import DriverActionRequest
from reinette.schemas.tracking import PositionRequest
from reinette.services.area.area import get_area
from reinette.services.driving.driver_actions import submit_driver_action
from reinette.services.driving.positions import record_position
from reinette.services.fleet.trips import assign_trip, lock_schedule, lock_trip_rides

# The vehicle sets off from the nearest meeting point that is at least this far from the pickup.
MIN_APPROACH_DISTANCE_M = 1500
# Simulated driving time between two positions.
STEP_DURATION_S = 20
MAX_STEPS_PER_LEG = 45
STEPS_AT_PICKUP = 5


async def prepare_trip(context: AppContext, ride_id: UUID) -> "VehicleSimulator":
    """Assign the ride's trip to its reserved vehicle if no operator has, and start its rides."""
    async with context.database.begin() as session:
        await lock_schedule(session)
        ride = await session.get(Ride, ride_id)
        if ride is None or ride.state not in (RideState.CONFIRMED, *TRACKED_STATES):
            raise InvalidTransitionError
        trip = await session.get_one(Trip, ride.trip_id)
        vehicle = await session.get_one(Vehicle, trip.vehicle_id)
        if vehicle.driver_id is None:
            raise InvalidTransitionError
        if trip.assigned_at is None:
            await assign_trip(session, trip, vehicle, actor_id=None, now=context.clock.now())
        rides = [item for item in await lock_trip_rides(session, trip.id) if item.driver_id]

    simulator = VehicleSimulator(
        context, vehicle.driver_id, vehicle.id, list_remaining_stops(rides)
    )
    for item in rides:
        if item.state is RideState.ASSIGNED:
            await simulator.submit_action(item.id, DriverActionKind.START)
    return simulator


def calculate_heading(origin: Point, destination: Point) -> int:
    east = (destination.lng - origin.lng) * math.cos(math.radians(origin.lat))
    return round(math.degrees(math.atan2(east, destination.lat - origin.lat))) % 360


def sample_line(line: list[Point], step_count: int) -> list[Point]:
    """Return `step_count` evenly spaced points of `line`, the last one being its end."""
    path = LineString(line)
    fractions = [(index + 1) / step_count for index in range(step_count)]
    return [Point(*path.interpolate(item, normalized=True).coords[0]) for item in fractions]


class VehicleSimulator:
    def __init__(
        self, context: AppContext, driver_id: UUID, vehicle_id: UUID, stops: list[Stop]
    ) -> None:
        self._context = context
        self._driver_id = driver_id
        self.vehicle_id = vehicle_id
        self._stops = stops

    async def run(self, step_interval_s: float) -> None:
        """Serve every stop. Returns early if the trip is cancelled or reassigned."""
        area = await get_area(self._context)
        first_point = self._stops[0].point
        distances_by_point = {
            item.point: area.routing.get_leg(item.point, first_point).distance_m
            for item in area.meeting_points_by_id.values()
        }
        position = min(
            (point for point, m in distances_by_point.items() if m >= MIN_APPROACH_DISTANCE_M),
            key=distances_by_point.__getitem__,
            default=first_point,
        )
        for stop in self._stops:
            duration_s = area.routing.get_leg(position, stop.point).duration_s
            step_count = min(duration_s // STEP_DURATION_S + 1, MAX_STEPS_PER_LEG)
            for point in sample_line(area.routing.get_line(position, stop.point), step_count):
                if not await self._send_position(stop, point, calculate_heading(position, point)):
                    return
                position = point
                await asyncio.sleep(step_interval_s)
            await self._serve_stop(stop, step_interval_s)

    async def submit_action(self, ride_id: UUID, kind: DriverActionKind) -> None:
        request = DriverActionRequest(id=str(uuid4()), kind=kind)
        await submit_driver_action(self._context, self._driver_id, ride_id, request)

    async def _send_position(self, stop: Stop, point: Point, heading: int) -> bool:
        request = PositionRequest(
            lat=point.lat, lng=point.lng, heading=heading, trip_id=stop.ride.trip_id
        )
        response = await record_position(self._context, self._driver_id, self.vehicle_id, request)
        return response.is_tracking_needed

    async def _serve_stop(self, stop: Stop, step_interval_s: float) -> None:
        if stop.kind is StopKind.DROPOFF:
            await self.submit_action(stop.ride.id, DriverActionKind.DROP_OFF)
            return
        await self.submit_action(stop.ride.id, DriverActionKind.ARRIVE)
        await asyncio.sleep(STEPS_AT_PICKUP * step_interval_s)
        await self.submit_action(stop.ride.id, DriverActionKind.PICK_UP)
