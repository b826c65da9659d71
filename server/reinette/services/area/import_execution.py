"""Execution of an import. The command line calls it, and so does the process of an upload."""

import asyncio
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlmodel import col, func, select, update

from reinette.database import Database
from reinette.errors.area_imports import EmptyFileError, ImportInterruptedError
from reinette.errors.base import RefusalError
from reinette.geo.boundaries import Boundaries
from reinette.importers.addresses import AddressImporter
from reinette.importers.base import Importer
from reinette.importers.communes import CommuneImporter
from reinette.importers.limits import check_file_size
from reinette.importers.meeting_points import MeetingPointImporter
from reinette.importers.osm import OsmImporter
from reinette.importers.report import ImportSummary
from reinette.models.area import AreaImport, Commune, ImportKind, ImportState
from reinette.services.area.area import publish_area_changed
from reinette.services.area.area_imports import add_import, fail_running_imports

IMPORTERS: dict[ImportKind, type[Importer]] = {
    ImportKind.COMMUNES: CommuneImporter,
    ImportKind.ADDRESSES: AddressImporter,
    ImportKind.OSM: OsmImporter,
    ImportKind.MEETING_POINTS: MeetingPointImporter,
}
PROGRESS_INTERVAL_S = 0.5
# The progress at which the file is read and the write starts.
READ_PROGRESS_PCT = 80
IMPORT_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtext("area_import")))


def read_checked_file(importer: Importer, kind: ImportKind, path: Path) -> None:
    size_bytes = path.stat().st_size
    if size_bytes == 0:
        raise EmptyFileError
    check_file_size(kind, size_bytes)
    importer.read_file(path)


async def apply_file(database: Database, import_id: UUID, path: Path) -> ImportSummary:
    update_import = update(AreaImport).where(col(AreaImport.id) == import_id)
    async with database.read() as session:
        kind = (await session.get_one(AreaImport, import_id)).kind
        communes = (await session.exec(select(Commune).order_by(col(Commune.id)))).all()
    importer = IMPORTERS[kind](Boundaries(communes))

    reading = asyncio.create_task(asyncio.to_thread(read_checked_file, importer, kind, path))
    while not reading.done():
        await asyncio.wait([reading], timeout=PROGRESS_INTERVAL_S)
        async with database.begin() as session:
            progress_pct = round(importer.progress * READ_PROGRESS_PCT)
            await session.exec(update_import.values(progress_pct=progress_pct))
    await reading

    async with database.begin() as session:
        await session.exec(IMPORT_LOCK_STATEMENT)
        await importer.write_rows(session)
        await session.exec(
            update_import.values(
                state=ImportState.COMPLETED,
                progress_pct=100,
                summary=importer.summary.model_dump(mode="json"),
                error_messages=None,
            )
        )
        publish_area_changed(session, includes_imported_data=True)
    return importer.summary


async def execute_import(database: Database, import_id: UUID, path: Path) -> ImportSummary:
    """Apply the file in one transaction, or record the cause of the failure and raise it."""
    try:
        return await apply_file(database, import_id, path)
    except BaseException as error:
        refusal = error if isinstance(error, RefusalError) else ImportInterruptedError()
        await fail_running_imports(database, col(AreaImport.id) == import_id, refusal)
        raise


async def import_file(
    database: Database, kind: ImportKind, path: Path, now: datetime
) -> ImportSummary:
    async with database.begin() as session:
        area_import = add_import(session, kind, path.name, now)
    return await execute_import(database, area_import.id, path)
