import pytest

from reinette.geo.points import Point
from reinette.geo.projection import METRES_PER_LAT_DEGREE
from tests.factories.area import BRIANCON_STATION, CHANTEMERLE, OUTSIDE_AREA, SUMMIT


def move_north(point, distance_m):
    return Point(point.lat + distance_m / METRES_PER_LAT_DEGREE, point.lng)


@pytest.fixture
def get_json(client, rider):
    async def send_request(path, **params):
        return (await client.get(path, params=params, headers=rider.headers)).json()

    return send_request


@pytest.fixture
def geocode_address(client, rider):
    async def send_request(address):
        response = await client.post("/geocode", json={"address": address}, headers=rider.headers)
        return response.json()["results"]

    return send_request


async def test_area_has_twelve_commune_labels(get_json):
    assert len((await get_json("/area"))["communes"]) == 12


async def test_area_has_bundled_roads(get_json):
    roads = (await get_json("/area"))["roads"]["major"]

    assert roads["type"] == "MultiLineString"
    assert [CHANTEMERLE.lng, CHANTEMERLE.lat] in [p for line in roads["coordinates"] for p in line]


async def test_area_credits_openstreetmap(get_json):
    assert "© OpenStreetMap contributors" in (await get_json("/area"))["credits"]


async def test_unchanged_area_is_not_sent_again(client, rider):
    etag = (await client.get("/area", headers=rider.headers)).headers["etag"]

    response = await client.get("/area", headers={**rider.headers, "If-None-Match": etag})

    assert response.status_code == 304


async def test_meeting_point_at_149_m_is_listed(get_json):
    results = await get_json("/meeting-points", **move_north(CHANTEMERLE, 149)._asdict())

    assert [(item["name"], item["distance_m"]) for item in results] == [("Chantemerle", 149)]


async def test_meeting_point_at_151_m_is_not_listed(get_json):
    assert await get_json("/meeting-points", **move_north(CHANTEMERLE, 151)._asdict()) == []


async def test_meeting_points_are_listed_nearest_first(get_json):
    results = await get_json("/meeting-points", **BRIANCON_STATION._asdict())

    assert [item["name"] for item in results] == ["Briançon station", "Les Toulouzannes"]


async def test_geocoding_returns_label_commune_and_position(geocode_address):
    best = (await geocode_address("rue pasteur"))[0]

    assert (best["label"], best["commune"]) == ("Rue Pasteur, Briançon", "Briançon")
    assert (best["lat"], best["lng"]) == (44.8918, 6.6354)


async def test_geocoding_returns_nothing_outside_area(geocode_address):
    assert await geocode_address("Turin airport") == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("chantem", ("meeting_point", "Chantemerle")),
        ("gare de briancon", ("meeting_point", "Briançon station")),
        ("le laus", ("meeting_point", "Le Laus")),
        ("casse du boeuf", ("lift", "Casse du Bœuf")),
        ("aéroport de turin", ("airport", "Turin airport")),
    ],
)
async def test_search_finds_each_kind_of_location(get_json, text, expected):
    best = (await get_json("/locations/search", q=text))["results"][0]

    assert (best["kind"], best["name"]) == expected


@pytest.mark.parametrize("text", ["", " ", "%", "😀", "12", "05100", "a " * 100])
async def test_search_accepts_text_without_name(client, rider, text):
    response = await client.get("/locations/search", params={"q": text}, headers=rider.headers)

    assert response.status_code == 200


async def test_point_is_described_by_its_meeting_point(get_json):
    assert await get_json("/locations/describe", **CHANTEMERLE._asdict()) == {
        "is_inside": True,
        "has_road_access": True,
        "label": "Chantemerle",
        "commune": "Saint-Chaffrey",
    }


async def test_point_in_gap_is_outside(get_json):
    assert (await get_json("/locations/describe", **OUTSIDE_AREA._asdict()))["is_inside"] is False


async def test_summit_is_inside_without_road_access(get_json):
    description = await get_json("/locations/describe", **SUMMIT._asdict())

    assert (description["is_inside"], description["has_road_access"]) == (True, False)
