"""Sign-in, sessions, profiles, staff and personal data."""
