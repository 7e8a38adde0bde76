import json
from contextlib import ExitStack
from unittest.mock import ANY

import httpx2
import pytest
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.sync.client import connect

from braise.models import Role
from braise.services.profiles import set_role
from tests.support.requests import approve_submission, get_token, post_submission, put_submission, reject_submission
from tests.support.servers import run_production_process, run_server_thread

TIMEOUT_SECONDS = 30
TERMINATE_LISTENERS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"
)


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def open_socket(app, exit_stack):
    address = exit_stack.enter_context(run_server_thread(app))
    return lambda: exit_stack.enter_context(connect(f"ws://{address}/events", proxy=None, open_timeout=TIMEOUT_SECONDS))


@pytest.fixture
def subscribe_client(open_socket):
    def open_authenticated_socket(client):
        websocket = open_socket()
        websocket.send(json.dumps({"token": get_token(client)}))
        assert receive_message(websocket) == {"type": "ready"}
        return websocket

    return open_authenticated_socket


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as exception_info:
        receive_message(websocket)
    return exception_info.value.rcvd.code


def test_author_is_told_of_rejection(subscribe_client, author_client, moderator_client, pending_id):
    websocket = subscribe_client(author_client)

    reject_submission(moderator_client, pending_id)

    assert receive_message(websocket) == {
        "type": "statusChanged",
        "submissionId": pending_id,
        "authorId": ANY,
        "status": "rejected",
        "revision": 1,
    }


def test_moderator_is_told_of_new_submission(subscribe_client, author_client, moderator_client):
    websocket = subscribe_client(moderator_client)

    post_submission(author_client)

    assert receive_message(websocket)["status"] == "pending"


@pytest.mark.parametrize("path", ["/submissions/{id}", "/account"])
def test_moderator_is_told_of_deletion(subscribe_client, author_client, moderator_client, pending_id, path):
    websocket = subscribe_client(moderator_client)

    author_client.delete(path.format(id=pending_id))

    assert receive_message(websocket)["status"] == "deleted"


def test_event_crosses_worker_processes(
    subscribe_client, author_client, moderator_client, pending_id, production_environment
):
    websocket = subscribe_client(author_client)

    with (
        run_production_process(production_environment) as address,
        httpx2.Client(
            base_url=f"http://{address}", headers=moderator_client.headers, timeout=TIMEOUT_SECONDS, trust_env=False
        ) as second_worker_client,
    ):
        approve_submission(second_worker_client, pending_id)

    assert receive_message(websocket)["status"] == "approved"


def test_user_is_not_told_of_other_accounts(subscribe_client, author_client, other_client):
    websocket = subscribe_client(author_client)

    post_submission(other_client)
    own_id = post_submission(author_client).json()["id"]

    assert receive_message(websocket)["submissionId"] == own_id


def test_revoked_moderator_is_not_told_of_other_accounts(subscribe_client, author_client, moderator_client, db):
    websocket = subscribe_client(moderator_client)
    set_role(db, "moderator@example.com", Role.USER)

    post_submission(author_client)
    own_id = post_submission(moderator_client).json()["id"]

    assert receive_message(websocket)["submissionId"] == own_id


@pytest.mark.settings(max_pending_submissions=1)
def test_rolled_back_change_publishes_no_event(subscribe_client, author_client, rejected_id, pending_id):
    websocket = subscribe_client(author_client)

    put_submission(author_client, rejected_id)
    author_client.delete(f"/submissions/{pending_id}")

    assert receive_message(websocket)["submissionId"] == pending_id


def test_signed_out_session_receives_no_event(subscribe_client, author_client, moderator_client, pending_id):
    websocket = subscribe_client(author_client)
    author_client.post("/auth/signout")

    approve_submission(moderator_client, pending_id)

    assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"), [('{"token": "invalid"}', 4401), ("text", 1008), ("{}", 1008), (b"binary", 1008)]
)
def test_invalid_first_message_closes_socket(open_socket, message, expected_code):
    websocket = open_socket()

    websocket.send(message)

    assert receive_close_code(websocket) == expected_code


def test_socket_closes_after_authentication_timeout(open_socket, monkeypatch):
    monkeypatch.setattr("braise.routers.events.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert receive_close_code(open_socket()) == 1008


def test_events_resume_after_listener_connection_is_lost(subscribe_client, author_client, engine):
    first_websocket = subscribe_client(author_client)
    with engine.connect() as connection:
        connection.execute(TERMINATE_LISTENERS)
    assert receive_close_code(first_websocket) == 1012
    second_websocket = subscribe_client(author_client)

    post_submission(author_client)

    assert receive_message(second_websocket)["status"] == "pending"
