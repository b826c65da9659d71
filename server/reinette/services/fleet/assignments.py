"""An operator's assignment of one trip."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.errors.fleet import (
    PassengersOnBoardError,
    TripAlreadyAssignedError,
    VehicleDoesNotFitError,
)
from reinette.errors.ride_states import InvalidTransitionError
from reinette.models.accounts import Profile
from reinette.models.fleet import Trip, Vehicle
from reinette.models.rides import Ride
from reinette.rules import assignment
from reinette.rules.assignment import MAX_DELAY, AssignmentOption
from reinette.rules.ride_states import RideState
from reinette.rules.scheduling import VehicleSchedule
from reinette.rules.service_hours import Period
from reinette.rules.trip_plans import Routing, StopTimes
from reinette.schemas.dispatch import AssignmentRequest, TripDetail, TripDriver
from reinette.services.area.area import get_area
from reinette.services.common.audit import record_audit_entry
from reinette.services.fleet import trips
from reinette.services.fleet.schedules import load_schedules
from reinette.services.fleet.trip_summaries import (
    convert_to_booked_trip,
    describe_option,
    get_delay_min,
    summarize_trips,
)


async def load_schedules_for_trips(
    session: AsyncSession, routing: Routing, open_trips: Collection[Trip], now: datetime
) -> list[VehicleSchedule]:
    """Return schedules in which each of `open_trips` can be evaluated, postponed or not."""
    start_times = [trip.starts_at for trip in open_trips] or [now]
    window = Period(min(start_times), max(start_times) + MAX_DELAY)
    return await load_schedules(session, routing, window, now)


async def load_vehicle_names(session: AsyncSession) -> dict[UUID, str]:
    return dict((await session.exec(select(Vehicle.id, Vehicle.name))).all())


async def find_assigned_driver(session: AsyncSession, trip: Trip) -> Profile | None:
    statement = select(Profile).join(Ride, col(Ride.driver_id) == Profile.id)
    is_open = col(Ride.ended_at).is_(None)
    return (await session.exec(statement.where(Ride.trip_id == trip.id, is_open))).first()


async def get_trip_detail(context: AppContext, trip_id: UUID) -> TripDetail:
    routing, now = (await get_area(context)).routing, context.clock.now()
    async with context.database.read() as session:
        trip = await session.get(Trip, trip_id)
        if trip is None or not (summaries := await summarize_trips(session, [trip])):
            raise NotFoundError
        schedules = await load_schedules_for_trips(session, routing, [trip], now)
        vehicle_names = await load_vehicle_names(session)
        driver = await find_assigned_driver(session, trip)
    booked_trip = convert_to_booked_trip(trip)
    options = [assignment.evaluate_vehicle(routing, item, booked_trip) for item in schedules]
    line = routing.get_line(booked_trip.plan.start, booked_trip.plan.end)
    return TripDetail(
        **dict(summaries[trip_id]),
        driver=TripDriver.model_validate(driver) if driver else None,
        route_line=[(point.lng, point.lat) for point in line],
        options=[
            describe_option(option, trip, vehicle_names[option.vehicle_id])
            for option in sorted(options, key=assignment.rank_option)
        ],
    )


async def lock_assignable_trip(session: AsyncSession, trip_id: UUID) -> tuple[Trip, list[Ride]]:
    await trips.lock_schedule(session)
    trip = await session.get(Trip, trip_id)
    if trip is None:
        raise NotFoundError
    rides = await trips.lock_trip_rides(session, trip_id)
    if any(ride.state is RideState.PICKED_UP for ride in rides):
        raise PassengersOnBoardError
    if all(ride.state is RideState.REQUESTED for ride in rides):
        raise InvalidTransitionError
    return trip, rides


def join_references(rides: list[Ride]) -> str:
    return ", ".join(sorted(ride.reference for ride in rides))


async def assign_trip(
    context: AppContext, operator: Profile, trip_id: UUID, request: AssignmentRequest
) -> None:
    routing, now = (await get_area(context)).routing, context.clock.now()
    async with context.database.begin() as session:
        trip, rides = await lock_assignable_trip(session, trip_id)
        if trip.assigned_at and trip.vehicle_id == request.vehicle_id:
            return
        if trip.assigned_at and not request.is_reassignment:
            raise TripAlreadyAssignedError
        schedules = await load_schedules_for_trips(session, routing, [trip], now)
        option = assignment.evaluate_vehicle_by_id(
            routing, schedules, convert_to_booked_trip(trip), request.vehicle_id
        )
        delay_min = get_delay_min(option)
        if delay_min is None or (
            delay_min and not (option.keeps_reservation or request.allows_delay)
        ):
            raise VehicleDoesNotFitError(conflict=option.conflict, delay_min=delay_min)
        action = "trip.reassigned" if trip.assigned_at else "trip.assigned"
        vehicle = await apply_option(session, trip, option, operator.id, now)
        record_audit_entry(
            session,
            operator,
            action,
            join_references(rides),
            now,
            vehicle=vehicle.name,
            delay_min=delay_min,
        )


async def apply_option(
    session: AsyncSession,
    trip: Trip,
    option: AssignmentOption,
    actor_id: UUID | None,
    now: datetime,
) -> Vehicle:
    """Assign `trip` to the vehicle of `option`, and postpone its stops if that requires it."""
    if option.delay and not option.keeps_reservation:
        for ride in await trips.lock_trip_rides(session, trip.id):
            stops = StopTimes(*(time + option.delay for time in trips.get_stop_times(ride)))
            trips.set_stop_times(session, ride, stops)
        trips.set_trip_plan(trip, trips.get_trip_plan(trip).move_to(trip.starts_at + option.delay))
    vehicle = await session.get_one(Vehicle, option.vehicle_id)
    await trips.assign_trip(session, trip, vehicle, actor_id=actor_id, now=now)
    return vehicle


async def unassign_trip(context: AppContext, operator: Profile, trip_id: UUID) -> None:
    now = context.clock.now()
    async with context.database.begin() as session:
        trip, rides = await lock_assignable_trip(session, trip_id)
        if trip.assigned_at:
            await trips.unassign_trip(session, trip_id, actor_id=operator.id, now=now)
            record_audit_entry(session, operator, "trip.unassigned", join_references(rides), now)
