from dev.vehicle_simulator import prepare_trip
from tests.factories.driver import cancel_as_rider
from tests.factories.fleet import create_vehicle
from tests.factories.rides import book_ride, fetch_ride_detail


async def list_timeline_kinds(client, rider, ride):
    return [
        entry["kind"] for entry in (await fetch_ride_detail(client, rider, ride.id))["timeline"]
    ]


async def test_confirmed_ride_is_driven_to_completion(context, client, rider):
    await create_vehicle(context)
    ride = await book_ride(context, rider)

    await (await prepare_trip(context, ride.id)).run(step_interval_s=0)

    kinds = await list_timeline_kinds(client, rider, ride)
    assert kinds[-4:] == ["en_route", "arrived", "picked_up", "completed"]


async def test_driving_stops_after_cancellation(context, client, rider):
    await create_vehicle(context)
    ride = await book_ride(context, rider)
    simulator = await prepare_trip(context, ride.id)
    await cancel_as_rider(client, rider, ride.id)

    await simulator.run(step_interval_s=0)

    assert (await list_timeline_kinds(client, rider, ride))[-1] == "cancelled"
