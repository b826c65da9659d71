from itertools import product

import pytest
from sqlmodel import col, select

from reinette.errors.ride_states import InvalidTransitionError
from reinette.models.rides import Ride, RideEvent
from reinette.rules.ride_states import RideState
from reinette.services.rides.ride_events import transition_ride
from tests.factories.fleet import assign_ride, create_vehicle
from tests.factories.rides import book_ride

# (current state, next state) -> timeline entry.
ALLOWED_TRANSITIONS = {
    ("requested", "confirmed"): "confirmed",
    ("requested", "cancelled"): "cancelled",
    ("confirmed", "assigned"): "assigned",
    ("confirmed", "cancelled"): "cancelled",
    ("assigned", "en_route"): "en_route",
    ("assigned", "confirmed"): "unassigned",
    ("assigned", "cancelled"): "cancelled",
    ("en_route", "picked_up"): "picked_up",
    ("en_route", "no_show"): "no_show",
    ("en_route", "confirmed"): "unassigned",
    ("en_route", "cancelled"): "cancelled",
    ("picked_up", "completed"): "completed",
    ("picked_up", "cancelled"): "cancelled",
}
FORBIDDEN_TRANSITIONS = [
    pair for pair in product(RideState, RideState) if pair not in ALLOWED_TRANSITIONS
]


@pytest.mark.parametrize(("current_state", "next_state"), ALLOWED_TRANSITIONS)
async def test_allowed_transition_is_recorded_with_its_time_and_actor(
    context, clock, rider, operator, current_state, next_state
):
    await create_vehicle(context)
    ride_id = (await assign_ride(context, (await book_ride(context, rider)).id)).id
    clock.advance(minutes=1)

    async with context.database.begin() as session:
        ride = await session.get_one(Ride, ride_id)
        ride.state = RideState(current_state)
        await transition_ride(
            session, ride, RideState(next_state), actor_id=operator.id, occurred_at=clock.now()
        )
        event = (await session.exec(select(RideEvent).order_by(col(RideEvent.id).desc()))).first()

    assert (ride.state, event.kind, event.actor_id, event.occurred_at) == (
        next_state,
        ALLOWED_TRANSITIONS[current_state, next_state],
        operator.id,
        clock.now(),
    )


@pytest.mark.parametrize(("current_state", "next_state"), FORBIDDEN_TRANSITIONS)
async def test_forbidden_transition_is_refused_before_any_write(clock, current_state, next_state):
    ride = Ride.model_construct(state=current_state)

    with pytest.raises(InvalidTransitionError):
        await transition_ride(None, ride, next_state, actor_id=None, occurred_at=clock.now())
