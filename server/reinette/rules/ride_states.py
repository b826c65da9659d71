"""The ride state machine."""

from enum import StrEnum


class RideState(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    ASSIGNED = "assigned"
    EN_ROUTE = "en_route"
    PICKED_UP = "picked_up"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


NEXT_STATES: dict[RideState, set[RideState]] = {
    RideState.REQUESTED: {RideState.CONFIRMED, RideState.CANCELLED},
    RideState.CONFIRMED: {RideState.ASSIGNED, RideState.CANCELLED},
    RideState.ASSIGNED: {RideState.EN_ROUTE, RideState.CONFIRMED, RideState.CANCELLED},
    # Back to `confirmed` when an operator reassigns the ride, after a breakdown for example.
    RideState.EN_ROUTE: {
        RideState.PICKED_UP,
        RideState.NO_SHOW,
        RideState.CONFIRMED,
        RideState.CANCELLED,
    },
    RideState.PICKED_UP: {RideState.COMPLETED, RideState.CANCELLED},
    RideState.COMPLETED: set(),
    RideState.CANCELLED: set(),
    RideState.NO_SHOW: set(),
}

OPEN_STATES = tuple(state for state in RideState if NEXT_STATES[state])
STARTED_STATES = (RideState.EN_ROUTE, RideState.PICKED_UP)
TRACKED_STATES = (RideState.ASSIGNED, RideState.EN_ROUTE, RideState.PICKED_UP)


def is_transition_allowed(current_state: RideState, next_state: RideState) -> bool:
    return next_state in NEXT_STATES[current_state]
