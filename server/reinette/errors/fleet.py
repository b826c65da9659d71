"""Refusals about vehicles and their schedules."""

from reinette.errors.base import RefusalError
from reinette.language import Language, LocalizedText
from reinette.rules.scheduling import Conflict

CONFLICT_EXPLANATIONS = {
    Conflict.OUT_OF_SERVICE: LocalizedText(
        en="it is out of service or has no driver", fr="il est hors service ou sans chauffeur"
    ),
    Conflict.TOO_FEW_SEATS: LocalizedText(en="it has too few seats", fr="il manque de places"),
    Conflict.TOO_FEW_SKI_SLOTS: LocalizedText(
        en="it has no room for the skis", fr="il manque de place pour les skis"
    ),
    Conflict.OFF_DUTY: LocalizedText(
        en="it is off duty at that time", fr="il n’est pas en service à cette heure"
    ),
    Conflict.OTHER_TRIP: LocalizedText(
        en="it has another trip at that time", fr="il a une autre course à cette heure"
    ),
    Conflict.PICKUP_UNREACHABLE: LocalizedText(
        en="it cannot reach the pickup in time", fr="il ne peut pas arriver à temps au départ"
    ),
    Conflict.NEXT_TRIP_UNREACHABLE: LocalizedText(
        en="it would be late for its next trip", fr="il serait en retard pour sa course suivante"
    ),
}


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


class VehicleDoesNotFitError(RefusalError):
    """`details` holds `conflict`, and `delay_min` if a later pickup would fit."""

    code = "vehicle_does_not_fit"
    message = LocalizedText(
        en="This vehicle cannot take this trip: {explanation}.",
        fr="Ce véhicule ne peut pas assurer cette course : {explanation}.",
    )

    def render_message(self, language: Language) -> str:
        explanation = CONFLICT_EXPLANATIONS[self.details["conflict"]].render(language)
        return self.message.render(language, explanation=explanation)


class TripAlreadyAssignedError(RefusalError):
    code = "trip_already_assigned"
    message = LocalizedText(
        en="This trip has just been assigned to another vehicle.",
        fr="Cette course vient d’être attribuée à un autre véhicule.",
    )


class RidesAffectedError(RefusalError):
    """`details` holds `trips`, a list of `AffectedTrip`."""

    code = "rides_affected"
    message = LocalizedText(
        en="After this change, the vehicle could not serve some booked rides.",
        fr="Après cette modification, le véhicule ne pourrait plus assurer certaines courses.",
    )


class PlateInUseError(RefusalError):
    code = "plate_in_use"
    message = LocalizedText(
        en="{vehicle_name} already has this number plate.",
        fr="{vehicle_name} a déjà cette immatriculation.",
    )


class DriverHasVehicleError(RefusalError):
    code = "driver_has_vehicle"
    message = LocalizedText(
        en="This person drives {vehicle_name}. Change that vehicle’s driver first.",
        fr="Cette personne conduit {vehicle_name}. Changez d’abord le chauffeur de ce véhicule.",
    )


class PassengersOnBoardError(RefusalError):
    code = "passengers_on_board"
    message = LocalizedText(
        en="Passengers are on board. Wait until they are dropped off, or cancel their ride.",
        fr="Des passagers sont à bord. Attendez leur dépose ou annulez leur course.",
    )
