"""The dates that a plan covers."""

from datetime import date, timedelta
from typing import NamedTuple

MONTH_PLAN_DURATION = timedelta(days=30)


class Period(NamedTuple):
    """Local dates, both inclusive."""

    starts: date
    ends: date


def calculate_plan_period(purchase_date: date, season: Period | None) -> Period | None:
    """Return the rest of `season`, or the 30-day period without one. None if `season` is over."""
    if season is None:
        return Period(purchase_date, purchase_date + MONTH_PLAN_DURATION)
    if season.ends < purchase_date:
        return None
    return Period(max(season.starts, purchase_date), season.ends)
