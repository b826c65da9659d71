"""WGS 84 coordinates and great-circle distance."""

from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_000


class Point(NamedTuple):
    lat: float
    lng: float


def calculate_haversine_m(origin: Point, destination: Point) -> float:
    lat_term = sin(radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = sin(radians(destination.lng - origin.lng) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lng_term
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))
