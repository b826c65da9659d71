from uuid import uuid4

import pytest

from reinette.geo.locations import Leg, ServedDestination
from reinette.geo.points import Point, calculate_haversine_m
from reinette.geo.routing import RoutingTable
from reinette.models.area import DestinationKind, RoadClass
from tests.factories.area import TURIN_AIRPORT
from tests.geo.roads import build_network, build_point, build_road

STRAIGHT_ROAD = build_road((0, 0), (1000, 0))
ONE_WAY_SQUARE = [
    build_road((0, 0), (1000, 0), is_one_way=True),
    build_road((1000, 0), (1000, 1000), (0, 1000), (0, 0)),
]


@pytest.fixture
def build_routing(boundaries):
    def build(*roads, destination_point=TURIN_AIRPORT):
        destination = ServedDestination(
            id=uuid4(),
            kind=DestinationKind.AIRPORT,
            name="Airport",
            point=destination_point,
            exit_point=build_point(1000, 0),
            exit_leg=Leg(100_000, 6000),
        )
        return RoutingTable(build_network(*roads), boundaries, [destination])

    return build


def get_distance_m(routing, origin, destination):
    return routing.get_leg(build_point(*origin), build_point(*destination)).distance_m


def approximate_value(value):
    return pytest.approx(value, rel=0.005)


def test_leg_within_one_road_covers_only_its_part(build_routing):
    leg = build_routing(STRAIGHT_ROAD).get_leg(build_point(700, 0), build_point(200, 0))

    assert leg == (500, 50)


def test_leg_to_same_point_is_zero(build_routing):
    assert get_distance_m(build_routing(STRAIGHT_ROAD), (500, 300), (500, 300)) == 0


def test_distance_to_road_is_added(build_routing):
    assert get_distance_m(build_routing(STRAIGHT_ROAD), (0, 0), (500, 300)) == approximate_value(
        800
    )


def test_roads_connect_at_shared_inner_vertex(build_routing):
    routing = build_routing(
        build_road((0, 0), (500, 0), (1000, 0)), build_road((500, 0), (500, 800))
    )

    assert get_distance_m(routing, (0, 0), (500, 800)) == approximate_value(1300)


def test_one_way_road_is_driven_forwards(build_routing):
    assert get_distance_m(build_routing(*ONE_WAY_SQUARE), (200, 0), (700, 0)) == approximate_value(
        500
    )


def test_one_way_road_forces_detour_backwards(build_routing):
    assert get_distance_m(build_routing(*ONE_WAY_SQUARE), (700, 0), (200, 0)) == approximate_value(
        3500
    )


def test_slightly_shorter_service_road_is_avoided(build_routing):
    routing = build_routing(
        build_road((-100, 0), (0, 0), (0, 100), (1000, 100), (1000, 0), (1100, 0)),
        build_road((0, 0), (1000, 0), road_class=RoadClass.SERVICE),
    )

    assert get_distance_m(routing, (-100, 0), (1100, 0)) == approximate_value(1400)


def test_disconnected_road_is_ignored(build_routing):
    routing = build_routing(STRAIGHT_ROAD, build_road((400, 200), (600, 200)))

    assert get_distance_m(routing, (0, 0), (500, 200)) == approximate_value(700)


@pytest.mark.parametrize(("north_m", "expected"), [(1990, True), (2010, False)])
def test_road_access_ends_at_two_km(build_routing, north_m, expected):
    assert build_routing(STRAIGHT_ROAD).has_road_access(build_point(500, north_m)) is expected


def test_line_follows_bends_of_road(build_routing):
    offsets = [(700, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0), (200, 0)]
    expected = [build_point(*offset) for offset in offsets]

    line = build_routing(*ONE_WAY_SQUARE).get_line(expected[0], expected[-1])

    inner_errors_m = map(calculate_haversine_m, line[1:-1], expected)
    assert (line[0], line[-1], len(line)) == (expected[0], expected[-1], len(expected) + 2)
    assert max(inner_errors_m) < 1


def test_line_to_same_point_has_two_points(build_routing):
    point = build_point(0, 0)

    assert build_routing(STRAIGHT_ROAD).get_line(point, point) == [point, point]


def test_remote_destination_is_reached_through_its_exit(build_routing):
    leg = build_routing(STRAIGHT_ROAD).get_leg(build_point(0, 0), TURIN_AIRPORT)

    assert leg == (approximate_value(101_000), 6100)


def test_remote_destination_is_left_through_its_exit(build_routing):
    leg = build_routing(STRAIGHT_ROAD).get_leg(TURIN_AIRPORT, build_point(0, 0))

    assert leg == (approximate_value(101_000), 6100)


def test_vehicle_halfway_to_destination_does_not_return_to_exit(build_routing):
    exit_point = build_point(1000, 0)
    halfway = Point(*((a + b) / 2 for a, b in zip(exit_point, TURIN_AIRPORT, strict=True)))

    leg = build_routing(STRAIGHT_ROAD).get_leg(halfway, TURIN_AIRPORT)

    assert leg.distance_m == approximate_value(50_000)


def test_destination_on_known_roads_ignores_its_exit_leg(build_routing):
    road = build_road((0, 0), (0, 40_000))
    routing = build_routing(road, destination_point=build_point(0, 40_000))

    assert get_distance_m(routing, (0, 0), (0, 40_000)) == approximate_value(40_000)
