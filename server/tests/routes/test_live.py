import pytest
import websockets

from reinette.services.common.live_events import publish_live_event
from tests.live_server import connect_live, wait_for_event


async def test_user_receives_only_own_events(context, live_url, rider, operator):
    async with connect_live(live_url, rider) as websocket:
        async with context.database.begin() as session:
            publish_live_event(session, {"type": "probe", "index": 0}, user_ids=[operator.id])
            publish_live_event(session, {"type": "probe", "index": 1}, to_operators=True)
            publish_live_event(session, {"type": "probe", "index": 2}, user_ids=[rider.id])

        assert (await wait_for_event(websocket, "probe"))["index"] == 2


async def test_invalid_token_closes_connection(live_url):
    async with websockets.connect(live_url, proxy=None) as websocket:
        await websocket.send("invalid")

        with pytest.raises(websockets.ConnectionClosedError, match="1008"):
            await websocket.recv()


async def test_sign_out_closes_connection(client, live_url, rider):
    async with connect_live(live_url, rider) as websocket:
        await client.post("/auth/sign-out", headers=rider.headers)

        with pytest.raises(websockets.ConnectionClosedError, match="1008"):
            await wait_for_event(websocket, "probe")
