"""What a driver can do to a ride, and when."""

from datetime import datetime, timedelta
from enum import StrEnum

from reinette.rules.ride_states import RideState

NO_SHOW_WAIT = timedelta(minutes=10)


class DriverActionKind(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    START = "start"
    ARRIVE = "arrive"
    PICK_UP = "pick_up"
    DROP_OFF = "drop_off"
    NO_SHOW = "no_show"


REQUIRED_STATES = {
    DriverActionKind.ACCEPT: RideState.ASSIGNED,
    DriverActionKind.DECLINE: RideState.ASSIGNED,
    DriverActionKind.START: RideState.ASSIGNED,
    DriverActionKind.ARRIVE: RideState.EN_ROUTE,
    DriverActionKind.PICK_UP: RideState.EN_ROUTE,
    DriverActionKind.DROP_OFF: RideState.PICKED_UP,
    DriverActionKind.NO_SHOW: RideState.EN_ROUTE,
}

# These only answer an assignment, so losing one to a cancellation needs no operator.
ASSIGNMENT_REPLIES = (DriverActionKind.ACCEPT, DriverActionKind.DECLINE)


def calculate_no_show_time(arrived_at: datetime, scheduled_at: datetime) -> datetime:
    """Return the first instant at which the driver may declare a no-show."""
    return max(arrived_at, scheduled_at) + NO_SHOW_WAIT
