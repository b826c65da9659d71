"""One user of each kind, and one resource of each kind that a route can name."""

from reinette.models.accounts import Role
from tests.factories.accounts import create_user
from tests.factories.area import CHANTEMERLE
from tests.factories.driver import book_assigned_ride, perform_actions
from tests.factories.family import create_child, create_parent
from tests.factories.fleet import create_vehicle
from tests.factories.payments import add_credit, save_card
from tests.factories.rides import book_ride

SHARED_RIDE_TIME = "2027-01-15T12:00:00Z"
CHILD_RIDE_TIME = "2027-01-14T15:00:00Z"


async def create_actors(context):
    """Return the users by actor name. The anonymous actor is None."""
    parent = await create_parent(context)
    return {
        "anonymous": None,
        "rider": await create_user(context),
        "other_rider": await create_user(context),
        "parent": parent,
        "other_parent": await create_parent(context),
        "child": await create_child(context, parent),
        "driver": await create_user(context, Role.DRIVER),
        "other_driver": await create_user(context, Role.DRIVER),
        "operator": await create_user(context, Role.OPERATOR),
    }


async def create_resources(client, context, actors):
    """Return the values of the placeholders in paths, query strings and bodies."""
    rider, child = actors["rider"], actors["child"]
    van = await create_vehicle(context, driver=actors["driver"])
    await add_credit(context, child, 10_000)
    await save_card(context, actors["parent"])

    completed_ride = await book_assigned_ride(context, rider, scheduled_at=None)
    await perform_actions(client, van.driver, completed_ride.id, "start", "pick_up", "drop_off")
    ride = await book_assigned_ride(context, rider)
    child_ride = await book_assigned_ride(context, child, scheduled_at=CHILD_RIDE_TIME)
    shared_ride = await book_ride(context, rider, scheduled_at=SHARED_RIDE_TIME, shared=True)
    invitation = await client.post(f"/rides/{shared_ride.id}/invitation", headers=rider.headers)
    location = await client.post(
        "/me/locations", json={"name": "Home", **CHANTEMERLE._asdict()}, headers=rider.headers
    )
    await create_vehicle(context, driver=actors["other_driver"])

    return {
        "ride_id": ride.id,
        "completed_ride_id": completed_ride.id,
        "shared_ride_id": shared_ride.id,
        "child_ride_id": child_ride.id,
        "payment_id": completed_ride.payment_id,
        "child_id": child.id,
        "rider_id": rider.id,
        "customer_id": rider.id,
        "user_id": rider.id,
        "driver_id": van.driver.id,
        "vehicle_id": van.id,
        "trip_id": ride.trip_id,
        "location_id": location.json()["id"],
        "token": invitation.json()["url"].rpartition("/")[2],
    }
