from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
CATALOG_DIRECTORY = SERVER_DIRECTORY.parent / "assets" / "catalog"
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
