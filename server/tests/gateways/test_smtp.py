import pytest

from dev.databases import DEFAULT_DATABASE_URL
from dev.environment import create_dev_settings
from dev.ports import find_free_port
from dev.smtp_server import create_certificate, run_smtp_server
from reinette.gateways.mail import Mail, MailDeliveryError
from reinette.gateways.smtp import SmtpMailGateway

MAIL = Mail("noah@example.com", "Léa est arrivée", "<b>x</b> =1+1")


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    return create_certificate(tmp_path_factory.mktemp("certificate"))


@pytest.fixture
def trusted_server(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with run_smtp_server(certificate_path) as server:
        yield server


async def send_mail(port, mail=MAIL):
    settings = create_dev_settings(DEFAULT_DATABASE_URL).model_copy(update={"smtp_port": port})
    await SmtpMailGateway(settings).send(mail)


async def test_mail_is_delivered_as_plain_text(trusted_server):
    await send_mail(trusted_server.port)

    [message] = trusted_server.messages
    assert (message["To"], message["Subject"]) == (MAIL.to, MAIL.subject)
    assert (message.get_content_type(), message.get_content().strip()) == ("text/plain", MAIL.body)


async def test_line_break_in_subject_adds_no_header(trusted_server):
    await send_mail(trusted_server.port, Mail(MAIL.to, "Léa\r\nBcc: other@example.com", MAIL.body))

    assert trusted_server.messages[0]["Subject"] == "Léa Bcc: other@example.com"


async def test_server_without_tls_is_refused():
    with run_smtp_server(None) as mailbox, pytest.raises(MailDeliveryError):
        await send_mail(mailbox.port)


async def test_untrusted_certificate_is_refused(certificate_path):
    with run_smtp_server(certificate_path) as mailbox, pytest.raises(MailDeliveryError):
        await send_mail(mailbox.port)


async def test_closed_port_raises_delivery_error():
    with pytest.raises(MailDeliveryError):
        await send_mail(find_free_port())
