"""The development application: the real routes with fake gateways, plus the routes under /dev."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import routes
from dev.clock import AdjustableClock
from dev.environment import create_dev_settings, create_fake_gateways
from reinette.app import create_app
from reinette.discovery import collect_attributes


def create_dev_app(database_url: str, public_url: str) -> FastAPI:
    settings = create_dev_settings(database_url, public_url)
    app = create_app(settings, create_fake_gateways(database_url), AdjustableClock())
    for router in collect_attributes(routes, "router"):
        app.include_router(router, prefix="/dev", include_in_schema=False)
    # The browser preview of the app runs on another port of the same machine.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
