import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from reinette.models.receipts import Receipt
from reinette.models.rides import RideEvent, RideEventKind
from reinette.rules.driver_actions import DriverActionKind
from reinette.services.fleet import trips
from tests.factories.driver import book_assigned_ride, cancel_as_rider, perform_actions, post_action
from tests.factories.fleet import create_vehicle, post_assignment
from tests.factories.rides import fetch_ride_detail

ACTIONS_TO_REACH_STATE = {
    "assigned": [],
    "en_route": ["start", "arrive"],
    "picked_up": ["start", "pick_up"],
    "completed": ["start", "pick_up", "drop_off"],
    "no_show": ["start", "arrive", "no_show"],
}
EXPECTED_STATES = {
    ("assigned", "accept"): "assigned",
    ("assigned", "decline"): "confirmed",
    ("assigned", "start"): "en_route",
    ("en_route", "arrive"): "en_route",
    ("en_route", "pick_up"): "picked_up",
    ("en_route", "no_show"): "no_show",
    ("picked_up", "drop_off"): "completed",
}


@pytest.fixture
async def driver(context):
    return (await create_vehicle(context)).driver


@pytest.fixture
async def ride(context, rider, driver):
    return await book_assigned_ride(context, rider)


@pytest.fixture
def reach_state(client, clock, driver, ride):
    async def perform_with_delays(state):
        clock.set(ride.scheduled_at)
        for kind in ACTIONS_TO_REACH_STATE[state]:
            await perform_actions(client, driver, ride.id, kind)
            clock.advance(minutes=10)

    return perform_with_delays


async def list_events(context, kind):
    async with context.database.read() as session:
        return list(await session.exec(select(RideEvent).where(RideEvent.kind == kind)))


@pytest.mark.parametrize(("state", "kind"), EXPECTED_STATES)
async def test_allowed_action_sets_state(client, rider, driver, ride, reach_state, state, kind):
    await reach_state(state)

    await perform_actions(client, driver, ride.id, kind)

    assert (await fetch_ride_detail(client, rider, ride.id))["state"] == EXPECTED_STATES[
        state, kind
    ]


@pytest.mark.parametrize("state", ACTIONS_TO_REACH_STATE)
async def test_every_other_action_is_refused(client, driver, ride, reach_state, state):
    await reach_state(state)
    kinds = [kind for kind in DriverActionKind if (state, kind) not in EXPECTED_STATES]

    responses = [await post_action(client, driver, ride.id, kind) for kind in kinds]

    assert {response.json()["code"] for response in responses} == {"invalid_transition"}


async def test_start_also_accepts(context, client, driver, ride):
    await perform_actions(client, driver, ride.id, "start")

    assert len(await list_events(context, RideEventKind.ACCEPTED)) == 1


async def test_drop_off_issues_receipt(client, rider, ride, reach_state):
    await reach_state("completed")

    assert (await fetch_ride_detail(client, rider, ride.id))["has_receipt"]


async def test_no_show_costs_half_of_price(client, rider, ride, reach_state):
    await reach_state("no_show")

    detail = await fetch_ride_detail(client, rider, ride.id)
    assert detail["fee_cents"] == (ride.price_cents + 1) // 2


async def test_no_show_needs_arrival(client, clock, driver, ride):
    await perform_actions(client, driver, ride.id, "start")
    clock.set(ride.scheduled_at + timedelta(hours=1))

    response = await post_action(client, driver, ride.id, "no_show")

    assert response.json()["code"] == "no_show_too_early"


@pytest.mark.parametrize(
    ("arrival_offset_min", "no_show_offset_s", "expected_status"),
    [(-15, 599, 409), (-15, 600, 200), (5, 899, 409), (5, 900, 200)],
)
async def test_no_show_wait_runs_from_later_of_arrival_and_booked_time(
    client, clock, driver, ride, arrival_offset_min, no_show_offset_s, expected_status
):
    clock.set(ride.scheduled_at + timedelta(minutes=arrival_offset_min))
    await perform_actions(client, driver, ride.id, "start", "arrive")
    clock.set(ride.scheduled_at + timedelta(seconds=no_show_offset_s))

    response = await post_action(client, driver, ride.id, "no_show")

    assert response.status_code == expected_status


async def test_second_trip_cannot_start_during_first(context, client, rider, driver, ride):
    later_ride = await book_assigned_ride(
        context, rider, scheduled_at=ride.scheduled_at + timedelta(hours=2)
    )
    await perform_actions(client, driver, ride.id, "start")

    response = await post_action(client, driver, later_ride.id, "start")

    assert response.json()["code"] == "trip_in_progress"


async def test_other_driver_cannot_act(context, client, ride):
    other_driver = (await create_vehicle(context)).driver

    response = await post_action(client, other_driver, ride.id, "start")

    assert response.json()["code"] == "not_found"


async def test_rider_cannot_act(client, rider, ride):
    assert (await post_action(client, rider, ride.id, "start")).json()["code"] == "forbidden"


async def test_parallel_replays_apply_once(context, client, driver, ride):
    await perform_actions(client, driver, ride.id, "start", "pick_up")
    action_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_action(client, driver, ride.id, "drop_off", id=action_id) for _ in range(5))
    )

    assert [response.json() for response in responses] == [{"outcome": "applied"}] * 5
    assert len(await list_events(context, RideEventKind.COMPLETED)) == 1


async def test_replayed_decline_succeeds(client, driver, ride):
    action_id = str(uuid4())
    await post_action(client, driver, ride.id, "decline", id=action_id)

    response = await post_action(client, driver, ride.id, "decline", id=action_id)

    assert response.json() == {"outcome": "applied"}


async def test_action_id_cannot_serve_another_ride(client, driver, ride):
    action_id = str(uuid4())
    await post_action(client, driver, ride.id, "accept", id=action_id)

    response = await post_action(client, driver, uuid4(), "accept", id=action_id)

    assert response.json()["code"] == "invalid_request"


async def test_queued_action_keeps_original_time(client, clock, rider, driver, ride):
    await perform_actions(client, driver, ride.id, "start", "pick_up")
    clock.set(ride.planned_dropoff_at + timedelta(minutes=25))

    await post_action(
        client, driver, ride.id, "drop_off", occurred_at=ride.planned_dropoff_at.isoformat()
    )

    detail = await fetch_ride_detail(client, rider, ride.id)
    assert datetime.fromisoformat(detail["ended_at"]) == ride.planned_dropoff_at


async def test_action_dated_in_future_takes_server_time(context, client, clock, driver, ride):
    await post_action(client, driver, ride.id, "start", occurred_at="2030-01-01T00:00:00Z")

    [event] = await list_events(context, RideEventKind.EN_ROUTE)
    assert event.occurred_at == clock.now()


async def test_action_after_cancellation_is_flagged_once(context, client, rider, driver, ride):
    await perform_actions(client, driver, ride.id, "start")
    await cancel_as_rider(client, rider, ride.id)
    action_id = str(uuid4())

    responses = [
        await post_action(client, driver, ride.id, "pick_up", id=action_id) for _ in range(2)
    ]

    assert [response.json()["outcome"] for response in responses] == ["conflict", "conflict"]
    events = await list_events(context, RideEventKind.DRIVER_CONFLICT)
    assert [event.reason for event in events] == ["pick_up"]


async def test_accept_after_cancellation_is_not_flagged(client, rider, driver, ride):
    await cancel_as_rider(client, rider, ride.id)

    assert (await post_action(client, driver, ride.id, "accept")).json() == {"outcome": "obsolete"}


async def test_action_after_unassignment_is_conflict(context, client, clock, driver, ride):
    await perform_actions(client, driver, ride.id, "start")
    async with context.database.begin() as session:
        await trips.unassign_trip(session, ride.trip_id, actor_id=None, now=clock.now())

    assert (await post_action(client, driver, ride.id, "pick_up")).json() == {"outcome": "conflict"}


async def test_receipt_of_a_queued_drop_off_is_dated_when_it_is_issued(
    client, context, clock, driver, ride, reach_state
):
    await reach_state("picked_up")
    occurred_at = clock.now()
    clock.advance(days=1)

    await post_action(client, driver, ride.id, "drop_off", occurred_at=occurred_at.isoformat())

    async with context.database.read() as session:
        assert (await session.exec(select(Receipt.issued_at))).all() == [clock.now()]


async def test_first_action_after_a_reassignment_is_flagged(
    context, client, operator, driver, ride
):
    other_vehicle = await create_vehicle(context)
    await post_assignment(client, operator, ride, other_vehicle, is_reassignment=True)

    response = await post_action(client, driver, ride.id, "start")

    assert response.json() == {"outcome": "conflict"}
