"""The interface for sending e-mail."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class MailGateway(Protocol):
    async def send(self, mail: Mail) -> None:
        """Send `mail` as plain text, or raise `MailDeliveryError`."""
