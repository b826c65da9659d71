import logging
import re
import sys

import httpx

from dev.production_server import run_production_server
from dev.smtp_server import create_certificate, run_smtp_server
from reinette.logs import PrivateFormatter

EMAIL = "noah@example.com"
PHONE = "+33639981234"


def use_api_as_new_rider(url, messages):
    """Sign up over SMTP and send personal data in each part of a request. Return the secrets."""
    with httpx.Client(base_url=url, trust_env=False) as client:
        client.post("/auth/code", json={"email": EMAIL})
        code = re.search(r"\d{6}", messages[0].get_content()).group()
        token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        client.patch("/me", json={"name": "Noah", "phone": PHONE})
        client.get("/locations/search", params={"q": "Pasteur"})
        client.get("/meeting-points", params={"lat": 44.93461, "lng": 6.58732})
        client.get("/join/secret-invitation")
    return [EMAIL, code, token, PHONE, "Pasteur", "44.93461", "secret-invitation"]


def test_production_log_holds_no_personal_data(database_url, tmp_path):
    log_path, certificate_path = tmp_path / "server.log", create_certificate(tmp_path)
    settings = {"DATABASE_URL": database_url, "SSL_CERT_FILE": certificate_path}
    with (
        run_smtp_server(certificate_path) as mailbox,
        run_production_server(log_path, SMTP_PORT=mailbox.port, **settings) as server,
    ):
        private_values = use_api_as_new_rider(server.url, mailbox.messages)

    log = log_path.read_text()
    assert "PATCH /me 200" in log
    assert [value for value in private_values if value in log] == []


def test_logged_exception_omits_its_message():
    try:
        raise RuntimeError(EMAIL) from ValueError(PHONE)
    except RuntimeError:
        record = logging.makeLogRecord({"exc_info": sys.exc_info()})

    text = PrivateFormatter().format(record)

    assert "RuntimeError" in text
    assert EMAIL not in text
    assert PHONE not in text
