"""Delivery of the outbox."""

from reinette.scheduler import Job
from reinette.services.outbox import deliver_due_notifications

JOBS = [Job(deliver_due_notifications, interval_s=1)]
