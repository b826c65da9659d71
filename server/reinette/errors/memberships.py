"""Refusals about plans and memberships."""

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class PlanUnavailableError(RefusalError):
    code = "plan_unavailable"
    message = LocalizedText(
        en="This plan is not on sale at the moment.",
        fr="Cette formule n’est pas en vente pour le moment.",
    )


class PlanPriceChangedError(RefusalError):
    """Details: `price_cents`."""

    code = "price_changed"
    message = LocalizedText(
        en="The price of this plan has changed. Check it and try again.",
        fr="Le prix de cette formule a changé. Vérifiez-le et réessayez.",
    )


class MembershipActiveError(RefusalError):
    code = "membership_active"
    message = LocalizedText(
        en="A plan already covers these dates.", fr="Une formule couvre déjà ces dates."
    )


class PurchaseInProgressError(RefusalError):
    code = "purchase_in_progress"
    message = LocalizedText(
        en="A plan is already being paid for. It will appear here shortly.",
        fr="Le paiement d’une formule est déjà en cours. Elle apparaîtra ici sous peu.",
    )


class InvalidPaymentError(RefusalError):
    code = "invalid_payment"
    message = LocalizedText(
        en="This payment is not valid for this plan.",
        fr="Ce paiement n’est pas valable pour cette formule.",
    )


class PaymentAlreadyUsedError(RefusalError):
    code = "payment_already_used"
    message = LocalizedText(
        en="This payment has already been used.", fr="Ce paiement a déjà été utilisé."
    )
