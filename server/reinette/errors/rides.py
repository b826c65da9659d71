"""Refusals about quotes, bookings and cancellations."""

from http import HTTPStatus

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class SameLocationError(RefusalError):
    code = "same_location"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="Choose a destination that is different from your pickup point.",
        fr="Choisissez une destination différente de votre point de départ.",
    )


class TimeInPastError(RefusalError):
    code = "time_in_past"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="This time has passed. Choose a later one.",
        fr="Cet horaire est passé. Choisissez-en un plus tard.",
    )


class TooFarAheadError(RefusalError):
    code = "too_far_ahead"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="You can book up to {max_days} days ahead.",
        fr="Vous pouvez réserver jusqu’à {max_days} jours à l’avance.",
    )


class ServiceNotOpenError(RefusalError):
    code = "service_not_open"
    message = LocalizedText(
        en="This service is not open at that time.",
        fr="Ce service n’est pas ouvert à cet horaire.",
    )


class WrongServiceError(RefusalError):
    code = "wrong_service"
    message = LocalizedText(
        en="This service does not cover that route.", fr="Ce service ne couvre pas ce trajet."
    )


class NightRidesNotAllowedError(RefusalError):
    code = "night_rides_not_allowed"
    message = LocalizedText(
        en="Rides between 20:00 and 07:00 are turned off in the family settings.",
        fr="Les trajets entre 20:00 et 07:00 sont désactivés dans les réglages de la famille.",
    )


class SharedRidesNotAllowedError(RefusalError):
    code = "shared_rides_not_allowed"
    message = LocalizedText(
        en="Shared rides are turned off in the family settings.",
        fr="Les trajets partagés sont désactivés dans les réglages de la famille.",
    )


class TooLateToShareError(RefusalError):
    code = "too_late_to_share"
    message = LocalizedText(
        en="Nobody is going your way this soon. You can book it as a private ride.",
        fr="Personne ne fait ce trajet d’ici là. Vous pouvez le réserver en privé.",
    )


class FallbackConsentRequiredError(RefusalError):
    code = "fallback_consent_required"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="To share a ride, agree to pay the private price if nobody joins.",
        fr="Pour partager un trajet, acceptez le prix privé si personne ne vous rejoint.",
    )


class PriceChangedError(RefusalError):
    code = "price_changed"
    message = LocalizedText(
        en="The price has changed. Check the new price before you book.",
        fr="Le prix a changé. Vérifiez le nouveau prix avant de réserver.",
    )


class TooManyUnpaidRidesError(RefusalError):
    code = "too_many_unpaid_rides"
    message = LocalizedText(
        en="Pay for or cancel your unpaid rides before you book another.",
        fr="Payez ou annulez vos trajets impayés avant d’en réserver un autre.",
    )


class PaymentExpiredError(RefusalError):
    code = "payment_expired"
    message = LocalizedText(
        en="The time to pay has run out. Please book again.",
        fr="Le délai de paiement est écoulé. Veuillez réserver à nouveau.",
    )


class FeeChangedError(RefusalError):
    code = "fee_changed"
    message = LocalizedText(
        en="The cancellation fee has changed. Check the new fee before you cancel.",
        fr="Les frais d’annulation ont changé. Vérifiez-les avant d’annuler.",
    )


class InvitationUnavailableError(RefusalError):
    code = "invitation_unavailable"
    message = LocalizedText(
        en="You can invite people only to a paid shared ride that has not left.",
        fr="Vous ne pouvez inviter que sur un trajet partagé payé et pas encore parti.",
    )


class TooManySavedLocationsError(RefusalError):
    code = "too_many_saved_locations"
    message = LocalizedText(
        en="You can save up to {max_count} places. Remove one first.",
        fr="Vous pouvez enregistrer jusqu’à {max_count} lieux. Supprimez-en un d’abord.",
    )
