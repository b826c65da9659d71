"""Completion of payments that a request left unfinished."""

from reinette.scheduler import Job
from reinette.services.memberships.memberships import redeem_unclaimed_payments
from reinette.services.money.payment_reconciliation import (
    reconcile_payments,
    send_payment_operations,
)

JOBS = [
    Job(reconcile_payments, interval_s=15),
    Job(redeem_unclaimed_payments, interval_s=12),
    Job(send_payment_operations, interval_s=3),
]
