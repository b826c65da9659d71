"""Import of addresses from a CSV file of the Base Adresse Nationale."""

from collections import Counter
from pathlib import Path
from typing import NamedTuple

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.area_imports import TooFewAddressesError
from reinette.geo.locations import format_address
from reinette.geo.points import Point
from reinette.importers.base import Importer
from reinette.importers.communes import INSEE_CODE_LENGTH
from reinette.importers.csv_rows import Column, Row, read_rows
from reinette.importers.files import read_lines
from reinette.importers.report import Dataset, SkipReason
from reinette.importers.table_sync import replace_rows
from reinette.models.area import Address, Commune, ImportKind

COLUMNS = [
    Column("numero", ("numero",)),
    Column("rep", ("rep", "suffixe"), is_required=False),
    Column("nom_voie", ("nom_voie", "voie_nom")),
    Column("nom_ld", ("nom_ld", "lieudit_complement_nom"), is_required=False),
    Column("code_insee", ("code_insee", "commune_insee")),
    Column("nom_commune", ("nom_commune", "commune_nom"), is_required=False),
    Column("latitude", ("lat", "latitude")),
    Column("longitude", ("lon", "long", "longitude")),
]
# The BAN gives these numbers to localities and to streets without addresses.
PLACEHOLDER_NUMBERS = (0, 99999)
MAX_NUMBER = 99999
# About 1 km. Simplified polygons miss addresses by much less.
MAX_OUTSIDE_DEGREES = 0.01
# A file that would halve the addresses of a commune that has at least this many is truncated.
MIN_GUARDED_ADDRESS_COUNT = 20


class AddressRecord(NamedTuple):
    number: int | None
    suffix: str
    street: str
    hamlet: str
    commune_id: int
    lat: float
    lng: float


def build_record(row: Row, commune: Commune, point: Point) -> AddressRecord:
    number = int(row.parse_number("numero", MAX_NUMBER)) if row.cells["numero"] else 0
    return AddressRecord(
        number=None if number in PLACEHOLDER_NUMBERS else number,
        suffix=row.cells["rep"].lower(),
        street=row.cells["nom_voie"],
        hamlet=row.cells["nom_ld"],
        commune_id=commune.id,
        lat=point.lat,
        lng=point.lng,
    )


class AddressImporter(Importer):
    def read_file(self, path: Path) -> None:
        communes_by_code = {commune.insee_code: commune for commune in self.boundaries.communes}
        self._records_by_id: dict[str, AddressRecord] = {}
        for row in read_rows(read_lines(path, ImportKind.ADDRESSES, self.set_progress), COLUMNS):
            # A spreadsheet drops the leading zero.
            code = row.cells["code_insee"].zfill(INSEE_CODE_LENGTH)
            if commune := communes_by_code.get(code):
                self._add_row(row, commune)
            else:
                self.summary.record_skip(SkipReason.OUTSIDE_AREA, row.cells["nom_commune"] or code)
        if not self._records_by_id:
            raise self.explain_empty_result()

    def _add_row(self, row: Row, commune: Commune) -> None:
        point = row.parse_point()
        if point is None:
            self.summary.record_skip(SkipReason.MISSING_POSITION, f"#{row.line}")
        elif not row.cells["nom_voie"]:
            self.summary.record_skip(SkipReason.MISSING_NAME, f"#{row.line}")
        else:
            self._add_record(build_record(row, commune, point))

    def _add_record(self, record: AddressRecord) -> None:
        name = format_address(record.number, record.suffix, record.street)
        record_id = f"{record.commune_id}/{name}"
        if not self.boundaries.is_near(Point(record.lat, record.lng), MAX_OUTSIDE_DEGREES):
            self.summary.record_skip(SkipReason.OUTSIDE_AREA, name)
        elif record_id in self._records_by_id:
            self.summary.record_skip(SkipReason.DUPLICATE, name)
        else:
            self._records_by_id[record_id] = record

    async def write_rows(self, session: AsyncSession) -> None:
        """Replace the addresses of the communes in the file, and keep those of the others."""
        new_counts = Counter(record.commune_id for record in self._records_by_id.values())
        is_replaced = col(Address.commune_id).in_(new_counts)
        current_counts = await session.exec(
            select(Commune.id, Commune.name, func.count())
            .join(Address)
            .where(is_replaced)
            .group_by(col(Commune.id))
        )
        for commune_id, name, count in current_counts:
            if count >= MIN_GUARDED_ADDRESS_COUNT and new_counts[commune_id] < count / 2:
                raise TooFewAddressesError(
                    commune=name, new_count=new_counts[commune_id], current_count=count
                )
        self.summary.changes.append(
            await replace_rows(
                session, Dataset.ADDRESSES, Address, self._records_by_id, is_replaced
            )
        )
