import pytest

from reinette.geo.area import Area
from reinette.geo.geocoder import Geocoder
from reinette.geo.locations import Location, LocationKind, ServedAddress
from tests.geo.roads import build_network, build_point, build_road

ADDRESS_ROWS = [
    (12, "", "Rue Pasteur", "", "Briançon"),
    (12, "bis", "Rue Pasteur", "", "Briançon"),
    (12, "ter", "Rue Pasteur", "", "Briançon"),
    (40, "", "Rue Pasteur", "", "Briançon"),
    (7, "a", "Avenue du Lautaret", "", "Briançon"),
    (2, "", "Chemin des Prés", "", "Briançon"),
    (3, "", "Rue de l’Église", "", "Montgenèvre"),
    (5, "", "Route de Grenoble", "", "Briançon"),
    (5, "", "Route de Grenoble", "", "Le Monêtier-les-Bains"),
    (1, "", "Rue du Centre", "", "Saint-Chaffrey"),
    (1, "", "Rue des 3 Fontaines", "", "Névache"),
    (9, "", "Route de l’Izoard", "Le Laus", "Cervières"),
]


@pytest.fixture(scope="module")
def geocoder(boundaries):
    addresses = [
        ServedAddress(*row, point=build_point(100 * index, 0))
        for index, row in enumerate(ADDRESS_ROWS)
    ]
    hotel = Location(LocationKind.LODGING, "Le Cairn", "Briançon", build_point(0, 500))
    lift = Location(LocationKind.LIFT, "Ratier", "Saint-Chaffrey", build_point(0, 600))
    network = build_network(build_road((0, 0), (1000, 0)))
    return Geocoder(Area(boundaries, network, [], [], addresses, [hotel, lift]))


def list_labels(geocoder, text):
    return [location.label for location in geocoder.search_locations(text)]


@pytest.mark.parametrize(
    ("number", "expected"),
    [("12 BIS", "12 bis"), ("12bis", "12 bis"), ("12 ter", "12 ter"), ("12", "12")],
)
def test_suffix_selects_address(geocoder, number, expected):
    assert list_labels(geocoder, f"{number} rue Pasteur")[0] == f"{expected} Rue Pasteur, Briançon"


@pytest.mark.parametrize(
    ("text", "other_text"),
    [("rue de l’Église", "rue de l'eglise"), ("St Chaffrey", "Saint-Chaffrey")],
)
def test_spellings_give_same_results(geocoder, text, other_text):
    assert list_labels(geocoder, text) == list_labels(geocoder, other_text) != []


@pytest.mark.parametrize(
    "text", ["12 rue Pasteur Névache", "12 rue Pasteur 05220", "2 chemin des Prés Val-des-Prés"]
)
def test_street_followed_by_other_commune_has_no_match(geocoder, text):
    assert list_labels(geocoder, text) == []


def test_ambiguous_address_returns_each_commune(geocoder):
    assert list_labels(geocoder, "5 route de Grenoble") == [
        "5 Route de Grenoble, Briançon",
        "5 Route de Grenoble, Le Monêtier-les-Bains",
    ]


@pytest.mark.parametrize("commune", ["monetier", "05220", "05220 Le Monêtier-les-Bains, France"])
def test_commune_or_postcode_resolves_ambiguity(geocoder, commune):
    expected = ["5 Route de Grenoble, Le Monêtier-les-Bains"]

    assert list_labels(geocoder, f"5 rte de grenoble {commune}") == expected


def test_named_commune_overrides_wrong_postcode(geocoder):
    assert list_labels(geocoder, "40 rue pasteur 05000 briancon") == ["40 Rue Pasteur, Briançon"]


@pytest.mark.parametrize(
    "text",
    [
        "40 rue pasteru",
        "40 rue pateur",
        "40 rue passteur",
        "40 rue pasteur brianson",
        "40 ruepasteur",
        "40 ruexpasteur",
        "40 rue pas teur",
    ],
)
def test_one_typo_is_tolerated(geocoder, text):
    assert list_labels(geocoder, text)[0] == "40 Rue Pasteur, Briançon"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7a av. du lautaret", "7 A Avenue du Lautaret, Briançon"),
        ("2 ch. des pres", "2 Chemin des Prés, Briançon"),
        ("40 r pasteur", "40 Rue Pasteur, Briançon"),
    ],
)
def test_abbreviation_is_expanded(geocoder, text, expected):
    assert list_labels(geocoder, text)[0] == expected


def test_number_can_follow_street(geocoder):
    assert list_labels(geocoder, "rue pasteur 40") == ["40 Rue Pasteur, Briançon"]


def test_digit_in_street_name_is_not_house_number(geocoder):
    assert list_labels(geocoder, "rue des 3 fontaines")[0] == "Rue des 3 Fontaines, Névache"


def test_incomplete_word_gives_suggestion(geocoder):
    assert list_labels(geocoder, "40 rue past") == ["40 Rue Pasteur, Briançon"]


def test_hamlet_finds_its_streets(geocoder):
    assert list_labels(geocoder, "le laus")[0] == "Route de l’Izoard, Cervières"


def test_lodging_is_found_with_word_hotel(geocoder):
    assert list_labels(geocoder, "hotel cairn") == ["Le Cairn, Briançon"]


def test_resort_name_finds_its_lifts(geocoder):
    assert list_labels(geocoder, "serre chevalier") == ["Ratier, Saint-Chaffrey"]


def test_unknown_number_is_estimated_at_nearest_number(geocoder):
    [estimate] = geocoder.search_locations("42 rue pasteur")
    [nearest] = geocoder.search_locations("40 rue pasteur")

    assert (estimate.kind, estimate.name) == (LocationKind.STREET, "42 Rue Pasteur")
    assert estimate.point == nearest.point


def test_unknown_suffix_is_not_dropped(geocoder):
    assert list_labels(geocoder, "40 ter rue pasteur")[0] == "40 ter Rue Pasteur, Briançon"
