import pytest

from reinette.models.accounts import Role
from tests.factories.accounts import create_user
from tests.factories.driver import book_assigned_ride, perform_actions
from tests.factories.fleet import create_vehicle, get_trip, list_fleet_violations
from tests.factories.rides import book_ride, get_ride

NEW_VEHICLE = {"name": "Van 9", "plate": "AB-123-CD", "seats": 8, "ski_capacity": 6}
NEW_DRIVER = {"name": "Inès Roche", "email": "ines@example.com", "phone": "06 39 98 12 34"}
BREAKDOWN = {
    "starts_at": "2027-01-14T09:00:00Z",
    "ends_at": "2027-01-15T09:00:00Z",
    "reason": "Gearbox",
}


@pytest.fixture
async def van(context):
    return await create_vehicle(context)


@pytest.fixture
def post_vehicle(client, operator):
    return lambda **fields: client.post(
        "/operator/vehicles", json=NEW_VEHICLE | fields, headers=operator.headers
    )


@pytest.fixture
def edit_van(client, operator, van):
    def edit_van(accepted_rides=(), **fields):
        accepted = {"accepted_trip_ids": [str(ride.trip_id) for ride in accepted_rides]}
        body = van.vehicle.model_dump(mode="json") | accepted | fields
        return client.put(f"/operator/vehicles/{van.id}", json=body, headers=operator.headers)

    return edit_van


async def list_vehicles(client, operator):
    return (await client.get("/operator/vehicles", headers=operator.headers)).json()


async def test_vehicle_keeps_its_hours_and_time_off(client, operator, post_vehicle):
    hours = [{"weekday": 5, "start_minute": 1200, "end_minute": 420}]

    await post_vehicle(service_hours=hours, time_off=[BREAKDOWN])

    [vehicle] = await list_vehicles(client, operator)
    assert (vehicle["service_hours"], vehicle["time_off"]) == (hours, [BREAKDOWN])


async def test_plate_is_unique_whatever_its_case(post_vehicle):
    await post_vehicle()

    assert (await post_vehicle(plate="ab-123-cd")).json()["code"] == "plate_in_use"


async def test_driver_has_one_vehicle(post_vehicle, van):
    response = await post_vehicle(driver_id=str(van.driver.id))

    assert response.json()["code"] == "driver_has_vehicle"


async def test_rider_cannot_be_made_a_vehicle_driver(post_vehicle, rider):
    assert (await post_vehicle(driver_id=str(rider.id))).json()["code"] == "not_found"


@pytest.mark.parametrize(
    "fields",
    [
        {"seats": 0},
        {"base_lat": 0},
        {"time_off": [BREAKDOWN | {"ends_at": BREAKDOWN["starts_at"]}]},
    ],
)
async def test_invalid_vehicle_is_refused(post_vehicle, fields):
    assert (await post_vehicle(**fields)).json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    "fields",
    [
        {"seats": 2},
        {"ski_capacity": 0},
        {"is_active": False},
        {"driver_id": None},
        {"service_hours": [{"weekday": 3, "start_minute": 840, "end_minute": 1200}]},
        {"time_off": [BREAKDOWN]},
    ],
)
async def test_edit_that_strands_a_ride_lists_it_first(context, rider, edit_van, fields):
    ride = await book_ride(context, rider, passengers=3, ski_count=1)

    [trip] = (await edit_van(**fields)).json()["details"]["trips"]

    assert (trip["rides"][0]["reference"], trip["replacement_vehicle_name"]) == (
        ride.reference,
        None,
    )


async def test_refused_edit_changes_nothing(client, context, operator, rider, edit_van):
    ride = await book_assigned_ride(context, rider)

    await edit_van(time_off=[BREAKDOWN])

    assert (await list_vehicles(client, operator))[0]["time_off"] == []
    assert (await get_ride(context, ride.id)).state == "assigned"


async def test_edit_that_affects_no_ride_applies_at_once(context, rider, edit_van):
    await book_ride(context, rider)

    assert (await edit_van(seats=4)).json()["seats"] == 4


async def test_ride_booked_after_the_warning_is_listed_again(context, clock, rider, edit_van):
    seen_ride = await book_ride(context, rider)
    await book_ride(context, rider, scheduled_at=clock.now().replace(hour=15))

    response = await edit_van([seen_ride], is_active=False)

    assert len(response.json()["details"]["trips"]) == 2


async def test_breakdown_moves_a_started_trip_to_a_free_vehicle(
    client, context, rider, van, edit_van
):
    ride = await book_assigned_ride(context, rider)
    await perform_actions(client, van.driver, ride.id, "start")
    other = await create_vehicle(context)

    await edit_van([ride], time_off=[BREAKDOWN])

    ride = await get_ride(context, ride.id)
    assert (ride.state, ride.driver_id) == ("assigned", other.driver.id)


async def test_stranded_ride_returns_to_dispatch_with_a_warning(
    client, context, operator, rider, edit_van
):
    ride = await book_assigned_ride(context, rider, passengers=3)

    await edit_van([ride], seats=2)

    board = (await client.get("/operator/dispatch", headers=operator.headers)).json()
    assert [(item["kind"], item["ride_id"]) for item in board["warnings"]] == [
        ("no_vehicle", str(ride.id))
    ]
    assert await list_fleet_violations(context) == []


async def test_repaired_vehicle_serves_its_stranded_trip_again(context, rider, edit_van):
    ride = await book_ride(context, rider)
    await edit_van([ride], time_off=[BREAKDOWN])

    await edit_van(time_off=[])

    assert not (await get_trip(context, ride)).is_stranded


async def test_new_driver_takes_over_the_assigned_rides(context, rider, edit_van):
    ride = await book_assigned_ride(context, rider)
    driver = await create_user(context, Role.DRIVER)

    await edit_van(driver_id=str(driver.id))

    assert (await get_ride(context, ride.id)).driver_id == driver.id


async def test_driver_cannot_change_with_passengers_on_board(client, context, rider, van, edit_van):
    ride = await book_assigned_ride(context, rider)
    await perform_actions(client, van.driver, ride.id, "start", "pick_up")

    assert (await edit_van(driver_id=None)).json()["code"] == "passengers_on_board"


async def test_added_driver_is_listed(client, operator):
    await client.post("/operator/drivers", json=NEW_DRIVER, headers=operator.headers)

    [driver] = (await client.get("/operator/drivers", headers=operator.headers)).json()

    assert (driver["name"], driver["phone"]) == ("Inès Roche", "+33639981234")


async def deactivate_driver(client, operator, driver):
    return await client.patch(
        f"/operator/drivers/{driver.id}", json={"is_active": False}, headers=operator.headers
    )


async def test_driver_of_a_vehicle_cannot_be_deactivated(client, operator, van):
    response = await deactivate_driver(client, operator, van.driver)

    assert response.json()["code"] == "driver_has_vehicle"


async def test_deactivated_driver_is_signed_out(client, context, operator):
    driver = await create_user(context, Role.DRIVER)

    await deactivate_driver(client, operator, driver)

    assert (await client.get("/me", headers=driver.headers)).status_code == 401
