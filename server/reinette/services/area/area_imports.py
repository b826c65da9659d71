"""The records of imports: creation, outcome and listing."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.database import Database
from reinette.errors.area_imports import ImportInterruptedError
from reinette.errors.base import NotFoundError, RefusalError
from reinette.importers.limits import MAX_FILE_MB
from reinette.importers.report import SKIP_REASON_TEXTS, Dataset, ImportSummary
from reinette.language import Language
from reinette.models.area import AreaImport, ImportKind, ImportState, LandmarkKind, Road
from reinette.schemas.area_imports import (
    AreaDataResponse,
    ImportResponse,
    ImportSourceResponse,
    SkippedRowsResponse,
)
from reinette.schemas.base import Page, PageQuery
from reinette.services.area.area import get_area
from reinette.services.common.pagination import fetch_page

IMPORT_TIMEOUT = timedelta(minutes=10)
MAX_FILE_NAME_LENGTH = 120
IS_RUNNING = col(AreaImport.state) == ImportState.RUNNING


def add_import(
    session: AsyncSession,
    kind: ImportKind,
    file_name: str,
    now: datetime,
    operator_id: UUID | None = None,
) -> AreaImport:
    area_import = AreaImport(
        kind=kind,
        file_name=file_name[:MAX_FILE_NAME_LENGTH],
        operator_id=operator_id,
        created_at=now,
    )
    session.add(area_import)
    return area_import


async def fail_running_imports(
    database: Database, condition: ColumnElement[bool], refusal: RefusalError
) -> None:
    messages = {language.value: refusal.render_message(language) for language in Language}
    async with database.begin() as session:
        await session.exec(
            update(AreaImport)
            .where(IS_RUNNING, condition)
            .values(state=ImportState.FAILED, error_messages=messages)
        )


async def fail_abandoned_imports(context: AppContext) -> None:
    """Close the imports whose process stopped without recording an outcome."""
    is_abandoned = col(AreaImport.created_at) < context.clock.now() - IMPORT_TIMEOUT
    await fail_running_imports(context.database, is_abandoned, ImportInterruptedError())


def build_import_response(area_import: AreaImport, language: Language) -> ImportResponse:
    summary = ImportSummary.model_validate(area_import.summary or {})
    skipped = [
        SkippedRowsResponse(
            reason=reason, message=SKIP_REASON_TEXTS[reason].render(language), **rows.model_dump()
        )
        for reason, rows in summary.skipped.items()
    ]
    return ImportResponse(
        **area_import.model_dump(),
        changes=summary.changes,
        skipped=sorted(skipped, key=lambda rows: -rows.row_count),
        unreachable_meeting_points=summary.unreachable_meeting_points,
        error_message=(area_import.error_messages or {}).get(language),
    )


async def get_import(context: AppContext, import_id: UUID, language: Language) -> ImportResponse:
    async with context.database.read() as session:
        area_import = await session.get(AreaImport, import_id)
        if area_import is None:
            raise NotFoundError
        return build_import_response(area_import, language)


async def list_imports(
    context: AppContext, query: PageQuery, language: Language
) -> Page[ImportResponse]:
    async with context.database.read() as session:
        rows, next_cursor = await fetch_page(
            session,
            select(AreaImport),
            query,
            sort_columns=(col(AreaImport.created_at), col(AreaImport.id)),
            get_sort_key=lambda row: (row.created_at, row.id),
        )
        items = [build_import_response(row, language) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_area_data(context: AppContext) -> AreaDataResponse:
    area = await get_area(context)
    async with context.database.read() as session:
        road_count = (await session.exec(select(func.count()).select_from(Road))).one()
        last_imports = await session.exec(
            select(AreaImport.kind, func.max(AreaImport.created_at))
            .where(AreaImport.state == ImportState.COMPLETED)
            .group_by(col(AreaImport.kind))
        )
        times_by_kind = dict(last_imports.all())
    lift_count = sum(item.kind.value == LandmarkKind.LIFT for item in area.landmarks)
    return AreaDataResponse(
        row_counts={
            Dataset.COMMUNES: len(area.boundaries.communes),
            Dataset.ADDRESSES: len(area.addresses),
            Dataset.ROADS: road_count,
            Dataset.LIFTS: lift_count,
            Dataset.LODGING: len(area.landmarks) - lift_count,
            Dataset.MEETING_POINTS: len(area.meeting_points_by_id),
        },
        sources=[
            ImportSourceResponse(
                kind=kind, max_file_mb=MAX_FILE_MB[kind], last_imported_at=times_by_kind.get(kind)
            )
            for kind in ImportKind
        ],
    )
