import pytest

from tests.factories.family import create_child, create_parent
from tests.factories.purchases import buy_plan, get_membership_status

SEASON_PLAN = {
    "price_cents": 5900,
    "discount_pct": 25,
    "is_on_sale": True,
    "starts": "2027-02-01",
    "ends": "2027-04-15",
}


async def put_season_plan(client, operator, **fields):
    return await client.put(
        "/operator/plans/season", json=SEASON_PLAN | fields, headers=operator.headers
    )


async def list_pending_gifts(client, operator):
    path = "/operator/memberships?gift_status=pending"
    return (await client.get(path, headers=operator.headers)).json()["items"]


async def test_changed_plan_is_offered_to_riders(client, rider, operator):
    await put_season_plan(client, operator)

    season = (await client.get("/plans", headers=rider.headers)).json()[1]

    assert season | {"is_on_sale": True} == SEASON_PLAN | {"code": "season"}


async def test_changed_plan_leaves_existing_memberships(client, rider, operator):
    membership = (await buy_plan(client, rider, plan="season")).json()

    await put_season_plan(client, operator)

    assert (await get_membership_status(client, rider))["active"] == membership


async def test_plan_taken_off_sale_cannot_be_bought(client, rider, operator):
    await put_season_plan(client, operator, is_on_sale=False, price_cents=4900)

    assert (await buy_plan(client, rider, plan="season")).json()["code"] == "plan_unavailable"


@pytest.mark.parametrize(
    "fields", [{"discount_pct": 31}, {"price_cents": 0}, {"ends": "2027-01-31"}, {"starts": None}]
)
async def test_invalid_plan_is_refused(client, operator, fields):
    assert (await put_season_plan(client, operator, **fields)).json()["code"] == "invalid_request"


async def test_overview_counts_members_and_gifts(client, rider, operator):
    await buy_plan(client, rider)

    overview = (await client.get("/operator/plans", headers=operator.headers)).json()

    assert [plan["active_member_count"] for plan in overview["plans"]] == [1, 0]
    assert overview["pending_gift_count"] == 1


async def test_sent_gift_leaves_the_list_and_shows_to_the_member(client, rider, operator):
    membership_id = (await buy_plan(client, rider)).json()["id"]

    await client.post(f"/operator/memberships/{membership_id}/gift", headers=operator.headers)

    assert await list_pending_gifts(client, operator) == []
    assert (await get_membership_status(client, rider))["gift_status"] == "sent"


async def test_gift_of_a_child_lists_the_parents_email(client, context, operator):
    parent = await create_parent(context)
    child = await create_child(context, parent)
    await buy_plan(client, parent, child_id=str(child.id))

    [gift] = await list_pending_gifts(client, operator)

    assert (gift["name"], gift["email"]) == (child.profile.name, parent.profile.email)
