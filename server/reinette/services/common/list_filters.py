"""SQL conditions for the filters of the operators' lists."""

import re
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, and_, func, or_, true
from sqlalchemy.orm import Mapped
from sqlmodel import col

from reinette.clock import to_utc_instant
from reinette.models.accounts import Profile
from reinette.schemas.list_filters import DateRangeFilter

PHONE_PATTERN = re.compile(r"\+?[0-9 .()-]*[0-9][0-9 .()-]*")
# Splitting on hyphens and apostrophes makes "jean pierre" find "Jean-Pierre".
WORD_SEPARATOR_PATTERN = re.compile(r"[\s'’-]+")
WORD_START_PREFIXES = ("", "% ", "%-", "%'")
TRIGRAM_LENGTH = 3


def build_like_condition(column: Mapped[Any], text: str, prefix: str = "%") -> ColumnElement[bool]:
    """The expression on the left is that of the trigram indexes."""
    escaped_text = re.sub(r"[\\%_]", r"\\\g<0>", text)
    return func.normalize_text(column).like(func.normalize_text(f"{prefix}{escaped_text}%"))


def build_contains_condition(column: Mapped[Any], text: str) -> ColumnElement[bool]:
    """Match `text` anywhere. If it has no trigram, the index finds it only at a word's start."""
    if len(text) >= TRIGRAM_LENGTH:
        return build_like_condition(column, text)
    return or_(*(build_like_condition(column, text, prefix) for prefix in WORD_START_PREFIXES))


def extract_phone_digits(text: str) -> str:
    """Return the digits of a partial phone number as E.164 holds them, without a trunk prefix."""
    return re.sub(r"\D", "", text.replace("(0)", "")).lstrip("0")


def build_profile_condition(text: str) -> ColumnElement[bool]:
    """Match a part of the phone number, or every word of `text` in the name or the e-mail."""
    if PHONE_PATTERN.fullmatch(text):
        return build_like_condition(col(Profile.phone), extract_phone_digits(text))
    word_conditions = (
        or_(
            build_contains_condition(col(Profile.name), word),
            build_contains_condition(col(Profile.email), word),
        )
        for word in WORD_SEPARATOR_PATTERN.split(text)
        if word
    )
    return and_(true(), *word_conditions)


def build_date_condition(column: Mapped[datetime], dates: DateRangeFilter) -> ColumnElement[bool]:
    conditions = []
    if dates.from_date:
        conditions.append(column >= to_utc_instant(dates.from_date))
    if dates.to_date:
        conditions.append(column < to_utc_instant(dates.to_date + timedelta(days=1)))
    return and_(true(), *conditions)
