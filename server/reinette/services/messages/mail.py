"""Mail delivery with a deadline."""

import asyncio

from reinette.context import AppContext
from reinette.gateways.mail import Mail, MailDeliveryError

# Below the app's request timeout of 15 s.
MAIL_TIMEOUT_S = 10


async def send_mail(context: AppContext, mail: Mail) -> None:
    """Send `mail`, or raise `MailDeliveryError` within `MAIL_TIMEOUT_S`."""
    try:
        async with asyncio.timeout(MAIL_TIMEOUT_S):
            await context.gateways.mail.send(mail)
    except TimeoutError:
        raise MailDeliveryError(f"mail gateway timed out after {MAIL_TIMEOUT_S} s") from None
