from dataclasses import replace
from datetime import UTC, datetime, timedelta
from itertools import combinations
from math import degrees
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from reinette.geo.points import EARTH_RADIUS_M, Point
from reinette.rules.matching import SharedRequest, find_matching_groups, is_match


def build_request(pickup_offset_m=0, dropoff_offset_m=0, offset_s=0, service="private"):
    """Offsets are due north, so that the haversine distance is their difference."""
    return SharedRequest(
        rider_id=uuid4(),
        service=service,
        pickup=Point(44.93 + degrees(pickup_offset_m / EARTH_RADIUS_M), 6.58),
        dropoff=Point(44.88 + degrees(dropoff_offset_m / EARTH_RADIUS_M), 6.63),
        scheduled_at=datetime(2027, 1, 14, 16, tzinfo=UTC) + timedelta(seconds=offset_s),
    )


requests = st.builds(
    build_request,
    st.integers(0, 1500),
    st.integers(0, 1500),
    st.integers(0, 1800),
    st.sampled_from(["private", "night"]),
)


@pytest.mark.parametrize(
    "difference", [{"pickup_offset_m": 999.99}, {"dropoff_offset_m": 999.99}, {"offset_s": 1200}]
)
def test_request_at_a_limit_matches(difference):
    assert is_match(build_request(), build_request(**difference))


@pytest.mark.parametrize(
    "difference",
    [
        {"pickup_offset_m": 1000.01},
        {"dropoff_offset_m": 1000.01},
        {"offset_s": 1201},
        {"service": "night"},
    ],
)
def test_request_beyond_a_limit_does_not_match(difference):
    assert not is_match(build_request(), build_request(**difference))


def test_rider_does_not_match_their_own_booking():
    request = build_request()

    assert not is_match(request, replace(request))


def test_request_must_match_every_member():
    group = [build_request(pickup_offset_m=0), build_request(pickup_offset_m=900)]

    assert find_matching_groups(build_request(pickup_offset_m=1500), {uuid4(): group}) == []


def test_rider_who_is_alone_ranks_before_a_group():
    pair_key, single_key = uuid4(), uuid4()
    groups = {pair_key: [build_request(), build_request()], single_key: [build_request(0, 0, 600)]}

    assert find_matching_groups(build_request(), groups) == [single_key, pair_key]


@given(requests, requests)
def test_matching_is_symmetric(first, second):
    assert is_match(first, second) is is_match(second, first)


@given(st.lists(requests, min_size=2, max_size=20))
def test_every_pair_of_a_group_matches_in_any_booking_order(bookings):
    groups = {}
    for booking in bookings:
        key = next(iter(find_matching_groups(booking, groups)), uuid4())
        groups.setdefault(key, []).append(booking)

    assert all(is_match(*pair) for group in groups.values() for pair in combinations(group, 2))
