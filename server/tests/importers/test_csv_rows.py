import pytest

from reinette.errors import area_imports as errors
from reinette.importers.csv_rows import read_rows
from reinette.importers.files import read_lines
from reinette.importers.meeting_points import COLUMNS
from reinette.models.area import ImportKind


@pytest.fixture
def read_stops(tmp_path):
    def read(content):
        path = tmp_path / "stops.csv"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        lines = read_lines(path, ImportKind.MEETING_POINTS, on_progress=lambda progress: None)
        return [(row.cells["name"], row.parse_point()) for row in read_rows(lines, COLUMNS)]

    return read


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("name,latitude,longitude\nÉglise,44.9001,6.6301\n", id="clean"),
        pytest.param("name;latitude;longitude\nÉglise;44,9001;6,6301\n", id="semicolons"),
        pytest.param('name,latitude,longitude\nÉglise,"44,9001","6,6301"\n', id="quoted-commas"),
        pytest.param("name\tlat\tlon\nÉglise\t44.9001\t6.6301\n", id="tabs"),
        pytest.param("\ufeffname,lat,lon\r\nÉglise,44.9001,6.6301\r\n", id="bom-crlf"),
        pytest.param("LONGITUDE, Nom ,Latitude\n6.6301, Église ,44.9001\n", id="other-header"),
        pytest.param("name,lat,lon\n\n,,\nÉglise,44.9001,6.6301\n,,\n", id="empty-rows"),
        pytest.param("name,lat,lon\nÉglise\0,44.9001,6.6301\n", id="nul"),
        pytest.param("Stops 2027\n\nname,lat,lon\nÉglise,44.9001,6.6301\n", id="title"),
        pytest.param("name,lat,lon\nÉglise,44.9001,6.6301", id="no-final-line-break"),
    ],
)
def test_spreadsheet_forms_give_same_row(read_stops, content):
    assert read_stops(content) == [("Église", (44.9001, 6.6301))]


@pytest.mark.parametrize(
    ("content", "error_type", "expected_details"),
    [
        ("name,lat\nA,44.9\n", errors.MissingColumnsError, {"columns": "longitude"}),
        ("name,lat,lon,lat\nA,1,2,3\n", errors.DuplicateColumnError, {"column": "lat"}),
        ("name,lat,lon\n", errors.EmptyFileError, {}),
        ("name,lat,lon\nA,44,9,6,63\n", errors.ExtraCellsError, {"line": 2, "delimiter": ","}),
        ("name,lat,lon\nA,44.9001,6.6301\nB,44.", errors.TruncatedLineError, {"line": 3}),
        ("name,lat,lon\nA,44.9001,6.6", errors.TruncatedLineError, {"line": 2}),
        ("name,lat,lon\nÉglise,44.9,6.6\n".encode("cp1252"), errors.FileEncodingError, {}),
    ],
)
def test_bad_file_is_refused_with_cause(read_stops, content, error_type, expected_details):
    with pytest.raises(error_type) as error:
        read_stops(content)

    assert error.value.details == expected_details


@pytest.mark.parametrize("value", ["north", "nan", "449001", "44°54'"])
def test_invalid_coordinate_is_refused_with_line(read_stops, value):
    with pytest.raises(errors.InvalidNumberError) as error:
        read_stops(f"name,lat,lon\nA,{value},6.63\n")

    assert error.value.details == {"line": 2, "value": value, "column": "latitude"}


def test_unclosed_quote_is_refused(read_stops):
    with pytest.raises(errors.UnreadableFileError):
        read_stops('name,lat,lon\n"A,44.9,6.6\nB,44.9,6.7\n')
