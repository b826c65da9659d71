"""Receipts, their numbering and the identity of their issuer."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from reinette.models.base import Table

COMPANY_ID = 1


class Company(Table, table=True):
    """The operator's legal identity. The table has one row."""

    __tablename__ = "company"
    __table_args__ = (CheckConstraint(f"id = {COMPANY_ID}", name="single_row"),)

    id: int = Field(default=COMPANY_ID, primary_key=True)
    name: str
    address: str = ""
    siret: str = ""
    vat_number: str = ""
    # Hundredths of a percent. Prices include VAT.
    vat_rate_bp: int


class ReceiptCounter(Table, table=True):
    """A row rather than a sequence, because a rollback must leave no gap in the numbers."""

    __tablename__ = "receipt_counter"

    year: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    last_number: int


class Receipt(Table, table=True):
    """Append-only: a trigger rejects UPDATE and DELETE. A refund adds a credit note."""

    __tablename__ = "receipt"
    __table_args__ = (
        Index(
            "uq_receipt_payment_id",
            "payment_id",
            unique=True,
            postgresql_where=text("total_cents > 0"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # "<year>-<sequence number>".
    number: str = Field(unique=True)
    payment_id: UUID = Field(foreign_key="payment.id", index=True)
    # Negative on a credit note.
    total_cents: int
    vat_cents: int
    # A `ReceiptContent`: everything else that the PDF prints.
    content: dict[str, Any] = Field(sa_type=JSONB)
    issued_at: datetime
