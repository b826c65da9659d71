"""Endpoints under /dev. The `router` of each module is registered automatically."""
