"""At-least-once delivery of notifications by push, with an e-mail fallback for arrivals."""

import asyncio
import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.gateways.mail import Mail
from reinette.gateways.push import DeviceToken
from reinette.models.accounts import Profile
from reinette.models.notifications import Channel, Notification, NotificationKind, OutboxEntry
from reinette.services.messages.mail import send_mail
from reinette.services.messages.push import load_tokens_by_user_id, send_push

BATCH_SIZE = 100
# Longer than any gateway timeout. If a worker dies, another claims its entries after this delay.
LEASE_DURATION = timedelta(seconds=20)
# Push retries stop early, because a late "Your driver is here" misleads.
RETRY_DELAYS_S = {Channel.PUSH: (10, 30, 120, 300), Channel.MAIL: (30, 120, 600, 3600, 21600)}
KINDS_WITH_MAIL_FALLBACK = {NotificationKind.CHILD_ARRIVED}

logger = logging.getLogger(__name__)


class Outcome(Enum):
    DELIVERED = auto()
    FAILED = auto()
    # No gateway, token or address exists, so a retry cannot succeed.
    UNREACHABLE = auto()


@dataclass(frozen=True)
class Delivery:
    entry: OutboxEntry
    notification: Notification
    email: str | None
    tokens: list[DeviceToken]


async def deliver_due_notifications(context: AppContext) -> None:
    while deliveries := await claim_due_deliveries(context):
        outcomes = await asyncio.gather(
            *(attempt_delivery(context, delivery) for delivery in deliveries)
        )
        async with context.database.begin() as session:
            notification_ids = await lock_remaining_notifications(session, deliveries)
            for delivery, outcome in zip(deliveries, outcomes, strict=True):
                if delivery.notification.id in notification_ids:
                    await record_outcome(session, delivery, outcome, context.clock.now())


async def claim_due_deliveries(context: AppContext) -> list[Delivery]:
    """Lease a batch of due entries, so that no row lock is held during the gateway calls."""
    now = context.clock.now()
    statement = (
        select(OutboxEntry, Notification, col(Profile.email))
        .join(Notification, col(Notification.id) == OutboxEntry.notification_id)
        .join(Profile, col(Profile.id) == Notification.user_id)
        .where(col(OutboxEntry.next_attempt_at) <= now)
        .order_by(col(OutboxEntry.next_attempt_at))
        .limit(BATCH_SIZE)
        .with_for_update(of=OutboxEntry, skip_locked=True)
    )
    async with context.database.begin() as session:
        rows = (await session.exec(statement)).all()
        if not rows:
            return []
        for entry, _, _ in rows:
            entry.attempt_count += 1
            entry.next_attempt_at = now + LEASE_DURATION
        user_ids = {notification.user_id for _, notification, _ in rows}
        tokens_by_user_id = await load_tokens_by_user_id(session, user_ids)
    return [
        Delivery(entry, notification, email, tokens_by_user_id.get(notification.user_id, []))
        for entry, notification, email in rows
    ]


async def attempt_delivery(context: AppContext, delivery: Delivery) -> Outcome:
    try:
        is_delivered = await send_delivery(context, delivery)
    except Exception as error:
        # Any gateway exception counts as a failure, so that it cannot block the fallback or the
        # batch. Only its type is logged, because its message may quote a token or an address.
        logger.warning(
            "Notification %s: %s attempt %d failed with %s",
            delivery.notification.id,
            delivery.entry.channel,
            delivery.entry.attempt_count,
            type(error).__name__,
        )
        return Outcome.FAILED
    return Outcome.DELIVERED if is_delivered else Outcome.UNREACHABLE


async def send_delivery(context: AppContext, delivery: Delivery) -> bool:
    """Return whether the recipient is reachable on the channel of `delivery`."""
    notification = delivery.notification
    if delivery.entry.channel is Channel.PUSH:
        return await send_push(context, notification, delivery.tokens)
    if delivery.email is None:
        return False
    await send_mail(context, Mail(delivery.email, notification.title, notification.body))
    return True


async def lock_remaining_notifications(
    session: AsyncSession, deliveries: list[Delivery]
) -> set[UUID]:
    """Return the ids that still exist: an account can be deleted during the gateway calls."""
    statement = (
        select(Notification.id)
        .where(col(Notification.id).in_(delivery.notification.id for delivery in deliveries))
        .with_for_update(read=True, key_share=True)
    )
    return set(await session.exec(statement))


async def record_outcome(
    session: AsyncSession, delivery: Delivery, outcome: Outcome, now: datetime
) -> None:
    entry = delivery.entry
    session.add(entry)
    entry.next_attempt_at = calculate_retry_time(entry, now) if outcome is Outcome.FAILED else None
    if outcome is Outcome.DELIVERED:
        entry.delivered_at = now
    elif entry.channel is Channel.PUSH and delivery.notification.kind in KINDS_WITH_MAIL_FALLBACK:
        await session.exec(
            insert(OutboxEntry)
            .values(
                notification_id=entry.notification_id,
                channel=Channel.MAIL,
                attempt_count=0,
                next_attempt_at=now,
            )
            .on_conflict_do_nothing()
        )


def calculate_retry_time(entry: OutboxEntry, now: datetime) -> datetime | None:
    delays_s = RETRY_DELAYS_S[entry.channel]
    if entry.attempt_count > len(delays_s):
        return None
    return now + timedelta(seconds=delays_s[entry.attempt_count - 1])
