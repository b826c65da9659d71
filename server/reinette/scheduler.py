"""Scheduling of the sweeps in `reinette.jobs`.

Every worker runs every job, so a job must be idempotent. It either claims its rows with
`FOR UPDATE SKIP LOCKED`, or locks and checks each one again (see `services/sweeps.py`).
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from reinette import jobs
from reinette.context import AppContext
from reinette.discovery import collect_attributes


@dataclass(frozen=True)
class Job:
    run: Callable[[AppContext], Awaitable[None]]
    interval_s: float
    # The number of runs that may overlap on one worker.
    max_instances: int = 1


def list_jobs() -> list[Job]:
    return [job for module_jobs in collect_attributes(jobs, "JOBS") for job in module_jobs]


async def run_job(job: Job, context: AppContext) -> None:
    # Shutdown cancels running jobs. Their transactions roll back, so it is not an error to log.
    with suppress(asyncio.CancelledError):
        await job.run(context)


def start_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job in list_jobs():
        scheduler.add_job(
            run_job,
            "interval",
            [job, context],
            name=job.run.__name__,
            seconds=job.interval_s,
            max_instances=job.max_instances,
        )
    scheduler.start()
    return scheduler


async def run_all_jobs(context: AppContext) -> None:
    """Run each job once, longest interval first, so that delivery jobs see the others' output."""
    for job in sorted(list_jobs(), key=lambda job: -job.interval_s):
        await job.run(context)
