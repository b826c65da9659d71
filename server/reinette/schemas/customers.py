"""Schemas for what operators read and write about customers."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from reinette.language import Language
from reinette.models.accounts import Role
from reinette.models.memberships import PlanCode
from reinette.schemas.base import Email, Name, PageQuery, PhoneText, RequestModel, ResponseModel
from reinette.schemas.list_filters import SearchFilter
from reinette.schemas.payments import CardResponse


class Contact(ResponseModel):
    id: UUID
    role: Role
    name: str
    phone: str | None


class CustomerQuery(SearchFilter, PageQuery):
    """`q` is part of a name, a phone number or an e-mail address."""

    role: Literal[Role.RIDER, Role.PARENT, Role.CHILD] | None = None


class CustomerRequest(RequestModel):
    name: Name
    phone: PhoneText
    email: Email | None = Field(
        default=None, description="Lets the customer sign in. Ignored if they already have one."
    )
    language: Language


class CustomerRow(Contact):
    email: str | None
    language: Language
    credit_cents: int
    created_at: datetime


class CustomerSearchRow(CustomerRow):
    parent_name: str | None


class CustomerMembership(ResponseModel):
    plan: PlanCode
    starts: date
    ends: date
    discount_pct: int


class CustomerDetail(CustomerRow):
    deleted_at: datetime | None
    parent: Contact | None
    children: list[CustomerRow]
    membership: CustomerMembership | None = Field(description="The current or next one.")
    saved_card: CardResponse | None = Field(description="Null if it cannot be charged.")
    completed_ride_count: int
    no_show_count: int
