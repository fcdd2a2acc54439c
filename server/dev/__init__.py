"""The development entry point: the real application with stand-in services, fixed keys and sample data."""
