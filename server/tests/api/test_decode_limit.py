from threading import BoundedSemaphore

from fastapi.testclient import TestClient

from braise.services.photo_encoding import encode_photo
from tests.support.concurrency import send_in_parallel
from tests.support.factories import build_photo
from tests.support.requests import post_submission


def test_worker_decodes_at_most_two_photos_at_once(app, author_client, monkeypatch):
    semaphore = BoundedSemaphore(2)
    photo = build_photo((1600, 1200))

    def encode_within_limit(upload):
        assert semaphore.acquire(blocking=False)
        variants = encode_photo(upload)
        semaphore.release()
        return variants

    monkeypatch.setattr("braise.services.uploads.encode_photo", encode_within_limit)

    # Inside `with`, all requests share one event loop, as they do in a worker.
    with TestClient(app, headers=author_client.headers) as worker_client:
        status_counts = send_in_parallel([lambda: post_submission(worker_client, photo=photo)] * 8)

    assert status_counts == {201: 8}
