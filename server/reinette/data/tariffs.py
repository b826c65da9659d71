"""Default prices, and the official school holidays."""

from datetime import date

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from vacances_scolaires_france import SchoolHolidayDates

from reinette.models.tariffs import CalendarPeriod, ServiceCalendar, ServiceCode, ServiceType
from reinette.rules.calendar import merge_into_ranges

CALENDAR_START_DATE = date(2026, 9, 1)
DEFERRED_START_DATE = date(2027, 2, 1)

# Assumed values: (base_price_cents, per_km_cents, start_date).
DEFAULT_TARIFFS = {
    ServiceCode.PRIVATE: (600, 180, None),
    ServiceCode.NIGHT: (500, 160, None),
    ServiceCode.AIRPORT: (3000, 160, DEFERRED_START_DATE),
    ServiceCode.STATION: (1500, 170, DEFERRED_START_DATE),
}


def list_official_holidays(after: date) -> list[ServiceCalendar]:
    """Return the published periods later than `after` in which zone A, B or C is on holiday."""
    holiday_dates = [day for day in SchoolHolidayDates().data if day > after]
    return [
        ServiceCalendar(period=CalendarPeriod.HOLIDAY, from_date=from_date, to_date=to_date)
        for from_date, to_date in merge_into_ranges(holiday_dates)
    ]


async def load_defaults(session: AsyncSession) -> None:
    if (await session.exec(select(ServiceType))).first():
        return
    session.add_all(
        ServiceType(code=code, base_price_cents=base, per_km_cents=per_km, start_date=start_date)
        for code, (base, per_km, start_date) in DEFAULT_TARIFFS.items()
    )
    session.add_all(list_official_holidays(after=CALENDAR_START_DATE))
