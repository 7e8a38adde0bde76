"""The catalog that the app ships with, loaded at import so that tests can be parametrized over it."""

from operator import attrgetter
from pathlib import Path

import pytest

from braise.catalog.resolution import create_ingredient_index
from braise.catalog.schemas import Catalog

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
SOURCE_DIRECTORY = REPOSITORY_DIRECTORY / "catalog"
OUTPUT_DIRECTORY = REPOSITORY_DIRECTORY / "assets" / "catalog"

CATALOG = Catalog.model_validate_json((OUTPUT_DIRECTORY / "catalog.json").read_bytes())
INDEX = create_ingredient_index(CATALOG.ingredients)
INGREDIENTS_BY_ID = INDEX.ingredients_by_id
RECIPES_BY_ID = {recipe.id: recipe for recipe in CATALOG.recipes}


def parametrize_records(argument_name, records):
    return pytest.mark.parametrize(argument_name, records, ids=attrgetter("id"))


def get_tags(*groups):
    return [tag for tag in CATALOG.tags if tag.group in groups]
