"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from reinette import routes
from reinette.clock import Clock
from reinette.context import AppContext, create_context
from reinette.discovery import collect_attributes
from reinette.error_handling import register_error_handlers
from reinette.gateways import Gateways
from reinette.middleware.access_log import AccessLogMiddleware
from reinette.middleware.body_limit import BodyLimitMiddleware
from reinette.scheduler import start_scheduler
from reinette.schemas.base import ErrorResponse
from reinette.settings import Settings


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    listener = asyncio.create_task(context.event_hub.run())
    scheduler = start_scheduler(context)
    yield
    scheduler.shutdown(wait=False)
    listener.cancel()
    await context.database.close()


def create_api() -> FastAPI:
    """Return the routes and middleware, without the context that serving a request needs."""
    app = FastAPI(
        title="Reinette",
        lifespan=run_background_tasks,
        docs=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    # Routes are tried in order, and the many operator routes get few of the requests.
    routers = collect_attributes(routes, "router")
    for router in sorted(routers, key=lambda router: router.prefix.startswith("/operator")):
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    app.add_middleware(AccessLogMiddleware)
    return app


def create_app(settings: Settings, gateways: Gateways, clock: Clock) -> FastAPI:
    app = create_api()
    app.state.context = create_context(settings, gateways, clock)
    return app
