import asyncio
from contextlib import suppress
from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from dev.fake_push import INVALID_TOKEN_VALUE, FakePushGateway
from reinette.context import create_context
from reinette.gateways.mail import Mail
from reinette.gateways.push import PushDeliveryError
from reinette.gateways.smtp import SmtpMailGateway
from reinette.models.accounts import Profile
from reinette.models.notifications import NotificationKind
from reinette.services.accounts.anonymization import anonymize_profile
from reinette.services.messages import push
from reinette.services.messages.outbox import LEASE_DURATION, deliver_due_notifications
from tests.factories.family import (
    create_notification,
    create_parent,
    list_inbox,
    register_push_token,
)

ARRIVAL_TEXT = "Léa arrived at Chantemerle at 10:00."
ARRIVAL_MAIL = Mail("claire@example.com", "Léa has arrived", ARRIVAL_TEXT)


@pytest.fixture
async def parent(client, context):
    parent = await create_parent(context, email=ARRIVAL_MAIL.to)
    await register_push_token(client, parent)
    return parent


@pytest.fixture
async def arrival(context, parent):
    await create_notification(context, parent)


@pytest.fixture
async def restarted_context(context):
    """A second server process: the same database, but no shared memory with the push gateway."""
    gateways = replace(context.gateways, push=FakePushGateway())
    restarted_context = create_context(context.settings, gateways, context.clock)
    yield restarted_context
    await restarted_context.database.close()


async def exhaust_retries(context):
    for _ in range(8):
        await deliver_due_notifications(context)
        context.clock.advance(hours=12)


async def interrupt_delivery(context, monkeypatch):
    """Cancel a delivery during its gateway call, as the death of the worker would."""
    task = asyncio.create_task(deliver_due_notifications(context))

    async def cancel_delivery(*arguments, **options):
        task.cancel()
        await asyncio.Event().wait()

    monkeypatch.setattr(context.gateways.push, "notify", cancel_delivery)
    with suppress(asyncio.CancelledError):
        await task


def list_pushed_bodies(context):
    return [call.body for call in context.gateways.push.sent]


async def test_arrival_is_pushed_once(context, arrival):
    await exhaust_retries(context)

    assert list_pushed_bodies(context) == [ARRIVAL_TEXT]


async def test_pushed_arrival_is_not_mailed(context, gateways, arrival):
    await exhaust_retries(context)

    assert gateways.mail.sent == []


async def test_parallel_workers_push_each_notification_once(context, parent):
    for _ in range(20):
        await create_notification(context, parent)

    await asyncio.gather(*(deliver_due_notifications(context) for _ in range(4)))

    assert len(list_pushed_bodies(context)) == 20


@pytest.mark.parametrize("mode", ["fail", "hang"])
async def test_arrival_is_mailed_in_same_run_when_push_is_down(
    context, gateways, monkeypatch, arrival, mode
):
    monkeypatch.setattr(push, "PUSH_TIMEOUT_S", 0.01)
    gateways.push.mode = mode

    await deliver_due_notifications(context)

    assert gateways.mail.sent == [ARRIVAL_MAIL]


async def test_arrival_is_mailed_when_gateway_raises_unexpected_error(
    context, gateways, monkeypatch, arrival
):
    monkeypatch.setattr(gateways.push, "notify", AsyncMock(side_effect=KeyError))

    await deliver_due_notifications(context)

    assert gateways.mail.sent == [ARRIVAL_MAIL]


async def test_arrival_is_mailed_when_push_is_not_configured(context, gateways, arrival):
    await deliver_due_notifications(replace(context, gateways=replace(gateways, push=None)))

    assert gateways.mail.sent == [ARRIVAL_MAIL]


async def test_arrival_is_mailed_when_parent_has_no_token(context, gateways):
    await create_notification(context, await create_parent(context, email=ARRIVAL_MAIL.to))

    await deliver_due_notifications(context)

    assert gateways.mail.sent == [ARRIVAL_MAIL]


async def test_arrival_is_mailed_when_every_token_is_invalid(
    client, context, gateways, parent, arrival
):
    await register_push_token(client, parent, INVALID_TOKEN_VALUE)

    await deliver_due_notifications(context)

    assert gateways.mail.sent == [ARRIVAL_MAIL]


async def test_invalid_token_is_deleted(client, context, parent, arrival):
    await register_push_token(client, parent, INVALID_TOKEN_VALUE)

    await deliver_due_notifications(context)

    async with context.database.read() as session:
        assert await push.load_tokens_by_user_id(session, [parent.id]) == {}


async def test_arrival_is_mailed_once_across_push_retries(context, gateways, arrival):
    gateways.push.mode = "fail"

    await exhaust_retries(context)

    assert gateways.mail.sent == [ARRIVAL_MAIL]


async def test_other_kinds_are_not_mailed(context, gateways, parent):
    gateways.push.mode = "fail"
    await create_notification(context, parent, NotificationKind.CHILD_CREDIT_LOW, shortfall="2 €")

    await exhaust_retries(context)

    assert gateways.mail.sent == []


async def test_failed_mail_is_retried(context, gateways, clock, arrival):
    gateways.push.mode = gateways.mail.mode = "fail"
    await deliver_due_notifications(context)
    gateways.mail.mode = "deliver"
    clock.advance(seconds=30)

    await deliver_due_notifications(context)

    assert gateways.mail.sent == [ARRIVAL_MAIL]


async def test_push_is_abandoned_after_five_attempts(context, gateways, monkeypatch, arrival):
    monkeypatch.setattr(gateways.push, "notify", AsyncMock(side_effect=PushDeliveryError))

    await exhaust_retries(context)

    assert gateways.push.notify.await_count == 5


async def test_arrival_is_stored_once_when_every_channel_fails(
    client, context, gateways, parent, arrival
):
    gateways.push.mode = gateways.mail.mode = "fail"

    await exhaust_retries(context)

    assert [item["body"] for item in await list_inbox(client, parent)] == [ARRIVAL_TEXT]


async def test_failed_push_is_retried_after_restart(
    context, restarted_context, gateways, clock, arrival
):
    gateways.push.mode = "fail"
    await deliver_due_notifications(context)
    clock.advance(seconds=10)

    await deliver_due_notifications(restarted_context)

    assert list_pushed_bodies(restarted_context) == [ARRIVAL_TEXT]


async def test_push_interrupted_by_worker_death_is_sent_when_lease_expires(
    context, restarted_context, clock, monkeypatch, arrival
):
    await interrupt_delivery(context, monkeypatch)
    clock.advance(seconds=LEASE_DURATION.total_seconds())

    await deliver_due_notifications(restarted_context)

    assert list_pushed_bodies(restarted_context) == [ARRIVAL_TEXT]


async def test_gateway_error_message_is_not_logged(context, gateways, monkeypatch, caplog, arrival):
    monkeypatch.setattr(gateways.push, "notify", AsyncMock(side_effect=OSError("device-token")))

    await deliver_due_notifications(context)

    assert "failed with OSError" in caplog.text
    assert "device-token" not in caplog.text


async def test_markup_and_line_breaks_in_name_stay_text_in_mail(context, gateways):
    name = "<b>x</b> =1+1\r\nBcc: other@example.com"
    await create_notification(context, await create_parent(context), rider=name)
    await deliver_due_notifications(context)

    message = SmtpMailGateway(context.settings)._build_message(gateways.mail.sent[0])

    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)
    assert message.get_content().startswith("<b>x</b> =1+1")


async def test_account_deletion_during_gateway_call_does_not_block_other_arrivals(
    context, gateways, clock, monkeypatch, parent, arrival
):
    other_parent = await create_parent(context)
    await create_notification(context, other_parent)

    async def delete_account_and_fail(*arguments, **options):
        async with context.database.begin() as session:
            await anonymize_profile(session, await session.get_one(Profile, parent.id), clock.now())
        raise PushDeliveryError

    monkeypatch.setattr(gateways.push, "notify", delete_account_and_fail)

    await deliver_due_notifications(context)

    assert [mail.to for mail in gateways.mail.sent] == [other_parent.profile.email]
