"""Removal of expired sign-in data."""

from reinette.scheduler import Job
from reinette.services.rate_limits import delete_expired_counters
from reinette.services.sessions import delete_expired_sessions
from reinette.services.sign_in import delete_expired_codes

JOBS = [
    Job(delete_expired_codes, interval_s=3600),
    Job(delete_expired_counters, interval_s=3600),
    Job(delete_expired_sessions, interval_s=3600),
]
