import json
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import IntegrityError

from dev.server.database import execute_sql
from tankside.app import MAX_BODY_SIZE_BYTES
from tests.factories import build_report


def post_content(client, content):
    return client.post("/feedback", content=content, headers={"Content-Type": "application/json"})


def test_stores_a_report_and_returns_its_id(client, engine):
    report = build_report(text="  The mix turned to gel.\n")

    response = client.post("/feedback", json=report)

    assert (response.status_code, response.json()) == (200, {"id": report["id"]})
    assert execute_sql(engine, "SELECT product_ids, text, created_at FROM feedback_reports") == [
        {
            "product_ids": ["alpha", "beta"],
            "text": "The mix turned to gel.",
            "created_at": datetime(2026, 6, 1, 14, 30, tzinfo=UTC),
        }
    ]


def test_concurrent_retries_store_one_report(client, engine):
    report = build_report()

    with ThreadPoolExecutor(16) as executor:
        responses = list(executor.map(lambda _: client.post("/feedback", json=report), range(16)))

    assert [response.json() for response in responses] == [{"id": report["id"]}] * 16
    assert execute_sql(engine, "SELECT count(*) FROM feedback_reports") == [{"count": 1}]


def test_a_retry_does_not_modify_a_reviewed_report(client, engine):
    report = build_report()
    client.post("/feedback", json=report)
    execute_sql(engine, "UPDATE feedback_reports SET status = 'declined'")

    client.post("/feedback", json=report | {"text": "A different description."})

    assert execute_sql(engine, "SELECT status, text FROM feedback_reports") == [
        {"status": "declined", "text": report["text"]}
    ]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("text", "x" * 10),
        ("text", f" {'🌽' * 1000} "),
        ("productIds", [f"product-{index}" for index in range(19)]),
        ("createdAt", "1970-01-01T00:00:00Z"),
        ("createdAt", "2099-01-01T00:00:00.000+14:00"),
        ("createdAt", "0001-01-01T00:00:00+23:59"),
        ("createdAt", "9999-12-31T23:59:59-23:59"),
        ("fieldFromNewerApp", True),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_accepts_a_boundary_value(client, field_name, value):
    assert client.post("/feedback", json=build_report(**{field_name: value})).status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value", "expected_cause"),
    [
        ("id", "123", "valid UUID"),
        ("text", f"  {'x' * 9}  ", "at least 10 characters"),
        ("text", "x" * 1001, "at most 1000 characters"),
        ("text", "The mix \0 turned to gel.", "NUL character"),
        ("text", "A lone surrogate: \ud83c", "unicode"),
        ("text", float("nan"), "valid string"),
        ("productIds", [], "at least 1 item"),
        ("productIds", ["alpha"] * 20, "at most 19 items"),
        ("productIds", [""], "at least 1 character"),
        ("productIds", ["\0"], "NUL character"),
        ("productNames", ["Alpha", "\0"], "NUL character"),
        ("productNames", ["Alpha"], "same length as productIds"),
        ("createdAt", "2026-06-01T09:30:00", "timezone"),
        ("createdAt", "0000-01-01T00:00:00Z", "valid datetime"),
        ("createdAt", 1e300, "valid datetime"),
        ("createdAt", float("nan"), "valid datetime"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_names_the_field_and_cause_of_invalid_input(
    create_client, field_name, value, expected_cause
):
    response = post_content(create_client(), json.dumps(build_report(**{field_name: value})))

    assert response.status_code == 422
    assert field_name in response.json()["detail"]
    assert expected_cause in response.json()["detail"]


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_cause"),
    [
        pytest.param(b"", 422, "Field required", id="empty"),
        pytest.param(b'{"id": ', 422, "JSON decode error", id="truncated"),
        pytest.param(b"[]", 422, "valid dictionary", id="array"),
        pytest.param(b'{"text": "\xff"}', 400, "parsing the body", id="invalid UTF-8"),
        pytest.param(b"9" * 5000, 400, "parsing the body", id="5000-digit integer"),
        pytest.param(b"[" * 60_000, 400, "parsing the body", id="deep nesting"),
    ],
)
def test_names_the_cause_of_a_malformed_body(
    create_client, content, expected_status, expected_cause
):
    response = post_content(create_client(), content)

    assert response.status_code == expected_status
    assert expected_cause in response.json()["detail"]


def test_rejects_an_oversized_body(create_client):
    assert post_content(create_client(), b" " * (MAX_BODY_SIZE_BYTES + 1)).status_code == 413


def test_rejects_an_oversized_body_without_content_length(create_client):
    chunks = iter([b" " * MAX_BODY_SIZE_BYTES, b" "])

    assert post_content(create_client(), chunks).status_code == 413


@pytest.mark.parametrize(
    ("product_names", "expected_names"),
    [
        (["Farm blend", "Former name"], ["Farm blend (not in catalog)", "Alpha"]),
        (None, ["custom-1 (not in catalog)", "Alpha"]),
    ],
)
def test_the_view_names_products_in_the_reported_order(
    client, engine, product_names, expected_names
):
    report = build_report(productIds=["custom-1", "alpha"], productNames=product_names)

    client.post("/feedback", json=report)

    rows = execute_sql(engine, "SELECT product_names FROM open_feedback_reports")
    assert rows == [{"product_names": expected_names}]


def test_the_table_rejects_an_unknown_status(client, engine):
    client.post("/feedback", json=build_report())

    with pytest.raises(IntegrityError, match="feedback_reports_status_check"):
        execute_sql(engine, "UPDATE feedback_reports SET status = 'done'")
