import pytest

from reinette.importers import osm_tags


@pytest.mark.parametrize(
    "tags", [{"highway": "footway"}, {"highway": "track"}, {"highway": "service", "area": "yes"}]
)
def test_way_without_cars_is_not_a_road(tags):
    assert osm_tags.get_road_profile(tags) is None


@pytest.mark.parametrize(("maxspeed", "expected"), [("30", 30), ("90", 48), ("FR:urban", 48)])
def test_speed_limit_only_lowers_speed(maxspeed, expected):
    profile = osm_tags.get_road_profile({"highway": "primary", "maxspeed": maxspeed})

    assert profile.speed_kmh == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({}, True),
        ({"access": "destination"}, True),
        ({"access": "private"}, False),
        ({"motor_vehicle": "agricultural"}, False),
        ({"access": "no", "motor_vehicle": "yes"}, True),
        ({"access": "yes", "motorcar": "no"}, False),
        ({"service": "emergency_access"}, False),
    ],
)
def test_most_specific_access_tag_decides(tags, expected):
    assert osm_tags.is_public_road(tags) is expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({}, False),
        ({"oneway": "yes"}, True),
        ({"oneway": "-1"}, True),
        ({"junction": "roundabout"}, True),
        ({"highway": "motorway"}, True),
        ({"highway": "motorway", "oneway": "no"}, False),
    ],
)
def test_one_way_is_tagged_or_implied(tags, expected):
    assert osm_tags.is_one_way(tags) is expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [("TCD10 Ratier", "Ratier"), ("TKE1Alpage", "Alpage"), ("Touron", "Touron")],
)
def test_lift_name_drops_type_code(name, expected):
    assert osm_tags.get_landmark_name({"aerialway": "gondola", "name": name}) == expected
