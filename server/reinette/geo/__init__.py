"""Service area, geocoder and routing table."""
