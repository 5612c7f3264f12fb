"""Executes the statements of docs/reviewing-feedback.md on the bundled catalog."""

import re

import pytest

from dev.server.database import REPOSITORY_DIRECTORY, execute_sql, prepare_database
from tests.factories import build_report

GUIDE = (REPOSITORY_DIRECTORY / "docs/reviewing-feedback.md").read_text(encoding="utf-8")
REPORT_IDS = re.findall(r"'([0-9a-f-]{36})'", GUIDE)
PRECAUTION_ID = "example-glyphosate-manganese"


@pytest.fixture(autouse=True)
def client(database_url, create_client):
    prepare_database(database_url)
    client = create_client(database_url)
    product_ids = ["roundup-powermax", "manganese-sulfate-mnso4"]
    for report_id in REPORT_IDS:
        client.post("/feedback", json=build_report(id=report_id, productIds=product_ids))
    return client


def execute_guide(engine, last_heading):
    """Execute every SQL block through the section `last_heading`; return the last block's rows."""
    sections = re.match(rf".*?\n## {last_heading}\n.*?(?=\n## |\Z)", GUIDE, re.DOTALL)[0]
    blocks = re.findall(r"```sql\n(.*?)```", sections, re.DOTALL)
    return [execute_sql(engine, block) for block in blocks][-1]


def fetch_records_by_id(client, key):
    return {record["id"]: record for record in client.get("/catalog").json()[key]}


def test_lists_open_reports_with_product_names(empty_engine):
    rows = execute_guide(empty_engine, "Read the open reports")

    assert [str(row["id"]) for row in rows] == REPORT_IDS
    assert rows[0]["product_names"] == ["Roundup PowerMAX", "Manganese Sulfate (MnSO4)"]


def test_previews_a_selector(empty_engine):
    product_ids = [row["id"] for row in execute_guide(empty_engine, "Choose the products")]

    assert "manganese-sulfate-mnso4" in product_ids
    assert "chelated-manganese-6-mn-edta" not in product_ids


def test_a_draft_causes_no_refresh(empty_engine, client):
    version = client.get("/catalog").json()["catalogVersion"]

    execute_guide(empty_engine, "Draft the precaution")

    assert client.get("/catalog", params={"since": version}).status_code == 204


def test_a_published_precaution_is_in_the_next_refresh(empty_engine, client):
    version = client.get("/catalog").json()["catalogVersion"]

    execute_guide(empty_engine, "Publish it and close the report")

    precautions = client.get("/catalog", params={"since": version}).json()["precautions"]
    assert PRECAUTION_ID in [precaution["id"] for precaution in precautions]


def test_accepted_and_declined_reports_leave_the_view(empty_engine):
    execute_guide(empty_engine, "Decline a report")

    rows = execute_sql(empty_engine, "SELECT status FROM feedback_reports ORDER BY received_at")
    assert rows == [{"status": "accepted"}, {"status": "declined"}]
    assert execute_sql(empty_engine, "SELECT * FROM open_feedback_reports") == []


def test_a_withdrawn_precaution_leaves_the_catalog(empty_engine, client):
    execute_guide(empty_engine, "Withdraw a precaution")

    assert PRECAUTION_ID not in fetch_records_by_id(client, "precautions")


def test_a_product_correction_is_in_the_catalog(empty_engine, client):
    execute_guide(empty_engine, "Correct a product")

    assert "RUPM" in fetch_records_by_id(client, "products")["roundup-powermax"]["aliases"]


def test_an_import_overwrites_a_record_without_an_edit_entry(empty_engine, client, database_url):
    execute_guide(empty_engine, "Return a record to the catalog file")

    prepare_database(database_url)

    assert "RUPM" not in fetch_records_by_id(client, "products")["roundup-powermax"]["aliases"]
