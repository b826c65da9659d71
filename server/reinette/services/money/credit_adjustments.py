"""Credit that an operator adds or removes, such as cash taken at the desk."""

from sqlmodel import select

from reinette.context import AppContext
from reinette.errors.base import NotFoundError
from reinette.errors.payments import IdempotencyKeyReusedError
from reinette.models.accounts import Profile, Role
from reinette.models.credit import CreditEntry, CreditEntryKind
from reinette.schemas.wallet import CreditAdjustmentRequest, WalletResponse
from reinette.services.common.audit import record_audit_entry
from reinette.services.money.credit import lock_profiles, post_credit_entry


async def adjust_credit(
    context: AppContext, operator: Profile, request: CreditAdjustmentRequest, idempotency_key: str
) -> WalletResponse:
    now = context.clock.now()
    entry = CreditEntry(
        **request.model_dump(),
        kind=CreditEntryKind.ADJUSTMENT,
        operator_id=operator.id,
        idempotency_key=idempotency_key,
        created_at=now,
    )
    statement = select(CreditEntry).where(
        CreditEntry.operator_id == operator.id, CreditEntry.idempotency_key == idempotency_key
    )
    async with context.database.begin() as session:
        # The operator's row serialises the requests that could share an idempotency key.
        customer = (await lock_profiles(session, request.user_id, operator.id)).get(request.user_id)
        if not customer or customer.deleted_at or customer.role in (Role.DRIVER, Role.OPERATOR):
            raise NotFoundError
        earlier = (await session.exec(statement)).one_or_none()
        if earlier is None:
            await post_credit_entry(session, entry)
            details = request.model_dump(exclude={"user_id"})
            record_audit_entry(session, operator, "credit.adjusted", customer, now, **details)
        elif (earlier.user_id, earlier.amount_cents) != (entry.user_id, entry.amount_cents):
            raise IdempotencyKeyReusedError
    return WalletResponse.model_validate(customer)
