"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete

from reinette.context import AppContext
from reinette.errors.base import RateLimitedError
from reinette.models.rate_limits import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


def calculate_window_end(now: datetime, window: timedelta) -> datetime:
    window_s = window.total_seconds()
    return datetime.fromtimestamp((now.timestamp() // window_s + 1) * window_s, UTC)


async def enforce_rate_limit(context: AppContext, limit: RateLimit, subject: object) -> None:
    """Count one request by `subject`, and raise `RateLimitedError` above `limit`.

    The count commits in its own transaction, so a request that is later refused counts too.
    """
    now = context.clock.now()
    window_ends_at = calculate_window_end(now, limit.window)
    statement = (
        insert(RateLimitCounter)
        .values(key=f"{limit.name}:{subject}", window_ends_at=window_ends_at, request_count=1)
        .on_conflict_do_update(
            index_elements=["key", "window_ends_at"],
            set_={"request_count": RateLimitCounter.request_count + 1},
        )
        .returning(col(RateLimitCounter.request_count))
    )
    async with context.database.begin() as session:
        request_count = (await session.exec(statement)).scalar_one()
    if request_count > limit.max_requests:
        raise RateLimitedError(
            retry_after_min=math.ceil((window_ends_at - now) / timedelta(minutes=1))
        )


async def delete_expired_counters(context: AppContext) -> None:
    is_expired = col(RateLimitCounter.window_ends_at) <= context.clock.now()
    async with context.database.begin() as session:
        await session.exec(delete(RateLimitCounter).where(is_expired))
