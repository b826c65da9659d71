"""The command that imports area data."""

from pathlib import Path
from typing import Annotated

import typer

from reinette.clock import SystemClock
from reinette.commands.runner import run_with_database
from reinette.importers.report import SKIP_REASON_TEXTS, ImportSummary
from reinette.models.area import ImportKind
from reinette.services.area.import_execution import import_file

commands = typer.Typer()


def format_summary(summary: ImportSummary) -> str:
    lines = [
        f"{changes.dataset.replace('_', ' ').capitalize()}: {changes.added_count} added, "
        f"{changes.changed_count} changed, {changes.removed_count} removed, "
        f"{changes.unchanged_count} unchanged"
        for changes in summary.changes
    ]
    for reason, rows in summary.skipped.items():
        examples = f" ({'; '.join(rows.examples)})" if rows.examples else ""
        lines.append(f"Skipped {rows.row_count}: {SKIP_REASON_TEXTS[reason].en}{examples}")
    if names := summary.unreachable_meeting_points:
        lines.append(f"Warning: no road reaches these meeting points: {'; '.join(names)}")
    return "\n".join(lines)


@commands.command("import")
def import_area_data(
    kind: ImportKind, file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
) -> None:
    """Import commune boundaries, addresses, OpenStreetMap data or meeting points from FILE."""
    now = SystemClock().now()
    summary = run_with_database(lambda database: import_file(database, kind, file, now))
    typer.echo(format_summary(summary))
