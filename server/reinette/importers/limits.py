"""Size limits of imported files."""

from reinette.errors.area_imports import FileTooLargeError
from reinette.models.area import ImportKind

BYTES_PER_MB = 1_000_000
MAX_FILE_MB = {
    ImportKind.COMMUNES: 50,
    ImportKind.ADDRESSES: 200,
    ImportKind.OSM: 300,
    ImportKind.MEETING_POINTS: 50,
}


def check_file_size(kind: ImportKind, size_bytes: int) -> None:
    if size_bytes > MAX_FILE_MB[kind] * BYTES_PER_MB:
        raise FileTooLargeError(limit_mb=MAX_FILE_MB[kind])
