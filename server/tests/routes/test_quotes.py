from datetime import date, datetime, timedelta

import pytest

from tests.factories.accounts import create_user
from tests.factories.area import (
    BRIANCON_STATION,
    CHANTEMERLE,
    OULX_STATION,
    OUTSIDE_AREA,
    SUMMIT,
    TURIN_AIRPORT,
)
from tests.factories.fleet import create_vehicle
from tests.factories.payments import create_membership
from tests.factories.rides import (
    DEFAULT_PRICE_CENTS,
    book_ride,
    build_quote_body,
    fetch_quote_option,
)


@pytest.fixture(autouse=True)
async def vehicle(context):
    return await create_vehicle(context)


@pytest.fixture
def post_quote(client, context, rider):
    async def post(**fields):
        body = build_quote_body(context, **fields)
        return (await client.post("/quotes", json=body, headers=rider.headers)).json()

    return post


@pytest.fixture
def fetch_option(client, context, rider):
    return lambda service, **fields: fetch_quote_option(client, context, rider, service, **fields)


async def test_two_points_are_enough_for_a_quote(client, rider):
    body = {"pickup": CHANTEMERLE._asdict(), "dropoff": BRIANCON_STATION._asdict()}

    quote = (await client.post("/quotes", json=body, headers=rider.headers)).json()

    assert [(option["service"], option["available"]) for option in quote["options"]] == [
        ("private", True),
        ("night", False),
        ("airport", False),
        ("station", False),
    ]


async def test_price_follows_the_road_distance(post_quote):
    quote = await post_quote()

    assert (quote["distance_m"], quote["options"][0]["price"]["total_cents"]) == (7300, 1914)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"dropoff": OUTSIDE_AREA}, "outside_area"),
        ({"pickup": OUTSIDE_AREA, "dropoff": TURIN_AIRPORT}, "outside_area"),
        ({"pickup": OULX_STATION, "dropoff": TURIN_AIRPORT}, "outside_area"),
        ({"dropoff": SUMMIT}, "no_road_access"),
        ({"dropoff": CHANTEMERLE}, "same_location"),
        ({"scheduled_at": "2027-01-14T08:59Z"}, "time_in_past"),
        ({"scheduled_at": "2027-07-13T09:01Z"}, "too_far_ahead"),
    ],
)
async def test_invalid_route_or_time_is_refused(post_quote, fields, expected_code):
    assert (await post_quote(**fields))["code"] == expected_code


async def test_booking_is_open_180_days_ahead(fetch_option, clock):
    option = await fetch_option("private", scheduled_at=clock.now() + timedelta(days=180))

    assert option["available"]


@pytest.mark.parametrize(
    ("scheduled_at", "expected"),
    [
        pytest.param("2027-01-14T19:00Z", True, id="thursday 20:00 in the valley"),
        pytest.param("2027-01-19T22:00+01:00", False, id="school tuesday"),
        pytest.param("2027-02-09T22:00+01:00", True, id="holiday tuesday"),
        pytest.param("2027-01-17T02:00+01:00", True, id="early sunday"),
        pytest.param("2027-01-21T02:00+01:00", False, id="early thursday"),
        pytest.param("2027-03-28T04:59Z", True, id="06:59 after the clock change"),
        pytest.param("2027-03-28T05:00Z", False, id="07:00 after the clock change"),
    ],
)
async def test_night_service_follows_the_bundled_calendar(fetch_option, scheduled_at, expected):
    assert (await fetch_option("night", scheduled_at=scheduled_at))["available"] is expected


async def test_closed_night_service_says_when_it_opens(fetch_option):
    assert (await fetch_option("night"))["opens_at"] == "2027-01-14T19:00:00Z"


async def test_private_service_runs_at_night(fetch_option):
    assert (await fetch_option("private", scheduled_at="2027-01-19T03:00+01:00"))["available"]


async def test_deferred_service_is_closed_even_for_a_ride_after_its_start(fetch_option):
    option = await fetch_option("airport", dropoff=TURIN_AIRPORT, scheduled_at="2027-02-06T10:00Z")

    assert (option["unavailable_reason"], option["start_date"]) == (
        "service_not_open",
        "2027-02-01",
    )


async def test_station_route_is_open_to_the_station_service_only(post_quote, clock):
    clock.set(datetime.fromisoformat("2027-02-01T10:00+01:00"))

    quote = await post_quote(dropoff=OULX_STATION)

    assert [option["service"] for option in quote["options"] if option["available"]] == ["station"]


@pytest.mark.parametrize(
    ("scheduled_at", "expected_pct"), [("2027-01-20T22:59Z", 30), ("2027-01-20T23:00Z", 0)]
)
async def test_plan_applies_on_the_local_date_of_the_ride(
    post_quote, context, rider, scheduled_at, expected_pct
):
    await create_membership(context, rider, ends=date(2027, 1, 20))

    assert (await post_quote(scheduled_at=scheduled_at))["member_discount_pct"] == expected_pct


async def test_shared_quote_has_both_totals(fetch_option):
    price = (await fetch_option("private", shared=True))["price"]

    assert (price["total_cents"], price["private_total_cents"]) == (1340, DEFAULT_PRICE_CENTS)


async def test_now_quote_gives_the_time_at_which_a_vehicle_can_arrive(fetch_option, clock):
    option = await fetch_option("private", scheduled_at=None)

    assert datetime.fromisoformat(option["pickup_at"]) > clock.now() + timedelta(minutes=10)


async def test_busy_fleet_gives_three_alternative_times(post_quote, context):
    await book_ride(context, await create_user(context))

    quote = await post_quote()

    assert quote["options"][0]["unavailable_reason"] == "no_vehicle_available"
    assert len(quote["alternative_times"]) == 3


async def test_label_comes_from_the_rider_and_commune_from_the_server(post_quote):
    quote = await post_quote(pickup=CHANTEMERLE._asdict() | {"label": "Chalet 4", "commune": "Gap"})

    assert (quote["pickup"]["label"], quote["pickup"]["commune"]) == ("Chalet 4", "Saint-Chaffrey")
