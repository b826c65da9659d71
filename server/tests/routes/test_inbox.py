from reinette.language import Language
from reinette.models.notifications import NotificationKind
from tests.factories.family import create_notification, create_parent, list_inbox
from tests.live_server import connect_live, wait_for_event


async def create_support_notification(context, user):
    kind = NotificationKind.SUPPORT_REPLIED
    await create_notification(context, user, kind, author="Hélène", preview="Hello")


async def count_unread(client, user):
    return (await client.get("/inbox/unread", headers=user.headers)).json()


async def test_inbox_pages_newest_first(client, context, clock, parent):
    for name in ("Léa", "Tom", "Zoé"):
        clock.advance(minutes=1)
        await create_notification(context, parent, rider=name)

    first_page = (await client.get("/inbox?limit=2", headers=parent.headers)).json()
    params = {"cursor": first_page["next_cursor"]}
    second_page = (await client.get("/inbox", params=params, headers=parent.headers)).json()

    titles = [item["title"] for item in first_page["items"] + second_page["items"]]
    assert titles == ["Zoé has arrived", "Tom has arrived", "Léa has arrived"]


async def test_inbox_excludes_other_users(client, context, parent, rider):
    await create_notification(context, parent)

    assert await list_inbox(client, rider) == []


async def test_message_is_in_language_of_recipient(client, context):
    parent = await create_parent(context, language=Language.FR)
    await create_notification(context, parent)

    [message] = await list_inbox(client, parent)

    assert message["body"] == "Léa est arrivé(e) à Chantemerle à 10:00."


async def test_placeholder_in_name_stays_text(client, context, parent):
    await create_notification(context, parent, rider="{time}")

    assert (await list_inbox(client, parent))[0]["title"] == "{time} has arrived"


async def test_unread_counts_include_support_replies(client, context, parent):
    await create_notification(context, parent)
    await create_support_notification(context, parent)

    assert await count_unread(client, parent) == {"unread_count": 2, "support_unread_count": 1}


async def test_marking_one_kind_leaves_others_unread(client, context, parent):
    await create_notification(context, parent)
    await create_support_notification(context, parent)

    await client.post("/inbox/read", json={"kind": "support_replied"}, headers=parent.headers)

    assert await count_unread(client, parent) == {"unread_count": 1, "support_unread_count": 0}


async def test_marking_all_affects_only_caller(client, context, parent, rider):
    await create_notification(context, parent)
    await create_notification(context, rider)

    await client.post("/inbox/read", json={}, headers=parent.headers)

    assert (await count_unread(client, parent))["unread_count"] == 0
    assert (await count_unread(client, rider))["unread_count"] == 1


async def test_new_message_is_announced_live(context, live_url, parent):
    async with connect_live(live_url, parent) as websocket:
        await create_notification(context, parent)

        assert await wait_for_event(websocket, "inbox_changed")
