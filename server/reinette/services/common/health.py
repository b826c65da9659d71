"""The readiness check."""

from sqlmodel import literal, select

from reinette.context import AppContext


async def check_database(context: AppContext) -> None:
    async with context.database.read() as session:
        await session.exec(select(literal(1)))
