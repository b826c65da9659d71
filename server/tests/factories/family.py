from reinette.models.accounts import Role
from tests.factories.accounts import create_user


async def create_parent(context, **fields):
    return await create_user(context, Role.PARENT, **({"name": "Claire Martin"} | fields))


async def create_child(context, parent, **fields):
    """Return a signed-in child of `parent`, without credit."""
    defaults = {"name": "Léa", "birth_year": 2012, "phone": None, "parent_id": parent.id}
    return await create_user(context, Role.CHILD, **(defaults | fields))
