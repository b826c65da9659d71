"""Settings and gateways for development, tests and benchmarks."""

from pydantic import SecretStr

from dev.fake_mail import FakeMailGateway
from dev.fake_payments import FakePaymentGateway
from dev.fake_push import FakePushGateway
from reinette.gateways import Gateways
from reinette.settings import Settings

DEV_SECRET_KEY = "development-only-secret-0123456789-abcdefghij"


def create_dev_settings(database_url: str, public_url: str = "http://127.0.0.1:8000") -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        secret_key=SecretStr(DEV_SECRET_KEY),
        smtp_host="127.0.0.1",
        mail_from="reinette@example.com",
    )


def create_fake_gateways(database_url: str) -> Gateways:
    return Gateways(
        mail=FakeMailGateway(), payments=FakePaymentGateway(database_url), push=FakePushGateway()
    )
