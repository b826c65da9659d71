"""PostgreSQL ends connections, or a transaction stalls while it holds the schedule lock."""

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dev.databases import connect_to_server
from reinette.error_handling import convert_to_refusal
from reinette.services.booking import booking
from reinette.services.fleet.trips import lock_schedule
from tests.factories.fleet import create_vehicle
from tests.factories.payments import CREDIT_PAYER, add_credit, get_credit_cents
from tests.factories.rides import DEFAULT_PRICE_CENTS, build_booking_body, post_booking
from tests.live_server import connect_live, wait_for_event

TERMINATION_TIMEOUT_MS = 20_000
TERMINATE_CONNECTIONS = (
    "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity WHERE datname = %s"
)
# Each of the two pools fails one request before it reconnects, so the last attempt is a replay.
MAX_ATTEMPT_COUNT = 4


def terminate_connections(context):
    database_name = context.database.engine.url.database
    with connect_to_server(context.database.url) as connection:
        connection.execute(TERMINATE_CONNECTIONS, [TERMINATION_TIMEOUT_MS, database_name])


async def test_terminated_connection_is_refused_as_unavailable(client, context, rider):
    await client.get("/me", headers=rider.headers)
    terminate_connections(context)

    response = await client.get("/me", headers=rider.headers)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_booking_retried_after_terminated_connections_charges_once(client, context, rider):
    await create_vehicle(context)
    await add_credit(context, rider, 5000)
    body = await build_booking_body(context, rider, payer=CREDIT_PAYER)
    headers = rider.build_payment_headers()
    terminate_connections(context)

    for _ in range(MAX_ATTEMPT_COUNT):
        response = await client.post("/rides", json=body, headers=headers)

    assert response.json()["state"] == "confirmed"
    assert await get_credit_cents(context, rider) == 5000 - DEFAULT_PRICE_CENTS


async def test_websocket_gets_resync_after_terminated_connections(context, live_url, rider):
    async with connect_live(live_url, rider) as websocket:
        terminate_connections(context)

        assert await wait_for_event(websocket, "resync") == {"type": "resync"}


async def test_stalled_holder_of_the_schedule_lock_is_disconnected(client, context, rider):
    await create_vehicle(context)

    with pytest.raises(DBAPIError) as error:
        async with context.database.begin() as stalled_session:
            await lock_schedule(stalled_session)
            response = await post_booking(client, context, rider)
            await stalled_session.exec(text("SELECT 1"))

    assert response.status_code == 201
    assert convert_to_refusal(error.value).code == "service_unavailable"


async def test_booking_that_times_out_in_the_queue_is_refused(client, context, rider, monkeypatch):
    await create_vehicle(context)
    monkeypatch.setattr(booking, "QUEUE_TIMEOUT_S", 0)
    while not context.booking_semaphore.locked():
        await context.booking_semaphore.acquire()

    response = await post_booking(client, context, rider)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
