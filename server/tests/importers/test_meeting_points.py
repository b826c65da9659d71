from io import BytesIO
from zipfile import ZipFile

import pytest

from reinette.errors import area_imports as errors
from reinette.schemas.area_editing import MeetingPointInput
from reinette.services.area.meeting_points import list_meeting_points, update_meeting_point
from tests.factories.area import get_counts, import_content

HEADER = "stop_name,stop_lat,stop_lon,location_type\n"
STOP = "BRIANCON- LE LAVOIR,44.9100,6.6400,0\n"


def import_stops(context, *lines):
    return import_content(context, "meeting-points", HEADER + "".join(lines))


def build_zip(file_name, text):
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr(file_name, text)
    return buffer.getvalue()


async def get_points_by_name(context):
    return {item.name: item for item in await list_meeting_points(context)}


async def edit_point(context, operator, current_name, **changes):
    point = (await get_points_by_name(context))[current_name]
    body = MeetingPointInput(**point.model_dump() | changes)
    await update_meeting_point(context, operator.profile, point.id, body)


async def test_stop_is_added_with_readable_name_and_commune(context):
    await import_stops(context, STOP)

    assert (await get_points_by_name(context))["Le Lavoir"].commune == "Briançon"


async def test_gtfs_archive_is_read(context):
    await import_content(context, "meeting-points", build_zip("feed/stops.txt", HEADER + STOP))

    assert "Le Lavoir" in await get_points_by_name(context)


@pytest.mark.parametrize(
    ("line", "reason"),
    [
        ("Gap,44.5594,6.0786,0\n", "outside_area"),
        ("Nowhere,,,0\n", "missing_position"),
        (",44.9200,6.6400,0\n", "missing_name"),
        ("North entrance,44.9200,6.6400,2\n", "not_a_stop"),
        ("Other name,44.9101,6.6400,0\n", "duplicate"),
        ("Lavoir Nord,44.9110,6.6400,0\n", "duplicate"),
        ("Gare SNCF,44.8893,6.6330,0\n", "existing_meeting_point"),
    ],
)
async def test_row_is_skipped_with_reason(context, line, reason):
    summary = await import_stops(context, STOP, line)

    assert {key: rows.row_count for key, rows in summary.skipped.items()} == {reason: 1}


async def test_distant_stops_with_same_name_stay_separate(context):
    summary = await import_stops(context, STOP, "Le Lavoir,44.9500,6.5700,0\n")

    assert get_counts(summary, "meeting_points") == (2, 0, 0, 0)


async def test_second_import_changes_nothing(context):
    await import_stops(context, STOP)

    assert get_counts(await import_stops(context, STOP), "meeting_points") == (0, 0, 0, 1)


async def test_moved_stop_updates_its_meeting_point(context):
    await import_stops(context, STOP)

    await import_stops(context, STOP.replace("44.9100", "44.9105"))

    assert (await get_points_by_name(context))["Le Lavoir"].lat == 44.9105


@pytest.mark.parametrize(
    "changes", [{"name": "Wash house"}, {"name": "Bridge", "lat": 44.9050}, {"active": False}]
)
async def test_operator_edit_survives_import(context, operator, changes):
    await import_stops(context, STOP)
    await edit_point(context, operator, "Le Lavoir", **changes)
    expected = await get_points_by_name(context)

    await import_stops(context, STOP)

    assert await get_points_by_name(context) == expected


@pytest.mark.parametrize(
    ("content", "error_type"),
    [
        pytest.param(HEADER + "Gap,44.5594,6.0786,0\n", errors.OtherRegionError, id="other-region"),
        pytest.param(HEADER + "A,,6.64,0\n", errors.NoUsableRowError, id="empty-column"),
        pytest.param(HEADER + "A,6.64,44.91,0\n", errors.SwappedCoordinatesError, id="swapped"),
        pytest.param(HEADER + STOP + "B,x,6.64,0\n", errors.InvalidNumberError, id="bad-last-row"),
        pytest.param(build_zip("sheet1.xml", ""), errors.MissingStopsError, id="not-gtfs"),
        pytest.param(build_zip("stops.txt", HEADER)[:-30], errors.TruncatedFileError, id="cut-zip"),
    ],
)
async def test_refused_file_changes_nothing(context, content, error_type):
    expected = await get_points_by_name(context)

    with pytest.raises(error_type):
        await import_content(context, "meeting-points", content)

    assert await get_points_by_name(context) == expected
