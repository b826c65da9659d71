from datetime import UTC, datetime

import pytest

from reinette.errors.base import UnauthenticatedError
from reinette.services.accounts import sessions


class DatetimeAfterExpiry(datetime):
    @classmethod
    def now(cls, tz=UTC):
        return datetime.now(tz) + sessions.TOKEN_LIFETIME


async def test_token_that_was_verified_once_still_expires(context, rider, monkeypatch):
    await sessions.authenticate_token(context, rider.token)

    monkeypatch.setattr(sessions, "datetime", DatetimeAfterExpiry)

    with pytest.raises(UnauthenticatedError):
        await sessions.authenticate_token(context, rider.token)
