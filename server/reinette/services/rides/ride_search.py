"""The operators' list of rides."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, case
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.fleet import Vehicle
from reinette.models.rides import Ride
from reinette.rules.ride_states import RideState
from reinette.schemas.base import Page
from reinette.schemas.operator_rides import RideFilter, RideRow, RideSearchQuery
from reinette.services.common.list_filters import build_date_condition, build_profile_condition
from reinette.services.common.pagination import SortKey, fetch_page

MAX_LISTED_RIDER_COUNT = 200
SORT_COLUMNS = (col(Ride.scheduled_at), col(Ride.id))

AMOUNT_CENTS = case(
    (col(Ride.state).in_([RideState.CANCELLED, RideState.NO_SHOW]), Ride.fee_cents),
    else_=Ride.price_cents,
)


def select_ride_rows(*extra_columns: Any) -> Select[*tuple[Any, ...]]:
    """Select the fields of `RideRow`, and `extra_columns`."""
    statement: Select[*tuple[Any, ...]] = Select(
        *(getattr(Ride, name) for name in RideRow.model_fields if name in Ride.model_fields),
        AMOUNT_CENTS.label("amount_cents"),
        col(Profile.name).label("rider_name"),
        col(Profile.phone).label("rider_phone"),
        col(Vehicle.name).label("vehicle_name"),
        *extra_columns,
    )
    return statement.join(Profile, col(Profile.id) == Ride.rider_id).outerjoin(
        Vehicle, col(Vehicle.id) == Ride.vehicle_id
    )


ROW_STATEMENT = select_ride_rows()


def get_sort_key(row: Row[Any]) -> SortKey:
    return row.scheduled_at, row.id


async def search_rides(context: AppContext, query: RideSearchQuery) -> Page[RideRow]:
    async with context.database.read() as session:
        statement = ROW_STATEMENT.where(*await build_conditions(session, query))
        rows, next_cursor = await fetch_page(
            session, statement, query, sort_columns=SORT_COLUMNS, get_sort_key=get_sort_key
        )
    return Page[RideRow](items=rows, next_cursor=next_cursor)


async def build_conditions(session: AsyncSession, filters: RideFilter) -> list[ColumnElement[bool]]:
    """Return the conditions of `filters` for `ROW_STATEMENT`."""
    conditions = [build_date_condition(col(Ride.scheduled_at), filters)]
    if filters.state:
        conditions.append(col(Ride.state) == filters.state)
    if filters.service:
        conditions.append(col(Ride.service) == filters.service)
    if filters.customer_id:
        child_ids = await session.exec(
            select(Profile.id).where(Profile.parent_id == filters.customer_id)
        )
        conditions.append(col(Ride.rider_id).in_([filters.customer_id, *child_ids]))
    if filters.q:
        conditions.append(await build_text_condition(session, filters.q))
    return conditions


async def find_ride_id_by_reference(session: AsyncSession, text: str) -> UUID | None:
    """Ignore case and spaces, which a reference has when it is dictated."""
    reference = text.replace(" ", "").upper()
    return (await session.exec(select(Ride.id).where(Ride.reference == reference))).first()


async def build_text_condition(session: AsyncSession, text: str) -> ColumnElement[bool]:
    """Resolve `text` first: with one OR across both tables, PostgreSQL would scan every ride."""
    if ride_id := await find_ride_id_by_reference(session, text):
        return col(Ride.id) == ride_id

    is_matching_rider = build_profile_condition(text)
    statement = select(Profile.id).where(is_matching_rider).limit(MAX_LISTED_RIDER_COUNT + 1)
    rider_ids: list[UUID] = list(await session.exec(statement))
    # With this many riders, a scan from the latest ride fills a page quickly.
    if len(rider_ids) > MAX_LISTED_RIDER_COUNT:
        return is_matching_rider
    return col(Ride.rider_id).in_(rider_ids)
