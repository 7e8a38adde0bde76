"""Validates the references between the records of the catalog source."""

from collections.abc import Container, Iterable, Iterator, Sequence
from pathlib import Path

from braise.catalog.errors import CatalogError
from braise.catalog.images import get_image_path
from braise.catalog.schemas import TagGroup
from braise.catalog.source import CatalogSource
from braise.catalog.source_schemas import ArticleSource, IngredientSource, SourceRecord, TagSource
from braise.catalog.tokens import Tokens, tokenize_name


def validate_source(source: CatalogSource, output_directory: Path) -> None:
    """Raise one CatalogError that lists every duplicate, unknown reference and missing image."""
    collections: list[Sequence[SourceRecord]] = [
        source.ingredients,
        source.tips,
        source.tags,
        source.units,
        source.aisles,
        # Recipes and appliances share one namespace, because their ids name their images.
        [*source.appliances, *source.recipes],
    ]
    errors = [
        *(error for records in collections for error in _find_duplicate_ids(records)),
        *_find_shared_names(source.ingredients),
        *_find_ingredient_errors(source),
        *_find_recipe_errors(source),
        *_find_image_errors(source, output_directory),
    ]
    if errors:
        raise CatalogError("\n".join(errors))


def format_record_error(record: SourceRecord, message: str) -> str:
    return f'{record.file_path}: "{record.id}": {message}'


def _find_duplicate_ids(records: Sequence[SourceRecord]) -> Iterator[str]:
    records_by_id: dict[str, SourceRecord] = {}
    for record in records:
        first_record = records_by_id.setdefault(record.id, record)
        if first_record is not record:
            yield format_record_error(record, f"duplicate id, first defined in {first_record.file_path.name}")


def _find_shared_names(ingredients: list[IngredientSource]) -> Iterator[str]:
    ids_by_tokens: dict[Tokens, str] = {}
    for ingredient in ingredients:
        for name in dict.fromkeys([ingredient.name, ingredient.plural_name, *ingredient.aliases]):
            first_id = ids_by_tokens.setdefault(tokenize_name(name), ingredient.id)
            if first_id != ingredient.id:
                yield format_record_error(ingredient, f'name or alias "{name}" also belongs to "{first_id}"')


def _find_ingredient_errors(source: CatalogSource) -> Iterator[str]:
    ingredient_ids = _get_ids(source.ingredients)
    for ingredient in source.ingredients:
        yield from _find_unknown_ids(ingredient, "aisle", [ingredient.file_path.stem], _get_ids(source.aisles))
        yield from _find_unknown_ids(ingredient, "parentId", [ingredient.parent_id], ingredient_ids)
        yield from _find_unknown_ids(ingredient, "componentIds", ingredient.component_ids, ingredient_ids)
        yield from _find_unknown_ids(ingredient, "allergens", ingredient.allergens, _get_tag_ids(source, "allergen"))
        yield from _find_unknown_ids(ingredient, "gramsPerUnit", ingredient.grams_per_unit, _get_ids(source.units))


def _find_recipe_errors(source: CatalogSource) -> Iterator[str]:
    ingredient_ids = _get_ids(source.ingredients)
    for recipe in source.recipes:
        rows = recipe.ingredients
        yield from _find_unknown_ids(recipe, "ingredientId", [row.ingredient_id for row in rows], ingredient_ids)
        yield from _find_unknown_ids(recipe, "unit", [row.unit for row in rows], _get_ids(source.units))
        yield from _find_unknown_ids(recipe, "applianceIds", recipe.appliance_ids, _get_ids(source.appliances))
        yield from _find_unknown_ids(recipe, "cuisine", [recipe.cuisine], _get_tag_ids(source, "cuisine"))
        yield from _find_unknown_ids(recipe, "tasteTags", recipe.taste_tags, _get_tag_ids(source, "taste"))
        yield from _find_unknown_ids(recipe, "courseTags", recipe.course_tags, _get_tag_ids(source, "course"))
        yield from _find_unknown_ids(recipe, "methodTags", recipe.method_tags, _get_tag_ids(source, "method"))
        yield from _find_unknown_ids(recipe, "mealTimes", recipe.meal_times, _get_tag_ids(source, "mealTime"))


def _find_image_errors(source: CatalogSource, output_directory: Path) -> Iterator[str]:
    records_with_images = [*source.recipes, *source.appliances]
    for record in records_with_images:
        image_path = get_image_path(output_directory, record.id)
        if not image_path.is_file():
            yield format_record_error(record, f'missing image "{image_path}"')

    records_with_covers: list[ArticleSource | TagSource] = [*source.articles, *source.tags]
    for record in records_with_covers:
        yield from _find_unknown_ids(record, "imageId", [record.image_id], _get_ids(records_with_images))


def _find_unknown_ids(
    record: SourceRecord, key: str, values: Iterable[str | None], known_ids: Container[str]
) -> Iterator[str]:
    for value in values:
        if value is not None and value not in known_ids:
            yield format_record_error(record, f'unknown {key} "{value}"')


def _get_ids(records: Iterable[SourceRecord]) -> set[str]:
    return {record.id for record in records}


def _get_tag_ids(source: CatalogSource, group: TagGroup) -> set[str]:
    return {tag.id for tag in source.tags if tag.group == group}
