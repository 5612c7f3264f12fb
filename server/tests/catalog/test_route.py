from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from sqlalchemy import event

from dev.server.database import execute_sql
from tankside.catalog import response_cache
from tests.factories import FILE_VERSION, build_catalog


@pytest.mark.parametrize("query", ["", "?since=0", f"?since={FILE_VERSION - 1}"])
def test_returns_the_whole_catalog_when_since_is_older(client, query):
    assert client.get(f"/catalog{query}").json() == build_catalog()


@pytest.mark.parametrize("since", [FILE_VERSION, FILE_VERSION + 1])
def test_returns_204_when_since_is_current_or_newer(client, since):
    response = client.get("/catalog", params={"since": since})

    assert (response.status_code, response.content) == (204, b"")


@pytest.mark.parametrize("since", ["-1", "1.5", "NaN", "abc", "\0", "9" * 30])
def test_rejects_an_invalid_since(client, since):
    response = client.get("/catalog", params={"since": since})

    assert response.status_code == 422
    assert response.json()["detail"].startswith("query.since: ")


def test_returns_503_before_the_first_import(database_url, create_client):
    response = create_client(database_url).get("/catalog")

    assert response.status_code == 503
    assert response.json() == {"detail": "The catalog has no products; run import-catalog"}


def test_omits_unpublished_precautions(client, engine):
    execute_sql(engine, "UPDATE precautions SET published = false")

    assert client.get("/catalog").json()["precautions"] == []


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip", "gzip"), ("br, gzip;q=0.5", "gzip"), ("identity", None), ("gzip;q=0, br", None)],
)
def test_negotiates_the_content_encoding(client, accept_encoding, expected_encoding):
    response = client.get("/catalog", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json() == build_catalog()


def test_a_reviewer_edit_invalidates_the_cached_response(client, engine):
    client.get("/catalog")
    execute_sql(engine, "UPDATE products SET name = 'Edited' WHERE id = 'alpha'")

    assert client.get("/catalog").json()["products"][0]["name"] == "Edited"


def test_concurrent_requests_share_one_build(client):
    with (
        patch.object(response_cache, "read_catalog", wraps=response_cache.read_catalog) as spy,
        ThreadPoolExecutor(8) as executor,
    ):
        responses = list(executor.map(client.get, ["/catalog"] * 8))

    assert [response.status_code for response in responses] == [200] * 8
    assert spy.call_count == 1


def test_a_commit_between_queries_is_not_in_the_snapshot(client, engine):
    @event.listens_for(client.app.state.engine, "after_cursor_execute", named=True)
    def delete_precautions(statement, **_):
        if "FROM products" in statement:
            execute_sql(engine, "DELETE FROM precautions")

    assert client.get("/catalog").json() == build_catalog()
    assert execute_sql(engine, "SELECT id FROM precautions") == []
