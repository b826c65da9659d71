"""Changes to the signed-in user's own profile."""

from uuid import UUID

from reinette.context import AppContext
from reinette.errors.base import ForbiddenError
from reinette.models.accounts import Profile, Role
from reinette.rules.phone_numbers import normalize_phone_number
from reinette.schemas.accounts import ProfileUpdate


async def update_profile(context: AppContext, user_id: UUID, update: ProfileUpdate) -> Profile:
    changes = update.model_dump(exclude_none=True)
    if update.phone is not None:
        changes["phone"] = normalize_phone_number(update.phone)
    async with context.database.begin() as session:
        profile = await session.get_one(Profile, user_id)
        # A child's name and phone number are the parent's to edit.
        if profile.role is Role.CHILD and changes.keys() - {"language"}:
            raise ForbiddenError
        profile.sqlmodel_update(changes)
    return profile
