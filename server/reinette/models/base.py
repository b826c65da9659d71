"""Column and constraint conventions shared by all tables."""

from enum import StrEnum
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import Enum, ForeignKeyConstraint, MetaData
from sqlmodel import SQLModel

from reinette import models
from reinette.discovery import import_submodules

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
}


class Table(SQLModel):
    """Base class of all tables.

    Tables declare no ORM relationships, so no attribute access can run a query. As a result
    SQLAlchemy does not order inserts by foreign key: flush a parent row before adding its child,
    unless the key comes from `create_deferred_foreign_key`.
    """


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return a text column type that stores the values of `enum_class` under a CHECK constraint."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def create_deferred_foreign_key(column_name: str, target: str) -> ForeignKeyConstraint:
    """Return a foreign key that is checked at commit, so that one flush can insert both rows."""
    return ForeignKeyConstraint([column_name], [target], deferrable=True, initially="DEFERRED")


def load_metadata() -> MetaData:
    import_submodules(models)
    return SQLModel.metadata
