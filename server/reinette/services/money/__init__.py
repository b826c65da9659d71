"""Payments, credit, refunds and receipts."""
