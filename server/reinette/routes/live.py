"""The WebSocket that streams live events.

The client's first message is its token, which keeps the token out of URLs and proxy logs. The
server answers with a `resync` event once the subscription is active.
"""

import asyncio
import json
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from reinette.errors.base import UnauthenticatedError
from reinette.event_hub import RESYNC_MESSAGE
from reinette.routes.dependencies import Context
from reinette.services.accounts.sessions import authenticate_token
from reinette.services.common.live_events import SESSION_REVOKED_EVENT, list_topics

TOKEN_TIMEOUT_S = 10
SESSION_REVOKED_MESSAGE = json.dumps(SESSION_REVOKED_EVENT)

router = APIRouter()


@router.websocket("/live")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_S)
        if message["type"] == "websocket.disconnect":
            return
        identity = await authenticate_token(context, message.get("text") or "")
    except (TimeoutError, UnauthenticatedError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return

    topics = list_topics(identity.profile, identity.session_id)
    with context.event_hub.subscribe(topics) as queue:
        queue.put_nowait(RESYNC_MESSAGE)
        sender = asyncio.create_task(send_events(websocket, queue))
        try:
            # The client sends nothing after its token, so any message ends the connection.
            await websocket.receive()
        finally:
            sender.cancel()


async def send_events(websocket: WebSocket, queue: asyncio.Queue[str]) -> None:
    with suppress(WebSocketDisconnect):
        message = None
        while message != SESSION_REVOKED_MESSAGE:
            message = await queue.get()
            await websocket.send_text(message)
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
