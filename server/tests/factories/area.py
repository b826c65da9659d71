import asyncio
from pathlib import Path
from tempfile import TemporaryDirectory

from reinette.geo.points import Point
from reinette.models.area import ImportKind
from reinette.services.area.import_execution import import_file
from reinette.services.area.locations import search_locations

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

PRIMARY = {"highway": "primary"}
# Ways for `build_osm_xml` that reach more than half of the bundled meeting points.
VALLEY_ROADS = [
    ([LE_MONETIER, CHANTEMERLE, BRIANCON_STATION], PRIMARY),
    ([BRIANCON_STATION, MONTGENEVRE], PRIMARY),
]

ADDRESS_HEADER = "numero;rep;nom_voie;code_insee;nom_commune;lon;lat;nom_ld;source_position\n"


def build_address_csv(*rows):
    """A row is (number, suffix, street, INSEE code, point)."""
    return ADDRESS_HEADER + "".join(
        f"{number};{suffix};{street};{code};;{point.lng};{point.lat};;commune\n"
        for number, suffix, street, code, point in rows
    )


def build_osm_xml(*ways):
    """A way is (points, tags). Equal points share a node."""
    points = dict.fromkeys(point for way_points, _ in ways for point in way_points)
    node_ids = {point: index for index, point in enumerate(points, start=1)}
    lines = [f'<node id="{id_}" lat="{lat}" lon="{lng}"/>' for (lat, lng), id_ in node_ids.items()]
    for way_id, (way_points, tags) in enumerate(ways, start=1):
        lines.append(f'<way id="{way_id}">')
        lines += [f'<nd ref="{node_ids[point]}"/>' for point in way_points]
        lines += [f'<tag k="{key}" v="{value}"/>' for key, value in tags.items()]
        lines.append("</way>")
    return "\n".join(['<osm version="0.6">', *lines, "</osm>"])


async def import_content(context, kind, content):
    """Import text or bytes, and return the summary."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "input"
        data = content.encode() if isinstance(content, str) else content
        await asyncio.to_thread(path.write_bytes, data)
        return await import_file(context.database, ImportKind(kind), path, context.clock.now())


def get_counts(summary, dataset):
    """Return the added, changed, removed and unchanged counts of `dataset`."""
    [changes] = [changes for changes in summary.changes if changes.dataset == dataset]
    return (
        changes.added_count,
        changes.changed_count,
        changes.removed_count,
        changes.unchanged_count,
    )


async def search_labels(context, text):
    return [result.label for result in (await search_locations(context, text)).results]
