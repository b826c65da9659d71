"""Sign-in without a code, for the debug panel and end-to-end tests."""

from fastapi import APIRouter
from sqlmodel import select

from dev.logins import LOGINS, Login
from reinette.models.accounts import Profile, Role
from reinette.routes.dependencies import Context
from reinette.schemas.accounts import SessionResponse
from reinette.schemas.base import Email, Name, RequestModel
from reinette.services.accounts.sessions import create_session

router = APIRouter()


class LoginRequest(RequestModel):
    """`role`, `name` and `phone` apply only if no profile has `email` yet."""

    email: Email
    role: Role = Role.RIDER
    name: Name = "Alex Morel"
    phone: str = "+33639981234"


@router.get("/logins")
async def list_logins() -> list[Login]:
    return LOGINS


@router.post("/sessions")
async def create_dev_session(context: Context, body: LoginRequest) -> SessionResponse:
    async with context.database.begin() as session:
        profile = (await session.exec(select(Profile).where(Profile.email == body.email))).first()
        if profile is None:
            profile = Profile(**body.model_dump(), created_at=context.clock.now())
            session.add(profile)
            await session.flush()
        return create_session(context, session, profile)
