import pytest
from typer.testing import CliRunner

from reinette.cli import cli


@pytest.fixture
def import_stops(database_url, tmp_path):
    def run_command(text):
        path = tmp_path / "stops.csv"
        path.write_text(text)
        arguments = ["import", "meeting-points", str(path)]
        return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})

    return run_command


def test_import_prints_summary(import_stops):
    result = import_stops("name,lat,lon\nLe Lavoir,44.91,6.64\nGap,44.56,6.08\n")

    assert result.stdout.splitlines() == [
        "Meeting points: 1 added, 0 changed, 0 removed, 0 unchanged",
        "Skipped 1: Outside the served area (Gap)",
    ]


def test_refused_import_exits_with_cause(import_stops):
    result = import_stops("name,lat,lon\nGap,44.56,6.08\n")

    assert result.exit_code == 1
    assert "another region" in result.stderr
