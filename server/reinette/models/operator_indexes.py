"""Indexes that serve only the operators' searches, filters and dashboard."""

from typing import Any

from sqlalchemy import ColumnElement, Index, func
from sqlmodel import col

from reinette.models.accounts import Profile
from reinette.models.audit import AuditEntry
from reinette.models.receipts import Receipt
from reinette.models.rides import Ride


def create_trigram_index(name: str, expression: ColumnElement[Any]) -> Index:
    """Return an index for `LIKE '%text%'` on `expression`."""
    return Index(
        name,
        expression.label("value"),
        postgresql_using="gin",
        postgresql_ops={"value": "gin_trgm_ops"},
    )


create_trigram_index("ix_profile_name_trigram", func.normalize_text(Profile.name))
create_trigram_index("ix_profile_email_trigram", func.normalize_text(Profile.email))
create_trigram_index("ix_profile_phone_trigram", func.normalize_text(Profile.phone))
create_trigram_index("ix_audit_entry_subject_trigram", func.normalize_text(AuditEntry.subject))

Index(None, col(Profile.created_at), col(Profile.id))
Index(None, col(Profile.role), col(Profile.created_at), col(Profile.id))
Index(None, col(Ride.state), col(Ride.scheduled_at), col(Ride.id))
Index(None, col(Ride.service), col(Ride.scheduled_at), col(Ride.id))
Index(None, col(Receipt.issued_at))
Index(None, col(AuditEntry.operator_id), col(AuditEntry.created_at), col(AuditEntry.id))
