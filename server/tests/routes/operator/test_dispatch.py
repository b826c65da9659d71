from datetime import timedelta

import pytest

from tests.factories.accounts import create_user
from tests.factories.area import BRIANCON_STATION, CHANTEMERLE, NEVACHE
from tests.factories.driver import (
    book_assigned_ride,
    cancel_as_rider,
    perform_actions,
    post_action,
    post_position,
)
from tests.factories.fleet import create_vehicle
from tests.factories.payments import DECLINED_CARD_PAYER
from tests.factories.rides import book_ride


@pytest.fixture
async def van(context):
    return await create_vehicle(context)


@pytest.fixture
def get_board(client, operator):
    async def get_board(**params):
        return (
            await client.get("/operator/dispatch", params=params, headers=operator.headers)
        ).json()

    return get_board


def list_warning_kinds(board):
    return [warning["kind"] for warning in board["warnings"]]


def set_time_before_pickup(clock, ride, minutes):
    clock.set(ride.scheduled_at - timedelta(minutes=minutes))


async def test_board_suggests_the_reserved_vehicle(context, rider, van, get_board):
    await book_ride(context, rider)

    [trip] = (await get_board())["trips_to_assign"]

    assert (trip["suggestion"]["vehicle_id"], trip["suggestion"]["delay_min"]) == (str(van.id), 0)


async def test_group_is_one_trip_to_assign(context, van, get_board):
    for passengers in (1, 2):
        await book_ride(context, await create_user(context), shared=True, passengers=passengers)

    [trip] = (await get_board())["trips_to_assign"]

    assert (len(trip["rides"]), trip["passengers"]) == (2, 3)


async def test_unpaid_ride_is_not_to_assign(context, rider, van, get_board):
    await book_ride(context, rider, payer=DECLINED_CARD_PAYER)

    board = await get_board()

    assert (board["to_assign_count"], board["trips_to_assign"]) == (0, [])


async def test_timeline_shows_the_trips_of_the_requested_window(
    context, clock, rider, van, get_board
):
    tomorrow = clock.now() + timedelta(days=1)
    await book_ride(context, rider)
    ride = await book_ride(context, rider, scheduled_at=tomorrow)

    [vehicle] = (await get_board(timeline_starts_at=tomorrow.isoformat()))["vehicles"]

    assert [trip["id"] for trip in vehicle["trips"]] == [str(ride.trip_id)]


async def test_timeline_shows_off_duty_time(context, get_board):
    await create_vehicle(context, service_hours=[[3, 8 * 60, 12 * 60]])

    [vehicle] = (await get_board())["vehicles"]

    assert [period["starts_at"] for period in vehicle["off_duty_periods"]] == [
        "2027-01-14T11:00:00Z"
    ]


async def test_counts_follow_a_ride_to_completion(client, context, rider, van, get_board):
    ride = await book_assigned_ride(context, rider)
    await perform_actions(client, van.driver, ride.id, "start", "pick_up")
    boards = [await get_board()]
    await perform_actions(client, van.driver, ride.id, "drop_off")
    boards.append(await get_board())

    counts = [(board["in_progress_count"], board["completed_today_count"]) for board in boards]
    assert counts == [(1, 0), (0, 1)]


@pytest.mark.parametrize(
    ("minutes", "expected_kinds"), [(31, []), (30, ["unassigned_near_pickup"])]
)
async def test_board_warns_of_an_unassigned_ride_near_pickup(
    context, clock, rider, van, get_board, minutes, expected_kinds
):
    set_time_before_pickup(clock, await book_ride(context, rider), minutes)

    assert list_warning_kinds(await get_board()) == expected_kinds


async def test_board_warns_when_the_only_driver_declines(client, context, rider, van, get_board):
    ride = await book_assigned_ride(context, rider)

    await perform_actions(client, van.driver, ride.id, "decline")

    assert list_warning_kinds(await get_board()) == ["no_vehicle"]


async def test_board_warns_of_an_unanswered_assignment(context, clock, rider, van, get_board):
    set_time_before_pickup(clock, await book_assigned_ride(context, rider), 20)

    assert list_warning_kinds(await get_board()) == ["not_accepted"]


@pytest.mark.parametrize(("silence_s", "expected_kinds"), [(60, []), (61, ["silent_vehicle"])])
async def test_board_warns_of_a_silent_vehicle(
    client, context, clock, rider, van, get_board, silence_s, expected_kinds
):
    await perform_actions(
        client, van.driver, (await book_assigned_ride(context, rider)).id, "start"
    )
    await post_position(client, van, BRIANCON_STATION)

    clock.advance(seconds=silence_s)

    assert list_warning_kinds(await get_board()) == expected_kinds


async def test_board_warns_of_a_late_vehicle(client, context, clock, rider, van, get_board):
    ride = await book_assigned_ride(context, rider)
    set_time_before_pickup(clock, ride, 5)
    await perform_actions(client, van.driver, ride.id, "start")

    await post_position(client, van, NEVACHE)

    assert list_warning_kinds(await get_board()) == ["running_late"]


async def test_board_warns_of_a_pickup_after_cancellation(client, context, rider, van, get_board):
    ride = await book_assigned_ride(context, rider)
    await perform_actions(client, van.driver, ride.id, "start")
    await cancel_as_rider(client, rider, ride.id)

    await post_action(client, van.driver, ride.id, "pick_up")

    assert list_warning_kinds(await get_board()) == ["driver_conflict"]


async def test_trip_lists_every_vehicle_with_its_conflict(client, context, operator, rider, van):
    await create_vehicle(context, ski_capacity=0)
    ride = await book_ride(context, rider, ski_count=2)

    trip = (await client.get(f"/operator/trips/{ride.trip_id}", headers=operator.headers)).json()

    assert [option["conflict"] for option in trip["options"]] == [None, "too_few_ski_slots"]


async def test_trip_has_a_route_line_from_its_pickup(client, context, operator, rider, van):
    ride = await book_ride(context, rider)

    trip = (await client.get(f"/operator/trips/{ride.trip_id}", headers=operator.headers)).json()

    assert trip["route_line"][0] == [CHANTEMERLE.lng, CHANTEMERLE.lat]
