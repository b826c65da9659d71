"""Keyset pagination, whose cost does not grow with the table or the page number."""

from collections.abc import Callable
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter, ValidationError
from sqlalchemy import tuple_
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from reinette.errors.base import InvalidRequestError
from reinette.schemas.base import PageQuery

SortKey = tuple[datetime, UUID]

CURSOR_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(tuple[AwareDatetime, UUID])


def decode_cursor(cursor: str) -> SortKey:
    try:
        return CURSOR_ADAPTER.validate_json(cursor)
    except ValidationError:
        raise InvalidRequestError(fields={"cursor": "must be a next_cursor value"}) from None


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]] | SelectOfScalar[Any],
    query: PageQuery,
    *,
    sort_columns: tuple[Mapped[Any], Mapped[Any]],
    get_sort_key: Callable[[Any], SortKey],
    is_descending: bool = True,
) -> tuple[list[Any], str | None]:
    """Return one page of `statement` and the next cursor.

    `sort_columns` is a timestamp and an id, which an index must cover in that order.
    """
    if query.cursor:
        row_key, cursor_key = tuple_(*sort_columns), decode_cursor(query.cursor)
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    rows = list(await session.exec(statement.order_by(*ordering).limit(query.limit + 1)))
    if len(rows) <= query.limit:
        return rows, None
    page_rows = rows[: query.limit]
    return page_rows, CURSOR_ADAPTER.dump_json(get_sort_key(page_rows[-1])).decode()
