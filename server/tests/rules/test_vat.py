import pytest
from hypothesis import given
from hypothesis import strategies as st

from reinette.rules.receipts import calculate_included_vat


@pytest.mark.parametrize(
    ("total_cents", "vat_rate_bp", "expected_cents"),
    [(1100, 1000, 100), (1400, 1000, 127), (3, 2000, 1), (1400, 0, 0), (1055, 550, 55)],
)
def test_vat_is_extracted_from_the_total(total_cents, vat_rate_bp, expected_cents):
    assert calculate_included_vat(total_cents, vat_rate_bp) == expected_cents


@given(st.integers(1, 1_000_000), st.integers(0, 3000))
def test_full_credit_note_cancels_the_vat_of_its_receipt(total_cents, vat_rate_bp):
    receipt_vat_cents = calculate_included_vat(total_cents, vat_rate_bp)

    assert calculate_included_vat(-total_cents, vat_rate_bp) == -receipt_vat_cents
