"""Values of PAYMENT_GATEWAY and PUSH_GATEWAY that run `reinette serve` against fakes."""

import os
from pathlib import Path

from dev.fake_payments import FakePaymentGateway
from dev.file_push import FilePushGateway

PAYMENT_GATEWAY = f"{__name__}:create_payment_gateway"
PUSH_GATEWAY = f"{__name__}:create_push_gateway"


def create_payment_gateway() -> FakePaymentGateway:
    return FakePaymentGateway(os.environ["DATABASE_URL"])


def create_push_gateway() -> FilePushGateway:
    return FilePushGateway(Path(os.environ["FAKE_PUSH_DIRECTORY"]))
