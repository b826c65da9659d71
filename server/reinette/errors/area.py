"""Refusals about points and the served area."""

from http import HTTPStatus

from reinette.errors.base import RefusalError
from reinette.language import LocalizedText


class OutsideAreaError(RefusalError):
    code = "outside_area"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(en="Outside the served area.", fr="Hors de la zone desservie.")


class NoRoadAccessError(RefusalError):
    code = "no_road_access"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="No road reaches this spot. Choose a point closer to a road.",
        fr="Aucune route ne dessert cet endroit. Choisissez un point plus proche d’une route.",
    )


class DestinationInsideAreaError(RefusalError):
    code = "destination_inside_area"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="This position is inside the served area. Add it as a meeting point instead.",
        fr="Cette position est dans la zone desservie. Ajoutez-la comme point de rendez-vous.",
    )


class ExitDistanceTooShortError(RefusalError):
    code = "exit_distance_too_short"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = LocalizedText(
        en="This position is {straight_km} km from the exit in a straight line, which is more "
        "than the road distance. Check the coordinates and the distance.",
        fr="Cette position est à {straight_km} km de la sortie à vol d’oiseau, soit plus que la "
        "distance par la route. Vérifiez les coordonnées et la distance.",
    )
