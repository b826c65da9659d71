import asyncio
from datetime import datetime

import pytest

from tests.factories.area import TURIN_AIRPORT
from tests.factories.fleet import create_vehicle
from tests.factories.rides import fetch_quote_option

SCHOOL_TUESDAY_NIGHT = "2027-01-19T22:00+01:00"
HOLIDAY_TUESDAY_NIGHT = "2027-02-09T22:00+01:00"
JANUARY_HOLIDAY = {"period": "holiday", "from_date": "2027-01-18", "to_date": "2027-01-24"}


@pytest.fixture
def send_request(client, operator):
    def request(method, path, body=None):
        return client.request(method, f"/operator/{path}", json=body, headers=operator.headers)

    return request


@pytest.fixture
async def is_available(client, context, rider):
    await create_vehicle(context)

    async def fetch(service, **fields):
        return (await fetch_quote_option(client, context, rider, service, **fields))["available"]

    return fetch


@pytest.fixture
async def winter_holiday(send_request):
    return (await send_request("GET", "calendar")).json()["entries"][0]


async def test_start_date_of_today_opens_a_service(send_request, is_available):
    tariff = {"base_price_cents": 3000, "per_km_cents": 160, "start_date": "2027-01-14"}

    await send_request("PUT", "service-types/airport", tariff)

    assert await is_available("airport", dropoff=TURIN_AIRPORT)


async def test_negative_price_is_refused(send_request):
    tariff = {"base_price_cents": 600, "per_km_cents": -1, "start_date": None}

    assert (await send_request("PUT", "service-types/private", tariff)).status_code == 422


async def test_bundled_winter_holiday_spans_the_three_zones(winter_holiday):
    assert (winter_holiday["from_date"], winter_holiday["to_date"]) == ("2027-02-06", "2027-03-07")


async def test_added_holiday_opens_tuesday_night(send_request, is_available):
    was_available = await is_available("night", scheduled_at=SCHOOL_TUESDAY_NIGHT)

    await send_request("POST", "calendar", JANUARY_HOLIDAY)

    assert not was_available
    assert await is_available("night", scheduled_at=SCHOOL_TUESDAY_NIGHT)


async def test_school_period_closes_tuesday_night(send_request, is_available, winter_holiday):
    await send_request(
        "PUT", f"calendar/{winter_holiday['id']}", winter_holiday | {"period": "school"}
    )

    assert not await is_available("night", scheduled_at=HOLIDAY_TUESDAY_NIGHT)


async def test_date_without_a_period_is_school_term(send_request, is_available, winter_holiday):
    await send_request("DELETE", f"calendar/{winter_holiday['id']}")

    assert not await is_available("night", scheduled_at=HOLIDAY_TUESDAY_NIGHT)


async def test_overlap_is_refused_with_the_other_period(send_request):
    response = await send_request("POST", "calendar", JANUARY_HOLIDAY | {"to_date": "2027-02-06"})

    assert "from 06/02/2027 to 07/03/2027" in response.json()["message"]


async def test_parallel_additions_of_one_period_store_it_once(send_request):
    responses = await asyncio.gather(
        *(send_request("POST", "calendar", JANUARY_HOLIDAY) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_reversed_dates_are_refused(send_request):
    response = await send_request("POST", "calendar", JANUARY_HOLIDAY | {"to_date": "2027-01-17"})

    assert response.status_code == 422


async def test_official_holidays_restore_only_the_missing_period(send_request, winter_holiday):
    await send_request("DELETE", f"calendar/{winter_holiday['id']}")

    assert (await send_request("POST", "calendar/official-holidays")).json() == {"added_count": 1}


@pytest.mark.parametrize(("day_count", "expected"), [(180, False), (179, True)])
async def test_calendar_runs_out_within_the_booking_window(
    send_request, clock, day_count, expected
):
    last_date = (await send_request("GET", "calendar")).json()["last_date"]
    clock.set(datetime.fromisoformat(f"{last_date}T10:00Z"))
    clock.advance(days=-day_count)

    assert (await send_request("GET", "calendar")).json()["is_running_out"] is expected


async def test_calendar_lists_the_evenings_with_night_service(send_request):
    night_dates = (await send_request("GET", "calendar")).json()["night_dates"]

    assert night_dates[:4] == ["2027-01-14", "2027-01-15", "2027-01-16", "2027-01-21"]


async def test_example_shows_each_discount(send_request):
    tariff = {"base_price_cents": 2000, "per_km_cents": 0, "start_date": None}

    example = (await send_request("PUT", "service-types/private", tariff)).json()["example"]

    assert (example["member_cents"], example["member_shared_cents"]) == (1400, 980)
