"""Builds catalog.json from the YAML source."""

import re
from math import ceil
from pathlib import Path

from braise.catalog.diets import compute_diet_tags
from braise.catalog.images import build_photo_uri
from braise.catalog.inheritance import build_ingredients
from braise.catalog.nutrition import compute_nutrition, has_unknown_weight, measure_portion
from braise.catalog.schemas import Aisle, Appliance, Article, Catalog, Ingredient, Recipe, Tag, Tip, Unit
from braise.catalog.source import read_source
from braise.catalog.source_schemas import ApplianceSource, ArticleSource, RecipeSource, TagSource
from braise.catalog.validation import validate_source

READING_WORDS_PER_MINUTE = 200
# A line break inside a paragraph or a bullet, with the indentation that follows it.
SOFT_LINE_BREAK_PATTERN = re.compile(r"(?<!\n)\n(?!\n|- ) *")


def build_catalog(source_directory: Path, output_directory: Path) -> Catalog:
    """Write catalog.json to `output_directory`, which holds images/. On CatalogError nothing is written."""
    catalog = compile_catalog(source_directory, output_directory)
    catalog_json = catalog.model_dump_json(indent=2)
    (output_directory / "catalog.json").write_bytes(f"{catalog_json}\n".encode())
    return catalog


def compile_catalog(source_directory: Path, output_directory: Path) -> Catalog:
    source = read_source(source_directory)
    validate_source(source, output_directory)
    ingredients_by_id = build_ingredients(source.ingredients)
    sorted_articles = sorted(source.articles, key=lambda article: article.published_at, reverse=True)
    return Catalog(
        catalog_version=source.catalog_version,
        recipes=[_build_recipe(recipe, ingredients_by_id, output_directory) for recipe in source.recipes],
        ingredients=list(ingredients_by_id.values()),
        appliances=[_build_appliance(appliance, output_directory) for appliance in source.appliances],
        tips=[Tip(**tip.model_dump()) for tip in source.tips],
        articles=[_build_article(article, output_directory) for article in sorted_articles],
        tags=[_build_tag(tag, output_directory) for tag in source.tags],
        units=[Unit(**unit.model_dump()) for unit in source.units],
        aisles=[Aisle(**aisle.model_dump()) for aisle in source.aisles],
    )


def _build_recipe(source: RecipeSource, ingredients_by_id: dict[str, Ingredient], output_directory: Path) -> Recipe:
    portions = [
        measure_portion(ingredients_by_id[row.ingredient_id], row.quantity, row.unit, row.eaten_fraction)
        for row in source.ingredients
    ]
    nutrition = compute_nutrition(portions, source.servings)
    return Recipe(
        **source.model_dump(),
        photo_uri=build_photo_uri(output_directory, source.id),
        diet_tags=compute_diet_tags(portions, nutrition),
        nutrition_per_serving=nutrition,
        is_nutrition_approximate=has_unknown_weight(portions),
        source="catalog",
        author_id=None,
    )


def _build_appliance(source: ApplianceSource, output_directory: Path) -> Appliance:
    return Appliance(**source.model_dump(), photo_uri=build_photo_uri(output_directory, source.id))


def _build_article(source: ArticleSource, output_directory: Path) -> Article:
    return Article(
        **source.model_dump(exclude={"body", "image_id"}),
        body=SOFT_LINE_BREAK_PATTERN.sub(" ", source.body),
        photo_uri=build_photo_uri(output_directory, source.image_id),
        reading_time_min=ceil(len(source.body.split()) / READING_WORDS_PER_MINUTE),
    )


def _build_tag(source: TagSource, output_directory: Path) -> Tag:
    photo_uri = build_photo_uri(output_directory, source.image_id) if source.image_id else None
    return Tag(**source.model_dump(), photo_uri=photo_uri)
