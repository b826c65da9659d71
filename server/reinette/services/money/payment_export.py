"""The CSV export of payments, for the accountant."""

from collections.abc import AsyncIterator

from sqlmodel import func, select

from reinette.context import AppContext
from reinette.language import Language, LocalizedText
from reinette.models.payments import Payment, PaymentPurpose, PaymentSource, PaymentState
from reinette.models.receipts import Receipt
from reinette.schemas.operator_payments import PaymentFilter
from reinette.services.common.csv_export import CsvColumn, stream_csv, to_euros
from reinette.services.money.payment_search import (
    SORT_COLUMNS,
    build_payment_statement,
    get_sort_key,
)

PURPOSE_LABELS = {
    PaymentPurpose.RIDE: LocalizedText("Ride", "Course"),
    PaymentPurpose.TOPUP: LocalizedText("Top-up", "Recharge"),
    PaymentPurpose.PLAN: LocalizedText("Membership", "Adhésion"),
}
SOURCE_LABELS = {
    PaymentSource.CARD: LocalizedText("Card", "Carte"),
    PaymentSource.CREDIT: LocalizedText("Credit", "Crédit"),
}
STATE_LABELS = {
    PaymentState.PENDING: LocalizedText("Pending", "En attente"),
    PaymentState.DECLINED: LocalizedText("Declined", "Refusé"),
    PaymentState.AUTHORIZED: LocalizedText("On hold", "Préautorisé"),
    PaymentState.CAPTURED: LocalizedText("Paid", "Payé"),
    PaymentState.VOIDED: LocalizedText("Released", "Libéré"),
}

# The VAT of the receipt, less that of its credit notes.
NET_VAT = (
    select(func.coalesce(func.sum(Receipt.vat_cents), 0))
    .where(Receipt.payment_id == Payment.id)
    .label("vat_cents")
)

COLUMNS = [
    CsvColumn(LocalizedText("Date", "Date"), lambda row: row.Payment.created_at),
    CsvColumn(LocalizedText("Customer", "Client"), lambda row: row.customer_name),
    CsvColumn(LocalizedText("Type", "Type"), lambda row: PURPOSE_LABELS[row.Payment.purpose]),
    CsvColumn(LocalizedText("Ride", "Course"), lambda row: row.ride_reference),
    CsvColumn(LocalizedText("Receipt", "Reçu"), lambda row: row.receipt_number),
    CsvColumn(LocalizedText("Method", "Moyen"), lambda row: SOURCE_LABELS[row.Payment.source]),
    CsvColumn(LocalizedText("Status", "Statut"), lambda row: STATE_LABELS[row.Payment.state]),
    CsvColumn(
        LocalizedText("Charged (€)", "Débité (€)"), lambda row: to_euros(row.Payment.captured_cents)
    ),
    CsvColumn(
        LocalizedText("Refunded (€)", "Remboursé (€)"),
        lambda row: to_euros(row.Payment.refunded_cents),
    ),
    CsvColumn(LocalizedText("Net (€)", "Net (€)"), lambda row: to_euros(row.Payment.net_cents)),
    CsvColumn(
        LocalizedText("Of which VAT (€)", "Dont TVA (€)"), lambda row: to_euros(row.vat_cents)
    ),
    CsvColumn(LocalizedText("Payment ID", "Identifiant"), lambda row: str(row.Payment.id)),
]


async def export_payments(
    context: AppContext, filters: PaymentFilter, language: Language
) -> AsyncIterator[str]:
    async with context.database.read() as session:
        statement = await build_payment_statement(session, filters, NET_VAT)
    return stream_csv(
        context,
        statement,
        COLUMNS,
        language,
        sort_columns=SORT_COLUMNS,
        get_sort_key=get_sort_key,
    )
