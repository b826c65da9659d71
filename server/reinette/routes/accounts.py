"""Sign-in, sign-out and the profile."""

from http import HTTPStatus
from typing import Any

from fastapi import APIRouter

from reinette.routes.dependencies import (
    AdultCustomer,
    AnyUser,
    ClientHost,
    Context,
    CurrentIdentity,
    RequestLanguage,
)
from reinette.schemas.accounts import (
    CodeRequest,
    ProfileResponse,
    ProfileUpdate,
    SessionResponse,
    VerifyRequest,
)
from reinette.services.accounts import account_deletion, data_export, profiles, sessions, sign_in

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=HTTPStatus.NO_CONTENT)
async def send_code(
    context: Context, client_host: ClientHost, language: RequestLanguage, body: CodeRequest
) -> None:
    await sign_in.send_sign_in_code(context, body.email, client_host, language)


@router.post("/auth/verify")
async def verify_code(
    context: Context, client_host: ClientHost, language: RequestLanguage, body: VerifyRequest
) -> SessionResponse:
    return await sign_in.verify_sign_in_code(context, body.email, body.code, client_host, language)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(context: Context, identity: CurrentIdentity) -> None:
    await sessions.sign_out(context, identity.session_id)


@router.get("/me")
async def get_profile(user: AnyUser) -> ProfileResponse:
    return ProfileResponse.model_validate(user)


@router.patch("/me")
async def update_profile(context: Context, user: AnyUser, body: ProfileUpdate) -> ProfileResponse:
    return ProfileResponse.model_validate(await profiles.update_profile(context, user.id, body))


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(context: Context, user: AdultCustomer) -> None:
    await account_deletion.delete_account(context, user.id)


@router.get("/me/export")
async def export_personal_data(context: Context, user: AnyUser) -> dict[str, list[dict[str, Any]]]:
    return await data_export.export_personal_data(context, user)
