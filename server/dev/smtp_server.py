"""A real SMTP server on a loopback port, with a self-signed certificate."""

import asyncio
import ssl
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import Message
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import find_free_port

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
)


@dataclass
class Mailbox:
    port: int
    messages: list[Message] = field(default_factory=list)
    # While true, a message is neither stored nor answered.
    is_hanging: bool = False

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        if self.is_hanging:
            await asyncio.Event().wait()
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"


def create_certificate(directory: Path) -> Path:
    """Return the path of a PEM file with a key and a certificate for 127.0.0.1."""
    path = directory / "smtp.pem"
    arguments = [*CERTIFICATE_COMMAND.split(), "-keyout", str(path), "-out", str(path)]
    subprocess.run(arguments, check=True, capture_output=True)
    return path


@contextmanager
def run_smtp_server(certificate_path: Path | None) -> Iterator[Mailbox]:
    """Yield the server's mailbox. Without `certificate_path` the server offers no STARTTLS."""
    tls_context = None
    if certificate_path:
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(certificate_path)
    mailbox = Mailbox(find_free_port())
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, tls_context=tls_context)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
