"""Bundled data. `reinette migrate` calls `load_defaults(session)` of each module."""
