"""Alembic environment. The database comes from the caller's config, or from DATABASE_URL."""

from typing import Any, Literal

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

from reinette.database import build_sqlalchemy_url
from reinette.models.base import load_metadata
from reinette.settings import DatabaseSettings


def render_item(kind: str, item: Any, autogenerate_context: Any) -> str | Literal[False]:
    """Render SQLModel's column types as plain SQLAlchemy types, which stay stable."""
    if isinstance(item, AutoString):
        return "sa.String()"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
