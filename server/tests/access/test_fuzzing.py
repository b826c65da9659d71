"""Sends each operation seeded, generated input, valid and invalid, and expects no server error."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error

from reinette.app import create_api
from tests.access.rules import RULES
from tests.access.scenario import create_actors, create_resources

EXAMPLES_PER_OPERATION = 20
PREFERRED_ACTORS = ["parent", "rider", "driver", "operator"]

SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def choose_actor(operation):
    rule = next(rule for rule in RULES if rule.route == operation.label)
    return next(actor for actor in PREFERRED_ACTORS if actor in rule.allowed_actors)


def send_generated_requests(operation, base_url, headers, ids):
    modes = schemathesis.GenerationMode

    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        operation.as_strategy(modes.POSITIVE) | operation.as_strategy(modes.NEGATIVE), st.booleans()
    )
    def send_request(case, should_use_real_ids):
        # Generated ids name nothing, so alone they would never get past the lookup.
        if should_use_real_ids:
            case.path_parameters.update(
                {name: str(ids[name]) for name in case.path_parameters if name in ids}
            )
        case.call_and_validate(base_url, headers=headers, checks=[not_a_server_error])

    send_request()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_input_causes_no_server_error(client, context, live_url, operation):
    actors = await create_actors(context)
    ids = await create_resources(client, context, actors)
    base_url = live_url.replace("ws://", "http://").removesuffix("/live")
    headers = actors[choose_actor(operation)].headers

    await asyncio.to_thread(send_generated_requests, operation, base_url, headers, ids)
