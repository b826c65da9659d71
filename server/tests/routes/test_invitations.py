from datetime import timedelta

import pytest

from reinette.models.rides import Ride
from tests.factories.accounts import create_user
from tests.factories.area import CHANTEMERLE
from tests.factories.fleet import create_vehicle
from tests.factories.rides import book_ride, post_cancellation

HOME = {"lat": 44.93571, "lng": CHANTEMERLE.lng, "label": "7 Impasse Secrète"}
PRIVATE_VALUES = ["Camille", "639981234", "Secrète", "44.93571"]


@pytest.fixture
async def ride(context, rider):
    await create_vehicle(context)
    return await book_ride(context, rider, shared=True, pickup=HOME)


@pytest.fixture
async def link(client, rider, ride):
    return (await client.post(f"/rides/{ride.id}/invitation", headers=rider.headers)).json()


@pytest.fixture
def token(link):
    return link["url"].rpartition("/")[2]


@pytest.fixture
async def guest(context):
    return await create_user(context)


@pytest.fixture
def fetch_invitation(client, guest, token):
    async def fetch(user=guest):
        return (await client.get(f"/invitations/{token}", headers=user.headers)).json()

    return fetch


async def test_message_holds_communes_local_time_and_link(link):
    assert "from Saint-Chaffrey to Briançon on 14/01/2027 at 12:00" in link["message"]
    assert link["message"].endswith(link["url"])


async def test_ride_keeps_one_link(client, rider, ride, link):
    response = await client.post(f"/rides/{ride.id}/invitation", headers=rider.headers)

    assert response.json()["url"] == link["url"]


async def test_private_ride_has_no_invitation(client, context, rider):
    await create_vehicle(context)
    ride = await book_ride(context, rider)

    response = await client.post(f"/rides/{ride.id}/invitation", headers=rider.headers)

    assert response.json()["code"] == "invitation_unavailable"


async def test_invitation_reveals_no_name_phone_or_address(client, link, token, fetch_invitation):
    page = await client.get(f"/join/{token}")

    published_text = f"{link} {await fetch_invitation()} {page.text}"
    assert [value for value in PRIVATE_VALUES if value in published_text] == []


async def test_suggested_locations_join_the_group(context, guest, ride, fetch_invitation):
    invitation = await fetch_invitation()

    guest_ride = await book_ride(
        context,
        guest,
        shared=True,
        pickup=invitation["suggested_pickup"],
        dropoff=invitation["suggested_dropoff"],
        scheduled_at=invitation["scheduled_at"],
    )

    assert guest_ride.shared_group_id == ride.trip_id


async def test_invited_group_is_preferred_to_a_better_match(context, guest, ride, token):
    await book_ride(context, await create_user(context), shared=True, passengers=6)
    await create_vehicle(context)
    await book_ride(context, await create_user(context), shared=True, passengers=2)

    guest_ride = await book_ride(context, guest, shared=True, invitation_token=token)

    assert guest_ride.trip_id == ride.trip_id


async def test_open_invitation_counts_the_free_seats(fetch_invitation):
    invitation = await fetch_invitation()

    assert (invitation["status"], invitation["free_seat_count"]) == ("open", 7)


async def test_invitation_is_full_without_a_free_seat(context, fetch_invitation):
    await book_ride(context, await create_user(context), shared=True, passengers=7)

    assert (await fetch_invitation())["status"] == "full"


async def test_invitation_expires_at_the_fallback(clock, ride, fetch_invitation):
    clock.set(ride.scheduled_at - timedelta(minutes=30))

    assert (await fetch_invitation())["status"] == "expired"


async def test_invitation_is_cancelled_with_its_ride(client, rider, ride, fetch_invitation):
    await post_cancellation(client, rider, ride.id)

    assert (await fetch_invitation())["status"] == "cancelled"


async def test_member_of_the_group_gets_their_own_ride(rider, ride, fetch_invitation):
    assert (await fetch_invitation(rider))["own_ride_id"] == str(ride.id)


async def test_page_has_a_link_preview_and_opens_the_app(client, token):
    page = (await client.get(f"/join/{token}")).text

    assert '<meta property="og:title" content="Saint-Chaffrey → Briançon" />' in page
    assert f'href="reinette://join/{token}"' in page


async def test_page_follows_the_language_of_the_browser(client, token):
    response = await client.get(f"/join/{token}", headers={"Accept-Language": "fr-FR"})

    assert "Partagez ce trajet" in response.text


async def test_page_escapes_a_destination_name(client, context, ride, token):
    async with context.database.begin() as session:
        (await session.get_one(Ride, ride.id)).dropoff_commune = '"><b>x</b>'

    page = (await client.get(f"/join/{token}")).text

    assert ("<b>" in page, "&#34;&gt;&lt;b&gt;x" in page) == (False, True)


async def test_unknown_token_gets_a_page_in_which_it_stays_text(client):
    response = await client.get('/join/"><b>x')

    assert (response.status_code, "<b>" in response.text) == (404, False)
    assert "This link does not work" in response.text
