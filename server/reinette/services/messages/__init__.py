"""Notifications, their delivery, and support threads."""
