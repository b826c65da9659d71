import gzip

import pytest

from reinette.errors import area_imports as errors
from reinette.geo.points import Point
from reinette.importers.limits import MAX_FILE_MB
from reinette.services.area.area import get_area
from tests.factories.area import (
    OUTSIDE_AREA,
    build_address_csv,
    get_counts,
    import_content,
    search_labels,
)

BRIANCON_CODE = "05023"
POINT = Point(44.8990, 6.6400)
ADDRESS = (12, "bis", "Rue des Tilleuls", BRIANCON_CODE, POINT)
GAP_ADDRESS = (1, "", "Rue Carnot", "05061", OUTSIDE_AREA)
LABEL = "12 bis Rue des Tilleuls, Briançon"


def import_addresses(context, *rows):
    return import_content(context, "addresses", build_address_csv(*rows))


async def test_imported_address_is_found_without_restart(context):
    await search_labels(context, "loads the geocoder")

    await import_addresses(context, ADDRESS)

    assert await search_labels(context, "12 bis rue des tilleuls") == [LABEL]


async def test_gzip_file_is_read(context):
    await import_content(context, "addresses", gzip.compress(build_address_csv(ADDRESS).encode()))

    assert await search_labels(context, "12 bis rue des tilleuls") == [LABEL]


async def test_insee_code_without_leading_zero_is_accepted(context):
    await import_addresses(context, (12, "bis", "Rue des Tilleuls", "5023", POINT))

    assert await search_labels(context, "12 bis rue des tilleuls") == [LABEL]


async def test_other_commune_is_skipped(context):
    summary = await import_addresses(context, ADDRESS, GAP_ADDRESS)

    assert summary.skipped["outside_area"].row_count == 1


async def test_second_import_changes_nothing(context):
    await import_addresses(context, ADDRESS)

    assert get_counts(await import_addresses(context, ADDRESS), "addresses") == (0, 0, 0, 1)


async def test_summary_counts_added_changed_and_removed(context):
    await import_addresses(context, ADDRESS, (14, *ADDRESS[1:]))
    moved_address = (*ADDRESS[:4], Point(44.8991, 6.6400))

    summary = await import_addresses(context, moved_address, (16, *ADDRESS[1:]))

    assert get_counts(summary, "addresses") == (1, 1, 1, 0)


async def test_commune_absent_from_file_keeps_addresses(context):
    await import_addresses(context, ADDRESS)

    assert await search_labels(context, "rue de salle nevache") == ["Rue de Sallé, Névache"]


async def test_address_just_outside_polygon_counts_as_inside(context):
    area = await get_area(context)
    west_lng, west_lat = min(area.boundaries.outline.exterior.coords)
    point = Point(west_lat, west_lng - 0.0002)
    assert area.find_commune(point) is None

    await import_addresses(context, (1, "", "Route du Col", "05079", point))

    assert (await get_area(context)).find_commune(point) == "Le Monêtier-les-Bains"


@pytest.mark.parametrize(
    ("content", "error_type"),
    [
        pytest.param(build_address_csv(GAP_ADDRESS), errors.OtherRegionError, id="other-region"),
        pytest.param(build_address_csv(ADDRESS) + "14;;Rue d", errors.TruncatedLineError, id="cut"),
        pytest.param(
            gzip.compress(build_address_csv(ADDRESS).encode())[:-10],
            errors.TruncatedFileError,
            id="cut-gzip",
        ),
        pytest.param("", errors.EmptyFileError, id="empty"),
    ],
)
async def test_refused_file_changes_nothing(context, content, error_type):
    addresses = (await get_area(context)).addresses

    with pytest.raises(error_type):
        await import_content(context, "addresses", content)

    context.database.cache.clear()
    assert (await get_area(context)).addresses == addresses


async def test_file_that_halves_commune_is_refused(context):
    rows = [(number, *ADDRESS[1:]) for number in range(1, 31)]
    await import_addresses(context, *rows)

    with pytest.raises(errors.TooFewAddressesError):
        await import_addresses(context, *rows[:10])


async def test_size_limit_applies_to_decompressed_text(context, monkeypatch):
    monkeypatch.setitem(MAX_FILE_MB, "addresses", 1)
    content = build_address_csv(ADDRESS) + f"{' ' * 999}\n" * 1001

    with pytest.raises(errors.FileTooLargeError):
        await import_content(context, "addresses", gzip.compress(content.encode()))
