"""A parent's children: listing, adding and editing."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.clock import to_local_date
from reinette.context import AppContext
from reinette.errors.accounts import ProfileIncompleteError
from reinette.errors.base import NotFoundError
from reinette.errors.family import DuplicateChildError, InvalidBirthYearError, TooManyChildrenError
from reinette.models.accounts import Profile, Role, UserSession
from reinette.models.rides import Ride
from reinette.rules.phone_numbers import normalize_phone_number
from reinette.schemas.family import ChildCreate, ChildResponse, ChildRide, ChildUpdate
from reinette.services.common.live_events import publish_live_event

MAX_CHILD_COUNT = 10
MAX_CHILD_AGE_YEARS = 18


def is_child_of(parent_id: UUID) -> ColumnElement[bool]:
    """A removed child keeps `parent_id`, and has `deleted_at` set."""
    return and_(col(Profile.parent_id) == parent_id, col(Profile.deleted_at).is_(None))


async def get_own_child(session: AsyncSession, parent: Profile, child_id: UUID) -> Profile:
    """Return the child, or raise `NotFoundError` if it is not a current child of `parent`."""
    statement = select(Profile).where(Profile.id == child_id, is_child_of(parent.id))
    child = (await session.exec(statement)).one_or_none()
    if child is None:
        raise NotFoundError
    return child


async def list_own_children(session: AsyncSession, parent_id: UUID) -> Sequence[Profile]:
    statement = (
        select(Profile)
        .where(is_child_of(parent_id))
        .order_by(col(Profile.birth_year), col(Profile.name), col(Profile.id))
    )
    return (await session.exec(statement)).all()


async def list_children(context: AppContext, parent: Profile) -> list[ChildResponse]:
    async with context.database.read() as session:
        return await describe_children(session, await list_own_children(session, parent.id))


async def get_child(context: AppContext, parent: Profile, child_id: UUID) -> ChildResponse:
    async with context.database.read() as session:
        child = await get_own_child(session, parent, child_id)
        return (await describe_children(session, [child]))[0]


async def add_child(context: AppContext, user: Profile, request: ChildCreate) -> ChildResponse:
    """Create a child of `user`, which makes a rider a parent."""
    if not user.is_profile_complete:
        raise ProfileIncompleteError
    check_birth_year(context, request.birth_year)
    child = Profile(
        **request.model_dump(exclude={"phone"}),
        phone=normalize_optional_phone(request.phone),
        role=Role.CHILD,
        parent_id=user.id,
        language=user.language,
        created_at=context.clock.now(),
    )
    async with context.database.begin() as session:
        parent = await session.get_one(Profile, user.id, with_for_update={"key_share": True})
        siblings = await list_own_children(session, parent.id)
        check_not_duplicate(child, siblings)
        if len(siblings) >= MAX_CHILD_COUNT:
            raise TooManyChildrenError(max_child_count=MAX_CHILD_COUNT)
        parent.role = Role.PARENT
        session.add(child)
        publish_family_changed(session, child)
    return ChildResponse.model_validate(child)


async def update_child(
    context: AppContext, parent: Profile, child_id: UUID, update: ChildUpdate
) -> ChildResponse:
    changes = update.model_dump(exclude_none=True)
    if update.phone is not None:
        changes["phone"] = normalize_optional_phone(update.phone)
    async with context.database.begin() as session:
        child = await get_own_child(session, parent, child_id)
        # An unchanged year stays valid after the child has passed the age limit.
        if update.birth_year is not None and update.birth_year != child.birth_year:
            check_birth_year(context, update.birth_year)
        child.sqlmodel_update(changes)
        publish_family_changed(session, child)
        return (await describe_children(session, [child]))[0]


def publish_family_changed(session: AsyncSession, child: Profile) -> None:
    publish_live_event(session, {"type": "family_changed"}, user_ids=[child.parent_id])
    publish_live_event(session, {"type": "profile_changed"}, user_ids=[child.parent_id, child.id])


def check_birth_year(context: AppContext, birth_year: int) -> None:
    max_year = to_local_date(context.clock.now()).year
    min_year = max_year - MAX_CHILD_AGE_YEARS
    if not min_year <= birth_year <= max_year:
        raise InvalidBirthYearError(min_year=min_year, max_year=max_year)


def check_not_duplicate(child: Profile, siblings: Sequence[Profile]) -> None:
    """Refuse the repeat of a request whose response was lost."""
    for sibling in siblings:
        if (sibling.name.casefold(), sibling.birth_year) == (
            child.name.casefold(),
            child.birth_year,
        ):
            raise DuplicateChildError(name=sibling.name)


def normalize_optional_phone(text: str | None) -> str | None:
    return normalize_phone_number(text) if text else None


async def describe_children(
    session: AsyncSession, children: Sequence[Profile]
) -> list[ChildResponse]:
    child_ids = [child.id for child in children]
    sessions = await session.exec(
        select(UserSession).where(col(UserSession.user_id).in_(child_ids))
    )
    paired_at_by_child_id = {row.user_id: row.created_at for row in sessions}
    rides_by_child_id = await load_last_rides(session, child_ids)
    return [
        ChildResponse.model_validate(child).model_copy(
            update={
                "paired_at": paired_at_by_child_id.get(child.id),
                "last_ride": rides_by_child_id.get(child.id),
            }
        )
        for child in children
    ]


async def load_last_rides(session: AsyncSession, child_ids: list[UUID]) -> dict[UUID, ChildRide]:
    """Return each child's earliest open ride, or else the ride that ended last."""
    statement = (
        select(Ride, Profile)
        .outerjoin(Profile, col(Profile.id) == Ride.driver_id)
        .where(col(Ride.rider_id).in_(child_ids))
        .ext(distinct_on(col(Ride.rider_id)))
        .order_by(
            col(Ride.rider_id), col(Ride.ended_at).desc().nulls_first(), col(Ride.planned_pickup_at)
        )
    )
    return {
        ride.rider_id: ChildRide.model_validate(ride).model_copy(
            update={"driver_first_name": driver.first_name if driver else None}
        )
        for ride, driver in await session.exec(statement)
    }
