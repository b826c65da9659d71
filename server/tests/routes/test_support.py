import asyncio

import pytest

from reinette.models.accounts import Role
from reinette.services.messages.support import MESSAGE_LIMIT, PREVIEW_LENGTH
from tests.factories.accounts import create_user
from tests.factories.family import list_inbox
from tests.live_server import connect_live, wait_for_event

KEY = "message-key"


@pytest.fixture
def send_message(client, clock):
    def send_message(user, body="Do you carry skis?", **fields):
        clock.advance(seconds=1)
        return client.post("/support/messages", json={"body": body} | fields, headers=user.headers)

    return send_message


@pytest.fixture
def send_reply(client, clock, operator):
    def send_reply(user, body="Yes, up to eight pairs.", **fields):
        clock.advance(seconds=1)
        path = f"/operator/support/threads/{user.id}/messages"
        return client.post(path, json={"body": body} | fields, headers=operator.headers)

    return send_reply


@pytest.fixture
def list_thread_names(client, operator):
    async def list_thread_names(status):
        path = f"/operator/support/threads?status={status}"
        page = (await client.get(path, headers=operator.headers)).json()
        return [thread["name"] for thread in page["items"]]

    return list_thread_names


async def list_messages(client, user):
    return (await client.get("/support/messages", headers=user.headers)).json()["items"]


async def test_thread_lists_both_sides_newest_first(client, rider, send_message, send_reply):
    await send_message(rider)
    await send_reply(rider)

    messages = await list_messages(client, rider)

    authors = [(message["from_role"], message["author_first_name"]) for message in messages]
    assert authors == [("operator", "Hélène"), ("rider", "Camille")]


async def test_thread_excludes_other_users(client, context, rider, send_message):
    await send_message(rider)

    assert await list_messages(client, await create_user(context)) == []


async def test_driver_can_write(context, send_message):
    assert (await send_message(await create_user(context, Role.DRIVER))).status_code == 201


async def test_parallel_retries_store_one_message(client, rider, send_message):
    await asyncio.gather(*(send_message(rider, idempotency_key=KEY) for _ in range(3)))

    assert len(await list_messages(client, rider)) == 1


async def test_idempotency_key_is_scoped_to_thread(context, rider, send_message):
    await send_message(rider, "First", idempotency_key=KEY)

    response = await send_message(await create_user(context), "Second", idempotency_key=KEY)

    assert response.json()["body"] == "Second"


@pytest.mark.parametrize("body", ["", " \n ", "x" * 2001, "\x00"], ids=str.__len__)
async def test_invalid_body_is_refused(rider, send_message, body):
    assert (await send_message(rider, body)).status_code == 422


async def test_markup_is_stored_unchanged(rider, send_message):
    assert (await send_message(rider, "<b>x</b> =1+1")).json()["body"] == "<b>x</b> =1+1"


async def test_message_rate_is_limited(rider, send_message):
    for _ in range(MESSAGE_LIMIT.max_requests):
        await send_message(rider)

    assert (await send_message(rider)).status_code == 429


async def test_unanswered_threads_list_longest_wait_first(
    context, rider, send_message, list_thread_names
):
    await send_message(rider)
    await send_message(await create_user(context, name="Noah Petit"))
    await send_message(rider, "Hello?")

    assert await list_thread_names("unanswered") == ["Camille Faure", "Noah Petit"]


async def test_reply_moves_thread_to_answered(rider, send_message, send_reply, list_thread_names):
    await send_message(rider)

    await send_reply(rider)

    assert await list_thread_names("unanswered") == []
    assert await list_thread_names("answered") == ["Camille Faure"]


async def test_new_message_reopens_thread(rider, send_message, send_reply, list_thread_names):
    await send_reply(rider)

    await send_message(rider)

    assert await list_thread_names("unanswered") == ["Camille Faure"]


async def test_thread_is_resolved_without_reply(
    client, rider, operator, send_message, list_thread_names
):
    await send_message(rider, "Thanks!")

    await client.post(f"/operator/support/threads/{rider.id}/resolve", headers=operator.headers)

    assert await list_thread_names("answered") == ["Camille Faure"]


async def test_summary_counts_threads_not_messages(client, rider, operator, send_message):
    await send_message(rider)
    await send_message(rider)

    response = await client.get("/operator/support/summary", headers=operator.headers)

    assert response.json() == {"unanswered_count": 1}


async def test_user_without_messages_has_empty_thread(client, rider, operator):
    response = await client.get(f"/operator/support/threads/{rider.id}", headers=operator.headers)

    assert (response.json()["name"], response.json()["last_message_at"]) == ("Camille Faure", None)


async def test_retried_reply_notifies_once(client, rider, send_reply):
    await send_reply(rider, idempotency_key=KEY)
    await send_reply(rider, idempotency_key=KEY)

    assert [item["title"] for item in await list_inbox(client, rider)] == ["Hélène from Reinette"]


async def test_long_reply_is_shortened_in_notification(client, rider, send_reply):
    await send_reply(rider, "x" * 2000)

    assert (await list_inbox(client, rider))[0]["body"] == "x" * PREVIEW_LENGTH + "…"


async def test_operator_hears_of_message_live(live_url, rider, operator, send_message):
    async with connect_live(live_url, operator) as websocket:
        await send_message(rider)

        assert await wait_for_event(websocket, "support_changed")
