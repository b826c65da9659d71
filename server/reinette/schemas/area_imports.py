"""Imports and the loaded data, as the console shows them."""

from datetime import datetime
from uuid import UUID

from reinette.importers.report import Dataset, DatasetChanges, SkipReason
from reinette.models.area import ImportKind, ImportState
from reinette.schemas.base import ResponseModel


class SkippedRowsResponse(ResponseModel):
    reason: SkipReason
    message: str
    row_count: int
    examples: list[str]


class ImportResponse(ResponseModel):
    id: UUID
    kind: ImportKind
    file_name: str
    state: ImportState
    progress_pct: int
    created_at: datetime
    changes: list[DatasetChanges]
    skipped: list[SkippedRowsResponse]
    unreachable_meeting_points: list[str]
    error_message: str | None


class ImportSourceResponse(ResponseModel):
    kind: ImportKind
    max_file_mb: int
    last_imported_at: datetime | None


class AreaDataResponse(ResponseModel):
    row_counts: dict[Dataset, int]
    sources: list[ImportSourceResponse]
