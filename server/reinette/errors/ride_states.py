"""The refusal for a forbidden ride state transition."""

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class InvalidTransitionError(RefusalError):
    code = "invalid_transition"
    message = LocalizedText(
        en="This ride has changed, so this is no longer possible.",
        fr="Ce trajet a changé, cette action n’est plus possible.",
    )
