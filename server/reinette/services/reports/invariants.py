"""Execution of the queries that verify invariants."""

from collections.abc import Mapping

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

MAX_REPORTED_ROW_COUNT = 100


async def list_violations(
    session: AsyncSession, queries_by_message: Mapping[str, str]
) -> list[str]:
    """Return a message for each row that a query selects, filled with the row's first column.

    Each query is one statement, so concurrent transactions do not affect its result.
    """
    connection = await session.connection()
    return [
        message.format(value)
        for message, query in queries_by_message.items()
        for value in await connection.scalars(text(f"{query} LIMIT {MAX_REPORTED_ROW_COUNT}"))
    ]
