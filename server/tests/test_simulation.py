from benchmarks.simulation.day import simulate_day

EXPECTED_EVENTS = {
    "completed",
    "cancelled",
    "no_show",
    "unassigned",
    "payment_failed",
    "group_formed",
    "fallback_applied",
    "booking refused: no_vehicle_available",
}


async def test_peak_morning_violates_no_invariant(context, clock):
    world = await simulate_day(
        context, clock, seed=2, vehicle_count=4, request_count=110, hour_count=5, incident_factor=5
    )

    assert world.violations == set()
    assert world.event_counts.keys() >= EXPECTED_EVENTS
