"""The two ends of a ride: validation of requested ones, and reading of stored ones."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row

from reinette.errors.area import OutsideAreaError
from reinette.errors.rides import SameLocationError
from reinette.geo.area import Area
from reinette.geo.locations import Leg, ServedDestination, ServedMeetingPoint
from reinette.geo.points import Point, calculate_haversine_m
from reinette.models.rides import Ride
from reinette.models.tariffs import ServiceCode
from reinette.schemas.ride_locations import RideLocation, RideLocationRequest

MIN_RIDE_DISTANCE_M = 50
VALLEY_SERVICES = (ServiceCode.PRIVATE, ServiceCode.NIGHT)


@dataclass(frozen=True)
class Itinerary:
    pickup: RideLocation
    dropoff: RideLocation
    leg: Leg
    # The services that cover these two ends.
    services: tuple[ServiceCode, ...]


def get_point(location: RideLocation | RideLocationRequest) -> Point:
    return Point(location.lat, location.lng)


def describe_meeting_point(meeting_point: ServedMeetingPoint) -> RideLocation:
    return RideLocation(
        **meeting_point.point._asdict(),
        label=meeting_point.name,
        commune=meeting_point.commune,
        meeting_point_id=meeting_point.id,
    )


def describe_destination(destination: ServedDestination) -> RideLocation:
    return RideLocation(
        **destination.point._asdict(),
        label=destination.name,
        commune=destination.name,
        meeting_point_id=None,
    )


def resolve_location(area: Area, request: RideLocationRequest) -> RideLocation:
    """Return the served location for `request`. The commune never comes from the client."""
    if request.meeting_point_id in area.meeting_points_by_id:
        return describe_meeting_point(area.meeting_points_by_id[request.meeting_point_id])
    point = get_point(request)
    if destination := area.find_destination(point):
        return describe_destination(destination)
    area.check_served(point)
    label, commune = area.describe_point(point)
    assert commune, "check_served accepts only points in a commune"
    return RideLocation(
        **point._asdict(), label=request.label or label, commune=commune, meeting_point_id=None
    )


def resolve_itinerary(
    area: Area, pickup_request: RideLocationRequest, dropoff_request: RideLocationRequest
) -> Itinerary:
    pickup = resolve_location(area, pickup_request)
    dropoff = resolve_location(area, dropoff_request)
    points = get_point(pickup), get_point(dropoff)
    if calculate_haversine_m(*points) < MIN_RIDE_DISTANCE_M:
        raise SameLocationError
    destinations = [item for item in map(area.find_destination, points) if item]
    if len(destinations) == len(points):
        raise OutsideAreaError
    services = (ServiceCode(destinations[0].kind),) if destinations else VALLEY_SERVICES
    return Itinerary(pickup, dropoff, area.routing.get_leg(*points), services)


def get_pickup(ride: Ride | Row[Any]) -> RideLocation:
    return RideLocation(
        label=ride.pickup_label,
        commune=ride.pickup_commune,
        lat=ride.pickup_lat,
        lng=ride.pickup_lng,
        meeting_point_id=ride.pickup_point_id,
    )


def get_dropoff(ride: Ride | Row[Any]) -> RideLocation:
    return RideLocation(
        label=ride.dropoff_label,
        commune=ride.dropoff_commune,
        lat=ride.dropoff_lat,
        lng=ride.dropoff_lng,
        meeting_point_id=ride.dropoff_point_id,
    )
