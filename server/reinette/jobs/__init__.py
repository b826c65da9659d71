"""Periodic, idempotent sweeps. The `JOBS` of each module are scheduled automatically."""
