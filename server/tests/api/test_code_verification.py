from datetime import timedelta
from unittest.mock import ANY, Mock

import pytest

from braise.models import SignInCodeRecord
from tests.support.concurrency import send_in_parallel
from tests.support.databases import advance_expiry
from tests.support.factories import build_settings
from tests.support.requests import request_code, verify_code
from tests.support.responses import get_error, get_field_errors

CODE = "012345"
SECOND_CODE = "678901"
INCORRECT_CODE = "999999"


@pytest.fixture(autouse=True)
def _request_known_code(client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[int(CODE), int(SECOND_CODE)]))
    request_code(client)


def test_first_sign_in_creates_profile_without_display_name(client):
    profile = verify_code(client, CODE).json()["profile"]

    assert profile == {"userId": ANY, "email": "cook@example.com", "displayName": None, "role": "user"}


def test_differently_typed_email_opens_same_account(client):
    profile = verify_code(client, CODE).json()["profile"]
    request_code(client, " Cook@Example.com ")

    assert verify_code(client, SECOND_CODE, " Cook@Example.com ").json()["profile"] == profile


@pytest.mark.parametrize("code", ["012 345", "012-345", " 012345\n", "012\u00a0345"])
def test_pasted_code_is_accepted(client, code):
    assert verify_code(client, code).status_code == 200


@pytest.mark.parametrize("code", ["12345", "0123456", "abcdef"])
def test_malformed_code_is_field_error(client, code):
    assert get_field_errors(verify_code(client, code)) == {"code": "Enter the 6 digits from the email."}


def test_incorrect_code_returns_400(client):
    assert get_error(verify_code(client, INCORRECT_CODE)) == (400, "incorrect_code")


def test_code_is_bound_to_its_address(client):
    request_code(client, "other@example.com")

    assert get_error(verify_code(client, CODE, "other@example.com")) == (400, "incorrect_code")


def test_code_hash_depends_on_secret_key(app, client):
    app.state.settings = build_settings(secret_key="x" * 32)

    assert get_error(verify_code(client, CODE)) == (400, "incorrect_code")


def test_code_is_valid_after_nine_minutes(client, engine):
    advance_expiry(engine, SignInCodeRecord, timedelta(minutes=9))

    assert verify_code(client, CODE).status_code == 200


def test_code_expires_after_ten_minutes(client, engine):
    advance_expiry(engine, SignInCodeRecord, timedelta(minutes=10))

    assert get_error(verify_code(client, CODE)) == (400, "expired_code")


def test_code_is_single_use(client):
    verify_code(client, CODE)

    assert get_error(verify_code(client, CODE)) == (400, "expired_code")


def test_parallel_redemption_succeeds_once(client):
    assert send_in_parallel([lambda: verify_code(client, CODE)] * 20) == {200: 1, 400: 19}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, failure_count, expected_status):
    send_in_parallel([lambda: verify_code(client, INCORRECT_CODE)] * failure_count)

    assert verify_code(client, CODE).status_code == expected_status


def test_new_code_invalidates_previous_code(client):
    request_code(client)

    assert get_error(verify_code(client, CODE)) == (400, "incorrect_code")


def test_new_code_resets_attempts(client):
    send_in_parallel([lambda: verify_code(client, INCORRECT_CODE)] * 5)
    request_code(client)

    assert verify_code(client, SECOND_CODE).status_code == 200
