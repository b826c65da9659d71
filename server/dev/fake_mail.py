"""A mail gateway that keeps its messages in memory."""

import asyncio
from typing import Literal

from reinette.gateways.mail import Mail, MailDeliveryError


class FakeMailGateway:
    def __init__(self) -> None:
        self.mode: Literal["deliver", "fail", "hang"] = "deliver"
        self.sent: list[Mail] = []

    async def send(self, mail: Mail) -> None:
        if self.mode == "fail":
            raise MailDeliveryError("FakeMailGateway.mode is 'fail'")
        if self.mode == "hang":
            await asyncio.Event().wait()
        self.sent.append(mail)
