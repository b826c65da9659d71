"""The mailbox of the fake mail gateway."""

from typing import cast

from fastapi import APIRouter

from dev.fake_mail import FakeMailGateway
from reinette.gateways.mail import Mail
from reinette.routes.dependencies import Context

router = APIRouter()


@router.get("/mail")
async def list_mail(context: Context) -> list[Mail]:
    return cast(FakeMailGateway, context.gateways.mail).sent[::-1]
