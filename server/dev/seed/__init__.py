"""Sample data, created through the real routes and services at times relative to now."""
