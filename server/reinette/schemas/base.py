"""Base classes and field types shared by all schemas."""

from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, EmailStr, Field

MAX_STRING_LENGTH = 2000
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")


def convert_to_utc(instant: datetime) -> datetime:
    if not 2000 <= instant.year < 2100:
        raise ValueError("year must be between 2000 and 2099")
    return instant.astimezone(UTC)


Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Name = Annotated[str, Field(min_length=1, max_length=80)]
PhoneText = Annotated[str, Field(max_length=40)]
Reason = Annotated[str, Field(min_length=1, max_length=300)]


class RequestModel(BaseModel):
    model_config = ConfigDict(
        str_strip_whitespace=True, str_max_length=MAX_STRING_LENGTH, allow_inf_nan=False
    )


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class ErrorResponse(ResponseModel):
    code: str
    message: str
    details: dict[str, Any]


class PageQuery(RequestModel):
    """Query parameters of a list. Subclass it to add filters."""

    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None
