"""A planar projection in metres. Its scale error is below 0.5% across the valley."""

from math import cos, radians

import numpy as np
from numpy.typing import ArrayLike, NDArray

from reinette.geo.points import EARTH_RADIUS_M, Point

REFERENCE_LAT = 44.95
METRES_PER_LAT_DEGREE = radians(1) * EARTH_RADIUS_M
METRES_PER_LNG_DEGREE = METRES_PER_LAT_DEGREE * cos(radians(REFERENCE_LAT))
METRES_PER_DEGREE = np.array([METRES_PER_LNG_DEGREE, METRES_PER_LAT_DEGREE])
# About 1 m.
OUTPUT_DECIMALS = 5


def project_point(point: Point) -> tuple[float, float]:
    return point.lng * METRES_PER_LNG_DEGREE, point.lat * METRES_PER_LAT_DEGREE


def project_coordinates(lng_lat: ArrayLike) -> NDArray[np.float64]:
    return np.asarray(np.multiply(lng_lat, METRES_PER_DEGREE), dtype=np.float64)


def unproject_coordinates(x_y: ArrayLike) -> NDArray[np.float64]:
    return np.asarray(np.divide(x_y, METRES_PER_DEGREE), dtype=np.float64).round(OUTPUT_DECIMALS)
