import pytest

from reinette.gateways.push import DevicePlatform, DeviceToken
from reinette.services.messages import push
from reinette.services.messages.outbox import deliver_due_notifications
from tests.factories.family import (
    create_child,
    create_notification,
    register_push_token,
)


@pytest.fixture
async def child(context, parent):
    return await create_child(context, parent)


async def list_pushed_tokens(context, *users):
    """Notify each of `users`, and return the (user id, token) pairs that the gateway received."""
    for user in users:
        await create_notification(context, user)
    await deliver_due_notifications(context)
    sent = context.gateways.push.sent
    return [(call.user_id, token.value) for call in sent for token in call.tokens]


async def test_token_is_registered_with_gateway(client, gateways, parent):
    await register_push_token(client, parent, "phone")

    assert gateways.push.registered_tokens == {DeviceToken(DevicePlatform.ANDROID, "phone")}


async def test_token_of_parents_former_phone_belongs_to_child_only(client, context, parent, child):
    await register_push_token(client, parent, "phone")

    await register_push_token(client, child, "phone")

    assert await list_pushed_tokens(context, parent, child) == [(child.id, "phone")]


async def test_token_changes_owner_while_gateway_fails(client, context, gateways, parent, child):
    await register_push_token(client, parent, "phone")
    gateways.push.mode = "fail"
    await register_push_token(client, child, "phone")
    gateways.push.mode = "deliver"

    assert await list_pushed_tokens(context, parent) == []


async def test_rotated_token_replaces_previous_token(client, context, parent):
    await register_push_token(client, parent, "old")

    await register_push_token(client, parent, "new")

    assert await list_pushed_tokens(context, parent) == [(parent.id, "new")]


async def test_sign_out_deletes_token(client, context, parent):
    await register_push_token(client, parent)

    await client.post("/auth/sign-out", headers=parent.headers)

    assert await list_pushed_tokens(context, parent) == []


async def test_hanging_gateway_gives_service_unavailable(client, gateways, monkeypatch, parent):
    monkeypatch.setattr(push, "PUSH_TIMEOUT_S", 0.01)
    gateways.push.mode = "hang"

    assert (await register_push_token(client, parent)).status_code == 503


async def test_unregistered_token_receives_nothing(client, context, parent):
    await register_push_token(client, parent)

    await client.delete("/me/push-token", headers=parent.headers)

    assert await list_pushed_tokens(context, parent) == []
