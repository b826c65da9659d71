"""Route parameters: the context, the caller and the caller's role.

Dependencies are `async` even without I/O, because FastAPI runs the others in a thread pool.
"""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from reinette.context import AppContext
from reinette.errors.base import ForbiddenError, UnauthenticatedError
from reinette.language import Language, parse_accept_language
from reinette.models.accounts import Profile, Role
from reinette.services.accounts.sessions import Identity, authenticate_token

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language"))


async def get_client_host(request: Request) -> str:
    return request.client.host if request.client else "unix-socket"


async def get_identity(request: Request, credentials: Credentials) -> Identity:
    if credentials is None:
        raise UnauthenticatedError
    return await authenticate_token(await get_context(request), credentials.credentials)


def require_role(*roles: Role) -> Callable[..., Awaitable[Profile]]:
    async def get_profile(request: Request, credentials: Credentials) -> Profile:
        profile = (await get_identity(request, credentials)).profile
        if profile.role not in roles:
            raise ForbiddenError
        return profile

    return get_profile


Context = Annotated[AppContext, Depends(get_context)]
RequestLanguage = Annotated[Language, Depends(get_language)]
ClientHost = Annotated[str, Depends(get_client_host)]
CurrentIdentity = Annotated[Identity, Depends(get_identity)]
IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", min_length=8, max_length=100)]

AnyUser = Annotated[Profile, Depends(require_role(*Role))]
Customer = Annotated[Profile, Depends(require_role(Role.RIDER, Role.PARENT, Role.CHILD))]
AdultCustomer = Annotated[Profile, Depends(require_role(Role.RIDER, Role.PARENT))]
Driver = Annotated[Profile, Depends(require_role(Role.DRIVER))]
Operator = Annotated[Profile, Depends(require_role(Role.OPERATOR))]
