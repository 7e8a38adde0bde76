class CatalogError(Exception):
    """Invalid catalog input. Each line of the message names a file and the value at fault."""
