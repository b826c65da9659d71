"""The interface of an importer."""

from abc import ABC, abstractmethod
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.errors.area_imports import FileRefusalError, NoUsableRowError, OtherRegionError
from reinette.geo.boundaries import Boundaries
from reinette.importers.report import ImportSummary, SkipReason


class Importer(ABC):
    """Imports one file in two steps, so that no transaction is open while it is parsed."""

    def __init__(self, boundaries: Boundaries) -> None:
        self.boundaries = boundaries
        self.summary = ImportSummary()
        # The share of the file that `read_file` has read, from 0 to 1.
        self.progress = 0.0

    def set_progress(self, progress: float) -> None:
        self.progress = progress

    def explain_empty_result(self) -> FileRefusalError:
        """Return the refusal of a CSV file whose rows were all skipped."""
        is_other_region = set(self.summary.skipped) <= {
            SkipReason.OUTSIDE_AREA,
            SkipReason.NOT_A_STOP,
        }
        return OtherRegionError() if is_other_region else NoUsableRowError()

    @abstractmethod
    def read_file(self, path: Path) -> None:
        """Parse and validate the file. Blocks, and raises `FileRefusalError` for a bad file."""

    @abstractmethod
    async def write_rows(self, session: AsyncSession) -> None:
        """Apply what `read_file` parsed, and complete `summary`."""
