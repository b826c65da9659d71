"""The demo's ride history and upcoming rides, booked and driven through the API."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from dev.clock import FrozenClock
from dev.demo.api_client import ApiClient
from dev.demo.people import SAVED_CARD_PAYER, DemoUsers
from reinette.clock import to_local_date, to_utc_instant

HISTORY_DAY_COUNT = 13
BOOKING_LEAD_TIME = timedelta(minutes=25)
CANCELLATION_RATE = 0.08
SATURDAY = 5

ROUTES = [
    ("Chantemerle", "Briançon station"),
    ("Prorel gondola", "Villeneuve Pré Long"),
    ("Le Monêtier church", "Briançon station"),
    ("Champ de Mars", "Montgenèvre bus station"),
    ("Villeneuve Pré Long", "Les Grands Bains"),
    ("Place de l'Europe", "Chantemerle"),
    ("Espace Sud", "Briançon hospital"),
]
CHILD_ROUTE = ("Champ de Mars", "Prorel gondola")


@dataclass(frozen=True)
class RideSeeder:
    users: DemoUsers
    clock: FrozenClock
    meeting_points_by_name: dict[str, Any]
    random: Random

    async def create_history(self, now: datetime) -> None:
        """Create the rides of the last two weeks, one at a time, up to an hour before `now`."""
        for days_ago in range(HISTORY_DAY_COUNT, -1, -1):
            day = to_local_date(now) - timedelta(days=days_ago)
            ride_count = self.random.randint(3, 5) + (2 if day.weekday() >= SATURDAY else 0)
            for hour in sorted(self.random.sample(range(8, 21), ride_count)):
                pickup_at = to_utc_instant(day, time(hour))
                if pickup_at < now - timedelta(hours=1):
                    await self._create_past_ride(pickup_at)

    async def create_upcoming_rides(self, now: datetime) -> None:
        """Book a child's completed ride, then rides that start within three hours of `now`."""
        self.clock.set(now - timedelta(minutes=30))
        await self._drive_ride(await self._book_ride(self.users.child, CHILD_ROUTE, None))
        self.clock.set(now)
        next_hour = now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=1)
        _, *riders = self.users.riders
        for index, (rider, route) in enumerate(zip(riders[:4], ROUTES[1:], strict=False)):
            await self._book_ride(rider, route, next_hour + timedelta(minutes=30 + 25 * index))
        await self._book_ride(riders[4], ROUTES[0], next_hour + timedelta(hours=2), is_shared=True)

    async def _create_past_ride(self, pickup_at: datetime) -> None:
        self.clock.set(pickup_at - BOOKING_LEAD_TIME)
        rider = self.random.choice(self.users.riders)
        origin, destination = self.random.sample(self.random.choice(ROUTES), 2)
        ride = await self._book_ride(rider, (origin, destination), None)
        if self.random.random() < CANCELLATION_RATE:
            await rider.send("POST", f"/rides/{ride['id']}/cancel")
        else:
            await self._drive_ride(ride)

    async def _book_ride(
        self,
        rider: ApiClient,
        route: tuple[str, str],
        scheduled_at: datetime | None,
        is_shared: bool = False,
    ) -> Any:
        is_child = rider is self.users.child
        passengers = 1 if is_child else self.random.randint(1, 4)
        pickup, dropoff = (self.meeting_points_by_name[name] for name in route)
        request = {
            "pickup": pickup | {"meeting_point_id": pickup["id"]},
            "dropoff": dropoff | {"meeting_point_id": dropoff["id"]},
            "scheduled_at": scheduled_at,
            "passengers": passengers,
            "ski_count": self.random.choice([0, passengers]),
            "shared": is_shared,
        }
        quote = await rider.send("POST", "/quotes", **request)
        [option] = [option for option in quote["options"] if option["service"] == "private"]
        return await rider.send(
            "POST",
            "/rides",
            **request,
            service="private",
            accepts_fallback=is_shared,
            expected_total_cents=option["price"]["private_total_cents"],
            payer={"method": "credit"} if is_child else SAVED_CARD_PAYER,
        )

    async def _drive_ride(self, ride: Any) -> None:
        operator = self.users.operator
        [trip] = (await operator.send("GET", "/operator/dispatch"))["trips_to_assign"]
        vehicle_id = trip["suggestion"]["vehicle_id"]
        await operator.send("POST", f"/operator/trips/{trip['id']}/assign", vehicle_id=vehicle_id)
        pickup_at = datetime.fromisoformat(ride["scheduled_at"])
        action_times = {
            "accept": self.clock.now(),
            "start": self.clock.now(),
            "arrive": pickup_at,
            "pick_up": pickup_at + timedelta(minutes=1),
            "drop_off": pickup_at + timedelta(minutes=1, seconds=ride["duration_s"]),
        }
        driver = self.users.drivers_by_vehicle_id[vehicle_id]
        for kind, occurred_at in action_times.items():
            self.clock.set(occurred_at)
            await driver.send("POST", f"/driver/rides/{ride['id']}/actions", id=uuid4(), kind=kind)
