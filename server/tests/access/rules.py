"""Who may call each route. `test_access.py` fails for a route that has no rule here."""

from dataclasses import dataclass

from tests.factories.area import BRIANCON_STATION, CHANTEMERLE
from tests.factories.payments import NEW_CARD_PAYER

ADULTS = {"rider", "other_rider", "parent", "other_parent"}
CUSTOMERS = ADULTS | {"child"}
DRIVERS = {"driver", "other_driver"}
SIGNED_IN = CUSTOMERS | DRIVERS | {"operator"}
EVERYONE = SIGNED_IN | {"anonymous"}
FAMILY = {"parent", "child"}

QUOTE = {"pickup": CHANTEMERLE._asdict(), "dropoff": BRIANCON_STATION._asdict()}
BOOKING = QUOTE | {"service": "private", "expected_total_cents": 1, "payer": {"method": "credit"}}
PLAN_PAYMENT = {"plan": "month", "expected_price_cents": 1200, "payer": NEW_CARD_PAYER}
FOR_CHILD = {"child_id": "{child_id}"}


@dataclass(frozen=True)
class Rule:
    route: str
    allowed_actors: set
    # True if the request names a resource, which others may be told does not exist.
    is_owned: bool = False
    # The request's path, if it differs from the route's.
    path: str | None = None
    body: dict | None = None


def allow_roles(allowed_actors, *routes):
    return [Rule(route, allowed_actors) for route in routes]


def allow_owners(allowed_actors, route, path=None, body=None):
    return Rule(route, allowed_actors, is_owned=True, path=path, body=body)


RULES = [
    *allow_roles(
        EVERYONE,
        "GET /health",
        "POST /auth/code",
        "POST /auth/verify",
        "POST /auth/pair",
        "GET /join/{token}",
        "GET /openapi.json",
        "GET /console/{page_path:path}",
        "GET /console/assets/{file_name}",
    ),
    *allow_roles(
        SIGNED_IN,
        "WEBSOCKET /live",
        "POST /auth/sign-out",
        "GET /me",
        "PATCH /me",
        "GET /me/export",
        "PUT /me/push-token",
        "DELETE /me/push-token",
        "GET /area",
        "GET /meeting-points",
        "POST /geocode",
        "GET /locations/search",
        "GET /locations/describe",
        "GET /inbox",
        "GET /inbox/unread",
        "POST /inbox/read",
    ),
    *allow_roles(CUSTOMERS | DRIVERS, "GET /support/messages", "POST /support/messages"),
    *allow_roles(
        CUSTOMERS,
        "POST /quotes",
        "POST /rides",
        "GET /rides",
        "GET /invitations/{token}",
        "GET /me/locations",
        "POST /me/locations",
        "GET /plans",
        "GET /memberships",
        "GET /payment-options",
        "GET /wallet",
        "GET /wallet/entries",
    ),
    *allow_roles(
        ADULTS,
        "DELETE /me",
        "GET /me/card",
        "PUT /me/card",
        "DELETE /me/card",
        "POST /wallet/topups",
        "POST /memberships",
        "POST /memberships/payments",
        "GET /memberships/payments/unredeemed",
        "GET /family/children",
        "POST /family/children",
    ),
    *allow_roles(DRIVERS, "GET /driver/trips"),
    # A rider's own resources.
    allow_owners({"rider"}, "GET /rides/{ride_id}"),
    allow_owners({"rider"}, "GET /rides", "/rides?rider_id={rider_id}"),
    allow_owners({"rider"}, "POST /rides", body=BOOKING | {"rider_id": "{rider_id}"}),
    allow_owners({"rider"}, "POST /rides/{ride_id}/cancel", body={}),
    allow_owners({"rider"}, "POST /rides/{ride_id}/payment", body={"payer": NEW_CARD_PAYER}),
    allow_owners(
        {"rider"}, "POST /rides/{ride_id}/invitation", "/rides/{shared_ride_id}/invitation"
    ),
    allow_owners({"rider"}, "DELETE /me/locations/{location_id}"),
    allow_owners({"rider", "operator"}, "GET /rides/{ride_id}/position"),
    allow_owners(
        {"rider", "operator"}, "GET /rides/{ride_id}/receipt", "/rides/{completed_ride_id}/receipt"
    ),
    allow_owners({"rider", "operator"}, "GET /payments/{payment_id}/receipt"),
    allow_owners(
        {"rider", "driver"},
        "POST /support/messages",
        body={"body": "Hello", "ride_id": "{ride_id}"},
    ),
    # A child's resources.
    allow_owners(FAMILY, "GET /rides/{ride_id}", "/rides/{child_ride_id}"),
    allow_owners(FAMILY, "GET /rides", "/rides?rider_id={child_id}"),
    allow_owners(FAMILY, "POST /quotes", body=QUOTE | {"rider_id": "{child_id}"}),
    allow_owners(FAMILY, "POST /rides", body=BOOKING | {"rider_id": "{child_id}"}),
    allow_owners(FAMILY, "POST /rides/{ride_id}/cancel", "/rides/{child_ride_id}/cancel", {}),
    allow_owners(
        FAMILY | {"operator"}, "GET /rides/{ride_id}/position", "/rides/{child_ride_id}/position"
    ),
    allow_owners({"parent"}, "GET /family/children/{child_id}"),
    allow_owners(
        {"parent"}, "PATCH /family/children/{child_id}", body={"allows_night_rides": False}
    ),
    allow_owners({"parent"}, "DELETE /family/children/{child_id}"),
    allow_owners({"parent"}, "POST /family/children/{child_id}/pairing-code"),
    allow_owners({"parent"}, "DELETE /family/children/{child_id}/device"),
    allow_owners({"parent"}, "POST /family/topups", body=FOR_CHILD | {"amount_cents": 2000}),
    allow_owners({"parent"}, "GET /wallet", "/wallet?child_id={child_id}"),
    allow_owners({"parent"}, "GET /wallet/entries", "/wallet/entries?child_id={child_id}"),
    allow_owners({"parent"}, "GET /memberships", "/memberships?child_id={child_id}"),
    allow_owners({"parent"}, "POST /memberships/payments", body=PLAN_PAYMENT | FOR_CHILD),
    allow_owners(
        {"parent"},
        "GET /memberships/payments/unredeemed",
        "/memberships/payments/unredeemed?child_id={child_id}",
    ),
    # A driver's resources.
    allow_owners(
        {"driver"},
        "POST /driver/rides/{ride_id}/actions",
        body={"id": "{trip_id}", "kind": "accept"},
    ),
    allow_owners({"driver"}, "POST /vehicles/{vehicle_id}/position", body=CHANTEMERLE._asdict()),
    *allow_roles(
        {"operator"},
        "GET /operator/meeting-points",
        "POST /operator/meeting-points",
        "PUT /operator/meeting-points/{meeting_point_id}",
        "GET /operator/destinations",
        "POST /operator/destinations",
        "PUT /operator/destinations/{destination_id}",
        "GET /operator/area-data",
        "GET /operator/imports",
        "POST /operator/imports",
        "GET /operator/imports/{import_id}",
        "GET /operator/audit",
        "POST /operator/quotes",
        "POST /operator/rides",
        "GET /operator/rides",
        "POST /operator/rides/{ride_id}/payment",
        "POST /operator/rides/{ride_id}/cancel",
        "POST /operator/rides/{ride_id}/complete",
        "GET /operator/clock",
        "GET /operator/customers",
        "POST /operator/customers",
        "GET /operator/customers/{customer_id}",
        "PUT /operator/customers/{customer_id}",
        "GET /operator/dashboard",
        "GET /operator/dispatch",
        "GET /operator/trips/{trip_id}",
        "POST /operator/trips/{trip_id}/assign",
        "POST /operator/trips/{trip_id}/unassign",
        "GET /operator/dispatch-settings",
        "PUT /operator/dispatch-settings",
        "GET /operator/vehicles",
        "POST /operator/vehicles",
        "PUT /operator/vehicles/{vehicle_id}",
        "GET /operator/drivers",
        "POST /operator/drivers",
        "PATCH /operator/drivers/{driver_id}",
        "GET /operator/plans",
        "PUT /operator/plans/{code}",
        "GET /operator/memberships",
        "POST /operator/memberships/{membership_id}/gift",
        "GET /operator/payments",
        "GET /operator/payments/overview",
        "GET /operator/payments/export",
        "POST /operator/payments/{payment_id}/refunds",
        "POST /operator/payments/{payment_id}/retry",
        "POST /operator/credit-adjustments",
        "GET /operator/company",
        "PUT /operator/company",
        "GET /operator/rides/export",
        "GET /operator/rides/{ride_id}",
        "GET /operator/staff",
        "POST /operator/staff",
        "PATCH /operator/staff/{operator_id}",
        "GET /operator/support/summary",
        "GET /operator/support/threads",
        "GET /operator/support/threads/{user_id}",
        "GET /operator/support/threads/{user_id}/messages",
        "POST /operator/support/threads/{user_id}/messages",
        "POST /operator/support/threads/{user_id}/resolve",
        "GET /operator/service-types",
        "PUT /operator/service-types/{code}",
        "GET /operator/calendar",
        "POST /operator/calendar",
        "POST /operator/calendar/official-holidays",
        "PUT /operator/calendar/{entry_id}",
        "DELETE /operator/calendar/{entry_id}",
    ),
]
