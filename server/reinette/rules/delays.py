"""Where a vehicle is now, and how late that makes its next trips."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from reinette.geo.points import Point
from reinette.rules.scheduling import (
    EPOCH,
    RETURN_TO_BASE_AFTER,
    Block,
    BlockKind,
    create_trip_block,
)
from reinette.rules.trip_plans import STOP_DURATION, Routing, TripPlan, calculate_travel_time

# Delays are projected onto the trips that start within this time from now.
DELAY_HORIZON = timedelta(hours=2)
# An older position says too little about the progress of a trip.
MAX_POSITION_AGE = timedelta(minutes=5)


class KnownLocation(NamedTuple):
    recorded_at: datetime
    point: Point


class OpenTrip(NamedTuple):
    id: UUID
    plan: TripPlan
    is_assigned: bool
    has_passengers_on_board: bool
    is_declined: bool = False


def locate_vehicle(
    base: Point, known_locations: Iterable[KnownLocation], now: datetime
) -> KnownLocation:
    """Return the newest of `known_locations`, or `base` after a long idle time."""
    return max([KnownLocation(now - RETURN_TO_BASE_AFTER, base), *known_locations])


def estimate_trip_end(
    routing: Routing, plan: TripPlan, location: KnownLocation, now: datetime
) -> datetime:
    """Return when a trip with passengers on board ends, which is never before it is planned to."""
    if now - location.recorded_at > MAX_POSITION_AGE:
        return max(plan.ends_at, now + STOP_DURATION)
    remaining_time = calculate_travel_time(routing, location.point, plan.end)
    return max(plan.ends_at, now + remaining_time + STOP_DURATION)


def project_trips(
    routing: Routing, trips: Sequence[OpenTrip], location: KnownLocation, now: datetime
) -> list[Block]:
    """Return the PAST block, then a block for each of `trips`, extended by its expected delay.

    `trips` is ordered by start. A block keeps its planned start, so a delay frees no time.
    """
    previous = Block(EPOCH, now, location.point, location.point, BlockKind.PAST)
    blocks = [previous]
    for trip in trips:
        block = create_trip_block(trip.plan, trip.id, not (trip.is_assigned or trip.is_declined))
        if trip.has_passengers_on_board:
            block = block._replace(ends_at=estimate_trip_end(routing, trip.plan, location, now))
        elif not trip.is_assigned and trip.plan.ends_at <= now:
            # Nobody drives it, and Dispatch warns of it. It must not hold the vehicle for ever.
            continue
        elif trip.plan.starts_at <= now + DELAY_HORIZON:
            arrives_at = previous.ends_at + calculate_travel_time(
                routing, previous.end, block.start
            )
            block = block._replace(ends_at=max(block.ends_at, arrives_at + trip.plan.duration))
        blocks.append(block)
        previous = block
    return blocks
