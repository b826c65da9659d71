"""Management of operators' accounts."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from reinette.context import AppContext
from reinette.database import Database
from reinette.errors.base import NotFoundError, UnauthenticatedError
from reinette.errors.staff import SelfDeactivationError
from reinette.models.accounts import Profile, Role
from reinette.schemas.staff import StaffCreate
from reinette.services.accounts.staff import create_staff_member, set_staff_active
from reinette.services.common.audit import record_audit_entry

OPERATORS_STATEMENT = select(Profile).where(Profile.role == Role.OPERATOR)


async def list_operators(context: AppContext) -> list[Profile]:
    statement = OPERATORS_STATEMENT.order_by(col(Profile.is_active).desc(), col(Profile.name))
    async with context.database.read() as session:
        return list(await session.exec(statement))


async def create_operator(
    database: Database, details: StaffCreate, now: datetime, created_by: Profile | None
) -> Profile:
    """`created_by` is `None` on the command line; the entry then names the new operator."""
    async with database.begin() as session:
        operator = await create_staff_member(session, Role.OPERATOR, details, now)
        record_audit_entry(session, created_by or operator, "operator.created", operator.name, now)
    return operator


async def set_operator_active(
    context: AppContext, actor: Profile, operator_id: UUID, is_active: bool
) -> Profile:
    if operator_id == actor.id and not is_active:
        raise SelfDeactivationError
    # Both rows are locked, so that two operators cannot deactivate each other and leave none.
    statement = (
        OPERATORS_STATEMENT.where(col(Profile.id).in_([actor.id, operator_id]))
        .order_by(col(Profile.id))
        .with_for_update(key_share=True)
    )
    async with context.database.begin() as session:
        operators_by_id = {profile.id: profile for profile in await session.exec(statement)}
        if not operators_by_id[actor.id].is_active:
            raise UnauthenticatedError
        operator = operators_by_id.get(operator_id)
        if operator is None:
            raise NotFoundError
        if operator.is_active != is_active:
            await set_staff_active(session, operator, is_active)
            action = "operator.reactivated" if is_active else "operator.deactivated"
            record_audit_entry(session, actor, action, operator.name, context.clock.now())
    return operator
