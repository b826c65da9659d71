"""Recording of operators' changes."""

from datetime import datetime

from pydantic_core import to_jsonable_python
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.models.accounts import Profile
from reinette.models.audit import AuditEntry
from reinette.services.common.live_events import publish_live_event


def record_audit_entry(
    session: AsyncSession,
    operator: Profile,
    action: str,
    subject: str | Profile,
    now: datetime,
    /,
    **details: object,
) -> None:
    """Log a change in the transaction that makes it, and tell the other operators' consoles.

    Pass a customer as a `Profile`, so that the deletion of the account removes the name.
    """
    session.add(
        AuditEntry(
            operator_id=operator.id,
            action=action,
            subject=subject.name if isinstance(subject, Profile) else subject,
            customer_id=subject.id if isinstance(subject, Profile) else None,
            details=to_jsonable_python(details),
            created_at=now,
        )
    )
    publish_live_event(session, {"type": "audit_changed", "action": action}, to_operators=True)
