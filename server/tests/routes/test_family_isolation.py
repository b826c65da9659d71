"""Every route that takes a child or a child's ride, called by the parent and by another parent."""

import json
from string import Template

import pytest

from tests.factories.driver import book_assigned_ride
from tests.factories.family import create_child, create_parent
from tests.factories.fleet import create_vehicle
from tests.factories.payments import NEW_CARD_PAYER, add_credit
from tests.factories.rides import DEFAULT_PRICE_CENTS

RIDE_REQUEST = {
    "rider_id": "$child_id",
    "pickup": {"lat": "$pickup_lat", "lng": "$pickup_lng"},
    "dropoff": {"lat": "$dropoff_lat", "lng": "$dropoff_lng"},
    "scheduled_at": "2027-01-15T09:00:00Z",
    "service": "private",
    "expected_total_cents": DEFAULT_PRICE_CENTS,
    "payer": NEW_CARD_PAYER,
}
PURCHASE = {"child_id": "$child_id", "payer": NEW_CARD_PAYER}
BODIES_BY_ROUTE = {
    "GET /family/children/$child_id": None,
    "PATCH /family/children/$child_id": {"allows_shared_rides": True},
    "DELETE /family/children/$child_id": None,
    "POST /family/children/$child_id/pairing-code": None,
    "DELETE /family/children/$child_id/device": None,
    "POST /family/topups": PURCHASE | {"amount_cents": 2000},
    "GET /wallet?child_id=$child_id": None,
    "GET /wallet/entries?child_id=$child_id": None,
    "GET /memberships?child_id=$child_id": None,
    "POST /memberships/payments": PURCHASE | {"plan": "month", "expected_price_cents": 1200},
    "POST /quotes": RIDE_REQUEST,
    "POST /rides": RIDE_REQUEST,
    "GET /rides?rider_id=$child_id": None,
    "GET /rides/$ride_id": None,
    "GET /rides/$ride_id/position": None,
    "POST /rides/$ride_id/cancel": {"expected_fee_cents": DEFAULT_PRICE_CENTS},
    "POST /support/messages": {"body": "Where is she?", "ride_id": "$ride_id"},
}


@pytest.fixture
async def call_route(client, context, parent):
    await create_vehicle(context)
    child = await create_child(context, parent)
    await add_credit(context, child, DEFAULT_PRICE_CENTS)
    ride = await book_assigned_ride(context, child)
    values = ride.model_dump() | {"child_id": child.id, "ride_id": ride.id}

    async def call_route(user, route):
        method, path = Template(route).substitute(values).split()
        body = json.loads(Template(json.dumps(BODIES_BY_ROUTE[route])).substitute(values))
        return await client.request(method, path, json=body, headers=user.build_payment_headers())

    return call_route


@pytest.mark.parametrize("route", BODIES_BY_ROUTE)
async def test_child_exists_for_own_parent_only(context, parent, call_route, route):
    other_parent = await create_parent(context)
    await create_child(context, other_parent)

    other_response = await call_route(other_parent, route)
    own_response = await call_route(parent, route)

    assert other_response.json()["code"] == "not_found"
    assert own_response.is_success or own_response.json()["code"] == "child_has_open_rides"
