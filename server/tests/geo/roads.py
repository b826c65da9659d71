from itertools import pairwise

import shapely

from reinette.geo.points import Point, calculate_haversine_m
from reinette.geo.projection import METRES_PER_LAT_DEGREE, METRES_PER_LNG_DEGREE
from reinette.geo.road_edges import RoadRecord, select_main_component, split_roads
from reinette.geo.road_network import RoadNetwork
from reinette.models.area import RoadClass


def build_point(east_m, north_m):
    """Return the point at these distances from the centre of Briançon."""
    return Point(44.9 + north_m / METRES_PER_LAT_DEGREE, 6.63 + east_m / METRES_PER_LNG_DEGREE)


def build_road(*offsets, is_one_way=False, road_class=RoadClass.MAJOR):
    """Return a road through `offsets` (east_m, north_m), at 10 m/s."""
    points = [build_point(*offset) for offset in offsets]
    return RoadRecord(
        road_class=road_class,
        is_one_way=is_one_way,
        speed_kmh=36,
        length_m=sum(calculate_haversine_m(*ends) for ends in pairwise(points)),
        geometry=shapely.LineString([(point.lng, point.lat) for point in points]).wkb,
    )


def build_network(*roads):
    return RoadNetwork(select_main_component(split_roads(roads)))
