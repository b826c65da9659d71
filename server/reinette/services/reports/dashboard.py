"""The figures of the operators' dashboard. Every query reads a bounded range of an index."""

from collections import Counter
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Date, cast, exists, func
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import LOCAL_TIME_ZONE, to_local_date, to_local_time
from reinette.context import AppContext
from reinette.models.fleet import Vehicle
from reinette.models.receipts import Company, Receipt
from reinette.models.rides import Ride
from reinette.models.tariffs import ServiceCode
from reinette.rules.ride_states import STARTED_STATES, RideState
from reinette.schemas.dashboard import DashboardResponse, DayFigures, SetupWarning
from reinette.schemas.list_filters import DateRangeFilter
from reinette.services.booking.calendar import get_calendar
from reinette.services.common.list_filters import build_date_condition

DAY_COUNT = 14
UNCOUNTED_STATES = (RideState.REQUESTED, RideState.CANCELLED)


async def get_dashboard(context: AppContext) -> DashboardResponse:
    today = to_local_date(context.clock.now())
    is_today = build_date_condition(
        col(Ride.scheduled_at), DateRangeFilter(from_date=today, to_date=today)
    )
    today_statement = select(Ride.state, Ride.service, Ride.scheduled_at).where(is_today)
    in_progress_statement = select(func.count()).where(col(Ride.state).in_(STARTED_STATES))
    async with context.database.read() as session:
        days = await list_day_figures(session, today)
        today_rides = (await session.exec(today_statement)).all()
        in_progress_count = (await session.exec(in_progress_statement)).one()

    state_counts = Counter(state for state, _, _ in today_rides)
    counted_rides = [ride for ride in today_rides if ride[0] not in UNCOUNTED_STATES]
    service_counts = Counter(service for _, service, _ in counted_rides)
    hour_counts = Counter(to_local_time(scheduled_at).hour for _, _, scheduled_at in counted_rides)
    return DashboardResponse(
        days=days,
        today_counts_by_state={state: state_counts[state] for state in RideState},
        today_counts_by_service={service: service_counts[service] for service in ServiceCode},
        today_counts_by_hour=[hour_counts[hour] for hour in range(24)],
        in_progress_count=in_progress_count,
        warnings=await list_setup_warnings(context),
    )


def cast_to_local_date(column: Mapped[datetime]) -> ColumnElement[Any]:
    return cast(func.timezone(LOCAL_TIME_ZONE.key, column), Date).label("local_date")


async def list_day_figures(session: AsyncSession, today: date) -> list[DayFigures]:
    local_dates = [today - timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]
    period = DateRangeFilter(from_date=local_dates[0], to_date=today)
    rides_statement = (
        select(cast_to_local_date(col(Ride.scheduled_at)), func.count(), func.sum(Ride.passengers))
        .where(build_date_condition(col(Ride.scheduled_at), period))
        .where(col(Ride.state).not_in(UNCOUNTED_STATES))
        .group_by("local_date")
    )
    revenue_statement = (
        select(cast_to_local_date(col(Receipt.issued_at)), func.sum(Receipt.total_cents))
        .where(build_date_condition(col(Receipt.issued_at), period))
        .group_by("local_date")
    )

    days = {
        local_date: DayFigures(
            local_date=local_date, ride_count=0, passenger_count=0, revenue_cents=0
        )
        for local_date in local_dates
    }
    for local_date, ride_count, passenger_count in await session.exec(rides_statement):
        days[local_date].ride_count = ride_count
        days[local_date].passenger_count = passenger_count
    for local_date, revenue_cents in await session.exec(revenue_statement):
        days[local_date].revenue_cents = revenue_cents
    return list(days.values())


async def list_setup_warnings(context: AppContext) -> list[SetupWarning]:
    statement = select(
        exists().where(col(Vehicle.is_active), col(Vehicle.driver_id).is_not(None)),
        exists().where(col(Company.siret) != ""),
    )
    async with context.database.read() as session:
        has_vehicle, has_company = (await session.exec(statement)).one()
    conditions = {
        SetupWarning.NO_VEHICLE: not has_vehicle,
        SetupWarning.COMPANY_INCOMPLETE: not has_company,
        SetupWarning.CALENDAR_RUNNING_OUT: (await get_calendar(context)).is_running_out,
    }
    return [warning for warning, is_met in conditions.items() if is_met]
