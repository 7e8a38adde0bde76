import json

import pytest

from tests.support.paths import CATALOG_DIRECTORY
from tests.support.responses import get_error


@pytest.fixture(scope="module")
def bundled_catalog():
    return json.loads((CATALOG_DIRECTORY / "catalog.json").read_bytes())


def test_version_is_that_of_bundled_catalog(client, bundled_catalog):
    assert client.get("/catalog/version").json() == {"catalogVersion": bundled_catalog["catalogVersion"]}


@pytest.mark.parametrize(("accept_encoding", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)])
def test_catalog_is_served_in_accepted_encoding(client, bundled_catalog, accept_encoding, expected_encoding):
    response = client.get("/catalog", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json() == bundled_catalog


def test_catalog_returns_304_for_current_etag(client):
    etag = client.get("/catalog").headers["ETag"]

    response = client.get("/catalog", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_catalog_returns_200_for_outdated_etag(client):
    assert client.get("/catalog", headers={"If-None-Match": 'W/"outdated"'}).status_code == 200


def test_photo_uri_serves_its_image(client, bundled_catalog):
    recipe = bundled_catalog["recipes"][0]

    response = client.get(recipe["photoUri"])

    assert response.headers["Content-Type"] == "image/webp"
    assert response.content == (CATALOG_DIRECTORY / "images" / f"{recipe['id']}.webp").read_bytes()


@pytest.mark.parametrize("name", ["missing.webp", "..%2Fcatalog.json", "a%00.webp", "a" * 300])
def test_name_outside_image_directory_returns_404(client, name):
    assert get_error(client.get(f"/catalog/images/{name}")) == (404, "not_found")
