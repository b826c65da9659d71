"""The order in which a vehicle serves its stops, and its arrival time at each."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from reinette.geo.points import Point
from reinette.rules.ride_states import STARTED_STATES, RideState

POSITION_DELAY_THRESHOLD_S = 60
# An estimate for a later pickup would only repeat its planned time.
ETA_HORIZON = timedelta(hours=2)


class TrackedRide(Protocol):
    """The columns of a ride that tracking reads."""

    id: UUID
    trip_id: UUID | None
    state: RideState
    pickup_lat: float
    pickup_lng: float
    dropoff_lat: float
    dropoff_lng: float
    planned_pickup_at: datetime
    planned_dropoff_at: datetime


class StopKind(StrEnum):
    PICKUP = "pickup"
    DROPOFF = "dropoff"


@dataclass(frozen=True)
class Stop:
    ride: TrackedRide
    kind: StopKind
    point: Point
    planned_at: datetime


def list_trip_ids(rides: Iterable[TrackedRide]) -> list[UUID | None]:
    """Return the trips of `rides` in service order: the started one, then by pickup time."""
    ordered_rides = sorted(
        rides, key=lambda ride: (ride.state not in STARTED_STATES, ride.planned_pickup_at)
    )
    return list(dict.fromkeys(ride.trip_id for ride in ordered_rides))


def list_stops(rides: Sequence[TrackedRide]) -> list[Stop]:
    """Return the pickup and the drop-off of each of `rides`, in service order."""
    stops = []
    for ride in rides:
        pickup = Point(ride.pickup_lat, ride.pickup_lng)
        dropoff = Point(ride.dropoff_lat, ride.dropoff_lng)
        stops.append(Stop(ride, StopKind.PICKUP, pickup, ride.planned_pickup_at))
        stops.append(Stop(ride, StopKind.DROPOFF, dropoff, ride.planned_dropoff_at))
    trip_ids = list_trip_ids(rides)
    return sorted(stops, key=lambda stop: (trip_ids.index(stop.ride.trip_id), stop.planned_at))


def list_remaining_stops(rides: Sequence[TrackedRide]) -> list[Stop]:
    return [
        stop
        for stop in list_stops(rides)
        if stop.kind is StopKind.DROPOFF or stop.ride.state is not RideState.PICKED_UP
    ]


def estimate_arrivals(
    position: Point,
    rides: Sequence[TrackedRide],
    now: datetime,
    get_duration_s: Callable[[Point, Point], int],
) -> dict[UUID, datetime]:
    """Return, by ride id, when the vehicle at `position` reaches the ride's next stop.

    The vehicle waits at a pickup until its planned time. Until the driver starts a ride, the
    estimate is never earlier than that time.
    """
    near_rides = [
        ride
        for ride in rides
        if ride.state in STARTED_STATES or ride.planned_pickup_at <= now + ETA_HORIZON
    ]
    arrivals: dict[UUID, datetime] = {}
    origin, departs_at = position, now
    for stop in list_remaining_stops(near_rides):
        arrives_at = departs_at + timedelta(seconds=get_duration_s(origin, stop.point))
        is_pickup = stop.kind is StopKind.PICKUP
        departs_at = max(arrives_at, stop.planned_at) if is_pickup else arrives_at
        is_started = stop.ride.state in STARTED_STATES
        arrivals.setdefault(stop.ride.id, arrives_at if is_started else departs_at)
        if len(arrivals) == len(near_rides):
            break
        origin = stop.point
    return arrivals
