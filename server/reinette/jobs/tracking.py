"""Retention of vehicle positions."""

from reinette.scheduler import Job
from reinette.services.driving.positions import delete_expired_positions

JOBS = [Job(delete_expired_positions, interval_s=3600)]
