"""The interface of an importer."""

from abc import ABC, abstractmethod
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.geo.boundaries import Boundaries
from reinette.importers.report import ImportSummary


class Importer(ABC):
    """Imports one file in two steps, so that no transaction is open while it is parsed."""

    def __init__(self, boundaries: Boundaries) -> None:
        self.boundaries = boundaries
        self.summary = ImportSummary()
        # The share of the file that `read_file` has read, from 0 to 1.
        self.progress = 0.0

    def set_progress(self, progress: float) -> None:
        self.progress = progress

    @abstractmethod
    def read_file(self, path: Path) -> None:
        """Parse and validate the file. Blocks, and raises `FileRefusalError` for a bad file."""

    @abstractmethod
    async def write_rows(self, session: AsyncSession) -> None:
        """Apply what `read_file` parsed, and complete `summary`."""
