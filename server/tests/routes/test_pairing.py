import asyncio

import pytest
from sqlmodel import select

from reinette.models.family import PairingCode
from reinette.services.family.pairing import PAIR_CLIENT_LIMIT
from tests.factories.family import create_child
from tests.live_server import connect_live, wait_for_event


@pytest.fixture
async def child(context, parent):
    return await create_child(context, parent)


@pytest.fixture
def issue_code(client, parent, child):
    async def issue_code():
        path = f"/family/children/{child.id}/pairing-code"
        return (await client.post(path, headers=parent.headers)).json()["code"]

    return issue_code


@pytest.fixture
def unpair_device(client, parent, child):
    return lambda: client.delete(f"/family/children/{child.id}/device", headers=parent.headers)


async def pair_device(client, code):
    return await client.post("/auth/pair", json={"code": code})


async def test_code_signs_child_in(client, child, issue_code):
    token = (await pair_device(client, await issue_code())).json()["token"]

    profile = (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).json()

    assert (profile["id"], profile["is_profile_complete"]) == (str(child.id), True)


async def test_code_is_accepted_in_lower_case_with_separators(client, issue_code):
    code = (await issue_code()).lower()

    assert (await pair_device(client, f" {code[:4]} - {code[4:]}")).status_code == 200


async def test_code_works_once(client, issue_code):
    code = await issue_code()
    await pair_device(client, code)

    assert (await pair_device(client, code)).json()["code"] == "invalid_pairing_code"


async def test_parallel_attempts_with_one_code_create_one_session(client, issue_code):
    code = await issue_code()

    responses = await asyncio.gather(*(pair_device(client, code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


async def test_code_expires_after_15_minutes(client, clock, issue_code):
    code = await issue_code()
    clock.advance(minutes=15)

    assert (await pair_device(client, code)).status_code == 400


async def test_new_code_invalidates_previous_code(client, issue_code):
    previous_code = await issue_code()
    await issue_code()

    assert (await pair_device(client, previous_code)).status_code == 400


async def test_repeated_wrong_codes_block_even_the_right_code(client, issue_code):
    code = await issue_code()
    for _ in range(PAIR_CLIENT_LIMIT.max_requests):
        await pair_device(client, "00000000")

    assert (await pair_device(client, code)).status_code == 429


async def test_code_is_not_stored_in_clear(context, issue_code):
    code = await issue_code()

    async with context.database.read() as session:
        row = (await session.exec(select(PairingCode))).one()

    assert code not in row.model_dump_json().upper()


async def test_pairing_signs_previous_device_out(client, child, issue_code):
    await pair_device(client, await issue_code())

    assert (await client.get("/me", headers=child.headers)).status_code == 401


async def test_parent_hears_of_pairing_live(client, live_url, parent, issue_code):
    async with connect_live(live_url, parent) as websocket:
        await pair_device(client, await issue_code())

        assert await wait_for_event(websocket, "family_changed")


async def test_unpairing_signs_child_out(client, child, unpair_device):
    await unpair_device()

    assert (await client.get("/me", headers=child.headers)).status_code == 401


async def test_unpairing_shows_child_as_not_paired(client, parent, child, unpair_device):
    await unpair_device()

    response = await client.get(f"/family/children/{child.id}", headers=parent.headers)

    assert response.json()["paired_at"] is None


async def test_unpairing_invalidates_unused_code(client, issue_code, unpair_device):
    code = await issue_code()
    await unpair_device()

    assert (await pair_device(client, code)).status_code == 400


async def test_removal_invalidates_unused_code(client, parent, child, issue_code):
    code = await issue_code()
    await client.delete(f"/family/children/{child.id}", headers=parent.headers)

    assert (await pair_device(client, code)).status_code == 400
