"""The dashboard, the audit log and the invariant check."""
