"""What a driver can do to a ride, and when."""

from datetime import datetime, timedelta
from enum import StrEnum

NO_SHOW_WAIT = timedelta(minutes=10)


class DriverActionKind(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    START = "start"
    ARRIVE = "arrive"
    PICK_UP = "pick_up"
    DROP_OFF = "drop_off"
    NO_SHOW = "no_show"


def calculate_no_show_time(arrived_at: datetime, scheduled_at: datetime) -> datetime:
    """Return the first instant at which the driver may declare a no-show."""
    return max(arrived_at, scheduled_at) + NO_SHOW_WAIT
