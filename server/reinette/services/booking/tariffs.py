"""The prices in force, and operators' changes to them."""

from dataclasses import dataclass
from datetime import date

from sqlmodel import select

from reinette.clock import to_local_date
from reinette.context import AppContext
from reinette.database import invalidate_cache
from reinette.models.accounts import Profile
from reinette.models.tariffs import CalendarPeriod, ServiceCalendar, ServiceCode, ServiceType
from reinette.rules.calendar import list_dates
from reinette.rules.night_service import is_service_evening
from reinette.rules.pricing import MAX_MEMBER_DISCOUNT_PCT, apply_shared_discount, calculate_price
from reinette.schemas.tariffs import ExamplePrice, ServiceTypeResponse, ServiceTypeUpdate
from reinette.services.common.audit import record_audit_entry

TARIFFS_CACHE_KEY = "tariffs"
# A typical ride of each service, to show operators the effect of a tariff.
EXAMPLE_DISTANCES_M = {
    ServiceCode.PRIVATE: 7000,
    ServiceCode.NIGHT: 7000,
    ServiceCode.AIRPORT: 120_000,
    ServiceCode.STATION: 30_000,
}


@dataclass(frozen=True)
class Tariffs:
    service_types: dict[ServiceCode, ServiceType]
    holiday_dates: frozenset[date]


async def get_tariffs(context: AppContext) -> Tariffs:
    return await context.database.cache.get(TARIFFS_CACHE_KEY, lambda: load_tariffs(context))


async def load_tariffs(context: AppContext) -> Tariffs:
    holidays_statement = select(ServiceCalendar).where(
        ServiceCalendar.period == CalendarPeriod.HOLIDAY
    )
    async with context.database.read() as session:
        service_types = {row.code: row for row in await session.exec(select(ServiceType))}
        holidays = (await session.exec(holidays_statement)).all()
    return Tariffs(
        service_types,
        frozenset(day for row in holidays for day in list_dates(row.from_date, row.to_date)),
    )


def has_service_started(service_type: ServiceType, today: date) -> bool:
    return service_type.start_date is None or service_type.start_date <= today


def list_night_dates(tariffs: Tariffs, from_date: date, to_date: date) -> list[date]:
    """Return the evenings in the inclusive range on which the night service runs."""
    return [
        day
        for day in list_dates(from_date, to_date)
        if has_service_started(tariffs.service_types[ServiceCode.NIGHT], day)
        and is_service_evening(day, tariffs.holiday_dates)
    ]


def build_example_price(service_type: ServiceType) -> ExamplePrice:
    distance_m = EXAMPLE_DISTANCES_M[service_type.code]
    standard_price, member_price = (
        calculate_price(service_type.base_price_cents, service_type.per_km_cents, distance_m, pct)
        for pct in (0, MAX_MEMBER_DISCOUNT_PCT)
    )
    return ExamplePrice(
        distance_m=distance_m,
        standard_cents=standard_price.total_cents,
        shared_cents=apply_shared_discount(standard_price).total_cents,
        member_cents=member_price.total_cents,
        member_shared_cents=apply_shared_discount(member_price).total_cents,
    )


def build_service_type_response(service_type: ServiceType, today: date) -> ServiceTypeResponse:
    return ServiceTypeResponse(
        **service_type.model_dump(),
        has_started=has_service_started(service_type, today),
        example=build_example_price(service_type),
    )


async def list_service_types(context: AppContext) -> list[ServiceTypeResponse]:
    service_types = (await get_tariffs(context)).service_types
    today = to_local_date(context.clock.now())
    return [build_service_type_response(service_types[code], today) for code in ServiceCode]


async def update_service_type(
    context: AppContext, operator: Profile, code: ServiceCode, update: ServiceTypeUpdate
) -> ServiceTypeResponse:
    now = context.clock.now()
    async with context.database.begin() as session:
        service_type = await session.get_one(ServiceType, code)
        service_type.sqlmodel_update(update.model_dump())
        record_audit_entry(
            session, operator, "service_type.updated", code, now, **update.model_dump()
        )
        invalidate_cache(session, TARIFFS_CACHE_KEY)
    return build_service_type_response(service_type, to_local_date(now))
