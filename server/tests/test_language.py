import pytest

from reinette.language import Language, format_price


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [(Language.EN, "9.80\N{NO-BREAK SPACE}€"), (Language.FR, "9,80\N{NO-BREAK SPACE}€")],
)
def test_price_cannot_break_before_the_euro_sign(language, expected_text):
    assert format_price(980, language) == expected_text
