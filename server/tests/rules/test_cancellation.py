import pytest

from reinette.rules.cancellation import calculate_cancellation_fee, calculate_no_show_fee
from reinette.rules.ride_states import RideState


@pytest.mark.parametrize("state", ["requested", "confirmed"])
def test_cancellation_is_free_until_assigned(state):
    assert calculate_cancellation_fee(RideState(state), 1401) == 0


@pytest.mark.parametrize("state", ["assigned", "en_route"])
def test_cancellation_costs_half_once_assigned(state):
    assert calculate_cancellation_fee(RideState(state), 1401) == 701


@pytest.mark.parametrize("state", ["picked_up", "completed", "cancelled", "no_show"])
def test_rider_cannot_cancel_after_pickup(state):
    assert calculate_cancellation_fee(RideState(state), 1401) is None


def test_no_show_costs_half():
    assert calculate_no_show_fee(1400) == 700
