"""`reinette serve` in a process of its own, on a loopback port."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx

from tests.smtp_server import find_free_port

STARTUP_TIMEOUT_S = 120
REINETTE_COMMAND = Path(sys.executable).with_name("reinette")
PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "r8Xq2LmZt5Vw9KpB3nHc7YdF1gJs6AeU",
    "PUBLIC_URL": "https://reinette.example.com",
    "SMTP_HOST": "127.0.0.1",
    "MAIL_FROM": "reinette@example.com",
}


def wait_until_healthy(url, process):
    deadline = time.monotonic() + STARTUP_TIMEOUT_S
    while time.monotonic() < deadline and process.poll() is None:
        with suppress(httpx.TransportError):
            if httpx.get(f"{url}/health", trust_env=False).is_success:
                return
        time.sleep(0.1)
    raise TimeoutError(f"{url} did not start; exit code {process.returncode}")


@contextmanager
def run_production_server(log_path, **settings):
    """Yield the server's URL. `settings` are environment variables. Output goes to `log_path`."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    environment = os.environ | PRODUCTION_ENVIRONMENT | {k: str(v) for k, v in settings.items()}
    command = [REINETTE_COMMAND, "serve", "--port", str(port), "--workers", "1"]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file) as process,
    ):
        try:
            wait_until_healthy(url, process)
            yield url
        finally:
            process.terminate()
