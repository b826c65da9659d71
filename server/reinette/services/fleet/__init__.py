"""Vehicles, trips and dispatch."""
