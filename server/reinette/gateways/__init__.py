"""Interfaces to outside services."""

from dataclasses import dataclass

from reinette.gateways.mail import MailGateway
from reinette.gateways.payments import PaymentGateway
from reinette.gateways.push import PushGateway


@dataclass(frozen=True)
class Gateways:
    """`payments` and `push` are `None` when the deployment configures no provider."""

    mail: MailGateway
    payments: PaymentGateway | None
    push: PushGateway | None
