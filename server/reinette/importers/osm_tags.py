"""Interpretation of OpenStreetMap tags."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from reinette.models.area import LandmarkKind, RoadClass

Tags = Mapping[str, str]


class RoadProfile(NamedTuple):
    road_class: RoadClass
    # The average speed of a van in the mountains, not the speed limit.
    speed_kmh: int


ROAD_PROFILES = {
    "motorway": RoadProfile(RoadClass.MAJOR, 100),
    "trunk": RoadProfile(RoadClass.MAJOR, 65),
    "primary": RoadProfile(RoadClass.MAJOR, 48),
    "secondary": RoadProfile(RoadClass.MAJOR, 45),
    "tertiary": RoadProfile(RoadClass.MAJOR, 40),
    "unclassified": RoadProfile(RoadClass.MINOR, 30),
    "residential": RoadProfile(RoadClass.MINOR, 25),
    "living_street": RoadProfile(RoadClass.MINOR, 15),
    "service": RoadProfile(RoadClass.SERVICE, 15),
}
# Most specific first. The first key that a way has decides.
ACCESS_KEYS = ("motorcar", "motor_vehicle", "vehicle", "access")
PUBLIC_ACCESS_VALUES = {"yes", "permissive", "designated", "destination", "customers", "unknown"}
EXCLUDED_SERVICE_VALUES = {"emergency_access", "drive-through", "bus"}
FORWARD_VALUES = {"yes", "true", "1"}
BACKWARD_VALUES = {"-1", "reverse"}
ROUNDABOUT_VALUES = {"roundabout", "circular"}

LIFT_VALUES = {
    "cable_car",
    "gondola",
    "mixed_lift",
    "chair_lift",
    "drag_lift",
    "platter",
    "t-bar",
    "j-bar",
}
LODGING_VALUES = {"hotel", "motel", "hostel", "guest_house", "chalet", "apartment", "camp_site"}
# The lift operator's type code, as in "TCD10 Ratier".
LIFT_CODE_PATTERN = re.compile(r"^T(?:C|S|K|PH)[DFE]?[0-9]* *(?=[A-ZÉ][^A-Z])")


def get_road_profile(tags: Tags) -> RoadProfile | None:
    """Return None unless `tags` describe a road for cars."""
    profile = ROAD_PROFILES.get(tags.get("highway", "").removesuffix("_link"))
    if profile is None or tags.get("area") == "yes":
        return None
    speed_limit = tags.get("maxspeed", "")
    if speed_limit.isdecimal() and 0 < int(speed_limit) < profile.speed_kmh:
        return profile._replace(speed_kmh=int(speed_limit))
    return profile


def is_public_road(tags: Tags) -> bool:
    access = next((tags[key] for key in ACCESS_KEYS if key in tags), "yes")
    is_open = not PUBLIC_ACCESS_VALUES.isdisjoint(access.split(";"))
    return is_open and tags.get("service") not in EXCLUDED_SERVICE_VALUES


def is_reversed(tags: Tags) -> bool:
    return tags.get("oneway") in BACKWARD_VALUES


def is_one_way(tags: Tags) -> bool:
    if "oneway" in tags:
        return tags["oneway"] in FORWARD_VALUES | BACKWARD_VALUES
    return tags.get("junction") in ROUNDABOUT_VALUES or tags.get("highway") == "motorway"


def get_landmark_kind(tags: Tags) -> LandmarkKind | None:
    if tags.get("aerialway") in LIFT_VALUES:
        return LandmarkKind.LIFT
    return LandmarkKind.LODGING if tags.get("tourism") in LODGING_VALUES else None


def get_landmark_name(tags: Tags) -> str:
    name = " ".join(tags.get("name", "").split())
    return LIFT_CODE_PATTERN.sub("", name) if "aerialway" in tags else name
