"""Refusals about vehicles and their schedules."""

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class NoVehicleAvailableError(RefusalError):
    """`details` holds `alternative_times`."""

    code = "no_vehicle_available"
    message = LocalizedText(
        en="No vehicle is free at that time.",
        fr="Aucun véhicule n’est libre à cette heure.",
    )


class PartyTooLargeError(NoVehicleAvailableError):
    code = "party_too_large"
    message = LocalizedText(
        en="None of our vehicles can take this many passengers or skis. Make two bookings.",
        fr="Aucun véhicule ne peut prendre autant de passagers ou de skis. "
        "Faites deux réservations.",
    )
