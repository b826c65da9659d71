"""A real server on a loopback port, for WebSocket tests."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager, suppress

import uvicorn
import websockets

EVENT_TIMEOUT_S = 20


@asynccontextmanager
async def serve_app(app):
    """Serve `app` with its event hub but without its scheduler. Yields the URL of /live."""
    event_hub = app.state.context.event_hub
    with event_hub.subscribe(["startup"]) as queue:
        listener = asyncio.create_task(event_hub.run())
        await asyncio.wait_for(queue.get(), EVENT_TIMEOUT_S)
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        serving = asyncio.create_task(server.serve([server_socket]))
        try:
            yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/live"
        finally:
            server.should_exit = True
            await serving
            listener.cancel()
            with suppress(asyncio.CancelledError):
                await listener


@asynccontextmanager
async def connect_live(live_url, user):
    """Yield a WebSocket whose subscription for `user` is active."""
    async with websockets.connect(live_url, proxy=None) as websocket:
        await websocket.send(user.token)
        await wait_for_event(websocket, "resync")
        yield websocket


async def wait_for_event(websocket, event_type):
    async with asyncio.timeout(EVENT_TIMEOUT_S):
        while True:
            event = json.loads(await websocket.recv())
            if event["type"] == event_type:
                return event
