"""Which shared bookings may ride together. Capacity and timing are in `scheduling`."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from reinette.geo.points import Point, calculate_haversine_m

SHARED_MATCH_RADIUS_M = 1000
SHARED_MATCH_WINDOW = timedelta(minutes=20)
FALLBACK_LEAD_TIME = timedelta(minutes=30)


@dataclass(frozen=True)
class SharedRequest:
    rider_id: UUID
    service: str
    pickup: Point
    dropoff: Point
    scheduled_at: datetime


def calculate_fallback_time(scheduled_at: datetime) -> datetime:
    """Return when a shared booking without a partner becomes private."""
    return scheduled_at - FALLBACK_LEAD_TIME


def is_match(first: SharedRequest, second: SharedRequest) -> bool:
    return (
        first.rider_id != second.rider_id
        and first.service == second.service
        and abs(first.scheduled_at - second.scheduled_at) <= SHARED_MATCH_WINDOW
        and calculate_haversine_m(first.pickup, second.pickup) <= SHARED_MATCH_RADIUS_M
        and calculate_haversine_m(first.dropoff, second.dropoff) <= SHARED_MATCH_RADIUS_M
    )


def find_matching_groups(
    request: SharedRequest, groups: Mapping[UUID, Sequence[SharedRequest]]
) -> list[UUID]:
    """Return the keys of the `groups` in which every member matches `request`, best first.

    The smallest group ranks first, because a rider who is alone gains the discount too. The
    closest time breaks a tie.
    """

    def calculate_rank(key: UUID) -> tuple[int, timedelta]:
        gaps = [abs(member.scheduled_at - request.scheduled_at) for member in groups[key]]
        return len(gaps), max(gaps)

    matching_keys = [
        key for key, group in groups.items() if all(is_match(request, member) for member in group)
    ]
    return sorted(matching_keys, key=calculate_rank)
