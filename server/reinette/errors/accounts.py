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
