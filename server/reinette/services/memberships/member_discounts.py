"""The discount that a membership gives on a ride."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.models.memberships import Membership

DISCOUNT_STATEMENT = select(Membership.discount_pct).where(
    col(Membership.user_id) == bindparam("user_id"),
    col(Membership.starts) <= bindparam("local_date"),
    col(Membership.ends) >= bindparam("local_date"),
    col(Membership.revoked_at).is_(None),
)


async def get_member_discount_pct(session: AsyncSession, user_id: UUID, local_date: date) -> int:
    """Return the discount of the plan that covers `user_id` on `local_date`, or 0."""
    parameters = {"user_id": user_id, "local_date": local_date}
    connection = await session.connection()
    return await connection.scalar(DISCOUNT_STATEMENT, parameters) or 0
