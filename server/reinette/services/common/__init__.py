"""Helpers that every domain uses."""
