"""Seeded Schemathesis runs over the committed OpenAPI file, with valid and invalid input."""

import json
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error, response_schema_conformance

from tests.support.paths import OPENAPI_PATH
from tests.support.requests import PHOTO
from tests.support.servers import run_server_thread

DOCUMENT = json.loads(OPENAPI_PATH.read_bytes())
# Schemathesis treats the multipart `recipe` field as any string, so its schema is also offered as a JSON body.
RECIPE_OPERATION = {
    "requestBody": {
        "required": True,
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/SubmissionInput"}}},
    }
}

api_schema = schemathesis.openapi.from_dict(DOCUMENT, config=schemathesis.Config(seed=1))
recipe_schema = schemathesis.openapi.from_dict(
    {**DOCUMENT, "paths": {"/submissions": {"post": RECIPE_OPERATION}}}, config=schemathesis.Config(seed=1)
)
fuzz_settings = settings(max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck))

pytestmark = pytest.mark.settings(hourly_codes_per_client=1000, max_pending_submissions=1000)


@pytest.fixture
def base_url(app):
    with run_server_thread(app) as address:
        yield f"http://{address}"


@api_schema.parametrize()
@fuzz_settings
@pytest.mark.usefixtures("pending_id", "approved_id")
def test_generated_request_gets_documented_response_and_no_500(case, base_url, moderator_client):
    headers = {"Authorization": moderator_client.headers["Authorization"]}

    case.call_and_validate(base_url, headers=headers, checks=[not_a_server_error, response_schema_conformance])


@recipe_schema.parametrize()
@fuzz_settings
def test_generated_recipe_is_stored_or_refused(case, author_client):
    data = {"id": str(uuid4()), "recipe": json.dumps(case.body, default=repr)}

    assert author_client.post("/submissions", data=data, files={"photo": PHOTO}).status_code in (201, 422)
