"""Refusals of driver actions and positions."""

from http import HTTPStatus

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class TripInProgressError(RefusalError):
    code = "trip_in_progress"
    message = LocalizedText(
        en="Finish the trip in progress first.", fr="Terminez d’abord la course en cours."
    )


class NoShowTooEarlyError(RefusalError):
    code = "no_show_too_early"
    message = LocalizedText(
        en="Mark your arrival, then wait 10 minutes past the pickup time before a no-show.",
        fr="Signalez votre arrivée, puis attendez 10 minutes après l’heure de prise en charge.",
    )


class PositionInFutureError(RefusalError):
    code = "position_in_future"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="This phone’s clock is ahead. Turn on automatic date and time.",
        fr="L’horloge de ce téléphone avance. Activez la date et l’heure automatiques.",
    )
