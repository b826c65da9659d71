"""The behaviour that the server needs from every `PushGateway`.

The suite runs against the fake unless CONTRACT_PUSH_GATEWAY names another factory. A real provider
also needs CONTRACT_PUSH_TOKEN and CONTRACT_PUSH_PLATFORM, which identify a test phone.
"""

import os
from uuid import uuid4

import pytest

from dev.fake_push import INVALID_TOKEN_VALUE
from reinette.gateways.push import DevicePlatform, DeviceToken
from reinette.main import load_gateway

PLATFORM = DevicePlatform(os.environ.get("CONTRACT_PUSH_PLATFORM", "android"))
VALID_TOKEN = DeviceToken(PLATFORM, os.environ.get("CONTRACT_PUSH_TOKEN", "device-token"))
INVALID_TOKEN = DeviceToken(PLATFORM, INVALID_TOKEN_VALUE)


def create_gateway():
    return load_gateway(os.environ.get("CONTRACT_PUSH_GATEWAY", "dev.fake_push:FakePushGateway"))


@pytest.fixture
async def gateway():
    gateway = create_gateway()
    await gateway.register(VALID_TOKEN)
    return gateway


async def send_notification(gateway, tokens, body="Léa arrived at Chantemerle at 16:32."):
    data = {"notification_id": str(uuid4()), "kind": "child_arrived"}
    return await gateway.notify(uuid4(), "Léa has arrived", body, tokens=tokens, data=data)


async def test_registered_token_is_accepted(gateway):
    assert await send_notification(gateway, [VALID_TOKEN]) == set()


async def test_registration_is_idempotent(gateway):
    await gateway.register(VALID_TOKEN)

    assert await send_notification(gateway, [VALID_TOKEN]) == set()


async def test_token_registered_by_another_process_is_accepted(gateway):
    assert await send_notification(create_gateway(), [VALID_TOKEN]) == set()


async def test_invalid_token_is_returned_instead_of_raised(gateway):
    assert await send_notification(gateway, [INVALID_TOKEN, VALID_TOKEN]) == {INVALID_TOKEN}


async def test_body_with_markup_and_emoji_is_accepted(gateway):
    assert await send_notification(gateway, [VALID_TOKEN], '<b>"x"</b>\n\\ 🎿') == set()
