"""Calls every route as every kind of user, and compares who gets in with `RULES`."""

import json
import re
from uuid import uuid4

import pytest
import websockets
from fastapi.routing import iter_route_contexts

from tests.access.rules import RULES
from tests.access.scenario import create_actors, create_resources

PLACEHOLDER_PATTERN = re.compile(r"\{([\w:]+)\}")
HTTP_RULES = [rule for rule in RULES if not rule.route.startswith("WEBSOCKET")]
[LIVE_RULE] = [rule for rule in RULES if rule.route == "WEBSOCKET /live"]


@pytest.fixture
async def actors(context):
    return await create_actors(context)


def fill_placeholders(text, ids):
    return PLACEHOLDER_PATTERN.sub(lambda match: str(ids.get(match[1], uuid4())), text)


async def is_admitted(client, rule, user, ids):
    method, route_path = rule.route.split()
    path = fill_placeholders(rule.path or route_path, ids)
    body = json.loads(fill_placeholders(json.dumps(rule.body), ids))
    headers = user.build_payment_headers() if user else {}
    response = await client.request(method, path, json=body, headers=headers)
    return response.status_code not in ({401, 403, 404} if rule.is_owned else {401, 403})


async def can_subscribe(live_url, user):
    async with websockets.connect(live_url, proxy=None) as websocket:
        await websocket.send(user.token if user else "")
        try:
            return json.loads(await websocket.recv()) == {"type": "resync"}
        except websockets.ConnectionClosedError:
            return False


def test_every_route_has_rule(api):
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(api.routes)
        for method in route.methods or ["WEBSOCKET"]
        if method != "HEAD"
    }

    assert routes == {rule.route for rule in RULES}


@pytest.mark.parametrize("rule", HTTP_RULES, ids=lambda rule: rule.route)
async def test_route_admits_only_declared_actors(client, context, actors, rule):
    ids = await create_resources(client, context, actors) if rule.is_owned else {}
    # Allowed actors go last, because their request may delete the resource.
    names = sorted(actors, key=lambda name: name in rule.allowed_actors)

    admitted_actors = {name for name in names if await is_admitted(client, rule, actors[name], ids)}

    assert admitted_actors == rule.allowed_actors


async def test_websocket_admits_only_declared_actors(live_url, actors):
    admitted_actors = {name for name, user in actors.items() if await can_subscribe(live_url, user)}

    assert admitted_actors == LIVE_RULE.allowed_actors
