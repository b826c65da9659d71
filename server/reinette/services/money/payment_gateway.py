"""Calls to the payment gateway, under a timeout. Never call it while a session is open."""

import asyncio
import logging
from collections.abc import Awaitable
from dataclasses import dataclass
from typing import Generic, TypeVar

from reinette.context import AppContext
from reinette.errors.payments import PaymentsUnavailableError
from reinette.gateways.payments import GatewayRefusalError, PaymentGateway

# Below the app's 15 s request timeout.
GATEWAY_TIMEOUT_S = 10

Value = TypeVar("Value")

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class GatewayResult(Generic[Value]):
    is_accepted: bool
    value: Value | None = None


def get_payment_gateway(context: AppContext) -> PaymentGateway:
    if context.gateways.payments is None:
        raise PaymentsUnavailableError
    return context.gateways.payments


async def call_gateway(call: Awaitable[Value]) -> GatewayResult[Value] | None:
    """Return the result of `call`, or None if its outcome is unknown."""
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_S):
            return GatewayResult(is_accepted=True, value=await call)
    except GatewayRefusalError:
        return GatewayResult(is_accepted=False)
    except Exception as error:
        # The message of a provider's exception may hold a card token.
        logger.warning("Payment gateway call has an unknown outcome: %s", type(error).__name__)
        return None
