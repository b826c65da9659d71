"""The source of the current time, and the time zone of the valley."""

from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

LOCAL_TIME_ZONE = ZoneInfo("Europe/Paris")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def to_local_time(instant: datetime) -> datetime:
    return instant.astimezone(LOCAL_TIME_ZONE)


def to_local_date(instant: datetime) -> date:
    return to_local_time(instant).date()


def to_utc_instant(local_date: date, local_time: time = time.min) -> datetime:
    """Return the instant of `local_time` (default midnight) on `local_date` in the valley."""
    return datetime.combine(local_date, local_time, LOCAL_TIME_ZONE).astimezone(UTC)
