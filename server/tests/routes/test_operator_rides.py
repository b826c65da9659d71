import csv
import io
from datetime import timedelta

import pytest

from reinette.services.common import csv_export
from reinette.services.rides import ride_search
from tests.factories.accounts import create_user
from tests.factories.family import create_child, create_parent
from tests.factories.fleet import assign_ride, create_vehicle
from tests.factories.rides import book_ride


@pytest.fixture(autouse=True)
async def vehicle(context):
    return await create_vehicle(context, name="Van 1")


@pytest.fixture
async def today_ride(context, rider):
    return await book_ride(context, rider, note="=1+1")


@pytest.fixture
async def tomorrow_ride(context):
    """At 00:30 local time, which is still today in UTC."""
    other_rider = await create_user(context, name="Inès Garnier", phone="+447700900123")
    scheduled_at = context.clock.now() + timedelta(hours=14, minutes=30)
    return await book_ride(context, other_rider, scheduled_at=scheduled_at, service="night")


async def search_rides(client, operator, **params):
    return (await client.get("/operator/rides", params=params, headers=operator.headers)).json()


async def search_references(client, operator, **params):
    return [row["reference"] for row in (await search_rides(client, operator, **params))["items"]]


async def get_detail(client, operator, ride):
    return (await client.get(f"/operator/rides/{ride.id}", headers=operator.headers)).json()


async def cancel_ride(client, operator, ride):
    body = {"reason": "Road closed"}
    await client.post(f"/operator/rides/{ride.id}/cancel", json=body, headers=operator.headers)


async def export_rides(client, operator, **params):
    headers = operator.headers | {"Accept-Language": "fr"}
    return await client.get("/operator/rides/export", params=params, headers=headers)


def parse_rows(response):
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")), delimiter=";"))


async def test_pages_go_from_latest_to_earliest(client, operator, today_ride, tomorrow_ride):
    first_page = await search_rides(client, operator, limit=1)

    references = await search_references(client, operator, cursor=first_page["next_cursor"])

    assert first_page["items"][0]["reference"] == tomorrow_ride.reference
    assert references == [today_ride.reference]


async def test_search_finds_a_reference_in_lower_case(client, operator, today_ride, tomorrow_ride):
    references = await search_references(client, operator, q=today_ride.reference.lower())

    assert references == [today_ride.reference]


@pytest.mark.parametrize(
    "params",
    [{"q": "ines"}, {"q": "07700 900123"}, {"service": "night"}, {"from_date": "2027-01-15"}],
)
async def test_filter_selects_one_ride(client, operator, today_ride, tomorrow_ride, params):
    assert await search_references(client, operator, **params) == [tomorrow_ride.reference]


async def test_last_date_ends_at_local_midnight(client, operator, today_ride, tomorrow_ride):
    assert await search_references(client, operator, to_date="2027-01-14") == [today_ride.reference]


async def test_search_matching_many_riders_still_filters(
    client, operator, today_ride, tomorrow_ride, monkeypatch
):
    monkeypatch.setattr(ride_search, "MAX_LISTED_RIDER_COUNT", 0)

    assert await search_references(client, operator, q="ines") == [tomorrow_ride.reference]


async def test_customer_filter_includes_children(client, context, operator, tomorrow_ride):
    parent = await create_parent(context)
    child = await create_child(context, parent)
    ride = await book_ride(context, parent, rider_id=child.id)

    assert await search_references(client, operator, customer_id=str(parent.id)) == [ride.reference]


async def test_cancelled_ride_is_listed_with_its_fee(client, operator, today_ride, tomorrow_ride):
    await cancel_ride(client, operator, today_ride)

    page = await search_rides(client, operator, state="cancelled")

    assert [row["amount_cents"] for row in page["items"]] == [0]


async def test_detail_names_the_driver_and_the_vehicle(client, context, operator, today_ride):
    await assign_ride(context, today_ride.id)

    detail = await get_detail(client, operator, today_ride)

    assert (detail["driver"]["name"], detail["vehicle_name"]) == ("Julien Blanc", "Van 1")


async def test_timeline_has_the_actor_and_the_reason(client, operator, today_ride):
    await cancel_ride(client, operator, today_ride)

    event = (await get_detail(client, operator, today_ride))["events"][-1]

    assert (event["actor_name"], event["reason"]) == ("Hélène Roux", "Road closed")


async def test_detail_lists_the_payment(client, operator, today_ride):
    [payment] = (await get_detail(client, operator, today_ride))["payments"]

    assert (payment["state"], payment["amount_cents"]) == ("authorized", today_ride.price_cents)


async def test_detail_lists_the_partner_of_a_shared_ride(client, context, operator, rider):
    ride = await book_ride(context, rider, shared=True)
    partner_ride = await book_ride(context, await create_user(context), shared=True)

    detail = await get_detail(client, operator, ride)

    assert [row["reference"] for row in detail["partner_rides"]] == [partner_ride.reference]


async def test_export_opens_in_french_excel(client, operator, today_ride):
    response = await export_rides(client, operator)

    [row] = parse_rows(response)
    assert response.content.startswith(b"\xef\xbb\xbf")
    assert (row["Prise en charge"], row["Montant (€)"]) == ("14/01/2027 12:00", "19,14")


async def test_export_keeps_a_formula_as_text(client, operator, today_ride):
    assert parse_rows(await export_rides(client, operator))[0]["Note"] == "'=1+1"


async def test_export_applies_the_filters(client, operator, today_ride, tomorrow_ride):
    rows = parse_rows(await export_rides(client, operator, q="ines"))

    assert [row["Client"] for row in rows] == ["Inès Garnier"]


async def test_export_has_each_row_once_across_batches(
    client, operator, today_ride, tomorrow_ride, monkeypatch
):
    monkeypatch.setattr(csv_export, "BATCH_ROW_COUNT", 1)

    rows = parse_rows(await export_rides(client, operator))

    assert [row["Référence"] for row in rows] == [today_ride.reference, tomorrow_ride.reference]


async def test_export_refuses_a_nul_character_before_it_starts(client, operator):
    assert (await export_rides(client, operator, q="a\x00")).status_code == 422
