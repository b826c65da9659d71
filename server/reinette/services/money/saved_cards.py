"""The saved card, and the ways in which a customer can pay."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.errors.base import ServiceUnavailableError
from reinette.errors.payments import CardRejectedError
from reinette.gateways.payments import Card
from reinette.models.accounts import Profile, Role
from reinette.models.payments import SavedCard
from reinette.schemas.payments import CardResponse, PaymentOptionsResponse
from reinette.services.common.live_events import publish_live_event
from reinette.services.common.rate_limits import RateLimit, enforce_rate_limit
from reinette.services.money.payment_gateway import call_gateway, get_payment_gateway

SAVE_CARD_LIMIT = RateLimit("save_card", max_requests=10, window=timedelta(hours=1))


async def get_saved_card(context: AppContext, user_id: UUID) -> CardResponse | None:
    async with context.database.read() as session:
        card = await session.get(SavedCard, user_id)
    return CardResponse.model_validate(card) if card else None


async def get_payment_options(context: AppContext, user: Profile) -> PaymentOptionsResponse:
    has_gateway = context.gateways.payments is not None
    return PaymentOptionsResponse(
        is_card_payment_available=has_gateway and user.role is not Role.CHILD,
        saved_card=await get_saved_card(context, user.id),
        credit_cents=user.credit_cents,
    )


async def save_card(context: AppContext, user_id: UUID, card_token: str) -> CardResponse:
    await enforce_rate_limit(context, SAVE_CARD_LIMIT, user_id)
    result = await call_gateway(get_payment_gateway(context).save_card(user_id, card_token))
    if result is None:
        raise ServiceUnavailableError
    if result.value is None:
        raise CardRejectedError
    async with context.database.begin() as session:
        await store_card(session, user_id, result.value)
    return CardResponse.model_validate(result.value)


async def store_card(session: AsyncSession, user_id: UUID, card: Card) -> None:
    await session.exec(
        insert(SavedCard)
        .values(user_id=user_id, **asdict(card))
        .on_conflict_do_update(index_elements=["user_id"], set_=asdict(card))
    )
    publish_live_event(session, {"type": "wallet_changed"}, user_ids=[user_id])


async def remove_saved_card(context: AppContext, user_id: UUID) -> None:
    async with context.database.begin() as session:
        await session.exec(delete(SavedCard).where(col(SavedCard.user_id) == user_id))
        publish_live_event(session, {"type": "wallet_changed"}, user_ids=[user_id])
