"""The operators' customer records."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from reinette.routes.dependencies import Context, Operator
from reinette.schemas.base import Page
from reinette.schemas.customers import (
    CustomerDetail,
    CustomerQuery,
    CustomerRequest,
    CustomerRow,
    CustomerSearchRow,
)
from reinette.services.accounts import customers

router = APIRouter(prefix="/operator/customers", tags=["customers"])


@router.get("")
async def search_customers(
    context: Context, operator: Operator, query: Annotated[CustomerQuery, Query()]
) -> Page[CustomerSearchRow]:
    return await customers.search_customers(context, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_customer(
    context: Context, operator: Operator, body: CustomerRequest
) -> CustomerRow:
    return CustomerRow.model_validate(await customers.create_customer(context, operator, body))


@router.get("/{customer_id}")
async def get_customer(context: Context, operator: Operator, customer_id: UUID) -> CustomerDetail:
    return await customers.get_customer_detail(context, customer_id)


@router.put("/{customer_id}")
async def update_customer(
    context: Context, operator: Operator, customer_id: UUID, body: CustomerRequest
) -> CustomerRow:
    customer = await customers.update_customer(context, operator, customer_id, body)
    return CustomerRow.model_validate(customer)
