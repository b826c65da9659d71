from uuid import uuid4

import pytest
from sqlmodel import select

from reinette.geo.points import Point
from reinette.models.audit import AuditEntry
from reinette.services.area.area import get_area
from tests.factories.area import (
    CHANTEMERLE,
    MONTGENEVRE,
    NEVACHE,
    OUTSIDE_AREA,
    SUMMIT,
    TURIN_AIRPORT,
    VALLEY_ROADS,
    build_osm_xml,
    import_content,
    search_labels,
)
from tests.factories.fleet import create_vehicle
from tests.factories.rides import book_ride

NEW_POINT = {"name": "Le Lavoir", "lat": 44.91, "lng": 6.64}
BARDONECCHIA = Point(45.0760, 6.7090)


@pytest.fixture
def create_item(client, operator):
    async def send_request(collection, body):
        response = await client.post(f"/operator/{collection}", json=body, headers=operator.headers)
        return response.json()

    return send_request


@pytest.fixture
def find_item(client, operator):
    async def send_request(collection, name):
        items = (await client.get(f"/operator/{collection}", headers=operator.headers)).json()
        return next(item for item in items if item["name"] == name)

    return send_request


@pytest.fixture
def edit_item(client, operator, find_item):
    async def send_request(collection, current_name, **changes):
        item = await find_item(collection, current_name)
        url = f"/operator/{collection}/{item['id']}"
        return (await client.put(url, json=item | changes, headers=operator.headers)).json()

    return send_request


async def test_new_meeting_point_is_searchable(context, create_item):
    await create_item("meeting-points", NEW_POINT)

    assert await search_labels(context, "lavoir") == ["Le Lavoir, Briançon"]


async def test_new_meeting_point_is_audited(context, create_item):
    await create_item("meeting-points", NEW_POINT)

    async with context.database.read() as session:
        entry = (await session.exec(select(AuditEntry))).one()
    assert (entry.action, entry.subject) == ("meeting_point.created", "Le Lavoir")


async def test_new_meeting_point_changes_etag(client, rider, create_item):
    etag = (await client.get("/area", headers=rider.headers)).headers["etag"]
    await create_item("meeting-points", NEW_POINT)

    response = await client.get("/area", headers={**rider.headers, "If-None-Match": etag})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("point", "expected"), [(OUTSIDE_AREA, "outside_area"), (SUMMIT, "no_road_access")]
)
async def test_unserved_meeting_point_is_refused(create_item, point, expected):
    assert (await create_item("meeting-points", NEW_POINT | point._asdict()))["code"] == expected


async def test_moved_meeting_point_takes_new_commune(edit_item):
    moved = await edit_item("meeting-points", "Chantemerle", lat=NEVACHE.lat, lng=6.61)

    assert moved["commune"] == "Névache"


async def test_deactivated_meeting_point_is_not_offered(context, edit_item):
    await edit_item("meeting-points", "Chantemerle", active=False)

    assert (await get_area(context)).find_meeting_points(CHANTEMERLE) == []


async def test_unknown_meeting_point_is_not_found(client, operator):
    url = f"/operator/meeting-points/{uuid4()}"

    assert (await client.put(url, json=NEW_POINT, headers=operator.headers)).status_code == 404


async def test_booked_ride_survives_edit_and_import(client, context, rider, edit_item):
    await create_vehicle(context)
    url = f"/rides/{(await book_ride(context, rider)).id}"
    before = (await client.get(url, headers=rider.headers)).json()

    await edit_item("meeting-points", "Chantemerle", name="Moved", lat=44.9360)
    await import_content(context, "osm", build_osm_xml(*VALLEY_ROADS))

    after = (await client.get(url, headers=rider.headers)).json()
    for field in ("pickup", "price", "distance_m"):
        assert after[field] == before[field]


async def test_new_destination_is_routed_through_its_exit(context, create_item, find_item):
    exit_point = await find_item("meeting-points", "Montgenèvre bus station")
    route = {"exit_point_id": exit_point["id"], "exit_distance_m": 33_000, "exit_duration_s": 2100}

    await create_item(
        "destinations",
        {"kind": "station", "name": "Bardonecchia", **BARDONECCHIA._asdict(), **route},
    )

    assert (await get_area(context)).routing.get_leg(MONTGENEVRE, BARDONECCHIA) == (33_000, 2100)


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        (CHANTEMERLE._asdict(), "destination_inside_area"),
        ({"exit_distance_m": 10_000}, "exit_distance_too_short"),
        ({"exit_point_id": str(uuid4())}, "invalid_request"),
    ],
    ids=["inside", "too-short", "unknown-exit"],
)
async def test_impossible_destination_is_refused(edit_item, changes, expected):
    assert (await edit_item("destinations", "Turin airport", **changes))["code"] == expected


async def test_deactivated_destination_is_not_offered(context, edit_item):
    await edit_item("destinations", "Turin airport", active=False)

    assert (await get_area(context)).find_destination(TURIN_AIRPORT) is None


async def test_deactivated_destination_keeps_route_for_booked_rides(context, edit_item):
    await edit_item("destinations", "Turin airport", active=False)

    leg = (await get_area(context)).routing.get_leg(MONTGENEVRE, TURIN_AIRPORT)

    assert leg.distance_m == 105_000
