"""Reading of CSV as publishers and spreadsheets write it."""

import csv
import re
from collections.abc import Iterator, Mapping, Sequence
from itertools import islice
from typing import NamedTuple

from reinette.errors.area_imports import (
    DuplicateColumnError,
    EmptyFileError,
    ExtraCellsError,
    InvalidNumberError,
    MissingColumnsError,
    TruncatedLineError,
    UnreadableFileError,
)
from reinette.geo.points import Point
from reinette.geo.words import split_words

DELIMITERS = ";,\t|"
# A title or a "sep=;" line can precede the header.
MAX_HEADER_LINE = 20
COORDINATE_LIMITS = {"latitude": 90, "longitude": 180}
DECIMAL_PATTERN = re.compile(r"[-+]?[0-9]+([.,][0-9]+)?([eE][-+]?[0-9]+)?")
# Fewer decimals are less precise than 10 m.
COMPLETE_COORDINATE_PATTERN = re.compile(r".*[.,][0-9]{4,}")
MAX_QUOTED_VALUE_LENGTH = 40
BLANK_PATTERN = re.compile(r"[\s\x00-\x1f\x7f]+")


class Column(NamedTuple):
    name: str
    # Accepted titles, best first. Case, accents, spaces and punctuation do not count.
    titles: tuple[str, ...]
    is_required: bool = True


class Header(NamedTuple):
    line: int
    delimiter: str
    cell_count: int
    indexes_by_name: dict[str, int]


class Row(NamedTuple):
    line: int
    # By column name. An absent cell is an empty string.
    cells: Mapping[str, str]

    def parse_number(self, name: str, limit: float) -> float:
        text = self.cells[name]
        if DECIMAL_PATTERN.fullmatch(text) and abs(value := float(text.replace(",", "."))) <= limit:
            return value
        raise InvalidNumberError(line=self.line, value=text[:MAX_QUOTED_VALUE_LENGTH], column=name)

    def parse_point(self) -> Point | None:
        """Return the position in the latitude and longitude columns, or None if one is empty."""
        if not all(self.cells[name] for name in COORDINATE_LIMITS):
            return None
        return Point(*(self.parse_number(name, limit) for name, limit in COORDINATE_LIMITS.items()))


def clean_cell(cell: str) -> str:
    """Collapse white space and control characters, such as the NUL that PostgreSQL refuses."""
    return BLANK_PATTERN.sub(" ", cell).strip()


def normalize_title(title: str) -> str:
    return "".join(split_words(title))


def locate_columns(cells: list[str], columns: Sequence[Column]) -> dict[str, int]:
    titles = [normalize_title(cell) for cell in cells]
    indexes_by_name = {}
    for column in columns:
        title = next((title for title in column.titles if normalize_title(title) in titles), None)
        if title is None:
            continue
        if titles.count(normalize_title(title)) > 1:
            raise DuplicateColumnError(column=title)
        indexes_by_name[column.name] = titles.index(normalize_title(title))
    return indexes_by_name


def find_header(lines: Iterator[str], columns: Sequence[Column]) -> Header:
    """Consume `lines` up to the first one that has every required column."""
    fewest_missing = required_names = [column.name for column in columns if column.is_required]
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            indexes_by_name = locate_columns(cells, columns)
            missing_names = [name for name in required_names if name not in indexes_by_name]
            if not missing_names:
                return Header(line_number, delimiter, len(cells), indexes_by_name)
            fewest_missing = min(fewest_missing, missing_names, key=len)
    raise MissingColumnsError(columns=", ".join(fewest_missing))


def is_cut_short(cells: list[str], header: Header) -> bool:
    """Tell whether `cells`, from a last line without a line break, lack their end."""
    last_index = header.cell_count - 1
    if len(cells) <= last_index:
        return True
    ends_with_coordinate = any(
        header.indexes_by_name.get(name) == last_index for name in COORDINATE_LIMITS
    )
    return ends_with_coordinate and not COMPLETE_COORDINATE_PATTERN.match(cells[last_index])


def read_data_rows(
    lines: Iterator[str], header: Header, columns: Sequence[Column]
) -> Iterator[Row]:
    has_line_break = True

    def track_line_breaks() -> Iterator[str]:
        nonlocal has_line_break
        for line in lines:
            has_line_break = line.endswith("\n")
            yield line

    reader = csv.reader(
        track_line_breaks(), delimiter=header.delimiter, skipinitialspace=True, strict=True
    )
    for cells in reader:
        line_number = header.line + reader.line_num
        if not "".join(cells).strip():
            continue
        if not has_line_break and is_cut_short(cells, header):
            raise TruncatedLineError(line=line_number)
        if "".join(cells[header.cell_count :]).strip():
            raise ExtraCellsError(line=line_number, delimiter=header.delimiter)
        present_cells = {
            name: clean_cell(cells[index])
            for name, index in header.indexes_by_name.items()
            if index < len(cells)
        }
        yield Row(
            line_number, {column.name: present_cells.get(column.name, "") for column in columns}
        )


def read_rows(lines: Iterator[str], columns: Sequence[Column]) -> Iterator[Row]:
    """Yield the non-empty rows below the header. Raise `EmptyFileError` if there is none."""
    try:
        rows = read_data_rows(lines, find_header(lines, columns), columns)
        first_row = next(rows, None)
        if first_row is None:
            raise EmptyFileError
        yield first_row
        yield from rows
    except csv.Error as error:
        raise UnreadableFileError(expected_format="CSV", cause=str(error)) from None
