from concurrent.futures import ThreadPoolExecutor
from unittest.mock import AsyncMock

import pytest
from fastapi.testclient import TestClient

from dev.server.app import create_fake_app
from dev.server.samples import seed_samples


@pytest.fixture
def client():
    app = create_fake_app()
    with TestClient(app, client=("127.0.0.1", 50000)) as test_client:
        yield test_client
    app.state.engine.dispose()


@pytest.fixture
def remote_client(client):
    return TestClient(client.app, client=("192.0.2.1", 50000))


def sign_in_client(client, email):
    client.post("/auth/code", json={"email": email})
    code = client.get(f"/dev/codes/{email}").json()["code"]
    result = client.post("/auth/verify", json={"email": email, "code": code}).json()
    client.headers["Authorization"] = f"Bearer {result['token']}"
    return result


def test_code_is_printed(client, capsys):
    client.post("/auth/code", json={"email": "new@example.com"})

    assert client.get("/dev/codes/new@example.com").json()["code"] in capsys.readouterr().out


def test_created_moderator_signs_in_with_last_code(client):
    client.post("/dev/accounts", json={"email": "new@example.com", "role": "moderator"})

    assert sign_in_client(client, "new@example.com")["profile"]["role"] == "moderator"


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/dev/codes/new@example.com", None),
        ("POST", "/dev/accounts", {"email": "new@example.com", "role": "moderator"}),
        ("PUT", "/dev/fault", {"status": 500}),
        ("DELETE", "/dev/fault", None),
    ],
)
def test_dev_route_returns_404_to_remote_client(remote_client, method, path, body):
    remote_client.post("/auth/code", json={"email": "new@example.com"}).raise_for_status()

    assert remote_client.request(method, path, json=body).status_code == 404


def test_samples_are_seeded_once(client):
    seed_samples(client.app)
    seed_samples(client.app)

    assert len(client.get("/community").json()["items"]) == 3


def test_deletion_reaches_event_subscriber(client):
    seed_samples(client.app)
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": sign_in_client(client, "moderator@example.com")["token"]})
        websocket.receive_json()
        sign_in_client(client, "cook@example.com")

        client.delete("/account").raise_for_status()

        assert websocket.receive_json()["status"] == "deleted"


def test_parallel_writes_succeed(client):
    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(lambda _: client.post("/auth/code", json={"email": "new@example.com"}), range(60))

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize(
    ("status", "expected_code"), [(401, "unauthenticated"), (500, "internal_error"), (503, "database_unavailable")]
)
def test_fault_answers_with_error_body(client, status, expected_code):
    client.put("/dev/fault", json={"status": status})

    response = client.get("/community")

    assert (response.status_code, response.json()["code"]) == (status, expected_code)


def test_fault_delays_request(client, monkeypatch):
    sleep = AsyncMock()
    monkeypatch.setattr("dev.server.faults.sleep", sleep)
    client.put("/dev/fault", json={"delayMs": 1500})

    client.get("/community").raise_for_status()

    sleep.assert_awaited_once_with(1.5)


def test_fault_ends_after_request_count(client):
    client.put("/dev/fault", json={"status": 500, "requestCount": 1})

    assert (client.get("/community").status_code, client.get("/community").status_code) == (500, 200)


def test_fault_ignores_other_paths(client):
    client.put("/dev/fault", json={"status": 500, "pathPrefix": "/submissions"})

    assert client.get("/community").status_code == 200


def test_fault_can_be_cleared(client):
    client.put("/dev/fault", json={"status": 500})

    client.delete("/dev/fault")

    assert client.get("/community").status_code == 200


def test_browser_preview_can_read_injected_failure(client):
    client.put("/dev/fault", json={"status": 401})

    headers = client.get("/community", headers={"Origin": "http://localhost:8081"}).headers

    assert (headers["Access-Control-Allow-Origin"], headers["Access-Control-Expose-Headers"]) == ("*", "Retry-After")
