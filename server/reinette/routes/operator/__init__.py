"""Routes of the operator console."""
