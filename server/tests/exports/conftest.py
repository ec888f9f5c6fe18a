import csv
import io

import pytest


@pytest.fixture
def post_export(owner, device):
    def post_request(kind="readings", client=owner, device_id=device.id, **fields):
        body = {"kind": kind, "from": "2026-10-01T00:00:00Z", "to": "2027-02-01T00:00:00Z", "timeZone": "UTC"}
        return client.post(f"/devices/{device_id}/exports", body | fields)

    return post_request


@pytest.fixture
def export_id(post_export):
    return post_export().json["id"]


@pytest.fixture
def export_file(post_export, scheduler, gateways):
    def create_file(kind, **fields):
        post_export(kind, **fields)
        scheduler.run_due_work()
        [key] = gateways.file_storage.list_keys()
        return gateways.file_storage.read_file(key)

    return create_file


@pytest.fixture
def export_rows(export_file):
    def parse_rows(kind, **fields):
        """Return the rows by column title. An unquoted cell is parsed as a number."""
        stream = io.StringIO(export_file(kind, **fields).decode("utf-8-sig"), newline="")
        return list(csv.DictReader(stream, quoting=csv.QUOTE_NONNUMERIC))

    return parse_rows
