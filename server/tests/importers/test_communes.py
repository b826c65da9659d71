import json

import pytest
import shapely
from shapely.geometry import mapping

from reinette.errors import area_imports as errors
from reinette.geo.points import Point
from reinette.services.area.area import get_area
from tests.factories.area import get_counts, import_content

LARGER_MONTGENEVRE = shapely.box(6.70, 44.91, 6.95, 44.95)


def build_geojson(properties, geometry=LARGER_MONTGENEVRE):
    feature = {"type": "Feature", "properties": properties, "geometry": mapping(geometry)}
    return json.dumps({"type": "FeatureCollection", "features": [feature]})


@pytest.mark.parametrize("properties", [{"code": "05085"}, {"INSEE_COM": "05085"}])
async def test_boundary_is_matched_by_insee_code(context, properties):
    await import_content(context, "communes", build_geojson(properties))

    assert (await get_area(context)).find_commune(Point(44.94, 6.94)) == "Montgenèvre"


async def test_second_import_changes_nothing(context):
    await import_content(context, "communes", build_geojson({"code": "05085"}))

    summary = await import_content(context, "communes", build_geojson({"code": "05085"}))

    assert get_counts(summary, "communes") == (0, 0, 0, 1)


@pytest.mark.parametrize(
    ("content", "error_type"),
    [
        pytest.param(build_geojson({"code": "38314"}), errors.OtherRegionError, id="other-region"),
        pytest.param(
            build_geojson({"nom": "Briançon"}), errors.MissingInseeCodeError, id="no-code"
        ),
        pytest.param(build_geojson({"code": "05085"})[:-20], errors.UnreadableFileError, id="cut"),
        pytest.param("[1, 2]", errors.UnreadableFileError, id="not-geojson"),
        pytest.param(
            build_geojson({"code": "05085"}, shapely.box(990_000, 6_430_000, 995_000, 6_435_000)),
            errors.InvalidBoundaryError,
            id="lambert-93",
        ),
        pytest.param(
            build_geojson({"code": "05085"}, shapely.Point(6.7257, 44.9317)),
            errors.InvalidBoundaryError,
            id="point",
        ),
    ],
)
async def test_bad_file_is_refused_with_cause(context, content, error_type):
    with pytest.raises(error_type):
        await import_content(context, "communes", content)
