from dataclasses import dataclass
from uuid import uuid4

from reinette.models.accounts import Profile, Role
from reinette.services.accounts.sessions import create_session


@dataclass(frozen=True)
class SignedInUser:
    profile: Profile
    token: str

    @property
    def id(self):
        return self.profile.id

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def build_payment_headers(self, idempotency_key=None):
        return {**self.headers, "Idempotency-Key": idempotency_key or str(uuid4())}


async def create_user(context, role=Role.RIDER, **fields):
    defaults = {
        "email": None if role is Role.CHILD else f"{uuid4().hex}@example.com",
        "name": "Alex Morel",
        "phone": "+33639981234",
        "created_at": context.clock.now(),
    }
    profile = Profile(role=role, **(defaults | fields))
    async with context.database.begin() as session:
        session.add(profile)
        await session.flush()
        return SignedInUser(profile, create_session(context, session, profile).token)
