"""Loading and invalidation of the in-memory `Area`."""

import asyncio
import sys
from functools import partial

from sqlalchemy import select as select_columns
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.context import AppContext
from reinette.database import Database, invalidate_cache
from reinette.geo.area import Area
from reinette.geo.boundaries import Boundaries
from reinette.geo.locations import (
    Leg,
    Location,
    LocationKind,
    ServedAddress,
    ServedDestination,
    ServedMeetingPoint,
)
from reinette.geo.points import Point
from reinette.geo.road_edges import RoadRecord, select_main_component, split_roads
from reinette.geo.road_network import RoadNetwork
from reinette.models.area import Address, Commune, Destination, Landmark, MeetingPoint, Road
from reinette.services.common.live_events import publish_live_event

# The two large data sets have their own keys, so that an operator's edit does not reload them.
NETWORK_CACHE_KEY = "area.network"
ADDRESSES_CACHE_KEY = "area.addresses"
AREA_CACHE_KEY = "area"
SEARCH_CACHE_KEY = "area.search"
MAP_CACHE_KEY = "area.map"


async def get_area(context: AppContext) -> Area:
    """Return the cached area. It may need a connection, so call it before opening a session."""
    return await context.database.cache.get(AREA_CACHE_KEY, partial(load_area, context.database))


def publish_area_changed(session: AsyncSession, *, includes_imported_data: bool = False) -> None:
    """Make every worker reload the area, and every console refresh, if `session` commits."""
    imported_keys = [NETWORK_CACHE_KEY, ADDRESSES_CACHE_KEY] if includes_imported_data else []
    # Each value is built from earlier ones, so this order never rebuilds one from stale input.
    for key in [*imported_keys, AREA_CACHE_KEY, SEARCH_CACHE_KEY, MAP_CACHE_KEY]:
        invalidate_cache(session, key)
    publish_live_event(session, {"type": "area_changed"}, to_operators=True)


async def load_network(database: Database) -> RoadNetwork:
    columns = [getattr(Road, name) for name in RoadRecord._fields]
    async with database.read() as session:
        connection = await session.connection()
        rows = await connection.execute(select_columns(*columns).order_by(col(Road.id)))

    def build_network() -> RoadNetwork:
        return RoadNetwork(select_main_component(split_roads([RoadRecord(*row) for row in rows])))

    return await asyncio.to_thread(build_network)


async def load_addresses(database: Database) -> list[ServedAddress]:
    statement = select_columns(
        col(Address.number),
        col(Address.suffix),
        col(Address.street),
        col(Address.hamlet),
        col(Commune.name),
        col(Address.lat),
        col(Address.lng),
    ).join(Commune)
    async with database.read() as session:
        connection = await session.connection()
        rows = await connection.execute(statement.order_by(col(Address.id)))

    def build_addresses() -> list[ServedAddress]:
        # Interning stores each repeated street, hamlet and commune name once.
        return [
            ServedAddress(
                number,
                suffix,
                sys.intern(street),
                sys.intern(hamlet),
                sys.intern(commune),
                Point(lat, lng),
            )
            for number, suffix, street, hamlet, commune, lat, lng in rows
        ]

    return await asyncio.to_thread(build_addresses)


def convert_destination(destination: Destination, exit_point: MeetingPoint) -> ServedDestination:
    return ServedDestination(
        id=destination.id,
        kind=destination.kind,
        name=destination.name,
        point=Point(destination.lat, destination.lng),
        exit_point=Point(exit_point.lat, exit_point.lng),
        exit_leg=Leg(destination.exit_distance_m, destination.exit_duration_s),
    )


async def load_area(database: Database) -> Area:
    network = await database.cache.get(NETWORK_CACHE_KEY, partial(load_network, database))
    addresses = await database.cache.get(ADDRESSES_CACHE_KEY, partial(load_addresses, database))
    async with database.read() as session:
        communes = (await session.exec(select(Commune).order_by(col(Commune.id)))).all()
        meeting_points = await session.exec(
            select(MeetingPoint).where(col(MeetingPoint.active)).order_by(col(MeetingPoint.name))
        )
        landmarks = await session.exec(select(Landmark).order_by(col(Landmark.id)))
        destination_rows = await session.exec(
            select(Destination, MeetingPoint).join(MeetingPoint).order_by(col(Destination.name))
        )
        names_by_id = {commune.id: commune.name for commune in communes}
        served_meeting_points = [
            ServedMeetingPoint(
                row.id, row.name, names_by_id[row.commune_id], Point(row.lat, row.lng)
            )
            for row in meeting_points
        ]
        served_landmarks = [
            Location(
                LocationKind(row.kind),
                row.name,
                names_by_id[row.commune_id],
                Point(row.lat, row.lng),
            )
            for row in landmarks
        ]
        destinations = [
            (row.active, convert_destination(row, exit_point))
            for row, exit_point in destination_rows
        ]
    return await asyncio.to_thread(
        Area,
        boundaries=Boundaries(communes),
        network=network,
        meeting_points=served_meeting_points,
        destinations=[item for is_active, item in destinations if is_active],
        addresses=addresses,
        landmarks=served_landmarks,
        inactive_destinations=[item for is_active, item in destinations if not is_active],
    )
