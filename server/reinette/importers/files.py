"""Opening of plain, gzip and GTFS files as lines of text."""

import gzip
import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from io import TextIOWrapper
from pathlib import Path, PurePosixPath
from typing import IO, cast
from zipfile import BadZipFile, ZipFile

from reinette.errors.area_imports import FileEncodingError, MissingStopsError, TruncatedFileError
from reinette.importers.limits import check_file_size
from reinette.models.area import ImportKind

GZIP_SIGNATURE = b"\x1f\x8b"
ZIP_SIGNATURE = b"PK\x03\x04"
# Bounds the memory that one line of a decompressed file can take.
MAX_LINE_LENGTH = 1_000_000


def read_signature(path: Path) -> bytes:
    with path.open("rb") as file:
        return file.read(16)


@contextmanager
def open_gtfs_stops(file: IO[bytes]) -> Iterator[IO[bytes]]:
    with ZipFile(file) as archive:
        names = [name for name in archive.namelist() if PurePosixPath(name).name == "stops.txt"]
        if not names:
            raise MissingStopsError
        with archive.open(names[0]) as stops_file:
            yield stops_file


@contextmanager
def open_decompressed(file: IO[bytes], signature: bytes) -> Iterator[IO[bytes]]:
    if signature.startswith(ZIP_SIGNATURE):
        with open_gtfs_stops(file) as stops_file:
            yield stops_file
    elif signature.startswith(GZIP_SIGNATURE):
        with gzip.open(file) as gzip_file:
            yield cast(IO[bytes], gzip_file)
    else:
        yield file


def read_lines(path: Path, kind: ImportKind, on_progress: Callable[[float], None]) -> Iterator[str]:
    """Yield the lines of `path` with their line breaks. The size limit applies decompressed."""
    size_bytes = path.stat().st_size
    text_length = 0
    try:
        with (
            path.open("rb") as file,
            open_decompressed(file, read_signature(path)) as stream,
            TextIOWrapper(stream, encoding="utf-8-sig") as text,
        ):
            while line := text.readline(MAX_LINE_LENGTH):
                text_length += len(line)
                check_file_size(kind, text_length)
                on_progress(file.tell() / size_bytes)
                yield line
    except UnicodeDecodeError as error:
        is_cut_character = error.reason == "unexpected end of data"
        raise (TruncatedFileError if is_cut_character else FileEncodingError) from None
    except (EOFError, BadZipFile, gzip.BadGzipFile, zlib.error):
        raise TruncatedFileError from None
