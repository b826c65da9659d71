"""The two ends of a ride: validation of requested ones, and reading of stored ones."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any, Literal

from reinette.errors.area import OutsideAreaError
from reinette.errors.rides import SameLocationError
from reinette.geo.area import Area
from reinette.geo.locations import Leg, ServedDestination, ServedMeetingPoint
from reinette.geo.points import Point, calculate_haversine_m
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


def find_meeting_point(area: Area, request: RideLocationRequest) -> ServedMeetingPoint | None:
    """Return the meeting point that `request` gives by id, or by exact position and name."""
    if request.meeting_point_id in area.meeting_points_by_id:
        return area.meeting_points_by_id[request.meeting_point_id]
    point = get_point(request)
    for meeting_point, _ in area.find_meeting_points(point):
        if meeting_point.point == point and request.label in (None, meeting_point.name):
            return meeting_point
    return None


def resolve_location(area: Area, request: RideLocationRequest) -> RideLocation:
    """Return the served location for `request`. The commune never comes from the client."""
    if meeting_point := find_meeting_point(area, request):
        return describe_meeting_point(meeting_point)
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
    other_points = [get_point(end) for end in (pickup, dropoff) if not end.meeting_point_id]
    destinations = [item for item in map(area.find_destination, other_points) if item]
    if len(destinations) == len(points):
        raise OutsideAreaError
    services = (ServiceCode(destinations[0].kind),) if destinations else VALLEY_SERVICES
    return Itinerary(pickup, dropoff, area.routing.get_leg(*points), services)


def get_location_fields(
    ride: Mapping[str, Any], end: Literal["pickup", "dropoff"]
) -> dict[str, Any]:
    """Return the fields of a `RideLocation` from the columns of `ride`."""
    return {
        "label": ride[f"{end}_label"],
        "commune": ride[f"{end}_commune"],
        "lat": ride[f"{end}_lat"],
        "lng": ride[f"{end}_lng"],
        "meeting_point_id": ride["pickup_point_id"] if end == "pickup" else None,
    }
