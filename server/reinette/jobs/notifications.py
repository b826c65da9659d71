"""Delivery of the outbox."""

from reinette.scheduler import Job
from reinette.services.messages.outbox import deliver_due_notifications

# Runs overlap, so that a gateway call that waits for its timeout delays no later notification.
JOBS = [Job(deliver_due_notifications, interval_s=0.5, max_instances=40)]
