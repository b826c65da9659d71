"""Conversion of every exception to a `{code, message, details}` response."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from reinette.errors.base import (
    BodyTooLargeError,
    InternalError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    RefusalError,
    ServiceUnavailableError,
)
from reinette.language import parse_accept_language
from reinette.schemas.base import ErrorResponse

REFUSALS_BY_STATUS: dict[int, type[RefusalError]] = {
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.METHOD_NOT_ALLOWED: MethodNotAllowedError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: BodyTooLargeError,
}


def convert_to_refusal(error: Exception) -> RefusalError:
    match error:
        case RefusalError():
            return error
        case RequestValidationError():
            fields = {".".join(map(str, item["loc"][1:])): item["msg"] for item in error.errors()}
            return InvalidRequestError(fields=fields)
        case HTTPException():
            return REFUSALS_BY_STATUS.get(error.status_code, InvalidRequestError)()
        case database_errors.DataError():
            # A value that PostgreSQL cannot store, such as a NUL character.
            return InvalidRequestError()
        case database_errors.OperationalError() | database_errors.TimeoutError():
            return ServiceUnavailableError()
        case database_errors.DBAPIError(connection_invalidated=True):
            # PostgreSQL ended the session, for example because its transaction stalled.
            return ServiceUnavailableError()
    return InternalError()


async def handle_error(request: Request, error: Exception) -> Response:
    refusal = convert_to_refusal(error)
    language = parse_accept_language(request.headers.get("accept-language"))
    body = ErrorResponse(
        code=refusal.code, message=refusal.render_message(language), details=refusal.details
    )
    headers = error.headers if isinstance(error, HTTPException) else None
    return Response(body.model_dump_json(), refusal.status, headers, "application/json")


def register_error_handlers(app: FastAPI) -> None:
    for error_type in (
        RefusalError,
        RequestValidationError,
        HTTPException,
        database_errors.DataError,
        database_errors.OperationalError,
        database_errors.TimeoutError,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_error)
