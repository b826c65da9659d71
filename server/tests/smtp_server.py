"""A real SMTP server on a loopback port, with a self-signed certificate."""

import socket
import ssl
import subprocess
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
)


class Mailbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return probe.getsockname()[1]


def create_certificate(directory):
    """Return the path of a PEM file with a key and a certificate for 127.0.0.1."""
    path = directory / "smtp.pem"
    arguments = [*CERTIFICATE_COMMAND.split(), "-keyout", path, "-out", path]
    subprocess.run(arguments, check=True, capture_output=True)
    return path


@contextmanager
def run_smtp_server(certificate_path):
    """Yield the port and the received messages. Without a certificate there is no STARTTLS."""
    tls_context = None
    if certificate_path:
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(certificate_path)
    mailbox = Mailbox()
    controller = Controller(mailbox, "127.0.0.1", find_free_port(), tls_context=tls_context)
    controller.start()
    try:
        yield controller.port, mailbox.messages
    finally:
        controller.stop()
