from reinette.geo.points import Point

# Bundled meeting points.
BRIANCON_STATION = Point(44.8892, 6.6330)
CHANTEMERLE = Point(44.9346, 6.5873)
LE_MONETIER = Point(44.9763, 6.5073)
NEVACHE = Point(45.0194, 6.6069)
MONTGENEVRE = Point(44.9317, 6.7257)

# Bundled destinations.
OULX_STATION = Point(45.0388, 6.8311)
TURIN_AIRPORT = Point(45.2008, 7.6496)

# The town of Gap.
OUTSIDE_AREA = Point(44.5594, 6.0786)
# Mont Thabor, in Névache, far from any road.
SUMMIT = Point(45.1100, 6.5650)
