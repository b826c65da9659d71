"""Closing of imports whose process died."""

from reinette.scheduler import Job
from reinette.services.area.area_imports import fail_abandoned_imports

JOBS = [Job(fail_abandoned_imports, interval_s=60)]
