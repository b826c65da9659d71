"""The dependencies that every use case receives."""

import asyncio
from dataclasses import dataclass, field

from reinette.clock import Clock
from reinette.database import Database
from reinette.event_hub import EventHub
from reinette.gateways import Gateways
from reinette.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    gateways: Gateways
    clock: Clock
    database: Database
    event_hub: EventHub
    # Bookings run one at a time under the schedule lock. The rest of the queue waits here, where
    # it holds no pooled connection.
    booking_semaphore: asyncio.Semaphore = field(default_factory=lambda: asyncio.Semaphore(2))


def create_context(settings: Settings, gateways: Gateways, clock: Clock) -> AppContext:
    database = Database(settings)
    return AppContext(settings, gateways, clock, database, EventHub(database))
