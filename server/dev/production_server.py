"""`reinette serve` in a process of its own, on a loopback port."""

import os
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
import psutil

from dev.environment import DEV_SECRET_KEY
from dev.ports import find_free_port

STARTUP_TIMEOUT_S = 120
REINETTE_COMMAND = Path(sys.executable).with_name("reinette")
PRODUCTION_ENVIRONMENT = {
    # The key of `create_dev_settings`, so that the server accepts the tokens of a test's context.
    "SECRET_KEY": DEV_SECRET_KEY,
    "PUBLIC_URL": "https://reinette.example.com",
    "SMTP_HOST": "127.0.0.1",
    "MAIL_FROM": "reinette@example.com",
    # Makes the gateway factories of `dev` importable.
    "PYTHONPATH": str(Path(__file__).parents[1]),
}


@dataclass(frozen=True)
class ProductionServer:
    url: str
    process: psutil.Process

    def list_workers(self) -> list[psutil.Process]:
        """Return the worker processes. A single worker runs in the main process."""
        children = self.process.children()
        workers = [child for child in children if "--multiprocessing-fork" in child.cmdline()]
        return workers or [self.process]


def wait_until_healthy(url: str, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_S
    while time.monotonic() < deadline and process.poll() is None:
        with suppress(httpx.TransportError):
            if httpx.get(f"{url}/health", trust_env=False).is_success:
                return
        time.sleep(0.1)
    raise TimeoutError(f"{url} did not start; exit code {process.returncode}")


@contextmanager
def run_production_server(
    log_path: Path, worker_count: int = 1, **settings: object
) -> Iterator[ProductionServer]:
    """Run the server with `settings` as environment variables. Its output goes to `log_path`."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    environment = os.environ | PRODUCTION_ENVIRONMENT | {k: str(v) for k, v in settings.items()}
    command = [str(REINETTE_COMMAND), "serve", f"--port={port}", f"--workers={worker_count}"]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file) as process,
    ):
        try:
            wait_until_healthy(url, process)
            yield ProductionServer(url, psutil.Process(process.pid))
        finally:
            process.terminate()
