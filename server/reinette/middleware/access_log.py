"""One log line per request, with the route's template in place of its URL."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("reinette.access")


class AccessLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                route_path = getattr(scope.get("route"), "path", "(no route)")
                duration_ms = (time.perf_counter() - started_at) * 1000
                status = message["status"]
                logger.info("%s %s %s %.0f ms", scope["method"], route_path, status, duration_ms)
            await send(message)

        await self._app(scope, receive, log_and_send)
