"""Command-line commands. The `commands` of each module are registered automatically."""
