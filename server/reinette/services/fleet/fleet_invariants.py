"""Conditions that hold between trips, rides and vehicles in every committed state."""

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.services.reports.invariants import list_violations

OPEN_RIDE = "ride.ended_at IS NULL"

# Each query selects the id of the rows that violate the invariant.
QUERIES_BY_MESSAGE = {
    "trip {} overlaps another trip of its vehicle": """
        SELECT trip.id FROM trip JOIN trip AS other ON other.vehicle_id = trip.vehicle_id
        WHERE trip.closed_at IS NULL AND other.closed_at IS NULL AND trip.id < other.id
            AND tstzrange(trip.starts_at, trip.ends_at) && tstzrange(other.starts_at, other.ends_at)
    """,
    "trip {} exceeds the seats or ski capacity of its vehicle": """
        SELECT trip.id FROM trip JOIN vehicle ON vehicle.id = trip.vehicle_id
        WHERE closed_at IS NULL AND NOT is_stranded
            AND (passengers > seats OR ski_count > ski_capacity)
    """,
    "trip {} is open, but its totals differ from those of its open rides": f"""
        SELECT trip.id FROM trip LEFT JOIN ride ON ride.trip_id = trip.id AND {OPEN_RIDE}
        WHERE closed_at IS NULL
        GROUP BY trip.id
        HAVING (trip.passengers, trip.ski_count)
            IS DISTINCT FROM (sum(ride.passengers), sum(ride.ski_count))
    """,
    "ride {} is open, but is not within an open trip": f"""
        SELECT ride.id FROM ride LEFT JOIN trip ON trip.id = ride.trip_id AND closed_at IS NULL
        WHERE {OPEN_RIDE}
            AND (trip.id IS NULL OR planned_pickup_at < starts_at OR planned_dropoff_at > ends_at)
    """,
    "ride {} and its trip disagree on the assigned vehicle": f"""
        SELECT ride.id FROM ride JOIN trip ON trip.id = ride.trip_id
        WHERE {OPEN_RIDE} AND state <> 'requested' AND ride.vehicle_id
            IS DISTINCT FROM CASE WHEN assigned_at IS NOT NULL THEN trip.vehicle_id END
    """,
}


async def find_fleet_violations(session: AsyncSession) -> list[str]:
    return await list_violations(session, QUERIES_BY_MESSAGE)
