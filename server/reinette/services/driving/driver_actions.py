"""Driver actions, applied once each even when the app replays them after a gap in coverage."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import InvalidRequestError, NotFoundError
from reinette.errors.driver import NoShowTooEarlyError, TripInProgressError
from reinette.errors.ride_states import InvalidTransitionError
from reinette.geo.area import Area
from reinette.models.driver_actions import DriverAction, DriverActionOutcome
from reinette.models.rides import Ride, RideEvent, RideEventKind
from reinette.rules.cancellation import calculate_no_show_fee
from reinette.rules.driver_actions import (
    ASSIGNMENT_REPLIES,
    REQUIRED_STATES,
    DriverActionKind,
    calculate_no_show_time,
)
from reinette.rules.ride_states import STARTED_STATES, RideState
from reinette.schemas.driver import DriverActionRequest
from reinette.services.area.area import get_area
from reinette.services.driving.ride_tracking import list_tracked_rides
from reinette.services.fleet.trips import lock_schedule, unassign_trip
from reinette.services.rides.ride_ending import end_ride
from reinette.services.rides.ride_events import record_ride_event, transition_ride


async def submit_driver_action(
    context: AppContext, driver_id: UUID, ride_id: UUID, request: DriverActionRequest
) -> DriverActionOutcome:
    area = await get_area(context)
    now = context.clock.now()
    async with context.database.begin() as session:
        # Also serialises concurrent deliveries of the same action.
        await lock_schedule(session)
        if previous := await session.get(DriverAction, request.id):
            if (previous.driver_id, previous.ride_id) != (driver_id, ride_id):
                raise InvalidRequestError(fields={"id": "already identifies another action"})
            return previous.outcome

        ride = await lock_driver_ride(session, driver_id, ride_id)
        action = DriverAction(
            id=request.id,
            driver_id=driver_id,
            ride_id=ride_id,
            kind=request.kind,
            outcome=await determine_outcome(session, ride, driver_id, request.kind),
            # Clamped instead of refused, so that a phone with a wrong clock loses no action.
            occurred_at=min(max(request.occurred_at or now, ride.created_at), now),
            received_at=now,
        )
        if action.outcome is DriverActionOutcome.APPLIED:
            await apply_action(session, area, ride, action)
        elif action.outcome is DriverActionOutcome.CONFLICT:
            await record_action_event(
                session, ride, action, RideEventKind.DRIVER_CONFLICT, reason=action.kind
            )
        session.add(action)
    return action.outcome


async def lock_driver_ride(session: AsyncSession, driver_id: UUID, ride_id: UUID) -> Ride:
    """Lock a ride that is the driver's, or that was before a reassignment."""
    ride = await session.get(Ride, ride_id, with_for_update=True)
    if ride is None:
        raise NotFoundError
    if ride.driver_id != driver_id:
        earlier_events = select(RideEvent.id).where(
            RideEvent.ride_id == ride_id, RideEvent.driver_id == driver_id
        )
        if (await session.exec(earlier_events)).first() is None:
            raise NotFoundError
    return ride


async def is_completed_by_operator(session: AsyncSession, ride: Ride) -> bool:
    if ride.state is not RideState.COMPLETED:
        return False
    statement = select(RideEvent.actor_id).where(
        RideEvent.ride_id == ride.id, RideEvent.kind == RideEventKind.COMPLETED
    )
    return (await session.exec(statement)).one() != ride.driver_id


async def determine_outcome(
    session: AsyncSession, ride: Ride, driver_id: UUID, kind: DriverActionKind
) -> DriverActionOutcome:
    if ride.driver_id == driver_id and await is_completed_by_operator(session, ride):
        return DriverActionOutcome.OBSOLETE
    if ride.driver_id == driver_id and ride.state is not RideState.CANCELLED:
        return DriverActionOutcome.APPLIED
    if kind in ASSIGNMENT_REPLIES:
        return DriverActionOutcome.OBSOLETE
    return DriverActionOutcome.CONFLICT


async def apply_action(session: AsyncSession, area: Area, ride: Ride, action: DriverAction) -> None:
    if ride.state is not REQUIRED_STATES[action.kind]:
        raise InvalidTransitionError(state=ride.state)
    match action.kind:
        case DriverActionKind.ACCEPT:
            await accept_ride(session, ride, action)
        case DriverActionKind.DECLINE:
            await decline_trip(session, ride, action)
        case DriverActionKind.START:
            await start_ride(session, ride, action)
        case DriverActionKind.ARRIVE:
            await record_arrival(session, ride, action)
        case DriverActionKind.PICK_UP:
            await transition_for_action(session, ride, action, RideState.PICKED_UP)
        case DriverActionKind.DROP_OFF:
            await end_for_action(session, area, ride, action, RideState.COMPLETED)
        case DriverActionKind.NO_SHOW:
            check_no_show_wait(ride, action.occurred_at)
            fee_cents = calculate_no_show_fee(ride.price_cents)
            await end_for_action(session, area, ride, action, RideState.NO_SHOW, fee_cents)


async def accept_ride(session: AsyncSession, ride: Ride, action: DriverAction) -> None:
    if ride.accepted_at is None:
        ride.accepted_at = action.occurred_at
        await record_action_event(session, ride, action, RideEventKind.ACCEPTED)


async def decline_trip(session: AsyncSession, ride: Ride, action: DriverAction) -> None:
    if ride.trip_id is None or ride.trip_id in await list_started_trip_ids(session, ride):
        raise InvalidTransitionError(state=ride.state)
    await unassign_trip(
        session, ride.trip_id, actor_id=action.driver_id, now=action.occurred_at, is_declined=True
    )


async def start_ride(session: AsyncSession, ride: Ride, action: DriverAction) -> None:
    if await list_started_trip_ids(session, ride) - {ride.trip_id}:
        raise TripInProgressError
    await accept_ride(session, ride, action)
    await transition_for_action(session, ride, action, RideState.EN_ROUTE)


async def record_arrival(session: AsyncSession, ride: Ride, action: DriverAction) -> None:
    if ride.arrived_at is None:
        ride.arrived_at = action.occurred_at
        await record_action_event(session, ride, action, RideEventKind.ARRIVED)


def check_no_show_wait(ride: Ride, occurred_at: datetime) -> None:
    if ride.arrived_at is None:
        raise NoShowTooEarlyError
    if occurred_at < calculate_no_show_time(ride.arrived_at, ride.scheduled_at):
        raise NoShowTooEarlyError


async def list_started_trip_ids(session: AsyncSession, ride: Ride) -> set[UUID | None]:
    rides = await list_tracked_rides(session, ride.driver_id, ride.vehicle_id)
    return {item.trip_id for item in rides if item.state in STARTED_STATES}


async def record_action_event(
    session: AsyncSession,
    ride: Ride,
    action: DriverAction,
    kind: RideEventKind,
    reason: str | None = None,
) -> None:
    await record_ride_event(
        session,
        ride,
        kind,
        actor_id=action.driver_id,
        occurred_at=action.occurred_at,
        reason=reason,
    )


async def transition_for_action(
    session: AsyncSession, ride: Ride, action: DriverAction, next_state: RideState
) -> None:
    await transition_ride(
        session, ride, next_state, actor_id=action.driver_id, occurred_at=action.occurred_at
    )


async def end_for_action(
    session: AsyncSession,
    area: Area,
    ride: Ride,
    action: DriverAction,
    final_state: RideState,
    fee_cents: int = 0,
) -> None:
    await end_ride(
        session,
        area,
        ride,
        final_state,
        actor_id=action.driver_id,
        occurred_at=action.occurred_at,
        fee_cents=fee_cents,
        received_at=action.received_at,
    )
