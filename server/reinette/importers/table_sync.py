"""Replacement of the rows of an imported table, which writes only the differences."""

from collections.abc import Mapping
from typing import Any

from psycopg import AsyncConnection, sql
from sqlalchemy import ColumnElement, Text, any_, delete, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.importers.report import Dataset, DatasetChanges
from reinette.models.area import ImportedTable


async def replace_rows(
    session: AsyncSession,
    dataset: Dataset,
    model: type[ImportedTable],
    records_by_id: Mapping[str, Any],
    scope: ColumnElement[bool] | None = None,
) -> DatasetChanges:
    """Make the rows of `model` within `scope` equal to `records_by_id`, which is not empty.

    A record is a named tuple whose fields are the other columns of `model`.
    """
    field_names = next(iter(records_by_id.values()))._fields
    connection = await session.connection()
    statement = select(col(model.id), *(getattr(model, name) for name in field_names))
    current_rows = await connection.execute(statement.where(true() if scope is None else scope))
    current_by_id = {row[0]: tuple(row[1:]) for row in current_rows}
    removed_ids = current_by_id.keys() - records_by_id.keys()
    written_ids = [id_ for id_, record in records_by_id.items() if current_by_id.get(id_) != record]

    deleted_ids = literal([*removed_ids, *written_ids], ARRAY(Text))
    await connection.execute(delete(model).where(col(model.id) == any_(deleted_ids)))
    copy_statement = sql.SQL("COPY {} (id, {}) FROM STDIN").format(
        sql.Identifier(str(model.__tablename__)),
        sql.SQL(", ").join(map(sql.Identifier, field_names)),
    )
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert isinstance(driver_connection, AsyncConnection)
    async with driver_connection.cursor() as cursor, cursor.copy(copy_statement) as copy:
        for id_ in written_ids:
            # psycopg would write the name of an enum member, where the column holds its value.
            await copy.write_row([id_, *(getattr(v, "value", v) for v in records_by_id[id_])])

    changed_count = len(current_by_id.keys() & written_ids)
    return DatasetChanges(
        dataset=dataset,
        added_count=len(written_ids) - changed_count,
        changed_count=changed_count,
        removed_count=len(removed_ids),
        unchanged_count=len(records_by_id) - len(written_ids),
    )
