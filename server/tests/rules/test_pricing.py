from decimal import ROUND_HALF_UP, Decimal

from hypothesis import given
from hypothesis import strategies as st

from reinette.rules.pricing import apply_shared_discount, calculate_price

price_inputs = st.tuples(
    st.integers(0, 100_000), st.integers(0, 5000), st.integers(0, 400_000), st.integers(0, 30)
)


def round_half_up(amount):
    return int(amount.quantize(Decimal(1), ROUND_HALF_UP))


def test_base_adds_the_price_per_km():
    assert calculate_price(600, 180, 6900, 0).base_cents == 1842


def test_member_pays_14_euros_for_a_base_of_20():
    assert calculate_price(2000, 0, 0, 30).total_cents == 1400


def test_shared_discount_applies_to_the_remaining_amount():
    assert apply_shared_discount(calculate_price(2000, 0, 0, 30)).total_cents == 980


def test_half_cent_of_discount_rounds_up():
    price = calculate_price(1015, 0, 0, 30)

    assert (price.member_discount_cents, price.total_cents) == (305, 710)


def test_member_discount_is_capped_at_30_pct():
    assert calculate_price(1000, 0, 0, 80).member_discount_cents == 300


@given(price_inputs)
def test_breakdown_equals_decimal_arithmetic(inputs):
    base_price_cents, per_km_cents, distance_m, discount_pct = inputs
    base = round_half_up(base_price_cents + Decimal(per_km_cents * distance_m) / 1000)
    member_discount = round_half_up(Decimal(base * discount_pct) / 100)
    shared_discount = round_half_up((base - member_discount) * Decimal("0.3"))

    price = apply_shared_discount(calculate_price(*inputs))

    assert (price.base_cents, price.member_discount_cents, price.shared_discount_cents) == (
        base,
        member_discount,
        shared_discount,
    )


@given(price_inputs)
def test_discounts_never_raise_the_total_or_make_it_negative(inputs):
    price = apply_shared_discount(calculate_price(*inputs))

    assert 0 <= price.total_cents <= price.private_total_cents <= price.base_cents


@given(price_inputs, st.integers(0, 10_000))
def test_longer_ride_never_costs_less(inputs, extra_distance_m):
    base_price_cents, per_km_cents, distance_m, discount_pct = inputs
    longer_price = calculate_price(
        base_price_cents, per_km_cents, distance_m + extra_distance_m, discount_pct
    )

    assert longer_price.total_cents >= calculate_price(*inputs).total_cents
