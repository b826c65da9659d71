"""What an import did. It is stored as JSON and rendered in the reader's language."""

from enum import StrEnum

from pydantic import BaseModel

from reinette.language import LocalizedText

MAX_EXAMPLE_COUNT = 5
MAX_EXAMPLE_LENGTH = 120


class Dataset(StrEnum):
    COMMUNES = "communes"
    ADDRESSES = "addresses"
    ROADS = "roads"
    LIFTS = "lifts"
    LODGING = "lodging"
    MEETING_POINTS = "meeting_points"


class SkipReason(StrEnum):
    OUTSIDE_AREA = "outside_area"
    DUPLICATE = "duplicate"
    EXISTING_MEETING_POINT = "existing_meeting_point"
    MISSING_NAME = "missing_name"
    MISSING_POSITION = "missing_position"
    NOT_A_STOP = "not_a_stop"
    RESTRICTED_ROAD = "restricted_road"
    PARTIAL_NETWORK = "partial_network"


SKIP_REASON_TEXTS = {
    SkipReason.OUTSIDE_AREA: LocalizedText("Outside the served area", "Hors de la zone desservie"),
    SkipReason.DUPLICATE: LocalizedText(
        "Merged with another row of the file", "Fusionné avec une autre ligne du fichier"
    ),
    SkipReason.EXISTING_MEETING_POINT: LocalizedText(
        "Already a meeting point, which is kept as it is",
        "Déjà un point de rendez-vous, conservé tel quel",
    ),
    SkipReason.MISSING_NAME: LocalizedText("No name", "Sans nom"),
    SkipReason.MISSING_POSITION: LocalizedText("No coordinates", "Sans coordonnées"),
    SkipReason.NOT_A_STOP: LocalizedText(
        "Part of a station, not a stop", "Élément d’une station, pas un arrêt"
    ),
    SkipReason.RESTRICTED_ROAD: LocalizedText(
        "Road closed to public traffic", "Route fermée à la circulation publique"
    ),
    SkipReason.PARTIAL_NETWORK: LocalizedText(
        "Roads that do not cover the valley; the current roads are kept",
        "Routes qui ne couvrent pas la vallée ; les routes actuelles sont conservées",
    ),
}


class DatasetChanges(BaseModel):
    dataset: Dataset
    added_count: int = 0
    changed_count: int = 0
    removed_count: int = 0
    unchanged_count: int = 0


class SkippedRows(BaseModel):
    row_count: int = 0
    examples: list[str] = []


class ImportSummary(BaseModel):
    changes: list[DatasetChanges] = []
    skipped: dict[SkipReason, SkippedRows] = {}
    # Names of the meeting points that the imported roads do not reach.
    unreachable_meeting_points: list[str] = []

    def record_skip(self, reason: SkipReason, example: str = "") -> None:
        if reason not in self.skipped:
            self.skipped[reason] = SkippedRows()
        rows = self.skipped[reason]
        rows.row_count += 1
        if example and len(rows.examples) < MAX_EXAMPLE_COUNT and example not in rows.examples:
            rows.examples.append(example[:MAX_EXAMPLE_LENGTH])
