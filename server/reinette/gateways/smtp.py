"""Mail delivery over SMTP. TLS is mandatory."""

from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from reinette.gateways.mail import Mail, MailDeliveryError
from reinette.settings import Settings


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # SMTP replies can quote the recipient, so only the exception type is kept.
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr(("Reinette", self._settings.mail_from))
        message["To"] = mail.to
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._settings.mail_from.partition("@")[2])
        message.set_content(mail.body)
        return message
