"""Calls the API in process as one user, for demo data."""

from typing import Any
from uuid import UUID, uuid4

import httpx
from fastapi import FastAPI
from pydantic_core import to_jsonable_python

from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.services.accounts.sessions import create_session


class ApiClient:
    def __init__(self, app: FastAPI, user_id: UUID, token: str) -> None:
        self.user_id = user_id
        self._client = httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url="http://demo",
            headers={"Authorization": f"Bearer {token}"},
        )

    async def send(self, method: str, path: str, **body: Any) -> Any:
        response = await self._client.request(
            method,
            path,
            json=to_jsonable_python(body) if method != "GET" else None,
            headers={"Idempotency-Key": str(uuid4())},
        )
        if response.is_error:
            raise RuntimeError(f"{method} {path} gave {response.status_code}: {response.text}")
        return response.json() if response.content else None


async def sign_in(app: FastAPI, user_id: UUID) -> ApiClient:
    context: AppContext = app.state.context
    async with context.database.begin() as session:
        token = create_session(context, session, await session.get_one(Profile, user_id)).token
    return ApiClient(app, user_id, token)
