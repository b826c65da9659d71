"""Parsers for the area data files."""
