"""Search for meeting points, addresses, lifts, lodging, airports and stations."""

from collections.abc import Iterator
from heapq import nsmallest

from reinette.geo.address_query import AddressQuery, QueryReading, parse_query
from reinette.geo.area import Area
from reinette.geo.locations import Location, LocationKind
from reinette.geo.name_index import NameIndex, build_indexed_name
from reinette.geo.streets import ScoredLocation, group_streets
from reinette.geo.vocabulary import TYPO_COST
from reinette.geo.words import list_significant_words

MAX_RESULT_COUNT = 8
# Results that cost this much more than the best one are noise.
MAX_COST_SPREAD = 1.6
# Only the best streets have their house number resolved.
MAX_RESOLVED_STREET_COUNT = 40
# Lists a named location before a street that matches about as well.
STREET_COST = 0.25
KIND_RANKS = {kind: rank for rank, kind in enumerate(LocationKind)}
KEYWORDS_BY_KIND = {
    LocationKind.LIFT: "lift ski remontée télécabine télésiège téléski téléphérique",
    LocationKind.LODGING: "hôtel chalet résidence gîte",
    LocationKind.STATION: "train sncf tgv",
}
# Visitors know the resort's name, which is the name of no commune.
RESORT_NAME = "Serre Chevalier"
RESORT_COMMUNES = {"Briançon", "Saint-Chaffrey", "La Salle-les-Alpes", "Le Monêtier-les-Bains"}


def get_keywords(location: Location) -> str:
    keywords = KEYWORDS_BY_KIND.get(location.kind, "")
    is_resort_lift = location.kind is LocationKind.LIFT and location.commune in RESORT_COMMUNES
    return f"{keywords} {RESORT_NAME}" if is_resort_lift else keywords


def list_named_locations(area: Area) -> list[Location]:
    meeting_points = [
        Location(LocationKind.MEETING_POINT, item.name, item.commune, item.point, item.id)
        for item in area.meeting_points_by_id.values()
    ]
    destinations = [
        Location(LocationKind(item.kind), item.name, None, item.point, item.id)
        for item in area.destinations_by_id.values()
    ]
    return [*meeting_points, *destinations, *area.landmarks]


def get_sort_key(result: ScoredLocation) -> tuple[float, int, str]:
    return round(result.cost, 3), KIND_RANKS[result.location.kind], result.location.label


class Geocoder:
    def __init__(self, area: Area) -> None:
        self._postcodes = {commune.name: commune.postcode for commune in area.boundaries.communes}
        self._locations = list_named_locations(area)
        self._location_index = NameIndex(
            [
                build_indexed_name(item.name, item.commune or "", get_keywords(item))
                for item in self._locations
            ]
        )
        self._streets = group_streets(area.addresses)
        self._street_index = NameIndex(
            [build_indexed_name(item.name, item.commune, *item.hamlets) for item in self._streets]
        )

    def search_locations(self, text: str) -> list[Location]:
        """Return the best matches of `text`, best first."""
        query = parse_query(text)
        results = [result for reading in query.readings for result in self._match_reading(reading)]
        results = sorted(self._apply_postcode(query, results), key=get_sort_key)
        close_locations = dict.fromkeys(
            location for cost, location in results if cost <= results[0].cost + MAX_COST_SPREAD
        )
        return list(close_locations)[:MAX_RESULT_COUNT]

    def _match_reading(self, reading: QueryReading) -> Iterator[ScoredLocation]:
        street_matches = self._street_index.match_words(reading.words)
        if reading.house_number is None:
            for index, cost in self._location_index.match_words(reading.words):
                yield ScoredLocation(cost, self._locations[index])
            for index, cost in street_matches:
                yield ScoredLocation(cost + STREET_COST, self._streets[index].get_location())
            return
        for index, cost in nsmallest(MAX_RESOLVED_STREET_COUNT, street_matches, lambda m: m[1]):
            for number_cost, location in self._streets[index].resolve_number(reading.house_number):
                yield ScoredLocation(cost + number_cost, location)

    def _apply_postcode(
        self, query: AddressQuery, results: list[ScoredLocation]
    ) -> Iterator[ScoredLocation]:
        """Drop the results with another postcode, unless the query names their commune."""
        typed_words = set(list_significant_words(" ".join(query.readings[0].words)))
        for cost, location in results:
            if query.postcode in (
                None,
                self._postcodes.get(location.commune or "", query.postcode),
            ):
                yield ScoredLocation(cost, location)
            elif typed_words.issuperset(list_significant_words(location.commune or "")):
                yield ScoredLocation(cost + TYPO_COST, location)
