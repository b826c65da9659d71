"""Loading of the vehicles' schedules around a period."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.geo.points import Point
from reinette.rules.delays import (
    DELAY_HORIZON,
    KnownLocation,
    OpenTrip,
    locate_vehicle,
    project_trips,
)
from reinette.rules.scheduling import EPOCH, VehicleSchedule, create_off_duty_block, sort_blocks
from reinette.rules.service_hours import Period, WeeklyShift, list_off_duty_periods
from reinette.rules.trip_plans import Routing, TripPlan

# Longer than any trip plus the empty run next to it.
TIME_OFF_MARGIN = timedelta(days=1)

# Both statements run on every quote and booking, so they are plain SQL over indexes.
VEHICLES_STATEMENT = text("""
    SELECT vehicle.id, seats, ski_capacity, base_lat, base_lng, service_hours,
        last_stop_at, last_stop_lat, last_stop_lng,
        position.recorded_at, position.lat, position.lng,
        ARRAY(
            SELECT ARRAY[starts_at, ends_at] FROM vehicle_time_off
            WHERE vehicle_id = vehicle.id AND ends_at > :starts_at AND starts_at < :ends_at
        ) AS time_off
    FROM vehicle LEFT JOIN latest_vehicle_position AS position ON position.vehicle_id = vehicle.id
    WHERE is_active AND driver_id IS NOT NULL
    ORDER BY name, vehicle.id
""")

# The open trips that start in the window, and each vehicle's nearest one on either side of it.
TRIPS_STATEMENT = text("""
    WITH open_trip AS NOT MATERIALIZED (
        SELECT * FROM trip WHERE closed_at IS NULL AND id <> ALL(:ignored_trip_ids)
    )
    SELECT trip.vehicle_id, trip.id, starts_at, ends_at, start_lat, start_lng, end_lat, end_lng,
        passengers, ski_count, assigned_at IS NOT NULL,
        assigned_at IS NOT NULL AND (
            SELECT bool_or(state = 'picked_up') FROM ride WHERE trip_id = trip.id
        ),
        declined_vehicle_ids <> '{}'
    FROM vehicle, LATERAL (
        (SELECT * FROM open_trip WHERE vehicle_id = vehicle.id AND starts_at < :starts_at
            ORDER BY starts_at DESC LIMIT 1)
        UNION ALL
        (SELECT * FROM open_trip WHERE vehicle_id = vehicle.id
            AND starts_at BETWEEN :starts_at AND :ends_at)
        UNION ALL
        (SELECT * FROM open_trip WHERE vehicle_id = vehicle.id AND starts_at > :ends_at
            ORDER BY starts_at LIMIT 1)
    ) AS trip
    ORDER BY starts_at
""")


def parse_plan(columns: Sequence[Any]) -> TripPlan:
    starts_at, ends_at, start_lat, start_lng, end_lat, end_lng, passengers, ski_count = columns
    start, end = Point(start_lat, start_lng), Point(end_lat, end_lng)
    return TripPlan(starts_at, ends_at, start, end, passengers, ski_count)


async def load_open_trips(
    session: AsyncSession, window: Period, ignored_trip_ids: Collection[UUID]
) -> dict[UUID, list[OpenTrip]]:
    connection = await session.connection()
    rows = await connection.execute(
        TRIPS_STATEMENT, {**window._asdict(), "ignored_trip_ids": list(ignored_trip_ids)}
    )
    trips_by_vehicle_id = defaultdict(list)
    for vehicle_id, trip_id, *plan_columns, is_assigned, is_loaded, is_declined in rows:
        trip = OpenTrip(trip_id, parse_plan(plan_columns), is_assigned, is_loaded, is_declined)
        trips_by_vehicle_id[vehicle_id].append(trip)
    return trips_by_vehicle_id


def create_schedule(
    routing: Routing, row: Sequence[Any], trips: list[OpenTrip], window: Period, now: datetime
) -> VehicleSchedule:
    vehicle_id, seats, ski_capacity, base_lat, base_lng, service_hours, *locations, time_off = row
    base = Point(base_lat, base_lng)
    known_locations = [
        KnownLocation(recorded_at, Point(lat, lng))
        for recorded_at, lat, lng in (locations[:3], locations[3:])
        if recorded_at
    ]
    blocks = project_trips(routing, trips, locate_vehicle(base, known_locations, now), now)
    off_duty_periods = [Period(*period) for period in time_off]
    if service_hours is not None:
        shifts = tuple(WeeklyShift(*shift) for shift in service_hours)
        off_duty_periods += list_off_duty_periods(shifts, window)
    blocks += [create_off_duty_block(period, base) for period in off_duty_periods]
    return VehicleSchedule(vehicle_id, seats, ski_capacity, base, sort_blocks(blocks))


async def load_schedules(
    session: AsyncSession,
    routing: Routing,
    window: Period,
    now: datetime,
    ignored_trip_ids: Collection[UUID] = (),
) -> list[VehicleSchedule]:
    """Return the schedule of each bookable vehicle, valid for trips that start in `window`."""
    await session.flush()
    connection = await session.connection()
    time_off_window = Period(window.starts_at - TIME_OFF_MARGIN, window.ends_at + TIME_OFF_MARGIN)
    vehicles = await connection.execute(VEHICLES_STATEMENT, time_off_window._asdict())
    # Near now, the delay of any earlier trip may carry over into the window.
    is_near = window.starts_at <= now + DELAY_HORIZON
    trip_window = Period(EPOCH, window.ends_at) if is_near else window
    trips_by_vehicle_id = await load_open_trips(session, trip_window, ignored_trip_ids)
    return [
        create_schedule(routing, vehicle, trips_by_vehicle_id[vehicle.id], window, now)
        for vehicle in vehicles
    ]
