"""Reinette: on-demand shared transfers in the Briançon valley."""
