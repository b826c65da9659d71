import pytest
from sqlmodel import select

from reinette.errors.payments import AccountClosedError
from reinette.models.accounts import Profile
from reinette.models.payments import Payment
from tests.factories.accounts import create_user
from tests.factories.family import create_child, create_parent
from tests.factories.fleet import create_vehicle
from tests.factories.rides import book_ride, get_ride

HOME = {"lat": 44.93461, "lng": 6.58732, "label": "12 Rue du Centre"}


async def book_and_cancel_ride(client, context, rider):
    await create_vehicle(context)
    ride = await book_ride(context, rider, pickup=HOME, note="Door code 1234")
    await client.post(f"/rides/{ride.id}/cancel", json={}, headers=rider.headers)
    return ride


async def delete_account_with_history(client, context, rider):
    ride = await book_and_cancel_ride(client, context, rider)
    (await client.delete("/me", headers=rider.headers)).raise_for_status()
    return await get_ride(context, ride.id)


async def get_refusal_code(client, user):
    return (await client.delete("/me", headers=user.headers)).json()["code"]


async def test_deletion_revokes_token(client, rider):
    await client.delete("/me", headers=rider.headers)

    assert (await client.get("/me", headers=rider.headers)).status_code == 401


async def test_booking_authenticated_before_the_deletion_is_refused(client, context, rider):
    await create_vehicle(context)
    await client.delete("/me", headers=rider.headers)

    with pytest.raises(AccountClosedError):
        await book_ride(context, rider)


async def test_deletion_removes_contact_details(client, context, rider):
    await client.delete("/me", headers=rider.headers)

    async with context.database.read() as session:
        profile = await session.get_one(Profile, rider.id)
    assert (profile.name, profile.email, profile.phone) == ("—", None, None)


async def test_deletion_reduces_ride_to_communes(client, context, rider):
    ride = await delete_account_with_history(client, context, rider)

    assert (ride.pickup_label, ride.pickup_address, ride.pickup_lat, ride.note) == (
        "Saint-Chaffrey",
        None,
        44.93,
        "",
    )


async def test_deletion_keeps_payments(client, context, rider):
    ride = await delete_account_with_history(client, context, rider)

    async with context.database.read() as session:
        assert (await session.exec(select(Payment.ride_id))).all() == [ride.id]


async def test_open_ride_blocks_deletion(client, context, rider):
    await create_vehicle(context)
    await book_ride(context, rider)

    assert await get_refusal_code(client, rider) == "account_has_open_rides"


async def test_child_blocks_deletion(client, context):
    parent = await create_parent(context)
    await create_child(context, parent)

    assert await get_refusal_code(client, parent) == "account_has_children"


async def test_credit_blocks_deletion(client, context):
    user = await create_user(context, credit_cents=1)

    assert await get_refusal_code(client, user) == "account_has_credit"


async def test_payment_with_unknown_outcome_blocks_deletion(client, context, rider):
    await context.gateways.payments.set_mode("timeout")
    await book_and_cancel_ride(client, context, rider)

    assert await get_refusal_code(client, rider) == "account_has_unfinished_payment"


async def test_deletion_removes_the_name_from_the_audit_log(client, rider, operator):
    body = {"name": "Camille Faure", "phone": "06 39 98 12 34", "language": "fr"}
    await client.put(f"/operator/customers/{rider.id}", json=body, headers=operator.headers)

    await client.delete("/me", headers=rider.headers)

    entries = (await client.get("/operator/audit", headers=operator.headers)).json()["items"]
    assert [entry["subject"] for entry in entries] == ["—"]
