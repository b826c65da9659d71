"""Filters that the operators' lists share."""

from pydantic import Field

from reinette.schemas.base import RequestModel
from reinette.schemas.tariffs import CalendarDate


class SearchFilter(RequestModel):
    q: str = Field(default="", max_length=80, description="Ignores case and accents.")


class DateRangeFilter(RequestModel):
    """Local dates, both inclusive."""

    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None
