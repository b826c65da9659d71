"""The dependencies that every use case receives."""

from dataclasses import dataclass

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


def create_context(settings: Settings, gateways: Gateways, clock: Clock) -> AppContext:
    database = Database(settings)
    return AppContext(settings, gateways, clock, database, EventHub(database))
