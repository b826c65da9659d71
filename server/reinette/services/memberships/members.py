"""The operators' list of memberships, and the sending of gift folders."""

from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, select

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.models.accounts import Profile
from reinette.models.memberships import GiftStatus, Membership
from reinette.schemas.base import Page
from reinette.schemas.memberships import MemberQuery, MemberResponse
from reinette.services.common.audit import record_audit_entry
from reinette.services.common.pagination import fetch_page
from reinette.services.memberships.memberships import publish_membership_changed


async def list_members(context: AppContext, query: MemberQuery) -> Page[MemberResponse]:
    parent = aliased(Profile)
    statement = (
        select(Membership, Profile, parent)
        .join(Profile, col(Profile.id) == Membership.user_id)
        .outerjoin(parent, col(parent.id) == Profile.parent_id)
    )
    if query.gift_status:
        statement = statement.where(Membership.gift_status == query.gift_status)
    async with context.database.read() as session:
        rows, next_cursor = await fetch_page(
            session,
            statement,
            query,
            sort_columns=(col(Membership.created_at), col(Membership.id)),
            get_sort_key=lambda row: (row.Membership.created_at, row.Membership.id),
            # Gift folders are sent in order of purchase.
            is_descending=query.gift_status is not GiftStatus.PENDING,
        )
    return Page(items=[describe_member(*row) for row in rows], next_cursor=next_cursor)


def describe_member(
    membership: Membership, holder: Profile, parent: Profile | None
) -> MemberResponse:
    contact = parent or holder
    return MemberResponse(
        **membership.model_dump(), name=holder.name, email=contact.email, phone=contact.phone
    )


async def mark_gift_sent(context: AppContext, operator: Profile, membership_id: UUID) -> None:
    async with context.database.begin() as session:
        membership = await session.get(Membership, membership_id, with_for_update=True)
        if membership is None or membership.gift_status is None:
            raise NotFoundError
        if membership.gift_status is GiftStatus.PENDING:
            membership.gift_status = GiftStatus.SENT
            holder = await session.get_one(Profile, membership.user_id)
            record_audit_entry(session, operator, "gift.sent", holder, context.clock.now())
            publish_membership_changed(session, holder)
