from typing import Literal

from braise.schemas.base import CamelModel


class Health(CamelModel):
    status: Literal["ok"] = "ok"


class CatalogVersion(CamelModel):
    catalog_version: int
