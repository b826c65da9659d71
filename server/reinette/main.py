"""The production entry point, which `reinette serve` runs in each worker."""

import gc
from pkgutil import resolve_name
from typing import Any

from fastapi import FastAPI

from reinette.app import create_app
from reinette.clock import SystemClock
from reinette.gateways import Gateways
from reinette.gateways.smtp import SmtpMailGateway
from reinette.logs import configure_logging
from reinette.settings import Settings

# With the default of 700, every request triggers several collections.
GARBAGE_COLLECTION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    """Exempt the objects of start-up from collections, which pause every request in progress."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)


def load_gateway(factory_path: str | None) -> Any:
    return resolve_name(factory_path)() if factory_path else None


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging()
    gateways = Gateways(
        mail=SmtpMailGateway(settings),
        payments=load_gateway(settings.payment_gateway),
        push=load_gateway(settings.push_gateway),
    )
    app = create_app(settings, gateways, SystemClock())
    tune_garbage_collector()
    return app
