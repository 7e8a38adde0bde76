import jwt
import pytest

from braise.models import Role
from braise.services.profiles import set_role
from tests.support.factories import SECRET_KEY
from tests.support.requests import get_token
from tests.support.responses import get_error

KEY = jwt.Key.load(SECRET_KEY, "HS256")


@pytest.fixture
def claims(author_client):
    return jwt.decode(get_token(author_client), KEY, ["HS256"])


def get_account_status(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code


def test_token_with_unchanged_claims_is_accepted(client, claims):
    assert get_account_status(client, jwt.encode(claims, KEY)) == 200


def test_expired_token_is_refused(client, claims):
    assert get_account_status(client, jwt.encode({**claims, "exp": 1}, KEY)) == 401


@pytest.mark.parametrize("claim_name", ["exp", "sub", "jti"])
def test_token_without_required_claim_is_refused(client, claims, claim_name):
    del claims[claim_name]

    assert get_account_status(client, jwt.encode(claims, KEY)) == 401


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")])
def test_token_without_valid_signature_is_refused(client, claims, key, algorithm):
    assert get_account_status(client, jwt.encode(claims, key, algorithm)) == 401


def test_sign_out_revokes_token(author_client):
    author_client.post("/auth/signout")

    assert get_error(author_client.get("/account")) == (401, "unauthenticated")


def test_sign_out_keeps_other_sessions(author_client, sign_in):
    sign_in("author@example.com").post("/auth/signout")

    assert author_client.get("/account").status_code == 200


def test_revoked_role_applies_to_existing_token(moderator_client, db):
    set_role(db, "moderator@example.com", Role.USER)

    assert get_error(moderator_client.get("/moderation/pending")) == (403, "forbidden")
