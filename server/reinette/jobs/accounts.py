"""Removal of expired sign-in data."""

from reinette.scheduler import Job
from reinette.services.accounts.sessions import delete_expired_sessions
from reinette.services.accounts.sign_in import delete_expired_codes
from reinette.services.common.rate_limits import delete_expired_counters

JOBS = [
    Job(delete_expired_codes, interval_s=3600),
    Job(delete_expired_counters, interval_s=3600),
    Job(delete_expired_sessions, interval_s=3600),
]
