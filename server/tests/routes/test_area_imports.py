import asyncio

import pytest

from reinette.context import create_context
from reinette.importers.limits import MAX_FILE_MB
from reinette.models.area import ImportKind
from reinette.services.area.area import get_area
from reinette.services.area.area_imports import IMPORT_TIMEOUT, fail_abandoned_imports
from reinette.services.area.import_uploads import register_import
from tests.factories.area import import_content, search_labels

STOPS = "name,lat,lon\nLe Lavoir,44.9100,6.6400\nGap,44.5594,6.0786\n"
EVENT_TIMEOUT_S = 10


@pytest.fixture
def upload_stops(client, operator):
    """The in-process client returns once the import process has exited."""

    def send_request(content, headers=operator.headers):
        params, files = {"kind": "meeting-points"}, {"file": ("stops.csv", content)}
        return client.post("/operator/imports", params=params, files=files, headers=headers)

    return send_request


@pytest.fixture
def get_latest_import(client, operator):
    async def send_request(language="en"):
        headers = {**operator.headers, "Accept-Language": language}
        return (await client.get("/operator/imports", headers=headers)).json()["items"][0]

    return send_request


async def test_upload_ends_with_summary(upload_stops, get_latest_import):
    # The padding takes the body above the limit of other routes.
    await upload_stops(STOPS + "\n" * 100_000)

    result = await get_latest_import()

    assert (result["state"], result["progress_pct"]) == ("completed", 100)
    assert result["changes"][0]["added_count"] == 1
    assert [(item["message"], item["examples"]) for item in result["skipped"]] == [
        ("Outside the served area", ["Gap"])
    ]


async def test_refused_upload_gives_cause_in_reader_language(upload_stops, get_latest_import):
    await upload_stops("name,lat\nLe Lavoir,44.91\n")

    result = await get_latest_import("fr")

    assert result["state"] == "failed"
    assert result["error_message"] == "Il manque ces colonnes dans l’en-tête : longitude."


async def test_upload_above_limit_is_refused(upload_stops, monkeypatch):
    monkeypatch.setitem(MAX_FILE_MB, ImportKind.MEETING_POINTS, 1)

    response = await upload_stops("x" * 1_100_000)

    assert (response.status_code, response.json()["details"]) == (413, {"limit_mb": 1})


async def test_upload_without_file_is_refused(client, operator):
    response = await client.post("/operator/imports?kind=osm", headers=operator.headers)

    assert response.json()["code"] == "invalid_request"


async def test_rider_cannot_upload(upload_stops, rider):
    assert (await upload_stops(STOPS, rider.headers)).status_code == 403


async def test_upload_is_refused_while_import_runs(context, operator, upload_stops):
    await register_import(context, operator.profile, ImportKind.OSM, "roads.osm")

    assert (await upload_stops(STOPS)).json()["code"] == "import_running"


async def test_abandoned_import_fails_after_timeout(context, operator, get_latest_import):
    await register_import(context, operator.profile, ImportKind.OSM, "roads.osm")
    context.clock.advance(seconds=IMPORT_TIMEOUT.total_seconds() + 1)

    await fail_abandoned_imports(context)

    assert (await get_latest_import())["state"] == "failed"


async def test_area_data_reflects_import(client, context, operator):
    await import_content(context, "meeting-points", STOPS)

    data = (await client.get("/operator/area-data", headers=operator.headers)).json()

    assert data["row_counts"]["meeting_points"] == 40
    assert [item["kind"] for item in data["sources"] if item["last_imported_at"]] == [
        "meeting-points"
    ]


async def test_import_reaches_other_worker(context):
    other_worker = create_context(context.settings, context.gateways, context.clock)
    listener = asyncio.create_task(other_worker.event_hub.run())
    try:
        with other_worker.event_hub.subscribe(["operators"]) as events:
            await asyncio.wait_for(events.get(), EVENT_TIMEOUT_S)
            await get_area(other_worker)

            await import_content(context, "meeting-points", STOPS)
            await asyncio.wait_for(events.get(), EVENT_TIMEOUT_S)

        assert await search_labels(other_worker, "lavoir") == ["Le Lavoir, Briançon"]
    finally:
        listener.cancel()
        await other_worker.database.close()
