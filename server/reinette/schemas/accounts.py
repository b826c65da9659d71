"""Schemas for sign-in and the profile."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from reinette.language import Language
from reinette.models.accounts import Role
from reinette.schemas.base import Email, Name, PhoneText, RequestModel, ResponseModel


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


class CodeRequest(RequestModel):
    email: Email


class VerifyRequest(RequestModel):
    email: Email
    code: Annotated[str, Field(max_length=20), AfterValidator(remove_whitespace)]


class SessionResponse(ResponseModel):
    token: str
    user_id: UUID
    is_profile_complete: bool


class ProfileUpdate(RequestModel):
    """An omitted field keeps its value."""

    name: Name | None = None
    phone: PhoneText | None = None
    language: Language | None = None


class ProfileResponse(ResponseModel):
    id: UUID
    role: Role
    email: str | None
    name: str
    first_name: str
    phone: str | None
    language: Language
    credit_cents: int
    parent_id: UUID | None
    allows_night_rides: bool
    allows_shared_rides: bool
    is_profile_complete: bool
