"""Profiles, sign-in codes and sessions."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from reinette.language import Language
from reinette.models.base import Table, create_enum_type


class Role(StrEnum):
    RIDER = "rider"
    PARENT = "parent"
    CHILD = "child"
    DRIVER = "driver"
    OPERATOR = "operator"


class Profile(Table, table=True):
    __tablename__ = "profile"
    __table_args__ = (
        CheckConstraint("credit_cents >= 0", name="credit_not_negative"),
        CheckConstraint("email = lower(email)", name="email_lower_case"),
        CheckConstraint("(role = 'child') = (parent_id IS NOT NULL)", name="child_has_parent"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    role: Role = Field(sa_type=create_enum_type(Role))
    # NULL for a child and for a deleted account.
    email: str | None = Field(default=None, unique=True)
    name: str = ""
    # E.164.
    phone: str | None = None
    language: Language = Field(default=Language.EN, sa_type=create_enum_type(Language))
    # The sum of the profile's credit ledger.
    credit_cents: int = 0
    is_active: bool = True
    created_at: datetime
    deleted_at: datetime | None = None

    # Children only.
    parent_id: UUID | None = Field(default=None, foreign_key="profile.id", index=True)
    birth_year: int | None = None
    allows_night_rides: bool = True
    allows_shared_rides: bool = False

    @property
    def first_name(self) -> str:
        return self.name.partition(" ")[0]

    @property
    def is_profile_complete(self) -> bool:
        return bool(self.name) and (self.phone is not None or self.role is Role.CHILD)


class SignInCode(Table, table=True):
    __tablename__ = "sign_in_code"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(index=True)
    code_hash: str
    failed_attempt_count: int = 0
    expires_at: datetime


class UserSession(Table, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id", index=True)
    created_at: datetime
