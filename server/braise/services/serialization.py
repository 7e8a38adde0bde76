"""Builds responses from records.

Ingredient matches, nutrition and diet tags are computed here and never stored, so a catalog correction, such as a
missing allergen, reaches every community recipe at once.
"""

from braise.catalog.analysis import analyze_recipe
from braise.models import ReportRecord, SubmissionRecord
from braise.schemas.moderation import Report
from braise.schemas.submission_input import IngredientInput
from braise.schemas.submissions import CommunityRecipe, Submission
from braise.services.loaded_catalog import LoadedCatalog

DEFAULT_AUTHOR_NAME = "Braise cook"


def build_recipe(catalog: LoadedCatalog, submission: SubmissionRecord) -> CommunityRecipe:
    content = dict(submission.content)
    # Not validated again: a stored recipe must stay readable if an input limit is tightened.
    rows = [IngredientInput.model_construct(**row) for row in content.pop("ingredients")]
    analysis = analyze_recipe(catalog.ingredient_index, rows, content["servings"])
    return CommunityRecipe(
        **content,
        id=str(submission.id),
        description="",
        aliases=[],
        meal_times=[],
        appliance_ids=[],
        photo_uri=f"/submissions/{submission.id}/photo?v={submission.revision}",
        thumbnail_uri=f"/submissions/{submission.id}/thumbnail?v={submission.revision}",
        ingredients=analysis.ingredients,
        diet_tags=analysis.diet_tags,
        nutrition_per_serving=analysis.nutrition_per_serving,
        is_nutrition_approximate=analysis.is_nutrition_approximate,
        author_id=submission.author_id,
        author_name=submission.author.display_name or DEFAULT_AUTHOR_NAME,
    )


def build_submission(catalog: LoadedCatalog, submission: SubmissionRecord) -> Submission:
    return Submission(
        id=submission.id,
        status=submission.status,
        revision=submission.revision,
        reject_reason=submission.reject_reason,
        created_at=submission.created_at,
        updated_at=submission.updated_at,
        recipe=build_recipe(catalog, submission),
    )


def build_report(catalog: LoadedCatalog, report: ReportRecord) -> Report:
    return Report(
        id=report.id,
        reason=report.reason,
        created_at=report.created_at,
        submission=build_submission(catalog, report.submission),
    )
