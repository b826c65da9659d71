"""The sweep that moves unassigned trips to the vehicles that serve them best."""

import asyncio
from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.models.fleet import Trip
from reinette.rules.optimization import are_moves_feasible, optimize_reservations
from reinette.rules.trip_plans import Routing
from reinette.services.area.area import get_area
from reinette.services.fleet import trips
from reinette.services.fleet.assignments import load_schedules_for_trips
from reinette.services.fleet.trip_summaries import convert_to_booked_trip, select_open_trips

MOVABLE_HORIZON = timedelta(hours=24)


async def load_movable_trips(session: AsyncSession, now: datetime) -> list[Trip]:
    statement = select_open_trips().where(
        col(Trip.assigned_at).is_(None), col(Trip.starts_at).between(now, now + MOVABLE_HORIZON)
    )
    return list(await session.exec(statement))


async def improve_reservations(context: AppContext) -> None:
    """Search without the schedule lock, so that bookings do not wait for it."""
    now = context.clock.now()
    async with context.database.read() as session:
        movable_trips = await load_movable_trips(session, now)
    if not movable_trips:
        return
    routing = (await get_area(context)).routing
    async with context.database.read() as session:
        schedules = await load_schedules_for_trips(session, routing, movable_trips, now)
    booked_trips = [convert_to_booked_trip(trip) for trip in movable_trips]
    moves = await asyncio.to_thread(optimize_reservations, routing, schedules, booked_trips, now)
    if moves:
        async with context.database.begin() as session:
            await apply_moves(session, routing, moves, now)


async def apply_moves(
    session: AsyncSession,
    routing: Routing,
    vehicle_ids_by_trip_id: Mapping[UUID, UUID],
    now: datetime,
) -> None:
    """Apply all of the moves, or none if a change since the search conflicts with them."""
    await trips.lock_schedule(session)
    movable_trips = await load_movable_trips(session, now)
    schedules = await load_schedules_for_trips(session, routing, movable_trips, now)
    moving_trips = [trip for trip in movable_trips if trip.id in vehicle_ids_by_trip_id]
    moved_trips = [
        convert_to_booked_trip(trip)._replace(vehicle_id=vehicle_ids_by_trip_id[trip.id])
        for trip in moving_trips
    ]
    if are_moves_feasible(routing, schedules, moved_trips):
        for trip in moving_trips:
            trips.move_trip(trip, vehicle_ids_by_trip_id[trip.id])
        trips.publish_fleet_changed(session)
