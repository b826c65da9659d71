import asyncio

import pytest

from reinette.models.accounts import Role
from reinette.services.family.children import MAX_CHILD_COUNT
from tests.factories.accounts import create_user
from tests.factories.family import create_child, create_parent
from tests.factories.payments import add_credit, get_credit_cents


@pytest.fixture
async def child(context, parent):
    return await create_child(context, parent)


async def add_child(client, user, **fields):
    body = {"name": "Tom", "birth_year": 2014} | fields
    return await client.post("/family/children", json=body, headers=user.headers)


async def update_child(client, user, child, **fields):
    return await client.patch(f"/family/children/{child.id}", json=fields, headers=user.headers)


async def remove_child(client, user, child):
    return await client.delete(f"/family/children/{child.id}", headers=user.headers)


async def list_children(client, user):
    return (await client.get("/family/children", headers=user.headers)).json()


async def get_role(client, user):
    return (await client.get("/me", headers=user.headers)).json()["role"]


async def test_adding_child_makes_rider_a_parent(client, rider):
    await add_child(client, rider)

    assert await get_role(client, rider) == "parent"


async def test_new_child_may_ride_at_night_but_not_share(client, rider):
    child = (await add_child(client, rider)).json()

    assert (child["allows_night_rides"], child["allows_shared_rides"]) == (True, False)


async def test_phone_is_stored_in_e164(client, rider):
    response = await add_child(client, rider, phone="06 39 98 12 34")

    assert response.json()["phone"] == "+33639981234"


async def test_invalid_phone_is_refused(client, rider):
    assert (await add_child(client, rider, phone="12")).json()["code"] == "invalid_phone"


@pytest.mark.parametrize("birth_year", [2008, 2028, 10**30])
async def test_birth_year_out_of_range_is_refused(client, rider, birth_year):
    response = await add_child(client, rider, birth_year=birth_year)

    assert response.json()["message"] == "Enter a year from 2009 to 2027."


async def test_parallel_repeats_add_one_child(client, rider):
    responses = await asyncio.gather(*(add_child(client, rider) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_child_count_is_limited(client, context, parent):
    for index in range(MAX_CHILD_COUNT):
        await create_child(context, parent, name=f"Child {index}")

    assert (await add_child(client, parent)).json()["code"] == "too_many_children"


async def test_incomplete_profile_cannot_add_child(client, context):
    user = await create_user(context, Role.RIDER, phone=None)

    assert (await add_child(client, user)).json()["code"] == "profile_incomplete"


async def test_child_cannot_add_child(client, child):
    assert (await add_child(client, child)).status_code == 403


async def test_list_shows_own_children_with_balance(client, context, parent, child):
    await create_child(context, await create_parent(context), name="Noah")
    await add_credit(context, child, 1340)

    children = await list_children(client, parent)

    assert [(item["name"], item["credit_cents"]) for item in children] == [("Léa", 1340)]


async def test_update_keeps_omitted_fields(client, parent, child):
    updated = (await update_child(client, parent, child, allows_night_rides=False)).json()

    assert (updated["name"], updated["allows_night_rides"]) == ("Léa", False)


async def test_empty_phone_removes_number(client, context, parent):
    child = await create_child(context, parent, phone="+33639981234")

    assert (await update_child(client, parent, child, phone="")).json()["phone"] is None


async def test_child_past_age_limit_can_still_be_edited(client, context, parent):
    child = await create_child(context, parent, birth_year=2008)

    response = await update_child(client, parent, child, name="Lea", birth_year=2008)

    assert response.json()["name"] == "Lea"


async def test_removal_returns_credit_to_parent(client, context, parent, child):
    await add_credit(context, child, 1340)

    await remove_child(client, parent, child)

    assert await get_credit_cents(context, parent) == 1340
    assert await get_credit_cents(context, child) == 0


async def test_parallel_removals_return_credit_once(client, context, parent, child):
    await add_credit(context, child, 1340)

    await asyncio.gather(*(remove_child(client, parent, child) for _ in range(3)))

    assert await get_credit_cents(context, parent) == 1340


async def test_removal_signs_child_out(client, parent, child):
    await remove_child(client, parent, child)

    assert (await client.get("/me", headers=child.headers)).status_code == 401


async def test_removed_child_is_not_listed(client, parent, child):
    await remove_child(client, parent, child)

    assert await list_children(client, parent) == []


async def test_removing_last_child_makes_parent_a_rider(client, parent, child):
    await remove_child(client, parent, child)

    assert await get_role(client, parent) == "rider"


async def test_removing_one_of_two_children_keeps_parent_role(client, context, parent, child):
    await create_child(context, parent, name="Tom")

    await remove_child(client, parent, child)

    assert await get_role(client, parent) == "parent"
