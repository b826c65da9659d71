"""The search for shared trips that a request can join. It changes nothing."""

from collections import defaultdict
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.models.accounts import Profile
from reinette.models.rides import Ride
from reinette.models.tariffs import ServiceCode
from reinette.rules.matching import (
    SHARED_MATCH_WINDOW,
    SharedRequest,
    calculate_fallback_time,
    find_matching_groups,
)
from reinette.rules.ride_states import RideState
from reinette.rules.trip_plans import RideRequest, Routing
from reinette.services.fleet.slots import Slot, create_ride_request, find_join_slot

# Each one costs a feasibility check.
MAX_CHECKED_GROUPS = 5
# Twice the match window, so that a group with one member in the window is loaded whole.
CANDIDATE_WINDOW = 2 * SHARED_MATCH_WINDOW

CANDIDATES_STATEMENT = select(Ride).where(
    col(Ride.shared),
    col(Ride.ended_at).is_(None),
    col(Ride.scheduled_at).between(bindparam("starts_at"), bindparam("ends_at")),
    Ride.service == bindparam("service"),
)


@dataclass(frozen=True)
class MatchQuery:
    rider_id: UUID
    service: ServiceCode
    request: RideRequest
    # The group of this invitation ranks first.
    invitation_token: str | None = None
    # The trip that the request has to itself, if it is already booked.
    leaving_trip_id: UUID | None = None


@dataclass(frozen=True)
class Match:
    slot: Slot
    scheduled_at: datetime
    paid_ride_count: int


def is_paid(ride: Ride) -> bool:
    return ride.state is not RideState.REQUESTED


def is_open_to_partners(ride: Ride, now: datetime) -> bool:
    is_before_fallback = now < calculate_fallback_time(ride.scheduled_at)
    return ride.shared and is_paid(ride) and (is_before_fallback or bool(ride.shared_group_id))


def create_shared_request(ride: Ride) -> SharedRequest:
    request = create_ride_request(ride)
    return SharedRequest(
        ride.rider_id, ride.service, request.pickup, request.dropoff, ride.scheduled_at
    )


async def has_child_with_sharing_off(session: AsyncSession, rides: list[Ride]) -> bool:
    """A parent can turn shared rides off after a booking, which then takes no new partner."""
    child_ids = [ride.rider_id for ride in rides if ride.parent_id]
    if not child_ids:
        return False
    statement = select(Profile.id).where(
        col(Profile.id).in_(child_ids), ~col(Profile.allows_shared_rides)
    )
    return (await session.exec(statement)).first() is not None


async def load_matching_groups(
    session: AsyncSession, query: MatchQuery, now: datetime
) -> list[tuple[UUID, list[Ride]]]:
    """Return the trips within the match limits, best first, each with its rides."""
    request = query.request
    scheduled_at = request.scheduled_at or now
    parameters = {
        "starts_at": scheduled_at - CANDIDATE_WINDOW,
        "ends_at": scheduled_at + CANDIDATE_WINDOW,
        "service": query.service,
    }
    rides_by_trip_id: dict[UUID, list[Ride]] = defaultdict(list)
    for ride in await session.exec(CANDIDATES_STATEMENT, params=parameters):
        if ride.trip_id:
            rides_by_trip_id[ride.trip_id].append(ride)
    trip_ids = find_matching_groups(
        SharedRequest(query.rider_id, query.service, request.pickup, request.dropoff, scheduled_at),
        {
            trip_id: [create_shared_request(ride) for ride in rides]
            for trip_id, rides in rides_by_trip_id.items()
            if any(is_open_to_partners(ride, now) for ride in rides)
        },
    )
    groups = [(trip_id, rides_by_trip_id[trip_id]) for trip_id in trip_ids]
    if token := query.invitation_token:
        groups.sort(key=lambda group: all(ride.invitation_token != token for ride in group[1]))
    return groups


async def find_matches(
    session: AsyncSession,
    routing: Routing,
    query: MatchQuery,
    now: datetime,
    max_count: int = MAX_CHECKED_GROUPS,
) -> list[Match]:
    """Return the matching trips that also have the seats and the time, best first."""
    matches: list[Match] = []
    for trip_id, rides in (await load_matching_groups(session, query, now))[:MAX_CHECKED_GROUPS]:
        if await has_child_with_sharing_off(session, rides):
            continue
        # A request for "now" leaves with the group.
        scheduled_at = query.request.scheduled_at or max(now, *(r.scheduled_at for r in rides))
        request = replace(query.request, scheduled_at=scheduled_at)
        slot = await find_join_slot(session, routing, request, trip_id, now, query.leaving_trip_id)
        if slot:
            matches.append(Match(slot, scheduled_at, sum(map(is_paid, rides))))
        if len(matches) == max_count:
            break
    return matches
