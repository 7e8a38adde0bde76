"""Reads the YAML files under catalog/ and validates the shape of each."""

from collections.abc import Hashable
from dataclasses import dataclass
from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import ValidationError
from pydantic_core import ErrorDetails

from braise.catalog.errors import CatalogError
from braise.catalog.source_schemas import (
    AisleSource,
    ApplianceSource,
    ArticleSource,
    IngredientSource,
    RecipeSource,
    SourceModel,
    TagSource,
    TipSource,
    UnitSource,
    VersionSource,
)

Model = TypeVar("Model", bound=SourceModel)


@dataclass(frozen=True)
class CatalogSource:
    catalog_version: int
    recipes: list[RecipeSource]
    ingredients: list[IngredientSource]
    appliances: list[ApplianceSource]
    tips: list[TipSource]
    articles: list[ArticleSource]
    tags: list[TagSource]
    units: list[UnitSource]
    aisles: list[AisleSource]


class UniqueKeyLoader(yaml.SafeLoader):
    """Rejects a repeated mapping key, where PyYAML would silently keep the last value."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        keys = [key_node.value for key_node, _ in node.value]
        for key in keys:
            if keys.count(key) > 1:
                raise yaml.YAMLError(f'duplicate key "{key}" in the mapping at line {node.start_mark.line + 1}')
        return super().construct_mapping(node, deep)


def read_source(source_directory: Path) -> CatalogSource:
    version_path = source_directory / "version.yaml"
    ingredient_paths = _list_files(source_directory / "ingredients")
    return CatalogSource(
        catalog_version=_parse_record(VersionSource, _read_yaml(version_path), version_path).catalog_version,
        recipes=[_read_record(RecipeSource, path) for path in _list_files(source_directory / "recipes")],
        ingredients=[record for path in ingredient_paths for record in _read_records(IngredientSource, path)],
        appliances=_read_records(ApplianceSource, source_directory / "appliances.yaml"),
        tips=_read_records(TipSource, source_directory / "tips.yaml"),
        articles=[_read_record(ArticleSource, path) for path in _list_files(source_directory / "articles")],
        tags=_read_records(TagSource, source_directory / "tags.yaml"),
        units=_read_records(UnitSource, source_directory / "units.yaml"),
        aisles=_read_records(AisleSource, source_directory / "aisles.yaml"),
    )


def _list_files(directory: Path) -> list[Path]:
    paths = sorted(directory.glob("[!.]*"))
    for path in paths:
        if path.suffix != ".yaml":
            raise CatalogError(f'{path}: expected the extension ".yaml", got "{path.suffix}"')
    return paths


def _read_record(model: type[Model], path: Path) -> Model:
    """Read a file that holds one record, whose id is the file name."""
    return _parse_record(model, _read_yaml(path), path, id=path.stem, filePath=path)


def _read_records(model: type[Model], path: Path) -> list[Model]:
    entries = _read_yaml(path)
    if not isinstance(entries, list):
        raise CatalogError(f"{path}: expected a list, got {type(entries).__name__}")
    return [_parse_record(model, entry, path, filePath=path) for entry in entries]


def _read_yaml(path: Path) -> object:
    try:
        return yaml.load(path.read_bytes(), UniqueKeyLoader)
    except (OSError, ValueError, yaml.YAMLError) as error:
        raise CatalogError(f"{path}: {error}") from error


def _parse_record(model: type[Model], entry: object, path: Path, **derived_fields: object) -> Model:
    if not isinstance(entry, dict):
        raise CatalogError(f"{path}: expected a mapping, got {entry!r}")
    for key in derived_fields:
        if key in entry:
            raise CatalogError(f'{path}: unknown key "{key}"; its value is derived from the file name')
    try:
        return model.model_validate(entry | derived_fields)
    except ValidationError as error:
        location = f'{path}: "{entry["id"]}"' if "id" in entry else path
        raise CatalogError("\n".join(f"{location}: {_format_error(details)}" for details in error.errors())) from error


def _format_error(details: ErrorDetails) -> str:
    key = ".".join(map(str, details["loc"]))
    if details["type"] == "extra_forbidden":
        return f'unknown key "{key}"'
    if details["type"] == "missing":
        return f'missing key "{key}"'
    return f"invalid {key} {details['input']!r}: {details['msg']}"
