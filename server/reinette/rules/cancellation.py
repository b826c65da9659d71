"""What a rider pays for a ride that does not take place."""

from reinette.rules.pricing import calculate_percentage
from reinette.rules.ride_states import RideState

LATE_CANCELLATION_FEE_PCT = 50
NO_SHOW_FEE_PCT = 50

CANCELLATION_FEE_PCT_BY_STATE = {
    RideState.REQUESTED: 0,
    RideState.CONFIRMED: 0,
    RideState.ASSIGNED: LATE_CANCELLATION_FEE_PCT,
    RideState.EN_ROUTE: LATE_CANCELLATION_FEE_PCT,
}


def calculate_cancellation_fee(state: RideState, price_cents: int) -> int | None:
    """Return the fee in cents, or `None` if a rider cannot cancel in `state`."""
    if state not in CANCELLATION_FEE_PCT_BY_STATE:
        return None
    return calculate_percentage(price_cents, CANCELLATION_FEE_PCT_BY_STATE[state])


def calculate_no_show_fee(price_cents: int) -> int:
    return calculate_percentage(price_cents, NO_SHOW_FEE_PCT)
