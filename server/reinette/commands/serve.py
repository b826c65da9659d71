"""The production server."""

from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError

from reinette.commands.runner import exit_with_error
from reinette.settings import Settings

# Clients send one message, their token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Above the longest gateway timeout, so that a payment in progress can finish.
SHUTDOWN_TIMEOUT_S = 15
# A new worker answers only after its imports. With uvicorn's 5 s, a busy host never starts one.
WORKER_HEALTH_CHECK_TIMEOUT_S = 60

commands = typer.Typer()


def check_settings() -> None:
    try:
        Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error("\n".join(["Invalid settings:", *lines]))


@commands.command("serve")
def serve_app(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 2,
) -> None:
    """Serve the API and the console, and run the periodic jobs."""
    check_settings()
    uvicorn.run(
        "reinette.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Events are small, and each compressed connection would keep its own buffers.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_S,
    )
