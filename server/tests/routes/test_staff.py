import asyncio

import pytest

from reinette.models.accounts import Role
from tests.factories.accounts import create_user
from tests.factories.fleet import create_vehicle
from tests.factories.payments import add_credit
from tests.factories.rides import book_ride

DETAILS = {"email": "Paul@Example.com", "name": "Paul Martin", "phone": "06 39 98 12 34"}


@pytest.fixture
async def colleague(context):
    return await create_user(context, Role.OPERATOR, name="Paul Martin")


async def add_operator(client, operator, **fields):
    return await client.post("/operator/staff", json=DETAILS | fields, headers=operator.headers)


async def set_active(client, operator, target, is_active):
    body = {"is_active": is_active}
    return await client.patch(f"/operator/staff/{target.id}", json=body, headers=operator.headers)


async def test_added_operator_is_listed_with_normalized_details(client, operator):
    await add_operator(client, operator)

    staff = (await client.get("/operator/staff", headers=operator.headers)).json()

    assert (staff[1]["email"], staff[1]["phone"]) == ("paul@example.com", "+33639981234")


async def test_unused_rider_account_becomes_the_operator(client, operator, rider):
    response = await add_operator(client, operator, email=rider.profile.email)

    assert response.json()["id"] == str(rider.id)


async def test_rider_token_does_not_become_an_operator_token(client, operator, rider):
    await add_operator(client, operator, email=rider.profile.email)

    assert (await client.get("/operator/staff", headers=rider.headers)).status_code == 401


async def test_address_of_a_rider_with_credit_is_refused(client, context, operator, rider):
    await add_credit(context, rider, 500)

    response = await add_operator(client, operator, email=rider.profile.email)

    assert response.json()["code"] == "email_in_use"


async def test_address_of_a_rider_with_a_ride_is_refused(client, context, operator, rider):
    await create_vehicle(context)
    await book_ride(context, rider)

    response = await add_operator(client, operator, email=rider.profile.email)

    assert response.json()["code"] == "email_in_use"


async def test_parallel_additions_of_one_address_create_one_operator(client, operator):
    responses = await asyncio.gather(*(add_operator(client, operator) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_deactivated_operator_stays_signed_out_after_reactivation(
    client, operator, colleague
):
    await set_active(client, operator, colleague, False)
    await set_active(client, operator, colleague, True)

    assert (await client.get("/me", headers=colleague.headers)).status_code == 401


async def test_operator_cannot_deactivate_own_account(client, operator):
    response = await set_active(client, operator, operator, False)

    assert response.json()["code"] == "self_deactivation"


async def test_mutual_deactivation_leaves_one_operator(client, operator, colleague):
    responses = await asyncio.gather(
        set_active(client, operator, colleague, False),
        set_active(client, colleague, operator, False),
    )

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_driver_cannot_be_deactivated_as_staff(client, context, operator):
    driver = await create_user(context, Role.DRIVER)

    assert (await set_active(client, operator, driver, False)).status_code == 404
