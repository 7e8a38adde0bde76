from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from tests.support.requests import request_code
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
MEGABYTE = b" " * 1024 * 1024


def test_unknown_route_returns_error_body(client):
    assert client.get("/missing").json() == {
        "code": "not_found",
        "message": "We couldn't find that. It may have been removed.",
        "fieldErrors": {},
    }


def test_unsupported_method_returns_405(client):
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param(b'{"email": ', (422, "invalid_fields"), id="truncated"),
        pytest.param(b'{"email": NaN}', (422, "invalid_fields"), id="NaN"),
        pytest.param(b'{"email": "\\ud800@example.com"}', (422, "invalid_fields"), id="lone surrogate"),
        pytest.param(b"[]", (422, "invalid_fields"), id="array"),
        pytest.param(b"", (422, "invalid_fields"), id="empty"),
        pytest.param(b'{"email": "\xff"}', (400, "malformed_request"), id="invalid UTF-8"),
        pytest.param(b"[" * 1_000_000, (400, "malformed_request"), id="deep nesting"),
    ],
)
def test_malformed_json_body_returns_4xx(client, body, expected_error):
    assert get_error(client.post("/auth/code", content=body, headers=JSON_HEADERS)) == expected_error


def test_malformed_multipart_body_returns_400(author_client):
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    assert get_error(author_client.post("/submissions", content=b"text", headers=headers)) == (400, "malformed_request")


def test_body_over_3_mb_returns_413(client):
    assert get_error(client.post("/submissions", files={"photo": MEGABYTE * 3})) == (413, "body_too_large")


def test_chunked_body_over_3_mb_returns_413(client):
    response = client.post("/auth/code", content=iter([MEGABYTE] * 4), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_unexpected_exception_returns_error_body(app, mailer):
    mailer.send_code = Mock(side_effect=RuntimeError)

    assert get_error(request_code(TestClient(app, raise_server_exceptions=False))) == (500, "internal_error")
