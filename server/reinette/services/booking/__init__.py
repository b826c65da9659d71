"""Quotes, booking, shared groups and invitations."""
