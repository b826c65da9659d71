"""Opening hours of the night service, on the valley's wall clock."""

from calendar import SATURDAY, THURSDAY, TUESDAY
from collections.abc import Container
from datetime import date, datetime, time, timedelta

from reinette.clock import to_local_date, to_local_time, to_utc_instant

NIGHT_START = time(20)
NIGHT_END = time(7)
SCHOOL_WEEKDAYS = range(THURSDAY, SATURDAY + 1)
HOLIDAY_WEEKDAYS = range(TUESDAY, SATURDAY + 1)


def find_evening_date(instant: datetime) -> date | None:
    """Return the date on which the night window of `instant` starts, or `None` by day."""
    local_time = to_local_time(instant)
    if local_time.time() >= NIGHT_START:
        return local_time.date()
    if local_time.time() < NIGHT_END:
        return local_time.date() - timedelta(days=1)
    return None


def is_night_time(instant: datetime) -> bool:
    return find_evening_date(instant) is not None


def is_service_evening(evening_date: date, holiday_dates: Container[date]) -> bool:
    weekdays = HOLIDAY_WEEKDAYS if evening_date in holiday_dates else SCHOOL_WEEKDAYS
    return evening_date.weekday() in weekdays


def is_night_service_open(instant: datetime, holiday_dates: Container[date]) -> bool:
    evening_date = find_evening_date(instant)
    return evening_date is not None and is_service_evening(evening_date, holiday_dates)


def find_next_opening(instant: datetime, holiday_dates: Container[date]) -> datetime:
    """Return the start of the first open night window after `instant`."""
    evening_date = to_local_date(instant)
    while True:
        opens_at = to_utc_instant(evening_date, NIGHT_START)
        if opens_at > instant and is_service_evening(evening_date, holiday_dates):
            return opens_at
        evening_date += timedelta(days=1)
