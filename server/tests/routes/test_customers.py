from uuid import uuid4

import pytest

from reinette.models.accounts import Role
from tests.factories.accounts import create_user
from tests.factories.family import create_child, create_parent
from tests.factories.payments import create_membership, save_card

DETAILS = {"name": "Odile Rey", "phone": "04 65 71 12 34", "language": "fr"}


async def search_names(client, operator, **params):
    response = await client.get("/operator/customers", params=params, headers=operator.headers)
    return [customer["name"] for customer in response.json()["items"]]


async def get_customer(client, operator, customer_id):
    return await client.get(f"/operator/customers/{customer_id}", headers=operator.headers)


async def put_customer(client, operator, customer, **fields):
    path = f"/operator/customers/{customer.id}"
    return await client.put(path, json=DETAILS | fields, headers=operator.headers)


@pytest.mark.parametrize(
    "text",
    [
        "ZOE",
        "d’arc zoé",
        "zoe anne",
        "an",
        "06 39 98 77",
        "+33 (0)6.39.98.77.88",
        "0033639987788",
        "77 88",
        "za@exa",
    ],
)
async def test_search_finds_a_customer_by_name_phone_or_email(
    client, context, operator, rider, text
):
    await create_user(context, name="Zoé-Anne d'Arc", phone="+33639987788", email="za@example.com")

    assert await search_names(client, operator, q=text) == ["Zoé-Anne d'Arc"]


@pytest.mark.parametrize("text", ["%", "_", "\\", "c_mille"])
async def test_search_treats_wildcards_as_text(client, operator, rider, text):
    assert await search_names(client, operator, q=text) == []


async def test_staff_and_deleted_accounts_are_not_listed(client, context, operator, rider):
    await create_user(context, Role.DRIVER)
    await create_user(context, deleted_at=context.clock.now())

    assert await search_names(client, operator) == ["Camille Faure"]


async def test_list_is_filtered_by_role(client, context, operator):
    await create_child(context, await create_parent(context))

    assert await search_names(client, operator, role="child") == ["Léa"]


async def test_child_is_listed_with_the_name_of_the_parent(client, context, operator):
    await create_child(context, await create_parent(context))

    response = await client.get("/operator/customers?q=léa", headers=operator.headers)

    assert response.json()["items"][0]["parent_name"] == "Claire Martin"


async def test_detail_has_the_plan_and_the_saved_card(client, context, operator, rider):
    await create_membership(context, rider)
    await save_card(context, rider)

    detail = (await get_customer(client, operator, rider.id)).json()

    assert (detail["membership"]["plan"], detail["saved_card"]["last4"]) == ("month", "4242")


async def test_details_link_parent_and_child(client, context, operator):
    parent = await create_parent(context)
    child = await create_child(context, parent)

    parent_detail = (await get_customer(client, operator, parent.id)).json()
    child_detail = (await get_customer(client, operator, child.id)).json()

    assert parent_detail["children"][0]["id"] == str(child.id)
    assert child_detail["parent"]["id"] == str(parent.id)


async def test_operator_or_unknown_id_is_not_a_customer(client, operator):
    responses = [await get_customer(client, operator, id_) for id_ in (operator.id, uuid4())]

    assert [response.status_code for response in responses] == [404, 404]


async def test_caller_without_email_is_created_as_a_rider(client, operator):
    response = await client.post("/operator/customers", json=DETAILS, headers=operator.headers)

    customer = response.json()
    assert (customer["role"], customer["phone"]) == ("rider", "+33465711234")


async def test_address_of_another_account_is_refused(client, operator, rider):
    body = DETAILS | {"email": rider.profile.email}

    response = await client.post("/operator/customers", json=body, headers=operator.headers)

    assert response.json()["code"] == "email_in_use"


async def test_missing_email_can_be_added(client, context, operator):
    caller = await create_user(context, email=None)

    response = await put_customer(client, operator, caller, email="odile@example.com")

    assert response.json()["email"] == "odile@example.com"


async def test_existing_email_is_never_replaced(client, operator, rider):
    response = await put_customer(client, operator, rider, email="other@example.com")

    assert (response.json()["name"], response.json()["email"]) == ("Odile Rey", rider.profile.email)


async def test_child_cannot_be_edited(client, context, operator):
    child = await create_child(context, await create_parent(context))

    assert (await put_customer(client, operator, child)).status_code == 404
