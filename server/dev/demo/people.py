"""The demo's staff, vehicles and customers."""

from dataclasses import dataclass
from datetime import timedelta

from fastapi import FastAPI

from dev.demo.api_client import ApiClient, sign_in
from dev.logins import LOGINS, Login
from reinette.context import AppContext
from reinette.models.accounts import Profile, Role

CARD_TOKEN = "fake_visa_4242_1230"
SAVED_CARD_PAYER = {"method": "saved_card"}

OTHER_PEOPLE = [
    Login(Role.DRIVER, "Inès Garnier", "ines@example.com", "+33639980011"),
    Login(Role.DRIVER, "Marco Bellini", "marco@example.com", "+33639980012"),
    Login(Role.DRIVER, "Sophie Arnaud", "sophie@example.com", "+33639980013"),
    Login(Role.RIDER, "Noah Petit", "noah.petit@example.com", "+33639980021"),
    Login(Role.RIDER, "Emily Clarke", "emily@example.com", "+447700900123"),
    Login(Role.RIDER, "Yanis Benali", "yanis@example.com", "+33639980023"),
    Login(Role.RIDER, "Margot Rey", "margot@example.com", "+33639980024"),
    Login(Role.RIDER, "Paul Fine", "paul@example.com", "+33639980025"),
]
VEHICLES = [
    {"description": "Grey van", "plate": "GH-482-RN", "seats": 8, "ski_capacity": 8},
    {"description": "White van", "plate": "FT-217-KL", "seats": 8, "ski_capacity": 8},
    {"description": "Blue van", "plate": "GK-905-BD", "seats": 8, "ski_capacity": 6},
    {"description": "Black estate", "plate": "GM-338-PA", "seats": 6, "ski_capacity": 4},
]
# Name, age in years and top-up in cents.
CHILDREN = [("Léa", 14, 6000), ("Tom", 12, 1000)]


@dataclass(frozen=True)
class DemoUsers:
    operator: ApiClient
    parent: ApiClient
    child: ApiClient
    # The first is the rider test login.
    riders: list[ApiClient]
    drivers_by_vehicle_id: dict[str, ApiClient]


async def create_users(app: FastAPI) -> DemoUsers:
    context: AppContext = app.state.context
    created_at = context.clock.now() - timedelta(days=1)
    profiles = [Profile(**vars(login), created_at=created_at) for login in LOGINS + OTHER_PEOPLE]
    async with context.database.begin() as session:
        session.add_all(profiles)
    clients: dict[Role, list[ApiClient]] = {role: [] for role in Role}
    for profile in profiles:
        clients[profile.role].append(await sign_in(app, profile.id))

    [operator], [parent] = clients[Role.OPERATOR], clients[Role.PARENT]
    for customer in [*clients[Role.RIDER], parent]:
        await customer.send("PUT", "/me/card", card_token=CARD_TOKEN)
    return DemoUsers(
        operator=operator,
        parent=parent,
        child=(await create_children(app, parent))[0],
        riders=clients[Role.RIDER],
        drivers_by_vehicle_id=await create_vehicles(operator, clients[Role.DRIVER]),
    )


async def create_vehicles(operator: ApiClient, drivers: list[ApiClient]) -> dict[str, ApiClient]:
    drivers_by_vehicle_id = {}
    for number, (fields, driver) in enumerate(zip(VEHICLES, drivers, strict=True), start=1):
        vehicle = await operator.send(
            "POST", "/operator/vehicles", name=f"Van {number}", driver_id=driver.user_id, **fields
        )
        drivers_by_vehicle_id[vehicle["id"]] = driver
    return drivers_by_vehicle_id


async def create_children(app: FastAPI, parent: ApiClient) -> list[ApiClient]:
    year = app.state.context.clock.now().year
    children = []
    for name, age, amount_cents in CHILDREN:
        child = await parent.send("POST", "/family/children", name=name, birth_year=year - age)
        await parent.send("POST", "/family/topups", child_id=child["id"], amount_cents=amount_cents)
        children.append(await sign_in(app, child["id"]))
    return children


async def buy_month_plan(customer: ApiClient) -> None:
    plans = await customer.send("GET", "/plans")
    [price_cents] = [plan["price_cents"] for plan in plans if plan["code"] == "month"]
    payment = await customer.send(
        "POST",
        "/memberships/payments",
        plan="month",
        expected_price_cents=price_cents,
        payer=SAVED_CARD_PAYER,
    )
    await customer.send("POST", "/memberships", plan="month", payment_id=payment["payment_id"])
