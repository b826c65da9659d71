"""Schedules on a straight road, where one kilometre takes one minute."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from reinette.geo.locations import Leg
from reinette.geo.points import Point
from reinette.rules.assignment import BookedTrip
from reinette.rules.scheduling import (
    EPOCH,
    Block,
    BlockKind,
    VehicleSchedule,
    create_off_duty_block,
    create_trip_block,
    sort_blocks,
)
from reinette.rules.service_hours import Period
from reinette.rules.trip_plans import TripPlan

NOW = datetime(2027, 1, 14, 9, tzinfo=UTC)


class StraightRoad:
    def get_leg(self, origin, destination):
        distance_km = abs(destination.lng - origin.lng)
        return Leg(distance_m=round(distance_km * 1000), duration_s=round(distance_km * 60))


ROAD = StraightRoad()


def build_point(km):
    return Point(0, km)


def build_time(minute):
    return NOW + timedelta(minutes=minute)


def build_period(start_minute, end_minute):
    return Period(build_time(start_minute), build_time(end_minute))


def build_plan(minute, from_km=0, to_km=10, passengers=1, ski_count=0):
    period = build_period(minute, minute + abs(to_km - from_km))
    return TripPlan(*period, build_point(from_km), build_point(to_km), passengers, ski_count)


def build_schedule(*plans, km=0, seats=8, ski_capacity=8, off_duty=()):
    """Return a vehicle that is at `km` now, based at km 0. `off_duty` holds minute ranges."""
    base = build_point(0)
    blocks = [
        Block(EPOCH, NOW, build_point(km), build_point(km), BlockKind.PAST),
        *(create_trip_block(plan, uuid4()) for plan in plans),
        *(create_off_duty_block(build_period(*minutes), base) for minutes in off_duty),
    ]
    return VehicleSchedule(uuid4(), seats, ski_capacity, base, sort_blocks(blocks))


def get_booked_trip(schedule, plan, declined_by=()):
    """Return the trip of `schedule` that has `plan`."""
    block = next(block for block in schedule.blocks if block[:4] == plan[:4])
    declined_vehicle_ids = [item.vehicle_id for item in declined_by]
    return BookedTrip(block.trip_id, plan, schedule.vehicle_id, declined_vehicle_ids)
