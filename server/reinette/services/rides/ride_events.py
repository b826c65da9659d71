"""The single path by which a ride changes state or gains a timeline entry."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.ride_states import InvalidTransitionError
from reinette.models.rides import Ride, RideEvent, RideEventKind
from reinette.rules.ride_states import OPEN_STATES, RideState, is_transition_allowed
from reinette.services.common.live_events import publish_live_event
from reinette.services.messages.ride_notifications import notify_ride_event


async def transition_ride(
    session: AsyncSession,
    ride: Ride,
    next_state: RideState,
    *,
    actor_id: UUID | None,
    occurred_at: datetime,
    reason: str | None = None,
) -> None:
    """Move `ride`, which the caller has locked, to `next_state`."""
    if not is_transition_allowed(ride.state, next_state):
        raise InvalidTransitionError(state=ride.state)
    is_unassignment = next_state is RideState.CONFIRMED and ride.state is not RideState.REQUESTED
    kind = RideEventKind.UNASSIGNED if is_unassignment else RideEventKind(next_state)
    ride.state = next_state
    if next_state not in OPEN_STATES:
        ride.ended_at = occurred_at
    await record_ride_event(
        session, ride, kind, actor_id=actor_id, occurred_at=occurred_at, reason=reason
    )
    if is_unassignment:
        # Cleared last, so that the former driver receives the event.
        ride.vehicle_id = ride.driver_id = ride.accepted_at = ride.arrived_at = None


async def record_ride_event(
    session: AsyncSession,
    ride: Ride,
    kind: RideEventKind,
    *,
    actor_id: UUID | None,
    occurred_at: datetime,
    reason: str | None = None,
) -> None:
    """Append to the timeline of `ride`, and tell everyone who follows it.

    Notifications quote the price, times, driver and vehicle of `ride`, so update those first.
    """
    event = RideEvent(
        ride_id=ride.id,
        kind=kind,
        actor_id=actor_id,
        driver_id=ride.driver_id,
        reason=reason,
        occurred_at=occurred_at,
    )
    session.add(event)
    publish_ride_changed(session, ride)
    await notify_ride_event(session, ride, event)


def publish_ride_changed(session: AsyncSession, ride: Ride) -> None:
    publish_live_event(
        session,
        {"type": "rides_changed", "ride_id": ride.id},
        user_ids=[ride.rider_id, ride.parent_id, ride.driver_id],
        to_operators=True,
    )
    if ride.parent_id:
        publish_live_event(session, {"type": "family_changed"}, user_ids=[ride.parent_id])
