"""Refusals about the accounts that operators manage."""

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class EmailInUseError(RefusalError):
    code = "email_in_use"
    message = LocalizedText(
        en="Another account already uses this e-mail address.",
        fr="Un autre compte utilise déjà cette adresse e-mail.",
    )


class SelfDeactivationError(RefusalError):
    code = "self_deactivation"
    message = LocalizedText(
        en="You cannot deactivate your own account. Ask another operator.",
        fr="Vous ne pouvez pas désactiver votre propre compte. Demandez à un autre opérateur.",
    )
