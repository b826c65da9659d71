"""The invariants of money that span several tables, which no constraint can enforce."""

from sqlmodel.ext.asyncio.session import AsyncSession

from reinette.services.reports.invariants import list_violations

# Each query selects the rows that violate its invariant; the first column fills the message.
QUERIES_BY_MESSAGE = {
    "profile {}: credit_cents differs from the sum of its ledger": """
        SELECT profile.id FROM profile LEFT JOIN credit_entry ON user_id = profile.id
        GROUP BY profile.id HAVING credit_cents <> coalesce(sum(amount_cents), 0)
    """,
    "credit transfers sum to {} cents instead of 0": """
        SELECT sum(amount_cents) FROM credit_entry WHERE kind = 'transfer'
        HAVING sum(amount_cents) <> 0
    """,
    "payment {}: its ledger entries differ from its net amount": """
        SELECT payment.id FROM payment LEFT JOIN credit_entry ON payment_id = payment.id
        GROUP BY payment.id
        HAVING coalesce(sum(credit_entry.amount_cents), 0) <> CASE
            WHEN purpose = 'topup' THEN captured_cents - refunded_cents
            WHEN source = 'credit' THEN refunded_cents - captured_cents
            ELSE 0 END
    """,
    "ride {}: it is confirmed or running, but no payment covers price_cents": """
        SELECT reference FROM ride
        WHERE state IN ('confirmed', 'assigned', 'en_route', 'picked_up') AND NOT EXISTS (
            SELECT FROM payment WHERE payment.id = CAST(ride.payment_id AS uuid)
                AND payment.state IN ('authorized', 'captured')
                AND amount_cents - refunded_cents >= price_cents)
    """,
    "payment {}: it keeps money although another payment replaced it": """
        SELECT payment.id FROM payment JOIN ride ON ride.id = ride_id
        WHERE CAST(payment.id AS text) IS DISTINCT FROM ride.payment_id
            AND (payment.state = 'authorized' OR captured_cents > refunded_cents)
    """,
    "payment {}: its hold outlives its ride": """
        SELECT payment.id FROM payment JOIN ride ON ride.id = ride_id
        WHERE payment.state = 'authorized' AND ended_at IS NOT NULL
    """,
    "ride {}: the amount charged differs from its price or fee": """
        SELECT reference FROM ride
        LEFT JOIN payment ON payment.id = CAST(ride.payment_id AS uuid)
        LEFT JOIN (SELECT payment_id, sum(amount_cents) AS cents FROM refund GROUP BY payment_id)
            AS refunds ON refunds.payment_id = payment.id
        WHERE ended_at IS NOT NULL
            AND coalesce(captured_cents - refunded_cents, 0) + coalesce(refunds.cents, 0)
                <> CASE WHEN ride.state = 'completed' THEN price_cents ELSE fee_cents END
    """,
    "payment {}: its receipts differ from its net amount": """
        SELECT payment.id FROM payment
        LEFT JOIN ride ON ride.id = ride_id
        LEFT JOIN receipt ON receipt.payment_id = payment.id
        WHERE ended_at IS NOT NULL OR purpose = 'plan' AND NOT awaits_membership
        GROUP BY payment.id
        HAVING coalesce(sum(total_cents), 0) <> captured_cents - refunded_cents
    """,
    "payment {}: it paid for a plan, but has no membership": """
        SELECT id FROM payment
        WHERE purpose = 'plan' AND NOT awaits_membership AND captured_cents > refunded_cents
            AND NOT EXISTS (
                SELECT FROM membership WHERE payment_id = payment.id AND revoked_at IS NULL)
    """,
    "membership {}: its payment is not a captured plan payment for its holder": """
        SELECT membership.id FROM membership JOIN payment ON payment.id = payment_id
        WHERE state <> 'captured' OR purpose <> 'plan' OR beneficiary_id <> membership.user_id
    """,
    "receipt numbers of {} have a gap": """
        SELECT year FROM receipt_counter
        WHERE last_number <> (SELECT count(*) FROM receipt WHERE number LIKE year || '-%')
    """,
    "payment {}: the gateway refused its capture, void or refund": """
        SELECT payment_id FROM payment_operation WHERE next_attempt_at IS NULL
    """,
}


async def find_money_violations(session: AsyncSession) -> list[str]:
    return await list_violations(session, QUERIES_BY_MESSAGE)
