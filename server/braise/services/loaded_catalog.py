import gzip
from dataclasses import dataclass
from hashlib import sha256
from pathlib import Path

from braise.catalog.resolution import IngredientIndex, create_ingredient_index
from braise.catalog.schemas import Catalog, TagGroup


@dataclass(frozen=True)
class LoadedCatalog:
    """Everything that requests need from catalog.json, computed once at start-up."""

    version: int
    body: bytes
    gzip_body: bytes
    etag: str
    ingredient_index: IngredientIndex
    groups_by_tag_id: dict[str, TagGroup]
    unit_ids: frozenset[str]


def load_catalog(catalog_directory: Path) -> LoadedCatalog:
    catalog = Catalog.model_validate_json((catalog_directory / "catalog.json").read_bytes())
    body = catalog.model_dump_json().encode()
    return LoadedCatalog(
        version=catalog.catalog_version,
        body=body,
        gzip_body=gzip.compress(body, mtime=0),
        # Weak, because both content encodings share it.
        etag=f'W/"{sha256(body).hexdigest()}"',
        ingredient_index=create_ingredient_index(catalog.ingredients),
        groups_by_tag_id={tag.id: tag.group for tag in catalog.tags},
        unit_ids=frozenset(unit.id for unit in catalog.units),
    )
