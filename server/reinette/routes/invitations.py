"""Invitations to a shared ride."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from reinette.errors.base import NotFoundError
from reinette.routes.dependencies import AdultCustomer, Context, Customer, RequestLanguage
from reinette.schemas.invitations import InvitationLinkResponse, InvitationResponse
from reinette.schemas.quotes import MAX_TOKEN_LENGTH
from reinette.services.booking import invitations
from reinette.services.booking.invitation_page import render_invitation_page

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
}

router = APIRouter(tags=["invitations"])

Token = Annotated[str, Path(max_length=MAX_TOKEN_LENGTH)]


@router.post("/rides/{ride_id}/invitation")
async def create_invitation_link(
    context: Context, user: AdultCustomer, language: RequestLanguage, ride_id: UUID
) -> InvitationLinkResponse:
    return await invitations.create_invitation_link(context, user, ride_id, language)


@router.get("/invitations/{token}")
async def get_invitation(context: Context, user: Customer, token: Token) -> InvitationResponse:
    return await invitations.get_invitation(context, token, user.id)


@router.get("/join/{token}", include_in_schema=False)
async def get_invitation_page(
    context: Context, language: RequestLanguage, token: Token
) -> HTMLResponse:
    try:
        invitation = await invitations.get_invitation(context, token, user_id=None)
    except NotFoundError:
        invitation = None
    page = render_invitation_page(context, token, invitation, language)
    return HTMLResponse(page, HTTPStatus.OK if invitation else HTTPStatus.NOT_FOUND, PAGE_HEADERS)
