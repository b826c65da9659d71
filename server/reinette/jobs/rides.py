"""The deadlines of rides."""

from reinette.scheduler import Job
from reinette.services.booking.ride_checkout import resolve_unpaid_rides
from reinette.services.booking.shared_groups import apply_fallbacks

# In this order and after `reconcile_payments`, because each job acts on the previous one's result.
JOBS = [Job(resolve_unpaid_rides, interval_s=10), Job(apply_fallbacks, interval_s=10)]
