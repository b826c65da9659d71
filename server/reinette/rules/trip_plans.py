"""The order and times of the stops of one trip."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple, Protocol

from reinette.geo.points import Point

# Time to load or unload passengers and skis.
STOP_DURATION = timedelta(minutes=2)
# How long after the booked time a member of a shared group may be picked up.
MAX_SHARED_PICKUP_DELAY = timedelta(minutes=20)


class RoadLeg(Protocol):
    @property
    def distance_m(self) -> float: ...
    @property
    def duration_s(self) -> float: ...


class Routing(Protocol):
    def get_leg(self, origin: Point, destination: Point, /) -> RoadLeg: ...


@dataclass(frozen=True)
class RideRequest:
    pickup: Point
    dropoff: Point
    # None asks for the earliest feasible pickup.
    scheduled_at: datetime | None
    passengers: int
    ski_count: int = 0


class StopTimes(NamedTuple):
    pickup_at: datetime
    dropoff_at: datetime


class TripPlan(NamedTuple):
    """What a trip requires of a vehicle."""

    starts_at: datetime
    ends_at: datetime
    start: Point
    end: Point
    passengers: int
    ski_count: int

    @property
    def duration(self) -> timedelta:
        return self.ends_at - self.starts_at

    def move_to(self, starts_at: datetime) -> "TripPlan":
        return self._replace(starts_at=starts_at, ends_at=starts_at + self.duration)


def calculate_travel_time(routing: Routing, origin: Point, destination: Point) -> timedelta:
    return timedelta(seconds=routing.get_leg(origin, destination).duration_s)


def plan_stops(routing: Routing, requests: Sequence[RideRequest], now: datetime) -> list[StopTimes]:
    """Return the stop times of each of `requests`, in the same order.

    Pickups come first, in the order of their booked times and never before them. Drop-offs
    follow, nearest first. `now` is the booked time of a request that has none.
    """
    booked_times = [request.scheduled_at or now for request in requests]
    indexes = sorted(range(len(requests)), key=booked_times.__getitem__)
    location, leaves_at = requests[indexes[0]].pickup, booked_times[indexes[0]]

    pickup_times = {}
    for index in indexes:
        arrives_at = leaves_at + calculate_travel_time(routing, location, requests[index].pickup)
        pickup_times[index] = max(arrives_at, booked_times[index])
        location, leaves_at = requests[index].pickup, pickup_times[index] + STOP_DURATION

    dropoff_times: dict[int, datetime] = {}
    while len(dropoff_times) < len(requests):
        travel_time, index = min(
            (calculate_travel_time(routing, location, requests[index].dropoff), index)
            for index in indexes
            if index not in dropoff_times
        )
        dropoff_times[index] = leaves_at + travel_time
        location, leaves_at = requests[index].dropoff, dropoff_times[index] + STOP_DURATION

    return [StopTimes(pickup_times[index], dropoff_times[index]) for index in range(len(requests))]


def create_trip_plan(requests: Sequence[RideRequest], stops: Sequence[StopTimes]) -> TripPlan:
    first_index = min(range(len(stops)), key=lambda index: stops[index].pickup_at)
    last_index = max(range(len(stops)), key=lambda index: stops[index].dropoff_at)
    return TripPlan(
        starts_at=stops[first_index].pickup_at,
        ends_at=stops[last_index].dropoff_at + STOP_DURATION,
        start=requests[first_index].pickup,
        end=requests[last_index].dropoff,
        passengers=sum(request.passengers for request in requests),
        ski_count=sum(request.ski_count for request in requests),
    )


def has_excessive_pickup_delay(requests: Sequence[RideRequest], stops: Sequence[StopTimes]) -> bool:
    return any(
        request.scheduled_at and stop.pickup_at - request.scheduled_at > MAX_SHARED_PICKUP_DELAY
        for request, stop in zip(requests, stops, strict=True)
    )
