from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from reinette.models.base import load_metadata


async def test_migrations_match_models(context):
    def find_differences(connection):
        return compare_metadata(MigrationContext.configure(connection), load_metadata())

    async with context.database.engine.connect() as connection:
        assert await connection.run_sync(find_differences) == []
