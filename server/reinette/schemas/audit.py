"""Schemas for the audit log."""

from datetime import datetime
from typing import Any
from uuid import UUID

from reinette.schemas.base import PageQuery, ResponseModel
from reinette.schemas.list_filters import DateRangeFilter, SearchFilter


class AuditQuery(SearchFilter, DateRangeFilter, PageQuery):
    """`q` is part of the subject."""

    operator_id: UUID | None = None


class AuditEntryResponse(ResponseModel):
    id: UUID
    operator_name: str
    action: str
    subject: str
    details: dict[str, Any]
    created_at: datetime
