"""Use cases and queries.

A use case takes the `AppContext` and opens its own transaction. A helper takes the session of its
caller and never commits.
"""
