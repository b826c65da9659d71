"""Demo data, loaded once into an empty development database."""

from sqlmodel import select

from dev.logins import LOGINS
from reinette.context import AppContext
from reinette.models.accounts import Profile


async def seed_demo_data(context: AppContext) -> None:
    async with context.database.begin() as session:
        if (await session.exec(select(Profile.id).limit(1))).first():
            return
        session.add_all(Profile(**vars(login), created_at=context.clock.now()) for login in LOGINS)
