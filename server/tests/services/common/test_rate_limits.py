import asyncio
from datetime import timedelta

import pytest

from reinette.context import create_context
from reinette.errors.base import RateLimitedError
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit

LIMIT = RateLimit("test", max_requests=5, window=timedelta(minutes=10))


@pytest.fixture
async def other_worker(context):
    """A context that shares only PostgreSQL with `context`."""
    other_context = create_context(context.settings, context.gateways, context.clock)
    yield other_context
    await other_context.database.close()


async def test_limit_holds_across_two_workers(context, other_worker):
    workers = [context, other_worker] * LIMIT.max_requests

    results = await asyncio.gather(
        *(enforce_rate_limit(worker, LIMIT, "subject") for worker in workers),
        return_exceptions=True,
    )

    assert [type(result) for result in results].count(RateLimitedError) == LIMIT.max_requests
    assert results.count(None) == LIMIT.max_requests
