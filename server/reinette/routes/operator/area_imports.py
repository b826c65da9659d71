"""Upload of the official files, and the history of imports."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, Request
from starlette.datastructures import UploadFile

from reinette.errors.base import InvalidRequestError
from reinette.importers.limits import BYTES_PER_MB, MAX_FILE_MB, check_file_size
from reinette.middleware.body_limit import BODY_LIMIT_SCOPE_KEY, MAX_BODY_BYTES
from reinette.models.area import ImportKind
from reinette.routes.dependencies import Context, Operator, RequestLanguage
from reinette.schemas.area_imports import AreaDataResponse, ImportResponse
from reinette.schemas.base import Page, PageQuery
from reinette.services.area import area_imports, import_uploads

router = APIRouter(prefix="/operator", tags=["area"])

# Not an `UploadFile` parameter, which FastAPI would read before it authenticates the caller.
UPLOAD_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": {"type": "string", "format": "binary"}},
            }
        }
    },
}


@router.get("/area-data")
async def get_area_data(context: Context, _operator: Operator) -> AreaDataResponse:
    return await area_imports.get_area_data(context)


@router.get("/imports")
async def list_imports(
    context: Context,
    _operator: Operator,
    language: RequestLanguage,
    query: Annotated[PageQuery, Query()],
) -> Page[ImportResponse]:
    return await area_imports.list_imports(context, query, language)


@router.get("/imports/{import_id}")
async def get_import(
    context: Context, _operator: Operator, language: RequestLanguage, import_id: UUID
) -> ImportResponse:
    return await area_imports.get_import(context, import_id, language)


@router.post(
    "/imports", status_code=HTTPStatus.ACCEPTED, openapi_extra={"requestBody": UPLOAD_BODY}
)
async def upload_file(
    context: Context,
    operator: Operator,
    language: RequestLanguage,
    request: Request,
    background_tasks: BackgroundTasks,
    kind: ImportKind,
) -> ImportResponse:
    # MAX_BODY_BYTES is the allowance for the multipart headers.
    check_file_size(kind, int(request.headers.get("content-length", 0)) - MAX_BODY_BYTES)
    request.scope[BODY_LIMIT_SCOPE_KEY] = MAX_FILE_MB[kind] * BYTES_PER_MB + MAX_BODY_BYTES
    async with request.form(max_files=1, max_fields=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile) or not file.filename:
            raise InvalidRequestError(fields={"file": "must be a file"})
        area_import, path = await import_uploads.start_import(
            context, operator, kind, file.filename, file.read
        )
    background_tasks.add_task(import_uploads.run_import_process, context, area_import.id, path)
    return area_imports.build_import_response(area_import, language)
