"""The dates that a plan covers."""

from datetime import date, timedelta
from typing import NamedTuple

MONTH_PLAN_DURATION = timedelta(days=30)


class PlanPeriod(NamedTuple):
    """Local dates, both inclusive."""

    starts: date
    ends: date


def calculate_plan_period(purchase_date: date, season: PlanPeriod | None) -> PlanPeriod | None:
    """Return the rest of `season`, or the 30-day period without one. None if `season` is over."""
    if season is None:
        return PlanPeriod(purchase_date, purchase_date + MONTH_PLAN_DURATION)
    if season.ends < purchase_date:
        return None
    return PlanPeriod(max(season.starts, purchase_date), season.ends)
