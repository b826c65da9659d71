"""Business rules as pure functions, without I/O."""
