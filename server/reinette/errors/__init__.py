"""Refusals, one module per domain."""
