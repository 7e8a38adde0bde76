"""The shape of catalog.json. The app's types are generated from these models."""

from datetime import date
from typing import Literal

from pydantic import Field

from braise.schemas.base import CamelModel

ApplianceType = Literal["pan", "pot", "oven", "cooker", "other"]
TagGroup = Literal["taste", "course", "method", "mealTime", "diet", "allergen", "cuisine"]
TipArea = Literal["food", "beauty", "wellness", "household"]
UnitKind = Literal["mass", "volume", "spoon", "count"]


class Nutrition(CamelModel):
    kcal: float
    protein_g: float
    fat_g: float
    carbs_g: float
    fiber_g: float
    sodium_mg: float


class Ingredient(CamelModel):
    """`allergens`, `isMeatOrFish` and `isStaple` include inherited values."""

    id: str
    name: str
    plural_name: str
    is_plural_by_measure: bool
    aliases: list[str]
    aisle: str
    parent_id: str | None
    component_ids: list[str]
    allergens: list[str]
    is_staple: bool
    is_meat_or_fish: bool
    ndb_number: str
    is_approximate: bool
    nutrition_per_100g: Nutrition = Field(alias="nutritionPer100g")
    grams_per_unit: dict[str, float]
    tips: list[str]


class RecipeIngredient(CamelModel):
    ingredient_id: str
    quantity: float | None
    unit: str | None
    note: str | None


class RecipeBase(CamelModel):
    """The fields that have the same type in catalog and community recipes."""

    id: str
    name: str
    description: str
    aliases: list[str]
    photo_uri: str
    servings: int
    time_min: int
    cookware: list[str]
    taste_tags: list[str]
    course_tags: list[str]
    method_tags: list[str]
    diet_tags: list[str]
    meal_times: list[str]
    appliance_ids: list[str]
    steps: list[str]
    nutrition_per_serving: Nutrition
    is_nutrition_approximate: bool


class Recipe(RecipeBase):
    cuisine: str
    ingredients: list[RecipeIngredient]
    source: Literal["catalog"]
    author_id: None


class Appliance(CamelModel):
    id: str
    type: ApplianceType
    name: str
    description: str
    photo_uri: str


class Tip(CamelModel):
    id: str
    area: TipArea
    title: str
    body: str


class Article(CamelModel):
    """Blank lines separate the blocks of `body`: a "## " heading, a one-line paragraph or "- " bullet lines."""

    id: str
    title: str
    summary: str
    body: str
    published_at: date
    photo_uri: str
    reading_time_min: int


class Tag(CamelModel):
    id: str
    group: TagGroup
    name: str
    aliases: list[str]
    photo_uri: str | None


class Unit(CamelModel):
    id: str
    kind: UnitKind
    name: str
    plural_name: str
    spoken_name: str
    spoken_plural_name: str
    aliases: list[str]


class Aisle(CamelModel):
    id: str
    name: str


class Catalog(CamelModel):
    catalog_version: int
    recipes: list[Recipe]
    ingredients: list[Ingredient]
    appliances: list[Appliance]
    tips: list[Tip]
    articles: list[Article]
    tags: list[Tag]
    units: list[Unit]
    aisles: list[Aisle]
