"""Service types with their prices, and the calendar of the night service."""

from datetime import date
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from reinette.models.base import Table, create_enum_type


class ServiceCode(StrEnum):
    PRIVATE = "private"
    NIGHT = "night"
    AIRPORT = "airport"
    STATION = "station"


class ServiceType(Table, table=True):
    __tablename__ = "service_type"
    __table_args__ = (
        CheckConstraint("base_price_cents >= 0 AND per_km_cents >= 0", name="prices_not_negative"),
    )

    code: ServiceCode = Field(sa_type=create_enum_type(ServiceCode), primary_key=True)
    start_date: date | None = None
    base_price_cents: int
    per_km_cents: int


class CalendarPeriod(StrEnum):
    SCHOOL = "school"
    HOLIDAY = "holiday"


class ServiceCalendar(Table, table=True):
    """A range of local dates, inclusive at both ends."""

    __tablename__ = "service_calendar"
    __table_args__ = (CheckConstraint('"from" <= "to"', name="dates_ordered"),)

    id: int | None = Field(default=None, primary_key=True)
    period: CalendarPeriod = Field(sa_type=create_enum_type(CalendarPeriod))
    from_date: date = Field(sa_column_kwargs={"name": "from"})
    to_date: date = Field(sa_column_kwargs={"name": "to"})
