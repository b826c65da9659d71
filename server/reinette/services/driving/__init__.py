"""Driver actions and live tracking."""
