"""The search for a vehicle and a time that serve a request. It changes nothing."""

from collections.abc import Callable
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.fleet import NoVehicleAvailableError, PartyTooLargeError
from reinette.geo.points import Point
from reinette.models.fleet import Trip
from reinette.models.rides import Ride
from reinette.rules import scheduling
from reinette.rules.ride_states import OPEN_STATES, RideState
from reinette.rules.service_hours import Period
from reinette.rules.trip_plans import (
    STOP_DURATION,
    RideRequest,
    Routing,
    StopTimes,
    TripPlan,
    create_trip_plan,
    has_excessive_pickup_delay,
    plan_stops,
)
from reinette.services.fleet.schedules import load_schedules

# Time to pay and to assign a vehicle before it leaves for an offered pickup time.
DISPATCH_LEAD_TIME = timedelta(minutes=3)
# The wider search runs only if the narrower one finds nothing.
SEARCH_RADII = (timedelta(hours=2), timedelta(hours=24))


@dataclass(frozen=True)
class Slot:
    """A feasible way to serve one request, valid while the schedule lock is held."""

    vehicle_id: UUID
    plan: TripPlan
    pickup_at: datetime
    dropoff_at: datetime
    # The trip to join, or None for a new trip.
    trip_id: UUID | None = None
    partner_stops_by_ride_id: dict[UUID, StopTimes] = field(default_factory=dict)
    # The move of another trip that frees the vehicle.
    displacement: scheduling.Displacement | None = None


def create_ride_request(ride: Ride) -> RideRequest:
    return RideRequest(
        Point(ride.pickup_lat, ride.pickup_lng),
        Point(ride.dropoff_lat, ride.dropoff_lng),
        ride.scheduled_at,
        ride.passengers,
        ride.ski_count,
    )


async def find_slot(
    session: AsyncSession,
    routing: Routing,
    request: RideRequest,
    now: datetime,
    is_time_allowed: Callable[[datetime], bool] = lambda _: True,
) -> Slot:
    """Return the best slot for `request` as a trip of its own.

    `is_time_allowed` filters the alternative times of a `NoVehicleAvailableError`.
    """
    plan = create_trip_plan([request], plan_stops(routing, [request], now))
    if request.scheduled_at is None:
        return await find_earliest_slot(session, routing, plan, now)
    schedules = await load_schedules(session, routing, Period(plan.starts_at, plan.starts_at), now)
    if vehicle := scheduling.choose_vehicle(routing, schedules, plan):
        return create_solo_slot(vehicle.vehicle_id, plan)
    reject_oversized_party(schedules, plan)
    window = create_search_window(plan, SEARCH_RADII[0], now)
    schedules = await load_schedules(session, routing, window, now)
    if displacement := scheduling.find_displacement(routing, schedules, plan, window):
        return replace(
            create_solo_slot(displacement.freed_vehicle_id, plan), displacement=displacement
        )
    times = await find_alternative_times(session, routing, plan, now, is_time_allowed)
    raise NoVehicleAvailableError(alternative_times=times)


def create_search_window(plan: TripPlan, radius: timedelta, now: datetime) -> Period:
    return Period(max(now, plan.starts_at - radius), plan.starts_at + radius)


def create_solo_slot(vehicle_id: UUID, plan: TripPlan) -> Slot:
    return Slot(vehicle_id, plan, plan.starts_at, plan.ends_at - STOP_DURATION)


def reject_oversized_party(schedules: list[scheduling.VehicleSchedule], plan: TripPlan) -> None:
    if schedules and all(scheduling.find_capacity_conflict(item, plan) for item in schedules):
        raise PartyTooLargeError(alternative_times=[])


async def load_offer_schedules(
    session: AsyncSession, routing: Routing, window: Period, now: datetime
) -> list[scheduling.VehicleSchedule]:
    """Load schedules in which no vehicle leaves before the lead time, so that offers stay valid."""
    schedules = await load_schedules(session, routing, window, now)
    return [scheduling.hold_until(schedule, now + DISPATCH_LEAD_TIME) for schedule in schedules]


async def find_earliest_slot(
    session: AsyncSession, routing: Routing, plan: TripPlan, now: datetime
) -> Slot:
    for radius in SEARCH_RADII:
        window = Period(now, now + radius)
        schedules = await load_offer_schedules(session, routing, window, now)
        reject_oversized_party(schedules, plan)
        if starts_at := scheduling.find_earliest_start(routing, schedules, plan, window):
            plan = plan.move_to(starts_at)
            vehicle = scheduling.choose_vehicle(routing, schedules, plan)
            assert vehicle, "find_earliest_start returned a start that no vehicle can serve"
            return create_solo_slot(vehicle.vehicle_id, plan)
    raise NoVehicleAvailableError(alternative_times=[])


async def find_alternative_times(
    session: AsyncSession,
    routing: Routing,
    plan: TripPlan,
    now: datetime,
    is_time_allowed: Callable[[datetime], bool],
) -> list[datetime]:
    for radius in SEARCH_RADII:
        window = create_search_window(plan, radius, now)
        schedules = await load_offer_schedules(session, routing, window, now)
        times = scheduling.find_alternative_times(routing, schedules, plan, window, is_time_allowed)
        if times:
            return times
    return []


async def find_join_slot(
    session: AsyncSession,
    routing: Routing,
    request: RideRequest,
    trip_id: UUID,
    now: datetime,
    leaving_trip_id: UUID | None = None,
) -> Slot | None:
    """Return a slot in which `request` shares the trip `trip_id`, or None if it does not fit.

    An unassigned trip may move to another vehicle. `leaving_trip_id` is the trip that the
    request has to itself now, and that joining would close.
    """
    statement = select(Ride).where(Ride.trip_id == trip_id, col(Ride.state).in_(OPEN_STATES))
    partners = list(await session.exec(statement.order_by(col(Ride.created_at), col(Ride.id))))
    if not partners or any(partner.state is RideState.PICKED_UP for partner in partners):
        return None
    requests = [*map(create_ride_request, partners), request]
    stops = plan_stops(routing, requests, now)
    if has_excessive_pickup_delay(requests, stops):
        return None

    plan = create_trip_plan(requests, stops)
    trip = await session.get_one(Trip, trip_id)
    ignored_trip_ids = [trip_id, leaving_trip_id] if leaving_trip_id else [trip_id]
    window = Period(plan.starts_at, plan.starts_at)
    schedules = [
        schedule
        for schedule in await load_schedules(session, routing, window, now, ignored_trip_ids)
        if schedule.vehicle_id == trip.vehicle_id
        or not (trip.assigned_at or schedule.vehicle_id in trip.declined_vehicle_ids)
    ]
    vehicle = scheduling.choose_vehicle(routing, schedules, plan)
    if vehicle is None:
        return None
    partner_stops = {partner.id: stop for partner, stop in zip(partners, stops[:-1], strict=True)}
    return Slot(vehicle.vehicle_id, plan, *stops[-1], trip_id, partner_stops)
