"""Refusals about sign-in and profiles."""

from http import HTTPStatus

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class InvalidCodeError(RefusalError):
    code = "invalid_code"
    status = HTTPStatus.BAD_REQUEST
    message = LocalizedText(
        en="This code is wrong or has expired.", fr="Ce code est incorrect ou a expiré."
    )


class CodeLockedError(RefusalError):
    code = "code_locked"
    status = HTTPStatus.BAD_REQUEST
    message = LocalizedText(
        en="Too many wrong codes. Ask for a new one.",
        fr="Trop de codes incorrects. Demandez-en un nouveau.",
    )


class MailUnavailableError(RefusalError):
    code = "mail_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE
    message = LocalizedText(
        en="We could not send the e-mail. Try again in a moment.",
        fr="L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.",
    )


class AccountDeactivatedError(RefusalError):
    code = "account_deactivated"
    status = HTTPStatus.FORBIDDEN
    message = LocalizedText(en="This account is deactivated.", fr="Ce compte est désactivé.")


class InvalidPhoneError(RefusalError):
    code = "invalid_phone"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="Check this phone number. Outside France, start with the country code, such as +44.",
        fr="Vérifiez ce numéro. Hors de France, commencez par l’indicatif, par exemple +44.",
    )


class ProfileIncompleteError(RefusalError):
    code = "profile_incomplete"
    message = LocalizedText(
        en="Add your name and phone number first.",
        fr="Ajoutez d’abord votre nom et votre numéro de téléphone.",
    )


class AccountHasOpenRidesError(RefusalError):
    code = "account_has_open_rides"
    message = LocalizedText(
        en="You still have a ride to come. Cancel it or wait until it ends, then try again.",
        fr="Un trajet est encore prévu. Annulez-le ou attendez sa fin, puis réessayez.",
    )


class AccountHasChildrenError(RefusalError):
    code = "account_has_children"
    message = LocalizedText(
        en="Remove your children from the Family tab first.",
        fr="Retirez d’abord vos enfants dans l’onglet Famille.",
    )


class AccountHasCreditError(RefusalError):
    code = "account_has_credit"
    message = LocalizedText(
        en="You still have credit. Use it, or ask our team in Support to refund it.",
        fr="Il vous reste du crédit. Utilisez-le ou demandez son remboursement à notre équipe.",
    )


class AccountHasUnfinishedPaymentError(RefusalError):
    code = "account_has_unfinished_payment"
    message = LocalizedText(
        en="A payment is still being processed. Try again in a few minutes.",
        fr="Un paiement est en cours. Réessayez dans quelques minutes.",
    )
