import logging.config

import pytest
from fastapi.routing import iter_route_contexts
from pydantic import ValidationError

from dev.databases import DEFAULT_DATABASE_URL
from dev.fake_push import FakePushGateway
from dev.production_server import PRODUCTION_ENVIRONMENT
from reinette.main import create_production_app


@pytest.fixture
def set_environment(monkeypatch):
    # The production configuration would replace the log handlers of pytest.
    monkeypatch.setattr(logging.config, "dictConfig", lambda config: None)

    monkeypatch.setenv("DATABASE_URL", DEFAULT_DATABASE_URL)

    def set_environment(**overrides):
        for name, value in (PRODUCTION_ENVIRONMENT | overrides).items():
            monkeypatch.setenv(name, str(value))

    return set_environment


def test_missing_secret_is_refused(set_environment, monkeypatch):
    set_environment()
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        create_production_app()


@pytest.mark.parametrize("secret_key", ["", "changeme", "a" * 64, "secret" * 10])
def test_weak_secret_is_refused(set_environment, secret_key):
    set_environment(SECRET_KEY=secret_key)

    with pytest.raises(ValidationError, match="SECRET_KEY must be a random string"):
        create_production_app()


def test_production_app_has_no_dev_route(set_environment):
    set_environment()

    paths = [route.path for route in iter_route_contexts(create_production_app().routes)]

    assert "/rides" in paths
    assert [path for path in paths if path.startswith("/dev")] == []


def test_no_gateway_is_configured_by_default(set_environment):
    set_environment()

    gateways = create_production_app().state.context.gateways

    assert (gateways.payments, gateways.push) == (None, None)


def test_gateway_is_loaded_from_import_path(set_environment):
    set_environment(PUSH_GATEWAY="dev.fake_push:FakePushGateway")

    assert isinstance(create_production_app().state.context.gateways.push, FakePushGateway)
