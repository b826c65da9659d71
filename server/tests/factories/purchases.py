"""Requests that move money, and checks of their effects."""

from contextlib import asynccontextmanager
from io import BytesIO

from pypdf import PdfReader
from sqlalchemy import text

from reinette.services.money.money_invariants import find_money_violations
from tests.factories.driver import book_assigned_ride, perform_actions
from tests.factories.fleet import create_vehicle
from tests.factories.payments import NEW_CARD_PAYER
from tests.factories.rides import get_ride

PLAN_PRICES_CENTS = {"month": 1200, "season": 4900}


async def post_topup(client, user, idempotency_key=None, *, child=None, **fields):
    body = {"amount_cents": 2000, "payer": NEW_CARD_PAYER} | fields
    if child:
        body["child_id"] = str(child.id)
    return await client.post(
        "/family/topups" if child else "/wallet/topups",
        json=body,
        headers=user.build_payment_headers(idempotency_key),
    )


async def post_plan_payment(client, user, idempotency_key=None, *, plan="month", **fields):
    body = {"plan": plan, "expected_price_cents": PLAN_PRICES_CENTS[plan], "payer": NEW_CARD_PAYER}
    return await client.post(
        "/memberships/payments",
        json=body | fields,
        headers=user.build_payment_headers(idempotency_key),
    )


async def post_membership(client, user, payment_id, *, plan="month", **fields):
    body = {"plan": plan, "payment_id": str(payment_id), **fields}
    return await client.post("/memberships", json=body, headers=user.headers)


async def buy_plan(client, user, **fields):
    """Return the response of the last step that ran."""
    response = await post_plan_payment(client, user, **fields)
    if response.is_error:
        return response
    return await post_membership(client, user, response.json()["payment_id"], **fields)


async def get_membership_status(client, user, **parameters):
    return (await client.get("/memberships", params=parameters, headers=user.headers)).json()


async def post_refund(client, operator, payment_id, amount_cents, idempotency_key=None):
    return await client.post(
        f"/operator/payments/{payment_id}/refunds",
        json={"amount_cents": amount_cents, "reason": "Late pickup"},
        headers=operator.build_payment_headers(idempotency_key),
    )


async def complete_new_ride(client, context, rider, **fields):
    """Book a ride on a new vehicle, drive it to `completed` and return it."""
    vehicle = await create_vehicle(context)
    ride = await book_assigned_ride(context, rider, **fields)
    context.clock.set(ride.scheduled_at)
    await perform_actions(client, vehicle.driver, ride.id, "accept", "start", "pick_up", "drop_off")
    return await get_ride(context, ride.id)


async def list_money_violations(context):
    async with context.database.read() as session:
        return await find_money_violations(session)


async def execute_sql(context, statement):
    async with context.database.engine.begin() as connection:
        await connection.execute(text(statement))


@asynccontextmanager
async def fail_commits(context, event):
    """Make COMMIT fail in each transaction that ran `event`, such as "INSERT ON payment"."""
    await execute_sql(
        context,
        f"""
        CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE io_error; END $$;
        CREATE CONSTRAINT TRIGGER fail_commit AFTER {event}
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
        """,
    )
    yield
    await execute_sql(context, "DROP FUNCTION fail_commit CASCADE")


def extract_pdf_pages(response):
    return [page.extract_text() for page in PdfReader(BytesIO(response.content)).pages]
