"""Readers of the official files, and the writers that apply them in one transaction."""
