"""Request counters shared by all workers."""

from datetime import datetime

from sqlmodel import Field

from reinette.models.base import Table


class RateLimitCounter(Table, table=True):
    __tablename__ = "rate_limit_counter"

    key: str = Field(primary_key=True)
    window_ends_at: datetime = Field(primary_key=True)
    request_count: int
