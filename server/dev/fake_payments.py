"""A payment gateway that moves no money.

Like a real provider it keeps its own state, in the PostgreSQL schema `fake_payments`, so all
workers share it and it survives a killed worker or a rolled-back transaction.
"""

import asyncio
import re
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CursorResult, text
from sqlalchemy.ext.asyncio import create_async_engine

from reinette.database import build_sqlalchemy_url
from reinette.gateways.payments import AuthorizationRequest, Card, GatewayRefusalError

# For example "fake_visa_4242_1230".
CARD_TOKEN_PATTERN = re.compile(r"fake_([a-z]{1,20})_([0-9]{4})_([0-9]{2})([0-9]{2})")
DECLINED_LAST4 = "0002"

CREATE_SCHEMA = """
DO $$ BEGIN
    PERFORM pg_advisory_xact_lock(hashtext('fake_payments'));
    CREATE SCHEMA IF NOT EXISTS fake_payments;
    CREATE TABLE IF NOT EXISTS fake_payments.setting AS SELECT 'approve'::text AS mode;
    CREATE TABLE IF NOT EXISTS fake_payments.charge (
        payment_id uuid PRIMARY KEY,
        state text NOT NULL,
        amount_cents int NOT NULL,
        captured_cents int NOT NULL,
        refunds jsonb NOT NULL DEFAULT '{}',
        refunded_cents int NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL DEFAULT now()
    );
END $$
"""
# The no-op update makes a repeated payment_id return its first state.
AUTHORIZE = """
INSERT INTO fake_payments.charge (payment_id, state, amount_cents, captured_cents)
VALUES (:payment_id, :state, :amount_cents, :captured_cents)
ON CONFLICT (payment_id) DO UPDATE SET state = charge.state RETURNING state
"""
CAPTURE = """
UPDATE fake_payments.charge SET state = 'captured', captured_cents = :amount_cents
WHERE payment_id = :payment_id AND (state = 'authorized' AND amount_cents >= :amount_cents
    OR state = 'captured' AND captured_cents = :amount_cents)
"""
VOID = """
UPDATE fake_payments.charge SET state = 'voided'
WHERE payment_id = :payment_id AND state IN ('authorized', 'voided')
"""
REFUND = """
UPDATE fake_payments.charge
SET refunded_cents = refunded_cents + CASE WHEN refunds ? :refund_id THEN 0 ELSE :amount_cents END,
    refunds = refunds || jsonb_build_object(CAST(:refund_id AS text), true)
WHERE payment_id = :payment_id
    AND (refunds ? :refund_id OR refunded_cents + :amount_cents <= captured_cents)
"""
LIST_CHARGES = """
SELECT payment_id, state, amount_cents, captured_cents, refunded_cents
FROM fake_payments.charge ORDER BY created_at DESC LIMIT :limit
"""


class FakePaymentMode(StrEnum):
    APPROVE = "approve"
    DECLINE = "decline"
    # The call takes effect, but its response is lost.
    TIMEOUT = "timeout"
    # The call has no effect and never returns.
    HANG = "hang"


@dataclass(frozen=True)
class FakeCharge:
    payment_id: UUID
    state: str
    amount_cents: int
    captured_cents: int
    refunded_cents: int


def parse_card_token(card_token: str) -> Card:
    match = CARD_TOKEN_PATTERN.fullmatch(card_token)
    if match is None:
        raise GatewayRefusalError("card_token does not match CARD_TOKEN_PATTERN")
    brand, last4, month, year = match.groups()
    return Card(card_token, brand, last4, f"{month}/{year}")


def raise_if_timeout(mode: FakePaymentMode) -> None:
    if mode is FakePaymentMode.TIMEOUT:
        raise TimeoutError("the fake payment gateway is in timeout mode")


class FakePaymentGateway:
    def __init__(self, database_url: str) -> None:
        self._engine = create_async_engine(
            build_sqlalchemy_url(database_url), isolation_level="AUTOCOMMIT", max_overflow=0
        )
        self._has_schema = False

    async def save_card(self, user_id: UUID, card_token: str) -> Card:
        mode = await self._start_call()
        raise_if_timeout(mode)
        return parse_card_token(card_token)

    async def authorize(self, request: AuthorizationRequest) -> Card:
        mode = await self._start_call()
        card = parse_card_token(request.card_token)
        if mode is FakePaymentMode.DECLINE or card.last4 == DECLINED_LAST4:
            state = "declined"
        else:
            state = "captured" if request.should_capture else "authorized"
        result = await self._execute(
            AUTHORIZE,
            payment_id=request.payment_id,
            state=state,
            amount_cents=request.amount_cents,
            captured_cents=request.amount_cents if state == "captured" else 0,
        )
        raise_if_timeout(mode)
        if result.scalar_one() == "declined":
            raise GatewayRefusalError("the card is declined")
        return card

    async def capture(self, payment_id: UUID, amount_cents: int) -> None:
        await self._update_charge(CAPTURE, payment_id=payment_id, amount_cents=amount_cents)

    async def void(self, payment_id: UUID) -> None:
        await self._update_charge(VOID, payment_id=payment_id)

    async def refund(self, payment_id: UUID, refund_id: UUID, amount_cents: int) -> None:
        await self._update_charge(
            REFUND, payment_id=payment_id, refund_id=str(refund_id), amount_cents=amount_cents
        )

    async def get_mode(self) -> FakePaymentMode:
        result = await self._execute("SELECT mode FROM fake_payments.setting")
        return FakePaymentMode(result.scalar_one())

    async def set_mode(self, mode: FakePaymentMode) -> None:
        await self._execute("UPDATE fake_payments.setting SET mode = :mode", mode=str(mode))

    async def list_charges(self, limit: int | None = None) -> list[FakeCharge]:
        """Return the charges, newest first."""
        result = await self._execute(LIST_CHARGES, limit=limit)
        return [FakeCharge(**row) for row in result.mappings()]

    async def close(self) -> None:
        await self._engine.dispose()

    async def _start_call(self) -> FakePaymentMode:
        mode = await self.get_mode()
        if mode is FakePaymentMode.HANG:
            await asyncio.Event().wait()
        return mode

    async def _update_charge(self, statement: str, **parameters: object) -> None:
        mode = await self._start_call()
        result = await self._execute(statement, **parameters)
        raise_if_timeout(mode)
        if result.rowcount == 0:
            raise GatewayRefusalError("the state or amount of the charge forbids this call")

    async def _execute(self, statement: str, **parameters: object) -> CursorResult[Any]:
        async with self._engine.connect() as connection:
            if not self._has_schema:
                await connection.execute(text(CREATE_SCHEMA))
                self._has_schema = True
            return await connection.execute(text(statement), parameters)
