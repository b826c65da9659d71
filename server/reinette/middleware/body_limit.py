"""Request body size limit. Starlette's own middleware cannot answer with a JSON refusal."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 64 * 1024
# An upload route sets this scope key to its own limit before it reads the body.
BODY_LIMIT_SCOPE_KEY = "reinette.max_body_bytes"


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > scope.get(BODY_LIMIT_SCOPE_KEY, MAX_BODY_BYTES):
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
