"""Refusals about children and pairing."""

from http import HTTPStatus

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class InvalidPairingCodeError(RefusalError):
    code = "invalid_pairing_code"
    status = HTTPStatus.BAD_REQUEST
    message = LocalizedText(
        en="This code is wrong or has expired. Ask your parent for a new one.",
        fr="Ce code est incorrect ou a expiré. Demandes-en un nouveau à ton parent.",
    )


class InvalidBirthYearError(RefusalError):
    code = "invalid_birth_year"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="Enter a year from {min_year} to {max_year}.",
        fr="Saisissez une année entre {min_year} et {max_year}.",
    )


class DuplicateChildError(RefusalError):
    code = "duplicate_child"
    message = LocalizedText(
        en="{name} is already in your family.", fr="{name} fait déjà partie de votre famille."
    )


class TooManyChildrenError(RefusalError):
    code = "too_many_children"
    message = LocalizedText(
        en="A family can have up to {max_child_count} children.",
        fr="Une famille peut compter jusqu’à {max_child_count} enfants.",
    )


class ChildHasOpenRidesError(RefusalError):
    code = "child_has_open_rides"
    message = LocalizedText(
        en="{name} still has a ride booked. Cancel it or wait until it ends.",
        fr="{name} a encore un trajet réservé. Annulez-le ou attendez qu’il se termine.",
    )
