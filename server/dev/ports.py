"""Loopback ports for servers that tests and benchmarks start."""

import socket


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port: int = probe.getsockname()[1]
        return port
