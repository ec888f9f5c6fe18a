class DevServerError(Exception):
    """A failure whose one-line message replaces the traceback."""
