"""Make the credit ledger and the receipts append-only."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation USING MESSAGE = 'table ' || TG_TABLE_NAME || ' is append-only';
        END $$
        """
    )
    for table_name in ("credit_entry", "receipt"):
        op.execute(
            f"CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE OR TRUNCATE ON {table_name} "
            "FOR EACH STATEMENT EXECUTE FUNCTION reject_change()"
        )
