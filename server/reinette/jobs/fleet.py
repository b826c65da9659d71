"""Automatic assignment, and the improvement of reservations."""

from reinette.scheduler import Job
from reinette.services.fleet.auto_assignment import assign_due_trips
from reinette.services.fleet.reservations import improve_reservations

OPTIMIZATION_INTERVAL_S = 300

JOBS = [Job(improve_reservations, OPTIMIZATION_INTERVAL_S), Job(assign_due_trips, interval_s=20)]
