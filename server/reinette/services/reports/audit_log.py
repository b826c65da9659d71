"""Reading of the audit log."""

from sqlmodel import col, select

from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.audit import AuditEntry
from reinette.schemas.audit import AuditEntryResponse, AuditQuery
from reinette.schemas.base import Page
from reinette.services.common.list_filters import build_contains_condition, build_date_condition
from reinette.services.common.pagination import fetch_page


async def list_audit_entries(context: AppContext, query: AuditQuery) -> Page[AuditEntryResponse]:
    statement = (
        select(AuditEntry, Profile.name)
        .join(Profile, col(Profile.id) == AuditEntry.operator_id)
        .where(build_date_condition(col(AuditEntry.created_at), query))
    )
    if query.operator_id:
        statement = statement.where(AuditEntry.operator_id == query.operator_id)
    if query.q:
        statement = statement.where(build_contains_condition(col(AuditEntry.subject), query.q))
    async with context.database.read() as session:
        rows, next_cursor = await fetch_page(
            session,
            statement,
            query,
            sort_columns=(col(AuditEntry.created_at), col(AuditEntry.id)),
            get_sort_key=lambda row: (row.AuditEntry.created_at, row.AuditEntry.id),
        )
    items = [AuditEntryResponse(**entry.model_dump(), operator_name=name) for entry, name in rows]
    return Page[AuditEntryResponse](items=items, next_cursor=next_cursor)
