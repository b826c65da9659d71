import asyncio
import re

import pytest

from reinette.services.accounts import sign_in
from reinette.services.accounts.sessions import delete_expired_sessions
from reinette.services.messages import mail
from tests.factories.accounts import create_user

EMAIL = "noah@example.com"


@pytest.fixture
def request_code(client, gateways):
    async def request_code(email=EMAIL):
        await client.post("/auth/code", json={"email": email})
        return re.search(r"\d{6}", gateways.mail.sent[-1].body).group()

    return request_code


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def enter_wrong_codes(client, attempt_count):
    for _ in range(attempt_count):
        await verify_code(client, "wrong")


async def test_first_sign_in_creates_rider_with_incomplete_profile(client, request_code):
    token = (await verify_code(client, await request_code())).json()["token"]

    profile = (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).json()

    assert (profile["role"], profile["is_profile_complete"]) == ("rider", False)


async def test_session_names_its_user(client, context, request_code):
    user = await create_user(context, email=EMAIL)

    response = await verify_code(client, await request_code())

    assert response.json()["user_id"] == str(user.id)


async def test_email_is_case_insensitive(client, context, request_code):
    await create_user(context, email=EMAIL)

    response = await verify_code(client, await request_code("Noah@Example.com"), EMAIL.upper())

    assert response.json()["is_profile_complete"] is True


@pytest.mark.parametrize("index", [0, 1])
async def test_either_of_two_codes_is_accepted(client, request_code, index):
    codes = [await request_code(), await request_code()]

    assert (await verify_code(client, codes[index])).status_code == 200


async def test_sign_in_consumes_all_outstanding_codes(client, request_code):
    codes = [await request_code(), await request_code()]
    await verify_code(client, codes[0])

    responses = [await verify_code(client, code) for code in codes]

    assert [response.json()["code"] for response in responses] == ["invalid_code"] * 2


async def test_code_works_once_under_parallel_requests(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_code_with_leading_zero_is_accepted(client, request_code, monkeypatch):
    monkeypatch.setattr(sign_in.secrets, "randbelow", lambda limit: 4072)
    await request_code()

    assert (await verify_code(client, "004072")).status_code == 200


async def test_code_pasted_with_space_is_accepted(client, request_code):
    code = await request_code()

    assert (await verify_code(client, f"{code[:3]} {code[3:]} ")).status_code == 200


async def test_code_expires_after_ten_minutes(client, clock, request_code):
    code = await request_code()
    clock.advance(minutes=10)

    assert (await verify_code(client, code)).json()["code"] == "invalid_code"


async def test_code_survives_four_wrong_attempts(client, request_code):
    code = await request_code()
    await enter_wrong_codes(client, 4)

    assert (await verify_code(client, code)).status_code == 200


async def test_five_wrong_attempts_lock_all_outstanding_codes(client, request_code):
    await request_code()
    await enter_wrong_codes(client, 3)
    newest_code = await request_code()
    await enter_wrong_codes(client, 2)

    assert (await verify_code(client, newest_code)).json()["code"] == "code_locked"


async def test_new_code_works_after_lock(client, request_code):
    await request_code()
    await enter_wrong_codes(client, 5)

    assert (await verify_code(client, await request_code())).status_code == 200


async def test_sixth_code_request_for_one_address_is_refused(client, request_code):
    for _ in range(5):
        await request_code()

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_guests_behind_one_ip_address_all_get_codes(request_code, gateways):
    await asyncio.gather(*(request_code(f"guest{index}@example.com") for index in range(40)))

    assert len(gateways.mail.sent) == 40


async def test_code_response_does_not_reveal_account(client, rider):
    known = await client.post("/auth/code", json={"email": rider.profile.email})
    unknown = await client.post("/auth/code", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_mail_uses_request_language(client, gateways):
    await client.post("/auth/code", json={"email": EMAIL}, headers={"Accept-Language": "fr-FR"})

    assert "votre code Reinette" in gateways.mail.sent[0].subject


@pytest.mark.parametrize("mode", ["fail", "hang"])
async def test_mail_failure_is_reported(client, gateways, monkeypatch, mode):
    monkeypatch.setattr(mail, "MAIL_TIMEOUT_S", 0.01)
    gateways.mail.mode = mode

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert response.json()["code"] == "mail_unavailable"


async def test_deactivated_account_cannot_sign_in(client, context, request_code):
    await create_user(context, email=EMAIL, is_active=False)

    response = await verify_code(client, await request_code())

    assert response.json()["code"] == "account_deactivated"


async def test_sign_out_revokes_token(client, rider):
    await client.post("/auth/sign-out", headers=rider.headers)

    assert (await client.get("/me", headers=rider.headers)).status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(364, 200), (365, 401)])
async def test_session_is_deleted_after_a_year(
    client, context, clock, rider, age_days, expected_status
):
    clock.advance(days=age_days)

    await delete_expired_sessions(context)

    assert (await client.get("/me", headers=rider.headers)).status_code == expected_status
