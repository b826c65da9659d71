"""CSV for French Excel: a byte-order mark, semicolons, decimal commas and local times."""

import csv
import io
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from sqlalchemy.orm import Mapped
from sqlmodel.sql.expression import Select, SelectOfScalar

from reinette.clock import to_local_time
from reinette.context import AppContext
from reinette.language import Language, LocalizedText
from reinette.schemas.base import PageQuery
from reinette.services.common.pagination import SortKey, fetch_page

BATCH_ROW_COUNT = 1000
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")

CsvValue = str | int | Decimal | datetime | date | None


@dataclass(frozen=True)
class CsvColumn:
    title: LocalizedText
    # Takes a row of the exported statement. A `LocalizedText` is written in the file's language.
    get_value: Callable[[Any], CsvValue | LocalizedText]


def to_euros(amount_cents: int) -> Decimal:
    return Decimal(amount_cents).scaleb(-2)


def format_cell(value: CsvValue | LocalizedText, language: Language) -> str:
    match value:
        case None:
            return ""
        case str():
            # The apostrophe makes a spreadsheet treat the cell as text.
            return f"'{value}" if value.lstrip().startswith(FORMULA_PREFIXES) else value
        case LocalizedText():
            return value.render(language)
        case datetime():
            return f"{to_local_time(value):%d/%m/%Y %H:%M}"
        case date():
            return f"{value:%d/%m/%Y}"
    return str(value).replace(".", ",")


def format_lines(lines: Iterable[Iterable[CsvValue | LocalizedText]], language: Language) -> str:
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=";").writerows(
        [format_cell(value, language) for value in line] for line in lines
    )
    return buffer.getvalue()


async def stream_csv(
    context: AppContext,
    statement: Select[*tuple[Any, ...]] | SelectOfScalar[Any],
    columns: Sequence[CsvColumn],
    language: Language,
    *,
    sort_columns: tuple[Mapped[Any], Mapped[Any]],
    get_sort_key: Callable[[Any], SortKey],
) -> AsyncIterator[str]:
    """Yield the header and every row of `statement`, oldest first.

    Rows are read in keyset batches (see `fetch_page`), so a slow download holds no connection.
    """
    yield BYTE_ORDER_MARK + format_lines([[column.title for column in columns]], language)
    cursor = None
    while True:
        async with context.database.read() as session:
            rows, cursor = await fetch_page(
                session,
                statement,
                PageQuery.model_construct(cursor=cursor, limit=BATCH_ROW_COUNT),
                sort_columns=sort_columns,
                get_sort_key=get_sort_key,
                is_descending=False,
            )
        yield format_lines(
            ([column.get_value(row) for column in columns] for row in rows), language
        )
        if cursor is None:
            return
