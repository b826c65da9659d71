"""Who is notified of each ride event."""

from dataclasses import dataclass
from uuid import UUID

from reinette.models.notifications import NotificationKind as Kind
from reinette.models.rides import Ride, RideEventKind

PARENT_KINDS = {
    RideEventKind.PAYMENT_FAILED: Kind.PAYMENT_FAILED,
    RideEventKind.CONFIRMED: Kind.CHILD_BOOKED,
    RideEventKind.PICKED_UP: Kind.CHILD_PICKED_UP,
    RideEventKind.COMPLETED: Kind.CHILD_ARRIVED,
    RideEventKind.CANCELLED: Kind.CHILD_CANCELLED,
    RideEventKind.NO_SHOW: Kind.CHILD_NO_SHOW,
}
RIDER_KINDS = {
    RideEventKind.ASSIGNED: Kind.RIDE_ASSIGNED,
    RideEventKind.ARRIVED: Kind.DRIVER_ARRIVED,
    RideEventKind.GROUP_FORMED: Kind.GROUP_FORMED,
    RideEventKind.GROUP_DISSOLVED: Kind.GROUP_DISSOLVED,
    RideEventKind.FALLBACK_APPLIED: Kind.FALLBACK_APPLIED,
    RideEventKind.PAYMENT_FAILED: Kind.PAYMENT_FAILED,
    RideEventKind.CANCELLED: Kind.RIDE_CANCELLED,
    RideEventKind.NO_SHOW: Kind.RIDE_NO_SHOW,
}
DRIVER_KINDS = {
    RideEventKind.ASSIGNED: Kind.TRIP_ASSIGNED,
    RideEventKind.UNASSIGNED: Kind.TRIP_UNASSIGNED,
    RideEventKind.CANCELLED: Kind.TRIP_CANCELLED,
}


@dataclass(frozen=True)
class Recipient:
    user_id: UUID
    kind: Kind


def list_recipients(ride: Ride, event: RideEventKind, actor_id: UUID | None) -> list[Recipient]:
    """A parent gets a record of every step. A driver is not notified of their own action."""
    candidates = [
        (ride.parent_id, PARENT_KINDS.get(event)),
        (ride.rider_id, get_rider_kind(ride, event, actor_id)),
        (ride.driver_id, DRIVER_KINDS.get(event) if actor_id != ride.driver_id else None),
    ]
    return [Recipient(user_id, kind) for user_id, kind in candidates if user_id and kind]


def get_rider_kind(ride: Ride, event: RideEventKind, actor_id: UUID | None) -> Kind | None:
    match event:
        case RideEventKind.CONFIRMED if ride.booked_by != ride.rider_id:
            return Kind.RIDE_BOOKED
        case RideEventKind.PAYMENT_FAILED if ride.parent_id:
            # The card was the parent's.
            return None
        case RideEventKind.CANCELLED if actor_id == ride.rider_id:
            return None
        case RideEventKind.CANCELLED if actor_id is None:
            # The only job that cancels rides is the one for the payment deadline.
            return Kind.RIDE_EXPIRED
    return RIDER_KINDS.get(event)
