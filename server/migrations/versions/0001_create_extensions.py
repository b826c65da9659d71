"""Create extensions. All are trusted, so the database owner needs no superuser rights."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension in ("btree_gist", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # unaccent() is only STABLE, and an index expression must be IMMUTABLE.
    op.execute(
        """
        CREATE FUNCTION normalize_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN lower(unaccent('unaccent', value))
        """
    )
