"""Access to, views of and changes to a booked ride."""
