"""Conversion between sets of dates and inclusive date ranges."""

from collections.abc import Iterable
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


def list_dates(from_date: date, to_date: date) -> list[date]:
    return [from_date + offset * ONE_DAY for offset in range((to_date - from_date).days + 1)]


def merge_into_ranges(dates: Iterable[date]) -> list[tuple[date, date]]:
    """Return the maximal runs of consecutive `dates`, in order."""
    ranges: list[tuple[date, date]] = []
    for current_date in sorted(dates):
        if ranges and ranges[-1][1] + ONE_DAY == current_date:
            ranges[-1] = (ranges[-1][0], current_date)
        else:
            ranges.append((current_date, current_date))
    return ranges
