from functools import partial

import pytest

from tests.support.concurrency import run_concurrently


def test_new_export_is_pending_without_a_link(post_export):
    response = post_export()

    assert (response.status_code, response.json["status"], response.json["downloadUrl"]) == (202, "pending", None)


def test_file_name_has_a_safe_device_name_and_the_local_dates(factory, owner, post_export):
    device = factory.create_device(owner, '../냉동고: "A/B"')
    time_range = {"from": "2026-12-31T15:00:00Z", "to": "2027-01-07T15:00:00Z"}

    response = post_export(device_id=device.id, timeZone="Asia/Seoul", **time_range)

    assert response.json["fileName"] == "냉동고 A B readings 2027-01-01 to 2027-01-07.csv"


@pytest.mark.parametrize(("client_name", "expected"), [("operator", 202), ("non_member", 404), ("guest", 403)])
def test_only_a_member_creates_an_export(request, post_export, client_name, expected):
    assert post_export(client=request.getfixturevalue(client_name)).status_code == expected


def test_test_device_cannot_be_exported(post_export, shared_device):
    assert post_export(device_id=shared_device.id).status_code == 403


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("timeZone", "Europe/Atlantis", "invalid"),
        ("timeZone", "Europe", "invalid"),
        ("timeZone", "", "invalid"),
        ("to", "2026-10-01T00:00:00Z", "outOfRange"),
        ("to", "2032-01-01T00:00:00Z", "tooLong"),
    ],
)
def test_invalid_field_is_refused(post_export, field_name, value, expected_code):
    assert post_export(**{field_name: value}).json["fieldErrors"][field_name]["code"] == expected_code


def test_account_has_at_most_5_unfinished_exports(factory, owner, post_export):
    devices = [factory.create_device(owner) for _ in range(8)]

    responses = run_concurrently(*(partial(post_export, device_id=device.id) for device in devices))

    assert [response.json.get("code") for response in responses].count("exportLimitReached") == 3


def test_finished_exports_do_not_count_toward_the_limit(post_export, scheduler):
    for _ in range(5):
        post_export("alarms")
    scheduler.run_due_work()

    assert post_export().status_code == 202
