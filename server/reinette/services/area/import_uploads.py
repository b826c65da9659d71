"""Imports from the console. Each runs in a child process, to spare the worker's CPU and memory."""

import asyncio
import os
import sys
from collections.abc import Awaitable, Callable
from pathlib import Path
from uuid import UUID

import aiofiles.os
import aiofiles.tempfile
from sqlmodel import col, select

from reinette.context import AppContext
from reinette.errors.area_imports import ImportInterruptedError, ImportRunningError
from reinette.models.accounts import Profile
from reinette.models.area import AreaImport, ImportKind
from reinette.services.area.area_imports import (
    IMPORT_TIMEOUT,
    IS_RUNNING,
    add_import,
    fail_running_imports,
)
from reinette.services.common.audit import record_audit_entry

CHUNK_BYTES = 1024 * 1024

ReadChunk = Callable[[int], Awaitable[bytes]]


async def start_import(
    context: AppContext, operator: Profile, kind: ImportKind, file_name: str, read_chunk: ReadChunk
) -> tuple[AreaImport, Path]:
    """Store the upload in a temporary file, which `run_import_process` later deletes."""
    async with aiofiles.tempfile.NamedTemporaryFile(prefix="reinette-", delete=False) as file:
        path = Path(str(file.name))
        try:
            while chunk := await read_chunk(CHUNK_BYTES):
                await file.write(chunk)
            return await register_import(context, operator, kind, file_name), path
        except BaseException:
            await aiofiles.os.remove(path)
            raise


async def register_import(
    context: AppContext, operator: Profile, kind: ImportKind, file_name: str
) -> AreaImport:
    now = context.clock.now()
    async with context.database.begin() as session:
        if (await session.exec(select(AreaImport.id).where(IS_RUNNING))).first():
            raise ImportRunningError
        area_import = add_import(session, kind, file_name, now, operator.id)
        record_audit_entry(
            session, operator, "import.started", area_import.file_name, now, kind=kind
        )
    return area_import


async def run_import_process(context: AppContext, import_id: UUID, path: Path) -> None:
    try:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "reinette.import_process", str(import_id), str(path)),
            env={**os.environ, "DATABASE_URL": context.database.url},
        )
        try:
            await asyncio.wait_for(process.wait(), IMPORT_TIMEOUT.total_seconds())
        finally:
            if process.returncode is None:
                process.kill()
    finally:
        await aiofiles.os.remove(path)
        # No effect if the process recorded an outcome.
        is_this_import = col(AreaImport.id) == import_id
        await fail_running_imports(context.database, is_this_import, ImportInterruptedError())
