import re
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from braise.models import RateLimitRecord, SignInCodeRecord
from tests.support.concurrency import send_in_parallel
from tests.support.databases import advance_expiry, read_rows
from tests.support.requests import EMAIL, request_code, verify_code
from tests.support.responses import get_error, get_field_errors


def test_code_has_six_digits(client, mailer):
    request_code(client)

    assert re.fullmatch(r"[0-9]{6}", mailer.codes_by_email[EMAIL])


def test_code_keeps_leading_zeros(client, mailer, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)

    request_code(client)

    assert mailer.codes_by_email[EMAIL] == "000042"


def test_code_is_stored_as_hash(client, engine):
    request_code(client)

    [row] = read_rows(engine, SignInCodeRecord)
    assert re.fullmatch(r"[0-9a-f]{64}", row.code_hash)


@pytest.mark.usefixtures("author_client")
def test_response_is_same_with_and_without_account(client):
    known = request_code(client, "author@example.com")
    unknown = request_code(client, "unknown@example.com")

    assert (known.status_code, known.headers, known.content) == (unknown.status_code, unknown.headers, unknown.content)


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [(" Cook@Example.com ", "cook@example.com"), ("cook@küche.example.com", "cook@xn--kche-0ra.example.com")],
)
def test_email_is_normalized(client, mailer, email, expected_recipient):
    request_code(client, email)

    assert list(mailer.codes_by_email) == [expected_recipient]


@pytest.mark.parametrize(
    "email",
    [
        "cook",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "Cook <a@example.com>",
        "=?utf-8?q?a=40example.com=2Cb?=@example.com",
    ],
)
def test_email_must_be_exactly_one_address(client, email):
    assert get_field_errors(request_code(client, email)) == {
        "email": "Enter a valid email address, like name@example.com."
    }


def test_parallel_requests_send_five_codes_to_one_address(client):
    assert send_in_parallel([lambda: request_code(client)] * 12) == {204: 5, 429: 7}


@pytest.mark.settings(hourly_codes_per_address=1)
def test_address_limit_applies_across_clients(app, client):
    request_code(client)

    assert get_error(request_code(TestClient(app, client=("other-host", 1)))) == (429, "rate_limited")


@pytest.mark.settings(hourly_codes_per_client=1)
def test_client_limit_applies_across_addresses(client):
    request_code(client, "first@example.com")

    assert get_error(request_code(client, "second@example.com")) == (429, "rate_limited")


@pytest.mark.settings(hourly_codes_per_client=1)
def test_client_limit_does_not_affect_other_clients(app, client):
    request_code(client)

    assert request_code(TestClient(app, client=("other-host", 1))).status_code == 204


@pytest.mark.settings(hourly_codes_per_address=1)
def test_retry_after_is_remainder_of_window(client, engine):
    request_code(client)
    advance_expiry(engine, RateLimitRecord, timedelta(minutes=40))

    assert int(request_code(client).headers["Retry-After"]) == pytest.approx(1200, abs=60)


@pytest.mark.settings(hourly_codes_per_address=1)
def test_limit_resets_after_one_hour(client, engine):
    request_code(client)
    advance_expiry(engine, RateLimitRecord, timedelta(hours=1))

    assert request_code(client).status_code == 204


def test_mail_failure_returns_503(client, mailer):
    mailer.is_available = False

    assert get_error(request_code(client)) == (503, "mail_unavailable")


@pytest.mark.settings(hourly_codes_per_address=1)
def test_mail_failure_does_not_count_against_address(client, mailer):
    mailer.is_available = False
    request_code(client)
    mailer.is_available = True

    assert request_code(client).status_code == 204


def test_mail_failure_keeps_previous_code_valid(client, mailer):
    request_code(client)
    mailer.is_available = False
    request_code(client)

    assert verify_code(client, mailer.codes_by_email[EMAIL]).status_code == 200
