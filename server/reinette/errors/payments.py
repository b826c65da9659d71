"""Refusals about cards, credit and refunds."""

from http import HTTPStatus

from reinette.errors.base import RefusalError
from reinette.language import Language, LocalizedText, format_price


class PaymentsUnavailableError(RefusalError):
    code = "payments_unavailable"
    message = LocalizedText(
        en="Card payment is not available. You can pay with credit, added at our desk.",
        fr="Le paiement par carte est indisponible. Payez avec du crédit, ajouté à notre guichet.",
    )


class PaymentDeclinedError(RefusalError):
    code = "payment_declined"
    status = HTTPStatus.PAYMENT_REQUIRED
    message = LocalizedText(
        en="Your card was declined. Nothing was charged.",
        fr="Votre carte a été refusée. Rien n’a été débité.",
    )


class PaymentPendingError(RefusalError):
    """The outcome is unknown. The client retries with the same idempotency key."""

    code = "payment_pending"
    status = HTTPStatus.GATEWAY_TIMEOUT
    message = LocalizedText(
        en="Your bank has not answered yet. Try again: you will not be charged twice.",
        fr="Votre banque n’a pas encore répondu. Réessayez : vous ne serez débité qu’une fois.",
    )


class CardRejectedError(RefusalError):
    code = "card_rejected"
    status = HTTPStatus.PAYMENT_REQUIRED
    message = LocalizedText(
        en="This card could not be saved. Check it or try another one.",
        fr="Cette carte n’a pas pu être enregistrée. Vérifiez-la ou essayez-en une autre.",
    )


class NoSavedCardError(RefusalError):
    code = "no_saved_card"
    message = LocalizedText(
        en="There is no saved card on this account.",
        fr="Aucune carte n’est enregistrée sur ce compte.",
    )


class CreditOnlyError(RefusalError):
    code = "credit_only"
    status = HTTPStatus.FORBIDDEN
    message = LocalizedText(
        en="This account pays with credit only.", fr="Ce compte paie uniquement avec du crédit."
    )


class CreditLowError(RefusalError):
    """Details: `shortfall_cents`."""

    code = "credit_low"
    status = HTTPStatus.PAYMENT_REQUIRED
    message = LocalizedText(
        en="Not enough credit: {shortfall} more is needed.",
        fr="Crédit insuffisant : il manque {shortfall}.",
    )

    def render_message(self, language: Language) -> str:
        shortfall = format_price(self.details["shortfall_cents"], language)
        return self.message.render(language, shortfall=shortfall)


class IdempotencyKeyReusedError(RefusalError):
    code = "idempotency_key_reused"
    message = LocalizedText(
        en="An earlier attempt had other details. Check your balance before you try again.",
        fr="Une tentative précédente était différente. Vérifiez votre solde avant de réessayer.",
    )


class NotRefundableError(RefusalError):
    """Details: `refundable_cents`."""

    code = "not_refundable"
    message = LocalizedText(
        en="This is more than can be refunded on this payment.",
        fr="Ce montant dépasse ce qui peut être remboursé sur ce paiement.",
    )


class AccountClosedError(RefusalError):
    code = "account_closed"
    message = LocalizedText(
        en="This account was deleted, so it cannot receive credit.",
        fr="Ce compte a été supprimé : il ne peut plus recevoir de crédit.",
    )
