import pytest

from reinette.models.accounts import Role
from tests.factories.accounts import create_user


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("06 39 98 12 34", "+33639981234"),
        ("+33 (0)6.39.98.12.34", "+33639981234"),
        ("+44 7700 900123", "+447700900123"),
    ],
)
async def test_phone_number_is_stored_as_e164(client, rider, phone, expected):
    response = await client.patch("/me", json={"phone": phone}, headers=rider.headers)

    assert response.json()["phone"] == expected


@pytest.mark.parametrize("phone", ["", "06 39", "call me"])
async def test_invalid_phone_number_is_refused(client, rider, phone):
    response = await client.patch("/me", json={"phone": phone}, headers=rider.headers)

    assert response.json()["code"] == "invalid_phone"


async def test_name_and_phone_complete_profile(client, context):
    user = await create_user(context, name="", phone=None)

    response = await client.patch(
        "/me", json={"name": "Noah", "phone": "0639981234"}, headers=user.headers
    )

    assert response.json()["is_profile_complete"] is True


async def test_omitted_field_keeps_value(client, rider):
    response = await client.patch("/me", json={"language": "fr"}, headers=rider.headers)

    assert response.json()["name"] == rider.profile.name


async def test_child_cannot_change_own_name(client, context, rider):
    child = await create_user(context, Role.CHILD, parent_id=rider.id)

    response = await client.patch("/me", json={"name": "Batman"}, headers=child.headers)

    assert response.status_code == 403
