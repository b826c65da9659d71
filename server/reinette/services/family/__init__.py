"""Children and the pairing of their phones."""
