"""The plans on sale, and their settings."""

from datetime import date

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date
from reinette.context import AppContext
from reinette.errors.base import InvalidRequestError
from reinette.models.accounts import Profile
from reinette.models.memberships import GiftStatus, Membership, Plan, PlanCode
from reinette.rules.memberships import PlanPeriod, calculate_plan_period
from reinette.schemas.memberships import MembershipOverview, PlanOffer, PlanResponse, PlanUpdate
from reinette.services.common.audit import record_audit_entry


def get_plan_period(plan: Plan, purchase_date: date) -> PlanPeriod | None:
    season = PlanPeriod(plan.starts, plan.ends) if plan.starts and plan.ends else None
    return calculate_plan_period(purchase_date, season)


async def list_plans(session: AsyncSession) -> list[Plan]:
    return list(await session.exec(select(Plan).order_by(col(Plan.code))))


async def list_plan_offers(context: AppContext) -> list[PlanOffer]:
    today = to_local_date(context.clock.now())
    async with context.database.read() as session:
        plans = await list_plans(session)
    return [
        PlanOffer.model_validate(plan.model_dump() | period._asdict())
        for plan in plans
        if plan.is_on_sale and (period := get_plan_period(plan, today))
    ]


async def get_membership_overview(context: AppContext) -> MembershipOverview:
    today = to_local_date(context.clock.now())
    active_counts = (
        select(Membership.plan, func.count())
        .where(Membership.starts <= today, Membership.ends >= today)
        .where(col(Membership.revoked_at).is_(None))
        .group_by(col(Membership.plan))
    )
    gift_count = select(func.count()).where(Membership.gift_status == GiftStatus.PENDING)
    async with context.database.read() as session:
        counts_by_plan = dict((await session.exec(active_counts)).all())
        plans = [
            PlanResponse(**plan.model_dump(), active_member_count=counts_by_plan.get(plan.code, 0))
            for plan in await list_plans(session)
        ]
        pending_gift_count = (await session.exec(gift_count)).one()
    return MembershipOverview(plans=plans, pending_gift_count=pending_gift_count)


async def update_plan(
    context: AppContext, operator: Profile, code: PlanCode, update: PlanUpdate
) -> None:
    """Change the plan for future purchases. Existing memberships keep their dates and discount."""
    changes = update.model_dump()
    if code is PlanCode.MONTH:
        del changes["starts"], changes["ends"]
    elif not (update.starts and update.ends and update.starts <= update.ends):
        raise InvalidRequestError(fields={"ends": "the season plan needs starts <= ends"})
    async with context.database.begin() as session:
        plan = await session.get_one(Plan, code)
        plan.sqlmodel_update(changes)
        record_audit_entry(session, operator, "plan.updated", code, context.clock.now(), **changes)
