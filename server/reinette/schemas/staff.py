"""Schemas for drivers' and operators' accounts."""

from datetime import datetime
from uuid import UUID

from reinette.schemas.base import Email, Name, PhoneText, RequestModel, ResponseModel


class StaffCreate(RequestModel):
    email: Email
    name: Name
    phone: PhoneText


class StaffUpdate(RequestModel):
    is_active: bool


class StaffResponse(ResponseModel):
    id: UUID
    email: str | None
    name: str
    phone: str | None
    is_active: bool
    created_at: datetime
