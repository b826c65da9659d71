"""Refresh the planner statistics of rides and trips after 0.1% of their rows change.

Open rows are a small share of a long history. With the default of 10%, the statistics can hold no
open row for weeks, and the dispatch queries then get nested-loop plans.
"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    for table in ("ride", "trip"):
        op.execute(f"ALTER TABLE {table} SET (autovacuum_analyze_scale_factor = 0.001)")
