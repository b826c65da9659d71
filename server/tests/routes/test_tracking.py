from datetime import timedelta

import pytest
from sqlmodel import func, select

from dev.environment import create_dev_settings
from reinette.app import create_app
from reinette.geo.points import Point
from reinette.models.tracking import LatestVehiclePosition, VehiclePosition
from reinette.services.area.area import get_area
from reinette.services.driving.positions import delete_expired_positions
from tests.factories.accounts import create_user
from tests.factories.area import BRIANCON_STATION, CHANTEMERLE, LE_MONETIER
from tests.factories.driver import (
    book_assigned_ride,
    cancel_as_rider,
    get_ride_position,
    perform_actions,
    post_position,
)
from tests.factories.family import create_child, create_parent
from tests.factories.fleet import FleetVehicle, create_vehicle
from tests.factories.payments import add_credit
from tests.factories.rides import book_ride
from tests.live_server import connect_live, serve_app, wait_for_event


@pytest.fixture
async def vehicle(context):
    return await create_vehicle(context)


@pytest.fixture
async def ride(context, clock, rider, vehicle):
    return await book_assigned_ride(context, rider, scheduled_at=clock.now() + timedelta(hours=1))


@pytest.fixture
async def next_rider(context):
    return await create_user(context)


@pytest.fixture
async def next_ride(context, next_rider, ride):
    scheduled_at = ride.scheduled_at + timedelta(minutes=50)
    return await book_assigned_ride(context, next_rider, scheduled_at=scheduled_at)


async def get_visible_point(client, user, ride):
    position = (await get_ride_position(client, user, ride.id))["position"]
    return position and Point(position["lat"], position["lng"])


async def count_rows(context, table):
    async with context.database.read() as session:
        return (await session.exec(select(func.count()).select_from(table))).one()


async def test_rider_sees_position_of_assigned_ride(client, rider, vehicle, ride):
    await post_position(client, vehicle, LE_MONETIER)

    assert await get_visible_point(client, rider, ride) == LE_MONETIER


async def test_operator_sees_position(client, operator, vehicle, ride):
    await post_position(client, vehicle, LE_MONETIER)

    assert await get_visible_point(client, operator, ride) == LE_MONETIER


async def test_parent_sees_position_of_childs_ride(context, client, vehicle):
    parent = await create_parent(context)
    child = await create_child(context, parent)
    await add_credit(context, child, 5000)
    ride = await book_assigned_ride(context, child)

    await post_position(client, vehicle, LE_MONETIER)

    assert await get_visible_point(client, parent, ride) == LE_MONETIER


async def test_other_users_cannot_read_position(context, client, vehicle, ride):
    users = [await create_user(context), await create_parent(context), vehicle.driver]

    bodies = [await get_ride_position(client, user, ride.id) for user in users]

    assert [body["code"] for body in bodies] == ["not_found"] * 3


async def test_position_is_hidden_before_assignment(context, client, rider, vehicle):
    ride = await book_ride(context, rider)

    await post_position(client, vehicle, LE_MONETIER)

    assert await get_visible_point(client, rider, ride) is None


async def test_position_is_hidden_after_drop_off(client, rider, vehicle, ride):
    await perform_actions(client, vehicle.driver, ride.id, "start", "pick_up", "drop_off")

    await post_position(client, vehicle, LE_MONETIER)

    assert await get_visible_point(client, rider, ride) is None


async def test_next_rider_gets_eta_without_position(client, next_rider, vehicle, ride, next_ride):
    await perform_actions(client, vehicle.driver, ride.id, "start")

    await post_position(client, vehicle, LE_MONETIER)

    body = await get_ride_position(client, next_rider, next_ride.id)
    assert (body["position"], body["is_serving_other_trip"]) == (None, True)
    assert body["eta_s"] == 110 * 60


async def test_late_position_of_ended_trip_is_hidden_from_next_rider(
    client, next_rider, vehicle, ride, next_ride
):
    await perform_actions(client, vehicle.driver, ride.id, "start", "pick_up", "drop_off")

    await post_position(client, vehicle, BRIANCON_STATION, trip_id=str(ride.trip_id))

    assert await get_visible_point(client, next_rider, next_ride) is None


@pytest.mark.parametrize(
    ("kinds", "next_stop"), [(["start"], CHANTEMERLE), (["start", "pick_up"], BRIANCON_STATION)]
)
async def test_eta_is_road_time_to_next_stop(
    context, client, rider, vehicle, ride, kinds, next_stop
):
    await perform_actions(client, vehicle.driver, ride.id, *kinds)

    await post_position(client, vehicle, LE_MONETIER)

    leg = (await get_area(context)).routing.get_leg(LE_MONETIER, next_stop)
    assert (await get_ride_position(client, rider, ride.id))["eta_s"] == leg.duration_s


async def test_position_age_follows_server_clock(client, clock, rider, vehicle, ride):
    await post_position(client, vehicle, LE_MONETIER)

    clock.advance(seconds=90)

    assert (await get_ride_position(client, rider, ride.id))["position_age_s"] == 90


async def test_future_position_is_refused_and_next_one_shown(client, rider, vehicle, ride):
    refusal = await post_position(client, vehicle, CHANTEMERLE, recorded_at="2030-01-01T00:00:00Z")
    await post_position(client, vehicle, LE_MONETIER)

    assert refusal.json()["code"] == "position_in_future"
    assert await get_visible_point(client, rider, ride) == LE_MONETIER


async def test_newest_position_stays_after_30_older_ones(client, clock, rider, vehicle, ride):
    await post_position(client, vehicle, LE_MONETIER)

    for index in range(30, 0, -1):
        recorded_at = clock.now() - timedelta(seconds=10 * index)
        await post_position(client, vehicle, CHANTEMERLE, recorded_at=recorded_at.isoformat())

    assert await get_visible_point(client, rider, ride) == LE_MONETIER


async def test_repeated_upload_stores_each_position_once(context, client, clock, vehicle):
    times = [clock.now() - timedelta(seconds=10 * index) for index in range(1, 31)]
    queued = [{**CHANTEMERLE._asdict(), "recorded_at": time.isoformat()} for time in times]

    for _ in range(2):
        await post_position(client, vehicle, LE_MONETIER, queued_positions=queued)

    assert await count_rows(context, VehiclePosition) == 31


async def test_other_driver_cannot_post_position(context, client, vehicle, ride):
    other_driver = (await create_vehicle(context)).driver

    response = await post_position(client, FleetVehicle(vehicle.vehicle, other_driver), CHANTEMERLE)

    assert response.json()["code"] == "not_found"


async def test_tracking_is_needed_until_cancellation(client, rider, vehicle, ride):
    before = await post_position(client, vehicle, LE_MONETIER, trip_id=str(ride.trip_id))
    await cancel_as_rider(client, rider, ride.id)
    after = await post_position(client, vehicle, LE_MONETIER, trip_id=str(ride.trip_id))

    assert [item.json()["is_tracking_needed"] for item in (before, after)] == [True, False]


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(29, 1), (31, 0)])
async def test_positions_are_kept_30_days(
    context, client, clock, vehicle, age_days, expected_row_count
):
    await post_position(client, vehicle, LE_MONETIER)
    clock.advance(days=age_days)

    await delete_expired_positions(context)

    assert await count_rows(context, VehiclePosition) == expected_row_count
    assert await count_rows(context, LatestVehiclePosition) == expected_row_count


async def test_position_reaches_rider_on_other_worker(
    client, database_url, gateways, clock, rider, vehicle, ride
):
    other_worker = create_app(create_dev_settings(database_url), gateways, clock)
    async with serve_app(other_worker) as live_url, connect_live(live_url, rider) as websocket:
        await post_position(client, vehicle, LE_MONETIER)

        event = await wait_for_event(websocket, "position")
    await other_worker.state.context.database.close()

    assert (event["ride_id"], event["position"]["lat"]) == (str(ride.id), LE_MONETIER.lat)


async def test_operator_receives_vehicle_event(client, live_url, operator, vehicle):
    async with connect_live(live_url, operator) as websocket:
        await post_position(client, vehicle, LE_MONETIER)

        event = await wait_for_event(websocket, "position")

    assert (event["vehicle_id"], event["lat"]) == (str(vehicle.id), LE_MONETIER.lat)


async def test_next_riders_event_holds_no_coordinates(
    client, live_url, next_rider, vehicle, next_ride
):
    async with connect_live(live_url, next_rider) as websocket:
        await post_position(client, vehicle, LE_MONETIER)

        event = await wait_for_event(websocket, "position")

    assert str(LE_MONETIER.lat) not in str(event)
