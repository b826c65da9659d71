"""A parent's children, and the pairing of their phones."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from reinette.routes.dependencies import AdultCustomer, ClientHost, Context
from reinette.schemas.accounts import SessionResponse
from reinette.schemas.family import (
    ChildCreate,
    ChildResponse,
    ChildUpdate,
    PairingCodeResponse,
    PairRequest,
)
from reinette.services.family import child_removal, children, pairing

router = APIRouter(tags=["family"])


@router.get("/family/children")
async def list_children(context: Context, user: AdultCustomer) -> list[ChildResponse]:
    return await children.list_children(context, user)


@router.post("/family/children", status_code=HTTPStatus.CREATED)
async def add_child(context: Context, user: AdultCustomer, body: ChildCreate) -> ChildResponse:
    return await children.add_child(context, user, body)


@router.get("/family/children/{child_id}")
async def get_child(context: Context, user: AdultCustomer, child_id: UUID) -> ChildResponse:
    return await children.get_child(context, user, child_id)


@router.patch("/family/children/{child_id}")
async def update_child(
    context: Context, user: AdultCustomer, child_id: UUID, body: ChildUpdate
) -> ChildResponse:
    return await children.update_child(context, user, child_id, body)


@router.delete("/family/children/{child_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_child(context: Context, user: AdultCustomer, child_id: UUID) -> None:
    await child_removal.remove_child(context, user, child_id)


@router.post("/family/children/{child_id}/pairing-code", status_code=HTTPStatus.CREATED)
async def issue_pairing_code(
    context: Context, user: AdultCustomer, child_id: UUID
) -> PairingCodeResponse:
    return await pairing.issue_pairing_code(context, user, child_id)


@router.delete("/family/children/{child_id}/device", status_code=HTTPStatus.NO_CONTENT)
async def unpair_device(context: Context, user: AdultCustomer, child_id: UUID) -> None:
    await pairing.unpair_device(context, user, child_id)


@router.post("/auth/pair")
async def pair_device(
    context: Context, client_host: ClientHost, body: PairRequest
) -> SessionResponse:
    return await pairing.pair_device(context, body.code, client_host)
