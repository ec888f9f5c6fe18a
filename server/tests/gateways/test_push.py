import time

import pytest

from farpanel.gateways.push import GorushPushGateway, PushMessage, PushResult, PushStatus

BUNDLE_ID = "com.example.farpanel"


@pytest.fixture
def gateway(http_stub):
    return GorushPushGateway(http_stub.url, BUNDLE_ID)


def create_message(message_id="1", platform="android"):
    return PushMessage(message_id, f"token-{message_id}", platform, "Cold room 2", "Door is Open", {"alarmId": "a1"})


def enqueue_gorush_response(http_stub, token_count, logs=()):
    http_stub.enqueue_response(200, {"success": "ok", "counts": token_count, "logs": logs})


def get_statuses(results):
    return [result.status for result in results]


def test_android_push_is_a_high_priority_data_message_without_a_topic(gateway, http_stub):
    gateway.send_messages([create_message(platform="android")])

    assert http_stub.wait_for_request().body["notifications"] == [
        {
            "notif_id": "1",
            "tokens": ["token-1"],
            "platform": 2,
            "android": {"priority": "high", "ttl": "86400s"},
            "data": {
                "title": "Cold room 2",
                "message": "Door is Open",
                "channelId": "alarms",
                "body": '{"alarmId": "a1"}',
            },
        }
    ]


def test_ios_push_is_a_time_sensitive_alert_for_the_bundle_id(gateway, http_stub):
    gateway.send_messages([create_message(platform="ios")])

    assert http_stub.wait_for_request().body["notifications"] == [
        {
            "notif_id": "1",
            "tokens": ["token-1"],
            "platform": 1,
            "topic": BUNDLE_ID,
            "title": "Cold room 2",
            "message": "Door is Open",
            "alert": {"title": "Cold room 2", "body": "Door is Open"},
            "sound": "default",
            "priority": "high",
            "push_type": "alert",
            "interruption_level": "time-sensitive",
            "expiration": pytest.approx(time.time() + 86400, abs=60),
            "data": {"body": {"alarmId": "a1"}},
        }
    ]


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [
        ("Unregistered", PushStatus.INVALID_TOKEN),
        ("Requested entity was not found.", PushStatus.INVALID_TOKEN),
        ("BadDeviceToken", PushStatus.FAILED),
    ],
)
def test_logged_failure_applies_to_the_message_with_its_id(gateway, http_stub, error, expected_status):
    enqueue_gorush_response(http_stub, 2, [{"notif_id": "2", "type": "failed-push", "token": "***", "error": error}])

    results = gateway.send_messages([create_message("1"), create_message("2")])

    assert results == [PushResult("1", PushStatus.DELIVERED), PushResult("2", expected_status, error)]


def test_error_text_does_not_hold_the_token(gateway, http_stub):
    enqueue_gorush_response(http_stub, 1, [{"notif_id": "1", "type": "failed-push", "error": "/3/device/token-1: EOF"}])

    [result] = gateway.send_messages([create_message("1", "ios")])

    assert result.error == "/3/device/[token]: EOF"


def test_disabled_platform_fails_only_its_own_messages(gateway, http_stub):
    enqueue_gorush_response(http_stub, token_count=0)
    enqueue_gorush_response(http_stub, token_count=1)

    results = gateway.send_messages([create_message("1", "android"), create_message("2", "ios")])

    assert get_statuses(results) == [PushStatus.DELIVERED, PushStatus.FAILED]


def test_request_holds_at_most_100_notifications(gateway, http_stub):
    gateway.send_messages([create_message(str(index)) for index in range(101)])

    assert [len(http_stub.wait_for_request().body["notifications"]) for _ in range(2)] == [100, 1]


@pytest.mark.parametrize(("status", "body"), [(500, {"counts": 1, "logs": []}), (200, "not a gorush response")])
def test_unusable_response_fails_the_message(gateway, http_stub, status, body):
    http_stub.enqueue_response(status, body)

    assert get_statuses(gateway.send_messages([create_message()])) == [PushStatus.FAILED]


def test_unresponsive_gateway_fails_the_message_after_the_timeout(unresponsive_port):
    gateway = GorushPushGateway(f"http://127.0.0.1:{unresponsive_port}", BUNDLE_ID, timeout_seconds=0.1)

    assert get_statuses(gateway.send_messages([create_message()])) == [PushStatus.FAILED]
