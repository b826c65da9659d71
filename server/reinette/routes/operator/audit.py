"""The log of operators' changes."""

from typing import Annotated

from fastapi import APIRouter, Query

from reinette.routes.dependencies import Context, Operator
from reinette.schemas.audit import AuditEntryResponse, AuditQuery
from reinette.schemas.base import Page
from reinette.services.reports import audit_log

router = APIRouter(prefix="/operator/audit", tags=["audit"])


@router.get("")
async def list_audit_entries(
    context: Context, operator: Operator, query: Annotated[AuditQuery, Query()]
) -> Page[AuditEntryResponse]:
    return await audit_log.list_audit_entries(context, query)
