"""VAT, and the text of receipts."""

from reinette.language import LocalizedText
from reinette.rules.pricing import divide_half_up

BASIS_POINTS = 10_000

RIDE_TITLE = LocalizedText(en="Transfer {reference}", fr="Transfert {reference}")
RIDE_TIME = LocalizedText(
    en="{time:%d/%m/%Y} at {time:%H:%M} · Passengers: {passengers}",
    fr="Le {time:%d/%m/%Y} à {time:%H:%M} · Passagers : {passengers}",
)
FARE = LocalizedText(en="Fare", fr="Prix de la course")
MEMBER_DISCOUNT = LocalizedText(en="Membership discount", fr="Réduction adhérent")
SHARED_DISCOUNT = LocalizedText(en="Shared-ride discount", fr="Réduction trajet partagé")
CANCELLATION_FEE = LocalizedText(en="Cancellation fee", fr="Frais d’annulation")
NO_SHOW_FEE = LocalizedText(en="No-show fee", fr="Frais d’absence")
MONTH_PLAN = LocalizedText(en="30-day membership", fr="Adhésion 30 jours")
SEASON_PLAN = LocalizedText(en="Season membership", fr="Adhésion saison")
PLAN_PERIOD = LocalizedText(
    en="From {starts:%d/%m/%Y} to {ends:%d/%m/%Y}", fr="Du {starts:%d/%m/%Y} au {ends:%d/%m/%Y}"
)
REFUND = LocalizedText(en="Refund of receipt {number}", fr="Remboursement du reçu {number}")
CARD = LocalizedText(en="Card ending in {last4}", fr="Carte se terminant par {last4}")
CREDIT = LocalizedText(en="Reinette credit", fr="Crédit Reinette")


def calculate_included_vat(total_cents: int, vat_rate_bp: int) -> int:
    """Return the VAT within `total_cents`, rounded half away from zero."""
    vat_cents = divide_half_up(abs(total_cents) * vat_rate_bp, BASIS_POINTS + vat_rate_bp)
    return vat_cents if total_cents >= 0 else -vat_cents
