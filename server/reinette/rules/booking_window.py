"""How far ahead a ride can be booked, and how long it can stay unpaid."""

from datetime import datetime, timedelta

from reinette.errors.rides import TimeInPastError, TooFarAheadError

MAX_BOOKING_LEAD_TIME = timedelta(days=180)
PAYMENT_WINDOW = timedelta(minutes=10)


def check_booking_window(scheduled_at: datetime, now: datetime) -> None:
    if scheduled_at < now:
        raise TimeInPastError
    if scheduled_at > now + MAX_BOOKING_LEAD_TIME:
        raise TooFarAheadError(max_days=MAX_BOOKING_LEAD_TIME.days)
