"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import text
from sqlmodel import col, delete

from reinette.context import AppContext
from reinette.errors.base import RateLimitedError
from reinette.models.rate_limits import RateLimitCounter

# Runs on every quote and booking. It does not wait for the disk, so a crash of PostgreSQL can lose
# the counts of the last second.
COUNT_STATEMENT = text("""
    INSERT INTO rate_limit_counter (key, window_ends_at, request_count)
    VALUES (:key, :window_ends_at, 1)
    ON CONFLICT (key, window_ends_at)
        DO UPDATE SET request_count = rate_limit_counter.request_count + 1
    RETURNING request_count, set_config('synchronous_commit', 'off', true)
""")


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
    parameters = {"key": f"{limit.name}:{subject}", "window_ends_at": window_ends_at}
    counter = await context.database.fetch_row(COUNT_STATEMENT, parameters)
    if counter.request_count > limit.max_requests:
        raise RateLimitedError(
            retry_after_min=math.ceil((window_ends_at - now) / timedelta(minutes=1))
        )


async def delete_expired_counters(context: AppContext) -> None:
    is_expired = col(RateLimitCounter.window_ends_at) <= context.clock.now()
    async with context.database.begin() as session:
        await session.exec(delete(RateLimitCounter).where(is_expired))
