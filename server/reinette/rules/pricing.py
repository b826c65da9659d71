"""Ride prices, in integer cents."""

from dataclasses import dataclass

MAX_MEMBER_DISCOUNT_PCT = 30
SHARED_DISCOUNT_PCT = 30


@dataclass(frozen=True)
class Price:
    base_cents: int
    member_discount_cents: int
    shared_discount_cents: int = 0

    @property
    def private_total_cents(self) -> int:
        return self.base_cents - self.member_discount_cents

    @property
    def total_cents(self) -> int:
        return self.private_total_cents - self.shared_discount_cents


def divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def calculate_percentage(amount_cents: int, pct: int) -> int:
    return divide_half_up(amount_cents * pct, 100)


def calculate_price(
    base_price_cents: int, per_km_cents: int, distance_m: int, member_discount_pct: int
) -> Price:
    """Return the private price. `member_discount_pct` is capped at `MAX_MEMBER_DISCOUNT_PCT`."""
    base_cents = base_price_cents + divide_half_up(per_km_cents * distance_m, 1000)
    discount_pct = min(member_discount_pct, MAX_MEMBER_DISCOUNT_PCT)
    return Price(base_cents, calculate_percentage(base_cents, discount_pct))


def apply_shared_discount(price: Price) -> Price:
    discount_cents = calculate_percentage(price.private_total_cents, SHARED_DISCOUNT_PCT)
    return Price(price.base_cents, price.member_discount_cents, discount_cents)
