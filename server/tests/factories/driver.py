from uuid import uuid4

from tests.factories.fleet import assign_ride
from tests.factories.rides import book_ride, fetch_ride_detail, post_cancellation


async def post_action(client, driver, ride_id, kind, **fields):
    body = {"id": str(uuid4()), "kind": kind, **fields}
    return await client.post(f"/driver/rides/{ride_id}/actions", json=body, headers=driver.headers)


async def perform_actions(client, driver, ride_id, *kinds):
    for kind in kinds:
        response = await post_action(client, driver, ride_id, kind)
        assert response.json() == {"outcome": "applied"}


async def post_position(client, vehicle, point, **fields):
    """`vehicle` is a `FleetVehicle`."""
    return await client.post(
        f"/vehicles/{vehicle.id}/position",
        json={**point._asdict(), **fields},
        headers=vehicle.driver.headers,
    )


async def book_assigned_ride(context, rider, **fields):
    """Book a ride and assign it to its reserved vehicle."""
    ride = await book_ride(context, rider, **fields)
    return await assign_ride(context, ride.id)


async def get_ride_position(client, user, ride_id):
    return (await client.get(f"/rides/{ride_id}/position", headers=user.headers)).json()


async def cancel_as_rider(client, rider, ride_id):
    fee_cents = (await fetch_ride_detail(client, rider, ride_id))["cancellation_fee_cents"]
    response = await post_cancellation(client, rider, ride_id, fee_cents)
    assert response.json()["state"] == "cancelled"
