"""The served area, its locations and its imports."""
