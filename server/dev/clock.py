"""Clocks that tests and the debug panel can move."""

from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at real speed from the last time that was set."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)


class FrozenClock:
    """Moves only when told to."""

    def __init__(self, now: datetime) -> None:
        self.set(now)

    def now(self) -> datetime:
        return self._now

    def set(self, now: datetime) -> None:
        self._now = now.astimezone(UTC)

    def advance(self, **duration: float) -> None:
        self._now += timedelta(**duration)
