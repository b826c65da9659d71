"""What the server expects of every `PaymentGateway`.

To check a provider in its sandbox, set CONTRACT_PAYMENT_GATEWAY to the factory's import path, and
CONTRACT_CARD_TOKEN and CONTRACT_DECLINED_CARD_TOKEN to reusable test tokens.
"""

import asyncio
import os
import re
from dataclasses import replace
from pkgutil import resolve_name
from uuid import uuid4

import pytest

from reinette.gateways.payments import AuthorizationRequest, GatewayRefusalError
from tests.factories.payments import DECLINED_TOKEN, VISA_TOKEN

CARD_TOKEN = os.environ.get("CONTRACT_CARD_TOKEN", VISA_TOKEN)
DECLINED_CARD_TOKEN = os.environ.get("CONTRACT_DECLINED_CARD_TOKEN", DECLINED_TOKEN)


@pytest.fixture
def gateway(gateways):
    factory_path = os.environ.get("CONTRACT_PAYMENT_GATEWAY")
    return resolve_name(factory_path)() if factory_path else gateways.payments


@pytest.fixture
def authorization():
    return AuthorizationRequest(
        payment_id=uuid4(),
        user_id=uuid4(),
        card_token=CARD_TOKEN,
        amount_cents=2000,
        should_capture=False,
        should_save_card=False,
    )


async def assert_refundable_cents(gateway, payment_id, expected_cents):
    """The interface cannot read a balance, so refund it and expect nothing to be left."""
    if expected_cents:
        await gateway.refund(payment_id, uuid4(), expected_cents)
    with pytest.raises(GatewayRefusalError):
        await gateway.refund(payment_id, uuid4(), 1)


async def test_saved_card_has_display_details(gateway):
    card = await gateway.save_card(uuid4(), CARD_TOKEN)

    assert card.brand
    assert re.fullmatch(r"\d{4}", card.last4)
    assert re.fullmatch(r"\d\d/\d\d", card.exp)


async def test_saved_card_can_be_authorized(gateway, authorization):
    card = await gateway.save_card(authorization.user_id, CARD_TOKEN)

    assert await gateway.authorize(replace(authorization, card_token=card.provider_pm_id)) == card


async def test_card_saved_with_a_payment_can_be_authorized_again(gateway, authorization):
    card = await gateway.authorize(replace(authorization, should_save_card=True))
    second = replace(authorization, payment_id=uuid4(), card_token=card.provider_pm_id)

    assert await gateway.authorize(second) == card


async def test_unknown_card_token_is_refused(gateway):
    with pytest.raises(GatewayRefusalError):
        await gateway.save_card(uuid4(), "unknown")


async def test_declined_card_is_refused_on_each_repeat(gateway, authorization):
    for _ in range(2):
        with pytest.raises(GatewayRefusalError):
            await gateway.authorize(replace(authorization, card_token=DECLINED_CARD_TOKEN))


async def test_hold_charges_nothing(gateway, authorization):
    await gateway.authorize(authorization)

    await assert_refundable_cents(gateway, authorization.payment_id, 0)


async def test_parallel_repeats_of_an_authorization_charge_once(gateway, authorization):
    charge = replace(authorization, should_capture=True)

    await asyncio.gather(*(gateway.authorize(charge) for _ in range(3)))

    await assert_refundable_cents(gateway, charge.payment_id, 2000)


async def test_repeated_partial_capture_charges_once(gateway, authorization):
    await gateway.authorize(authorization)

    await gateway.capture(authorization.payment_id, 1400)
    await gateway.capture(authorization.payment_id, 1400)

    await assert_refundable_cents(gateway, authorization.payment_id, 1400)


async def test_capture_above_the_hold_is_refused(gateway, authorization):
    await gateway.authorize(authorization)

    with pytest.raises(GatewayRefusalError):
        await gateway.capture(authorization.payment_id, 2001)


async def test_repeated_void_releases_the_hold(gateway, authorization):
    await gateway.authorize(authorization)

    await gateway.void(authorization.payment_id)
    await gateway.void(authorization.payment_id)

    with pytest.raises(GatewayRefusalError):
        await gateway.capture(authorization.payment_id, 2000)


async def test_repeated_refund_id_refunds_once(gateway, authorization):
    await gateway.authorize(replace(authorization, should_capture=True))
    refund_id = uuid4()

    await gateway.refund(authorization.payment_id, refund_id, 1500)
    await gateway.refund(authorization.payment_id, refund_id, 1500)

    await assert_refundable_cents(gateway, authorization.payment_id, 500)
