"""Refusals about the service calendar."""

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class CalendarOverlapError(RefusalError):
    code = "calendar_overlap"
    message = LocalizedText(
        en="These dates overlap the period from {from_date:%d/%m/%Y} to {to_date:%d/%m/%Y}.",
        fr="Ces dates chevauchent la période du {from_date:%d/%m/%Y} au {to_date:%d/%m/%Y}.",
    )
