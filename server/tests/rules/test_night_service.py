from datetime import date, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from reinette.rules.night_service import find_next_opening, is_night_service_open

NO_HOLIDAYS = frozenset()


def test_night_service_is_closed_on_school_tuesday():
    assert not is_night_service_open(datetime.fromisoformat("2027-01-12T22:00+01:00"), NO_HOLIDAYS)


def test_night_service_is_open_on_holiday_tuesday():
    assert is_night_service_open(
        datetime.fromisoformat("2027-02-09T22:00+01:00"), {date(2027, 2, 9)}
    )


@pytest.mark.parametrize("day", [7, 8])
def test_night_service_is_closed_on_holiday_sunday_and_monday(day):
    assert not is_night_service_open(
        datetime.fromisoformat(f"2027-02-0{day}T22:00+01:00"), {date(2027, 2, day)}
    )


def test_early_sunday_belongs_to_saturday():
    assert is_night_service_open(datetime.fromisoformat("2027-01-17T02:00+01:00"), NO_HOLIDAYS)


def test_early_thursday_belongs_to_wednesday():
    assert not is_night_service_open(datetime.fromisoformat("2027-01-14T02:00+01:00"), NO_HOLIDAYS)


def test_evening_date_selects_the_period():
    assert is_night_service_open(
        datetime.fromisoformat("2027-02-10T02:00+01:00"), {date(2027, 2, 9)}
    )


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-01-14T19:59:59+01:00", False),
        ("2027-01-14T19:00:00Z", True),
        ("2027-01-15T06:59:59+01:00", True),
        ("2027-01-15T07:00:00+01:00", False),
    ],
)
def test_window_includes_its_start_and_excludes_its_end(instant, expected):
    assert is_night_service_open(datetime.fromisoformat(instant), NO_HOLIDAYS) is expected


def test_window_closes_at_seven_after_the_spring_clock_change():
    assert not is_night_service_open(datetime.fromisoformat("2027-03-28T05:00Z"), NO_HOLIDAYS)


@pytest.mark.parametrize(
    ("opens_at", "duration_h"), [("2027-03-27T19:00Z", 10), ("2027-10-30T18:00Z", 12)]
)
@settings(max_examples=300)
@given(offset_min=st.integers(-12 * 60, 36 * 60))
def test_saturday_window_follows_the_clock_change(opens_at, duration_h, offset_min):
    instant = datetime.fromisoformat(opens_at) + timedelta(minutes=offset_min)

    assert is_night_service_open(instant, NO_HOLIDAYS) is (0 <= offset_min < duration_h * 60)


def test_next_opening_skips_closed_evenings():
    opens_at = find_next_opening(datetime.fromisoformat("2027-01-17T12:00+01:00"), NO_HOLIDAYS)

    assert opens_at == datetime.fromisoformat("2027-01-21T20:00+01:00")


@settings(max_examples=300)
@given(st.integers(0, 365 * 24), st.sets(st.dates(date(2027, 1, 1), date(2028, 1, 8))))
def test_next_opening_is_the_first_hour_at_which_the_service_opens(offset_h, holiday_dates):
    instant = datetime.fromisoformat("2027-01-01T00:00Z") + timedelta(hours=offset_h)
    later_hours = (instant + timedelta(hours=count) for count in range(1, 8 * 24))
    expected = next(
        hour
        for hour in later_hours
        if is_night_service_open(hour, holiday_dates)
        and not is_night_service_open(hour - timedelta(minutes=1), holiday_dates)
    )

    assert find_next_opening(instant, holiday_dates) == expected
