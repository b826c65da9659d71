"""Weekly service hours, on the wall clock of the valley."""

from datetime import date, datetime, time
from functools import lru_cache
from typing import NamedTuple

from reinette.clock import to_local_date, to_utc_instant
from reinette.rules.calendar import ONE_DAY, list_dates


class WeeklyShift(NamedTuple):
    """A shift whose `end_minute` is not after its `start_minute` ends on the next day."""

    # 0 is Monday.
    weekday: int
    # Minutes since local midnight.
    start_minute: int
    end_minute: int


class Period(NamedTuple):
    starts_at: datetime
    ends_at: datetime


def convert_to_instant(local_date: date, minute: int) -> datetime:
    return to_utc_instant(local_date, time(*divmod(minute, 60)))


def create_shift_period(shift: WeeklyShift, local_date: date) -> Period:
    end_date = local_date if shift.end_minute > shift.start_minute else local_date + ONE_DAY
    return Period(
        convert_to_instant(local_date, shift.start_minute),
        convert_to_instant(end_date, shift.end_minute),
    )


def list_off_duty_periods(shifts: tuple[WeeklyShift, ...], window: Period) -> tuple[Period, ...]:
    """Return the periods outside `shifts`, from the day before `window` to the day after it."""
    first_date, last_date = to_local_date(window.starts_at), to_local_date(window.ends_at)
    return list_off_duty_periods_between(shifts, first_date - ONE_DAY, last_date + ONE_DAY)


@lru_cache(maxsize=2048)
def list_off_duty_periods_between(
    shifts: tuple[WeeklyShift, ...], first_date: date, last_date: date
) -> tuple[Period, ...]:
    # Starts one day early, because that day's night shift may run into `first_date`.
    dates = list_dates(first_date - ONE_DAY, last_date)
    shift_periods = sorted(
        create_shift_period(shift, local_date)
        for local_date in dates
        for shift in shifts
        if shift.weekday == local_date.weekday()
    )
    periods = []
    off_duty_since, range_end = to_utc_instant(first_date), to_utc_instant(last_date + ONE_DAY)
    for shift_period in [*shift_periods, Period(range_end, range_end)]:
        if off_duty_since < shift_period.starts_at:
            periods.append(Period(off_duty_since, shift_period.starts_at))
        off_duty_since = max(off_duty_since, shift_period.ends_at)
    return tuple(periods)
