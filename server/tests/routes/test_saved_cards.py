from dataclasses import replace

from dev.fake_payments import FakePaymentMode
from tests.factories.family import create_child, create_parent
from tests.factories.payments import NEW_CARD_PAYER, VISA_TOKEN, add_credit, save_card
from tests.factories.purchases import buy_plan, post_topup

VISA = {"brand": "visa", "last4": "4242", "exp": "12/30"}


async def put_card(client, user, card_token=VISA_TOKEN):
    return await client.put("/me/card", json={"card_token": card_token}, headers=user.headers)


async def get_card(client, user):
    return (await client.get("/me/card", headers=user.headers)).json()


async def test_saved_card_is_returned_without_its_token(client, rider):
    await put_card(client, rider)

    assert await get_card(client, rider) == VISA


async def test_new_card_replaces_the_saved_card(client, context, rider):
    await save_card(context, rider)

    await put_card(client, rider, "fake_mastercard_4444_0629")

    assert (await get_card(client, rider))["last4"] == "4444"


async def test_rejected_card_leaves_the_saved_card(client, context, rider):
    await save_card(context, rider)

    response = await put_card(client, rider, "forged")

    assert response.json()["code"] == "card_rejected"
    assert await get_card(client, rider) == VISA


async def test_card_number_is_refused_as_a_token(client, rider):
    response = await put_card(client, rider, "4242424242424242")

    assert response.json()["code"] == "invalid_request"
    assert "4242" not in response.text


async def test_gateway_timeout_saves_no_card(client, gateways, rider):
    await gateways.payments.set_mode(FakePaymentMode.TIMEOUT)

    assert (await put_card(client, rider)).json()["code"] == "service_unavailable"
    assert await get_card(client, rider) is None


async def test_removed_card_is_gone(client, context, rider):
    await save_card(context, rider)

    await client.delete("/me/card", headers=rider.headers)

    assert await get_card(client, rider) is None


async def test_payment_saves_a_new_card_on_request(client, rider):
    await post_topup(client, rider, payer=NEW_CARD_PAYER | {"should_save_card": True})

    assert await get_card(client, rider) == VISA


async def test_payment_saves_no_card_by_default(client, rider):
    await post_topup(client, rider)

    assert await get_card(client, rider) is None


async def test_child_is_offered_credit_only(client, context):
    child = await create_child(context, await create_parent(context))
    await add_credit(context, child, 700)

    response = await client.get("/payment-options", headers=child.headers)

    assert response.json() == {
        "is_card_payment_available": False,
        "saved_card": None,
        "credit_cents": 700,
    }


async def test_card_payment_is_refused_without_a_gateway(app, client, context, gateways, rider):
    app.state.context = replace(context, gateways=replace(gateways, payments=None))

    assert (await post_topup(client, rider)).json()["code"] == "payments_unavailable"


async def test_credit_pays_without_a_gateway(app, client, context, gateways, rider):
    app.state.context = replace(context, gateways=replace(gateways, payments=None))
    await add_credit(context, rider, 1200)

    assert (await buy_plan(client, rider, payer={"method": "credit"})).status_code == 201
