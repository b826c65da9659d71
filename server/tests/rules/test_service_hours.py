from datetime import datetime

import pytest

from reinette.rules.service_hours import Period, WeeklyShift, list_off_duty_periods

THURSDAY_DAY = WeeklyShift(3, 8 * 60, 18 * 60)
SATURDAY_NIGHT = WeeklyShift(5, 20 * 60, 7 * 60)


def is_on_duty(shifts, text):
    instant = datetime.fromisoformat(text)
    periods = list_off_duty_periods(tuple(shifts), Period(instant, instant))
    return not any(period.starts_at <= instant < period.ends_at for period in periods)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2027-01-14T07:59+01:00", False),
        ("2027-01-14T08:00+01:00", True),
        ("2027-01-14T18:00+01:00", False),
        ("2027-01-15T10:00+01:00", False),
    ],
)
def test_shift_covers_its_local_hours_on_its_weekday(text, expected):
    assert is_on_duty([THURSDAY_DAY], text) is expected


def test_night_shift_runs_into_the_next_day():
    assert is_on_duty([SATURDAY_NIGHT], "2027-01-17T06:59+01:00")


@pytest.mark.parametrize(("text", "expected"), [("04:59", True), ("05:00", False)])
def test_night_shift_ends_on_the_wall_clock_after_the_clock_change(text, expected):
    assert is_on_duty([SATURDAY_NIGHT], f"2027-03-28T{text}Z") is expected


def test_consecutive_full_days_leave_no_break_at_midnight():
    instant = datetime.fromisoformat("2027-01-14T12:00Z")
    shifts = tuple(WeeklyShift(weekday, 0, 0) for weekday in range(7))

    assert list_off_duty_periods(shifts, Period(instant, instant)) == ()


def test_vehicle_without_shifts_is_never_on_duty():
    assert not is_on_duty([], "2027-01-14T12:00Z")
