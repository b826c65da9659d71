import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from reinette.language import Language
from tests.factories.accounts import create_user
from tests.factories.driver import book_assigned_ride, cancel_as_rider
from tests.factories.fleet import create_vehicle
from tests.factories.payments import create_membership
from tests.factories.purchases import (
    buy_plan,
    complete_new_ride,
    execute_sql,
    extract_pdf_pages,
    post_refund,
)
from tests.factories.rides import book_ride

COMPANY = {
    "name": "Transferts du Briançonnais",
    "address": "1 place de l’Europe\n05100 Briançon",
    "siret": "12345678900012",
    "vat_number": "FR00123456789",
    "vat_rate_bp": 1000,
}


async def put_company(client, operator, **fields):
    return await client.put("/operator/company", json=COMPANY | fields, headers=operator.headers)


async def get_ride_receipt(client, user, ride):
    return await client.get(f"/rides/{ride.id}/receipt", headers=user.headers)


async def get_new_plan_receipt(client, user):
    payment_id = (await buy_plan(client, user)).json()["payment_id"]
    return await client.get(f"/payments/{payment_id}/receipt", headers=user.headers)


async def test_receipt_states_the_issuer_the_breakdown_and_vat(client, context, rider, operator):
    await put_company(client, operator)
    await create_membership(context, rider)
    ride = await complete_new_ride(client, context, rider)

    [page] = extract_pdf_pages(await get_ride_receipt(client, rider, ride))

    expected_lines = [
        "Transferts du Briançonnais",
        "SIRET 12345678900012",
        f"Transfer {ride.reference}",
        "Fare 19.14\xa0€",
        "Membership discount -5.74\xa0€",
        "VAT at 10% 1.22\xa0€",
        "Total including VAT 13.40\xa0€",
        "Paid with: Card ending in 4242",
    ]
    assert [line for line in expected_lines if line not in page] == []


async def test_cancellation_fee_has_a_receipt(client, context, rider):
    await create_vehicle(context)
    ride = await book_assigned_ride(context, rider)
    await cancel_as_rider(client, rider, ride.id)

    [page] = extract_pdf_pages(await get_ride_receipt(client, rider, ride))

    assert "Cancellation fee 9.57\xa0€" in page


async def test_free_cancellation_has_no_receipt(client, context, rider):
    await create_vehicle(context)
    ride = await book_ride(context, rider)
    await cancel_as_rider(client, rider, ride.id)

    assert (await get_ride_receipt(client, rider, ride)).json()["code"] == "not_found"


@pytest.mark.parametrize(
    "path", ["/rides/{ride.id}/receipt", "/payments/{ride.payment_id}/receipt"]
)
async def test_receipt_of_another_rider_is_not_found(client, context, rider, path):
    ride = await complete_new_ride(client, context, rider)
    other_rider = await create_user(context)

    response = await client.get(path.format(ride=ride), headers=other_rider.headers)

    assert response.json()["code"] == "not_found"


async def test_receipt_is_in_the_language_of_the_customer(client, context):
    customer = await create_user(context, language=Language.FR)

    [page] = extract_pdf_pages(await get_new_plan_receipt(client, customer))

    assert "Total TTC 12,00\xa0€" in page


@pytest.mark.parametrize(
    "name",
    ["=1+1", "<b>x</b>", "**x** {nb}", "Łukasz Nguyễn", "Ольга Ψ", "王小明", "さくら", "김민준"],
)
async def test_name_stays_text_on_the_receipt(client, context, name):
    customer = await create_user(context, name=name)

    [page] = extract_pdf_pages(await get_new_plan_receipt(client, customer))

    assert name in page


async def test_character_without_a_glyph_does_not_block_the_receipt(client, context):
    customer = await create_user(context, name="Zoé 🦊\x07")

    [page] = extract_pdf_pages(await get_new_plan_receipt(client, customer))

    assert "Zoé" in page


async def test_later_changes_leave_the_pdf_identical(client, context, clock, rider, operator):
    ride = await complete_new_ride(client, context, rider)
    first_download = await get_ride_receipt(client, rider, ride)

    await put_company(client, operator, vat_rate_bp=2000)
    await client.patch("/me", json={"name": "Camille Blanc"}, headers=rider.headers)
    clock.advance(days=1)

    assert (await get_ride_receipt(client, rider, ride)).content == first_download.content


async def test_refund_adds_a_credit_note(client, context, rider, operator):
    ride = await complete_new_ride(client, context, rider)
    await post_refund(client, operator, ride.payment_id, 550)

    _, credit_note = extract_pdf_pages(await get_ride_receipt(client, rider, ride))

    assert "Refund of receipt 2027-000001 -5.50\xa0€" in credit_note


async def test_parallel_sales_get_consecutive_numbers(client, context, operator):
    customers = [await create_user(context) for _ in range(5)]

    await asyncio.gather(*(buy_plan(client, customer) for customer in customers))

    payments = (await client.get("/operator/payments", headers=operator.headers)).json()["items"]
    numbers = sorted(payment["receipt_number"] for payment in payments)
    assert numbers == [f"2027-00000{number}" for number in range(1, 6)]


async def test_stored_receipt_cannot_be_changed(client, context, rider):
    await buy_plan(client, rider)

    with pytest.raises(IntegrityError, match="append-only"):
        await execute_sql(context, "UPDATE receipt SET total_cents = 1")


async def test_company_with_a_short_siret_is_refused(client, operator):
    assert (await put_company(client, operator, siret="123")).json()["code"] == "invalid_request"
