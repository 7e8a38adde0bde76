from datetime import timedelta
from threading import Event

import pytest
from fastapi.testclient import TestClient

from braise.models import RateLimitRecord, SessionRecord, SignInCodeRecord
from braise.services import maintenance
from tests.support.databases import advance_expiry, count_rows
from tests.support.requests import request_code


@pytest.mark.parametrize("record_type", [SignInCodeRecord, SessionRecord, RateLimitRecord])
def test_purge_deletes_only_expired_rows(author_client, engine, record_type):
    request_code(author_client)
    initial_counts = count_rows(engine)
    advance_expiry(engine, record_type, timedelta(days=90))

    maintenance.purge_expired_rows(engine)

    assert count_rows(engine) == {**initial_counts, record_type.__tablename__: 0}


def test_running_app_schedules_purge(app, monkeypatch):
    has_purged = Event()
    monkeypatch.setattr(maintenance, "PURGE_INTERVAL_MINUTES", 0.001)
    monkeypatch.setattr(maintenance, "purge_expired_rows", lambda _engine: has_purged.set())

    with TestClient(app):
        assert has_purged.wait(timeout=30)
