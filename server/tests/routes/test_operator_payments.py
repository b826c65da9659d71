import csv
from io import StringIO

import pytest

from tests.factories.accounts import create_user
from tests.factories.fleet import create_vehicle
from tests.factories.purchases import buy_plan, complete_new_ride, post_refund, post_topup
from tests.factories.rides import DEFAULT_PRICE_CENTS, book_ride


async def list_payments(client, operator, **parameters):
    response = await client.get("/operator/payments", params=parameters, headers=operator.headers)
    return response.json()["items"]


async def export_rows(client, operator):
    response = await client.get("/operator/payments/export", headers=operator.headers)
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig")), delimiter=";"))


@pytest.mark.parametrize(
    ("parameters", "expected_purposes"),
    [
        ({}, ["plan", "topup"]),
        ({"purpose": "topup"}, ["topup"]),
        ({"q": "helo"}, ["plan"]),
        ({"q": "%"}, []),
        ({"from_date": "2027-01-15"}, ["plan"]),
        ({"to_date": "2027-01-14"}, ["topup"]),
    ],
)
async def test_list_is_filtered(
    client, context, clock, rider, operator, parameters, expected_purposes
):
    await post_topup(client, rider)
    clock.advance(days=1)
    await buy_plan(client, await create_user(context, name="Héloïse Blanc"))

    payments = await list_payments(client, operator, **parameters)

    assert [payment["purpose"] for payment in payments] == expected_purposes


async def test_ride_payment_is_found_by_reference(client, context, rider, operator):
    await post_topup(client, rider)
    ride = await complete_new_ride(client, context, rider)

    [payment] = await list_payments(client, operator, q=ride.reference.lower())

    assert payment["receipt_number"] == "2027-000001"
    assert payment["refundable_cents"] == DEFAULT_PRICE_CENTS


async def test_overview_separates_charges_holds_and_credit(client, context, rider, operator):
    await create_vehicle(context)
    await book_ride(context, rider)
    await post_topup(client, rider)
    await buy_plan(client, rider)

    response = await client.get("/operator/payments/overview", headers=operator.headers)

    assert response.json() == {
        "charged_today_cents": 3200,
        "held_cents": DEFAULT_PRICE_CENTS,
        "outstanding_credit_cents": 2000,
        "failed_operation_count": 0,
    }


async def test_export_gives_amounts_net_of_refunds(client, rider, operator):
    payment_id = (await buy_plan(client, rider)).json()["payment_id"]
    await post_refund(client, operator, payment_id, 100)

    [row] = await export_rows(client, operator)

    assert (row["Charged (€)"], row["Net (€)"], row["Of which VAT (€)"]) == (
        "12,00",
        "11,00",
        "1,00",
    )


@pytest.mark.parametrize(("name", "expected_cell"), [("=1+1", "'=1+1"), ('a;"b"', 'a;"b"')])
async def test_name_stays_text_in_the_export(client, context, operator, name, expected_cell):
    await post_topup(client, await create_user(context, name=name))

    [row] = await export_rows(client, operator)

    assert row["Customer"] == expected_cell
