from datetime import timedelta
from uuid import UUID, uuid4

from reinette.models.accounts import Role
from reinette.models.rides import Ride
from reinette.rules.ride_states import OPEN_STATES, RideState
from reinette.schemas.quotes import QuoteRequest
from reinette.schemas.rides import BookingRequest
from reinette.services.area.area import get_area
from reinette.services.booking import booking, quotes
from reinette.services.fleet.trips import lock_schedule
from reinette.services.rides.ride_access import lock_ride
from reinette.services.rides.ride_ending import end_ride
from reinette.services.rides.ride_events import transition_ride
from tests.factories.area import BRIANCON_STATION, CHANTEMERLE
from tests.factories.payments import CREDIT_PAYER, NEW_CARD_PAYER

DEFAULT_LEAD_TIME = timedelta(hours=2)
# Chantemerle to Briançon station, 7.3 km at the default private tariff.
DEFAULT_PRICE_CENTS = 1914


def build_quote_body(context, *, pickup=CHANTEMERLE, dropoff=BRIANCON_STATION, **fields):
    """Return a JSON body. `pickup` and `dropoff` are a `Point` or a dict."""
    fields = {"scheduled_at": context.clock.now() + DEFAULT_LEAD_TIME} | fields
    for name, location in [("pickup", pickup), ("dropoff", dropoff)]:
        fields[name] = location if isinstance(location, dict) else location._asdict()
    return QuoteRequest(**fields).model_dump(mode="json", exclude_unset=True)


async def build_booking_body(context, user, *, service="private", **fields):
    """Return a JSON body with the quoted total. A child pays from credit, an adult by card."""
    quote_body = build_quote_body(context, **fields)
    quote = await quotes.create_quote(context, user.profile, QuoteRequest(**quote_body))
    option = next(option for option in quote.options if option.service == service)
    defaults = {
        "service": service,
        "expected_total_cents": option.price.private_total_cents,
        "payer": CREDIT_PAYER if user.profile.role is Role.CHILD else NEW_CARD_PAYER,
        "accepts_fallback": fields.get("shared", False),
    }
    return defaults | fields | quote_body


async def book_ride(context, user, **fields):
    """Book through the real services and return the `Ride`. Create a vehicle first.

    By default it is a private ride from Chantemerle to Briançon station, two hours from now.
    """
    request = BookingRequest(**await build_booking_body(context, user, **fields))
    return await booking.book_ride(context, user.profile, request, str(uuid4()))


async def post_booking(client, context, user, idempotency_key=None, **fields):
    body = await build_booking_body(context, user, **fields)
    path = "/operator/rides" if user.profile.role is Role.OPERATOR else "/rides"
    return await client.post(path, json=body, headers=user.build_payment_headers(idempotency_key))


async def get_ride(context, ride_id):
    async with context.database.read() as session:
        return await session.get_one(Ride, UUID(str(ride_id)))


async def set_ride_state(context, ride_id, *states):
    """Move an assigned ride through `states`, as its driver would."""
    area = await get_area(context)
    for state in map(RideState, states):
        async with context.database.begin() as session:
            await lock_schedule(session)
            ride = await lock_ride(session, ride_id)
            event = {"actor_id": ride.driver_id, "occurred_at": context.clock.now()}
            if state in OPEN_STATES:
                await transition_ride(session, ride, state, **event)
            else:
                await end_ride(session, area, ride, state, **event)


async def post_cancellation(client, user, ride_id, expected_fee_cents=0):
    body = {"expected_fee_cents": expected_fee_cents}
    return await client.post(f"/rides/{ride_id}/cancel", json=body, headers=user.headers)


async def fetch_ride_detail(client, user, ride_id):
    return (await client.get(f"/rides/{ride_id}", headers=user.headers)).json()


async def fetch_quote_option(client, context, user, service="private", **fields):
    body = build_quote_body(context, **fields)
    quote = (await client.post("/quotes", json=body, headers=user.headers)).json()
    return next(option for option in quote["options"] if option["service"] == service)
