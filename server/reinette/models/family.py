"""Codes that sign a child's phone in."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from reinette.models.base import Table


class PairingCode(Table, table=True):
    """At most one per child: a new code replaces the previous one."""

    __tablename__ = "pairing_code"

    child_id: UUID = Field(foreign_key="profile.id", primary_key=True)
    code_hash: str = Field(unique=True)
    expires_at: datetime
