import osmium
import pytest

from reinette.errors import area_imports as errors
from reinette.geo.points import Point, calculate_haversine_m
from reinette.services.area.area import get_area
from tests.factories.area import (
    BRIANCON_STATION,
    CHANTEMERLE,
    MONTGENEVRE,
    NEVACHE,
    PRIMARY,
    TURIN_AIRPORT,
    VALLEY_ROADS,
    build_osm_xml,
    get_counts,
    import_content,
    search_labels,
)

LIFT = ([Point(44.896, 6.630), Point(44.900, 6.600)], {"aerialway": "gondola", "name": "Soleil"})
HOTEL = (
    [Point(44.897, 6.640), Point(44.897, 6.642), Point(44.899, 6.641), Point(44.897, 6.640)],
    {"tourism": "hotel", "name": "Les Mélèzes"},
)
FRAGMENT = ([Point(44.900, 6.650), Point(44.901, 6.651)], {"highway": "service"})
BUNDLED_DISTANCE_M = 7300
SHORTCUT_M = calculate_haversine_m(CHANTEMERLE, MONTGENEVRE)


def import_ways(context, *ways):
    return import_content(context, "osm", build_osm_xml(*ways))


async def get_distance_m(context, origin=CHANTEMERLE, destination=BRIANCON_STATION):
    return (await get_area(context)).routing.get_leg(origin, destination).distance_m


async def test_imported_roads_replace_bundled_links(context):
    await import_ways(context, *VALLEY_ROADS)

    expected_m = calculate_haversine_m(CHANTEMERLE, BRIANCON_STATION)
    assert await get_distance_m(context) == pytest.approx(expected_m, rel=0.005)


async def test_pbf_equals_xml(context, tmp_path):
    xml_path, pbf_path = tmp_path / "roads.osm", tmp_path / "roads.osm.pbf"
    xml_path.write_text(build_osm_xml(*VALLEY_ROADS))
    with osmium.SimpleWriter(pbf_path) as writer:
        osmium.apply(xml_path, writer)
    await import_ways(context, *VALLEY_ROADS)

    summary = await import_content(context, "osm", pbf_path.read_bytes())

    assert get_counts(summary, "roads") == (0, 0, 0, 2)


@pytest.mark.parametrize(
    ("tags", "is_taken"),
    [({"oneway": "yes"}, True), ({"oneway": "-1"}, False), ({"access": "private"}, False)],
)
async def test_shortcut_is_taken_only_if_legal(context, tags, is_taken):
    await import_ways(context, *VALLEY_ROADS, ([CHANTEMERLE, MONTGENEVRE], PRIMARY | tags))

    distance_m = await get_distance_m(context, CHANTEMERLE, MONTGENEVRE)

    assert (distance_m == pytest.approx(SHORTCUT_M, abs=1)) is is_taken


async def test_airport_beyond_roads_keeps_route(context):
    await import_ways(context, *VALLEY_ROADS)

    assert await get_distance_m(context, MONTGENEVRE, TURIN_AIRPORT) == 105_000


async def test_summary_names_unreachable_meeting_points(context):
    summary = await import_ways(context, *VALLEY_ROADS)

    assert "Névache Ville Haute" in summary.unreachable_meeting_points


async def test_way_with_missing_node_keeps_its_known_part(context):
    content = build_osm_xml(*VALLEY_ROADS, ([CHANTEMERLE, NEVACHE], PRIMARY))

    await import_content(context, "osm", content.replace("<tag", '<nd ref="999"/><tag'))

    assert (await get_area(context)).routing.has_road_access(NEVACHE)


async def test_lift_is_found_at_its_base(context):
    await import_ways(context, LIFT)

    points = {item.name: item.point for item in (await get_area(context)).landmarks}
    assert points["Soleil"] == LIFT[0][0]


async def test_hotel_building_is_found(context):
    await import_ways(context, HOTEL)

    assert await search_labels(context, "melezes") == ["Les Mélèzes, Briançon"]


@pytest.mark.parametrize("ways", [[LIFT], [LIFT, FRAGMENT]], ids=["no-road", "fragment"])
async def test_file_without_road_network_keeps_roads(context, ways):
    await import_ways(context, *ways)

    assert await get_distance_m(context) == BUNDLED_DISTANCE_M


async def test_file_without_lifts_keeps_lifts(context):
    await import_ways(context, *VALLEY_ROADS)

    assert await search_labels(context, "bachas") == ["Bachas, Le Monêtier-les-Bains"]


@pytest.mark.parametrize(
    ("content", "error_type"),
    [
        pytest.param(
            build_osm_xml(([Point(45.43, 6.01), Point(45.44, 6.02)], PRIMARY)),
            errors.OtherRegionError,
            id="other-region",
        ),
        pytest.param(build_osm_xml(*VALLEY_ROADS)[:-30], errors.UnreadableFileError, id="cut"),
        pytest.param(build_osm_xml(FRAGMENT), errors.PartialRoadNetworkError, id="fragment"),
        pytest.param("name,lat,lon\n", errors.UnreadableFileError, id="not-osm"),
    ],
)
async def test_refused_file_keeps_roads(context, content, error_type):
    with pytest.raises(error_type):
        await import_content(context, "osm", content)

    assert await get_distance_m(context) == BUNDLED_DISTANCE_M
