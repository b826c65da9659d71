"""The log of operators' changes."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from reinette.models.base import Table


class AuditEntry(Table, table=True):
    __tablename__ = "audit_entry"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    operator_id: UUID = Field(foreign_key="profile.id")
    # "<domain>.<past participle>", such as "vehicle.updated". The console translates it.
    action: str
    # What an operator calls the changed item: a plate, a reference or a name.
    subject: str
    # Set when `subject` is the name of a customer, which account deletion removes.
    customer_id: UUID | None = Field(default=None, foreign_key="profile.id", index=True)
    details: dict[str, Any] = Field(sa_type=JSONB)
    created_at: datetime
