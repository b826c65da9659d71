"""A rider's saved locations, and the ends of their latest rides."""

from uuid import UUID

from sqlmodel import col, delete, select

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.errors.rides import TooManySavedLocationsError
from reinette.models.accounts import Profile
from reinette.models.rides import Ride
from reinette.models.saved_locations import SavedLocation
from reinette.schemas.ride_locations import (
    RideLocation,
    SavedLocationRequest,
    SavedLocationResponse,
    UserLocationsResponse,
)
from reinette.services.area.area import get_area
from reinette.services.booking.ride_locations import get_location_fields, resolve_location

MAX_SAVED_LOCATIONS = 20
MAX_RECENT_LOCATIONS = 6
RECENT_RIDE_COUNT = 20


def list_ride_ends(ride: Ride) -> list[RideLocation]:
    columns = ride.model_dump()
    return [
        RideLocation(**get_location_fields(columns, "dropoff")),
        RideLocation(**get_location_fields(columns, "pickup")),
    ]


async def list_user_locations(context: AppContext, user: Profile) -> UserLocationsResponse:
    saved_statement = (
        select(SavedLocation)
        .where(SavedLocation.user_id == user.id)
        .order_by(col(SavedLocation.created_at), col(SavedLocation.name))
    )
    rides_statement = (
        select(Ride)
        .where(Ride.rider_id == user.id)
        .order_by(col(Ride.scheduled_at).desc())
        .limit(RECENT_RIDE_COUNT)
    )
    async with context.database.read() as session:
        saved = (await session.exec(saved_statement)).all()
        rides = (await session.exec(rides_statement)).all()
    listed_labels = {(location.label, location.commune) for location in saved}
    recent: list[RideLocation] = []
    for location in (location for ride in rides for location in list_ride_ends(ride)):
        if (location.label, location.commune) not in listed_labels:
            listed_labels.add((location.label, location.commune))
            recent.append(location)
    return UserLocationsResponse(
        saved=[SavedLocationResponse.model_validate(location) for location in saved],
        recent=recent[:MAX_RECENT_LOCATIONS],
    )


async def save_location(
    context: AppContext, user: Profile, request: SavedLocationRequest
) -> SavedLocation:
    fields = resolve_location(await get_area(context), request).model_dump()
    async with context.database.begin() as session:
        # The profile's lock keeps parallel requests within the limit.
        await session.get_one(Profile, user.id, with_for_update={"key_share": True})
        rows = await session.exec(select(SavedLocation).where(SavedLocation.user_id == user.id))
        saved_by_name = {row.name: row for row in rows}
        if request.name in saved_by_name:
            return saved_by_name[request.name].sqlmodel_update(fields)
        if len(saved_by_name) >= MAX_SAVED_LOCATIONS:
            raise TooManySavedLocationsError(max_count=MAX_SAVED_LOCATIONS)
        location = SavedLocation(
            user_id=user.id, name=request.name, created_at=context.clock.now(), **fields
        )
        session.add(location)
    return location


async def delete_location(context: AppContext, user: Profile, location_id: UUID) -> None:
    statement = delete(SavedLocation).where(
        col(SavedLocation.id) == location_id, col(SavedLocation.user_id) == user.id
    )
    async with context.database.begin() as session:
        if not (await session.exec(statement)).rowcount:
            raise NotFoundError
