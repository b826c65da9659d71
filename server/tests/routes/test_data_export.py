from tests.factories.family import create_child, create_parent
from tests.factories.fleet import create_vehicle
from tests.factories.payments import NEW_CARD_PAYER
from tests.factories.rides import book_ride


async def export_data(client, user):
    return (await client.get("/me/export", headers=user.headers)).json()


async def test_export_holds_own_rides_only(client, context, rider):
    await create_vehicle(context)
    await create_vehicle(context)
    own_ride = await book_ride(context, rider)
    await book_ride(context, await create_parent(context))

    export = await export_data(client, rider)

    assert [ride["reference"] for ride in export["rides"]] == [own_ride.reference]


async def test_export_includes_children(client, context):
    parent = await create_parent(context)
    child = await create_child(context, parent)

    export = await export_data(client, parent)

    assert {profile["id"] for profile in export["profiles"]} == {str(parent.id), str(child.id)}


async def test_export_omits_card_token(client, rider):
    card = {"card_token": NEW_CARD_PAYER["card_token"]}
    await client.put("/me/card", json=card, headers=rider.headers)

    [saved_card] = (await export_data(client, rider))["saved_cards"]

    assert saved_card.keys() == {"user_id", "brand", "last4", "exp"}
