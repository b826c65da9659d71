"""Customers as operators see and edit them."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date
from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.models.accounts import Profile, Role
from reinette.models.memberships import Membership
from reinette.models.rides import Ride
from reinette.rules.phone_numbers import normalize_phone_number
from reinette.rules.ride_states import RideState
from reinette.schemas.base import Page
from reinette.schemas.customers import (
    CustomerDetail,
    CustomerQuery,
    CustomerRequest,
    CustomerSearchRow,
)
from reinette.services.accounts.staff import save_profile
from reinette.services.booking.riders import RIDING_ROLES
from reinette.services.common.audit import record_audit_entry
from reinette.services.common.list_filters import build_profile_condition
from reinette.services.common.pagination import fetch_page
from reinette.services.family.children import list_own_children
from reinette.services.money.saved_cards import get_payment_options

PARENT = aliased(Profile)
PARENT_NAME = select(PARENT.name).where(PARENT.id == Profile.parent_id).label("parent_name")


async def search_customers(context: AppContext, query: CustomerQuery) -> Page[CustomerSearchRow]:
    statement = select(Profile, PARENT_NAME).where(
        col(Profile.role).in_([query.role] if query.role else RIDING_ROLES),
        col(Profile.deleted_at).is_(None),
        build_profile_condition(query.q),
    )
    async with context.database.read() as session:
        rows, next_cursor = await fetch_page(
            session,
            statement,
            query,
            sort_columns=(col(Profile.created_at), col(Profile.id)),
            get_sort_key=lambda row: (row.Profile.created_at, row.Profile.id),
        )
    items = [CustomerSearchRow(**profile.model_dump(), parent_name=name) for profile, name in rows]
    return Page[CustomerSearchRow](items=items, next_cursor=next_cursor)


async def get_customer_detail(context: AppContext, customer_id: UUID) -> CustomerDetail:
    """A deleted account is still found, because its anonymised rides link to it."""
    today = to_local_date(context.clock.now())
    async with context.database.read() as session:
        customer = await session.get(Profile, customer_id)
        if customer is None or customer.role not in RIDING_ROLES:
            raise NotFoundError
        ride_counts = await count_rides_by_state(session, customer.id)
        parent = await session.get(Profile, customer.parent_id) if customer.parent_id else None
        related_fields = {
            "parent": parent,
            "children": await list_own_children(session, customer.id),
            "membership": await find_membership(session, customer.id, today),
            "completed_ride_count": ride_counts[RideState.COMPLETED],
            "no_show_count": ride_counts[RideState.NO_SHOW],
        }
    options = await get_payment_options(context, customer)
    saved_card = options.saved_card if options.is_card_payment_available else None
    return CustomerDetail.model_validate(
        customer.model_dump() | related_fields | {"saved_card": saved_card}
    )


async def create_customer(context: AppContext, operator: Profile, body: CustomerRequest) -> Profile:
    now = context.clock.now()
    customer = Profile(role=Role.RIDER, created_at=now)
    async with context.database.begin() as session:
        await save_customer(session, customer, body)
        record_audit_entry(session, operator, "customer.created", customer, now)
    return customer


async def update_customer(
    context: AppContext, operator: Profile, customer_id: UUID, body: CustomerRequest
) -> Profile:
    """A child's details are the parent's to edit."""
    async with context.database.begin() as session:
        customer = await session.get(Profile, customer_id, with_for_update={"key_share": True})
        if (
            customer is None
            or customer.role not in (Role.RIDER, Role.PARENT)
            or customer.deleted_at
        ):
            raise NotFoundError
        await save_customer(session, customer, body)
        record_audit_entry(session, operator, "customer.updated", customer, context.clock.now())
    return customer


async def save_customer(session: AsyncSession, customer: Profile, body: CustomerRequest) -> None:
    customer.name = body.name
    customer.phone = normalize_phone_number(body.phone)
    customer.language = body.language
    # The address is the customer's sign-in, so replacing it would give away the account.
    customer.email = customer.email or body.email
    await save_profile(session, customer)


async def count_rides_by_state(session: AsyncSession, rider_id: UUID) -> Counter[RideState]:
    statement = (
        select(col(Ride.state), func.count())
        .where(Ride.rider_id == rider_id)
        .group_by(col(Ride.state))
    )
    return Counter(dict((await session.exec(statement)).all()))


async def find_membership(session: AsyncSession, user_id: UUID, today: date) -> Membership | None:
    statement = select(Membership).where(
        Membership.user_id == user_id,
        Membership.ends >= today,
        col(Membership.revoked_at).is_(None),
    )
    return (await session.exec(statement.order_by(col(Membership.ends)))).first()
