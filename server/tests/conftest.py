"""Each test gets its own copy of a database that the migrations built."""

from datetime import UTC, datetime

import httpx
import hypothesis
import pytest

from dev.clock import FrozenClock
from dev.databases import create_temporary_database
from dev.environment import create_dev_settings, create_fake_gateways
from reinette.app import create_api
from reinette.context import create_context
from reinette.database import Database
from reinette.migration import migrate_database
from reinette.models.accounts import Role
from tests.factories.accounts import create_user
from tests.factories.family import create_parent
from tests.live_server import serve_app

# A Thursday in school term, 10:00 in the valley.
START_TIME = datetime(2027, 1, 14, 9, 0, tzinfo=UTC)

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def template_url():
    with create_temporary_database() as url:
        database = Database(create_dev_settings(url))
        await migrate_database(database)
        await database.close()
        yield url


@pytest.fixture
def database_url(template_url):
    with create_temporary_database(template_url) as url:
        yield url


@pytest.fixture
def clock():
    return FrozenClock(START_TIME)


@pytest.fixture
async def gateways(database_url):
    gateways = create_fake_gateways(database_url)
    yield gateways
    await gateways.payments.close()


@pytest.fixture
async def context(database_url, gateways, clock):
    context = create_context(create_dev_settings(database_url), gateways, clock)
    yield context
    await context.database.close()


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def app(api, context):
    api.state.context = context
    return api


@pytest.fixture
async def client(app):
    """An anonymous client. Jobs do not run unless the test calls them."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        yield client


@pytest.fixture
async def live_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def rider(context):
    return await create_user(context, Role.RIDER, name="Camille Faure")


@pytest.fixture
async def operator(context):
    return await create_user(context, Role.OPERATOR, name="Hélène Roux")


@pytest.fixture
async def parent(context):
    return await create_parent(context)
