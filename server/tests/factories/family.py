from reinette.models.accounts import Role
from reinette.models.notifications import NotificationKind
from reinette.services.messages.notifications import notify_user
from tests.factories.accounts import create_user


async def create_parent(context, **fields):
    return await create_user(context, Role.PARENT, **({"name": "Claire Martin"} | fields))


async def create_child(context, parent, **fields):
    """Return a signed-in child of `parent`, without credit."""
    defaults = {"name": "Léa", "birth_year": 2012, "phone": None, "parent_id": parent.id}
    return await create_user(context, Role.CHILD, **(defaults | fields))


async def register_push_token(client, user, token="device-token"):
    body = {"token": token, "platform": "android"}
    return await client.put("/me/push-token", json=body, headers=user.headers)


async def create_notification(context, user, kind=NotificationKind.CHILD_ARRIVED, **values):
    defaults = {"rider": "Léa", "dropoff": "Chantemerle", "time": "10:00"}
    async with context.database.begin() as session:
        await notify_user(session, user.profile, kind, defaults | values, context.clock.now())


async def list_inbox(client, user):
    return (await client.get("/inbox", headers=user.headers)).json()["items"]
