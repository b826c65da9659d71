"""Demo data, loaded once into an empty development database."""

from dataclasses import replace
from datetime import timedelta
from random import Random

from fastapi import FastAPI
from sqlmodel import select, update

from dev.clock import FrozenClock
from dev.demo.people import DemoUsers, buy_month_plan, create_users
from dev.demo.rides import HISTORY_DAY_COUNT, RideSeeder
from reinette.context import AppContext
from reinette.models.accounts import Profile
from reinette.models.notifications import Notification
from reinette.scheduler import run_all_jobs

COMPANY = {
    "name": "Reinette Demo SAS",
    "address": "1 avenue de la Gare, 05100 Briançon",
    "siret": "00000000000000",
    "vat_number": "FR00000000000",
    "vat_rate_bp": 1000,
}


async def seed_demo_data(app: FastAPI) -> None:
    """Replay two weeks of activity with a frozen clock, unless the database has a profile."""
    context: AppContext = app.state.context
    async with context.database.read() as session:
        if (await session.exec(select(Profile.id).limit(1))).first():
            return
    print("Loading demo data...", flush=True)
    now = context.clock.now()
    clock = FrozenClock(now - timedelta(days=HISTORY_DAY_COUNT + 1))
    app.state.context = replace(context, clock=clock)

    users = await create_users(app)
    await users.operator.send("PUT", "/operator/company", **COMPANY)
    for member in users.riders[1:3]:
        await buy_month_plan(member)
    area = await users.operator.send("GET", "/area")
    meeting_points_by_name = {point["name"]: point for point in area["meeting_points"]}
    seeder = RideSeeder(users, clock, meeting_points_by_name, Random(1))
    await seeder.create_history(now)
    async with context.database.begin() as session:
        await session.exec(update(Notification).values(read_at=Notification.created_at))
    await seeder.create_upcoming_rides(now)
    await send_support_message(users)

    app.state.context = context
    await run_all_jobs(context)


async def send_support_message(users: DemoUsers) -> None:
    body = "Hello! Is there room for a snowboard bag and a pushchair in the van?"
    await users.riders[2].send("POST", "/support/messages", body=body)
