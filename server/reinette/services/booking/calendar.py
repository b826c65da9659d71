"""Operators' view of the service calendar, and their changes to it."""

from datetime import datetime, timedelta

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date
from reinette.context import AppContext
from reinette.data.tariffs import list_official_holidays
from reinette.database import invalidate_cache
from reinette.errors.base import NotFoundError
from reinette.errors.tariffs import CalendarOverlapError
from reinette.models.accounts import Profile
from reinette.models.tariffs import ServiceCalendar
from reinette.rules.booking_window import MAX_BOOKING_LEAD_TIME
from reinette.rules.calendar import ONE_DAY
from reinette.schemas.tariffs import CalendarEntryRequest, CalendarEntryResponse, CalendarResponse
from reinette.services.booking.tariffs import TARIFFS_CACHE_KEY, get_tariffs, list_night_dates
from reinette.services.common.audit import record_audit_entry

NIGHT_DATES_PERIOD = timedelta(days=366)


async def get_calendar(context: AppContext) -> CalendarResponse:
    today = to_local_date(context.clock.now())
    statement = (
        select(ServiceCalendar)
        .where(ServiceCalendar.to_date >= today)
        .order_by(col(ServiceCalendar.from_date))
    )
    async with context.database.read() as session:
        entries = (await session.exec(statement)).all()
    last_date = entries[-1].to_date if entries else None
    return CalendarResponse(
        today=today,
        entries=[CalendarEntryResponse.model_validate(entry) for entry in entries],
        night_dates=list_night_dates(await get_tariffs(context), today, today + NIGHT_DATES_PERIOD),
        last_date=last_date,
        is_running_out=last_date is None or last_date < today + MAX_BOOKING_LEAD_TIME,
    )


async def create_calendar_entry(
    context: AppContext, operator: Profile, request: CalendarEntryRequest
) -> ServiceCalendar:
    entry = ServiceCalendar(**request.model_dump())
    async with context.database.begin() as session:
        await lock_calendar(session)
        await check_no_overlap(session, request, entry_id=None)
        session.add(entry)
        record_change(session, operator, "calendar.created", entry, context.clock.now())
    return entry


async def update_calendar_entry(
    context: AppContext, operator: Profile, entry_id: int, request: CalendarEntryRequest
) -> ServiceCalendar:
    async with context.database.begin() as session:
        await lock_calendar(session)
        entry = await get_entry(session, entry_id)
        await check_no_overlap(session, request, entry_id)
        entry.sqlmodel_update(request.model_dump())
        record_change(session, operator, "calendar.updated", entry, context.clock.now())
    return entry


async def delete_calendar_entry(context: AppContext, operator: Profile, entry_id: int) -> None:
    async with context.database.begin() as session:
        await lock_calendar(session)
        entry = await get_entry(session, entry_id)
        await session.delete(entry)
        record_change(session, operator, "calendar.deleted", entry, context.clock.now())


async def add_official_holidays(context: AppContext, operator: Profile) -> int:
    """Add the coming official holidays that overlap no entry, and return their count."""
    now = context.clock.now()
    holidays = list_official_holidays(after=to_local_date(now) - ONE_DAY)
    added_count = 0
    async with context.database.begin() as session:
        await lock_calendar(session)
        for holiday in holidays:
            if not await find_overlapping_entry(session, holiday, entry_id=None):
                session.add(holiday)
                record_change(session, operator, "calendar.created", holiday, now)
                added_count += 1
    return added_count


async def lock_calendar(session: AsyncSession) -> None:
    """Serialise writers, so that an overlap check holds until commit. Readers are not blocked."""
    connection = await session.connection()
    await connection.execute(text("LOCK TABLE service_calendar IN EXCLUSIVE MODE"))


async def get_entry(session: AsyncSession, entry_id: int) -> ServiceCalendar:
    entry = await session.get(ServiceCalendar, entry_id)
    if entry is None:
        raise NotFoundError
    return entry


async def find_overlapping_entry(
    session: AsyncSession, dates: CalendarEntryRequest | ServiceCalendar, entry_id: int | None
) -> ServiceCalendar | None:
    statement = select(ServiceCalendar).where(
        ServiceCalendar.from_date <= dates.to_date,
        ServiceCalendar.to_date >= dates.from_date,
        col(ServiceCalendar.id).is_distinct_from(entry_id),
    )
    return (await session.exec(statement)).first()


async def check_no_overlap(
    session: AsyncSession, request: CalendarEntryRequest, entry_id: int | None
) -> None:
    if other := await find_overlapping_entry(session, request, entry_id):
        raise CalendarOverlapError(from_date=other.from_date, to_date=other.to_date)


def record_change(
    session: AsyncSession, operator: Profile, action: str, entry: ServiceCalendar, now: datetime
) -> None:
    subject = f"{entry.from_date:%d/%m/%Y} – {entry.to_date:%d/%m/%Y}"
    record_audit_entry(session, operator, action, subject, now, period=entry.period)
    invalidate_cache(session, TARIFFS_CACHE_KEY)
