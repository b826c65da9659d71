from datetime import UTC, datetime

import pytest

from reinette.language import Language
from reinette.services.common.csv_export import format_cell, format_lines, to_euros


@pytest.mark.parametrize("text", ["=1+1", "+33639981234", "-2+3", "@SUM(A1)", "\t=1", " =1", "＝1"])
def test_formula_is_written_as_text(text):
    assert format_cell(text, Language.FR) == f"'{text}"


@pytest.mark.parametrize(("cents", "expected"), [(1914, "19,14"), (0, "0,00"), (-500, "-5,00")])
def test_amount_is_a_number_with_a_decimal_comma(cents, expected):
    assert format_cell(to_euros(cents), Language.EN) == expected


def test_instant_is_written_in_local_time():
    instant = datetime(2027, 3, 28, 8, 0, tzinfo=UTC)

    assert format_cell(instant, Language.FR) == "28/03/2027 10:00"


def test_separator_quote_and_line_break_stay_inside_their_cell():
    assert format_lines([['a;"b"\n=1', None, 2]], Language.FR) == '"a;""b""\n=1";;2\r\n'
