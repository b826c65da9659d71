"""`python -m reinette.import_process IMPORT_ID PATH`: the child process of a console upload."""

from pathlib import Path
from uuid import UUID

import typer

from reinette.commands.runner import run_with_database
from reinette.services.area.import_execution import execute_import


def main(import_id: UUID, path: Path) -> None:
    run_with_database(lambda database: execute_import(database, import_id, path))


if __name__ == "__main__":
    typer.run(main)
