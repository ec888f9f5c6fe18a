"""Client of a gorush push gateway that runs in sync mode."""

import json
import time
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Literal, Protocol, get_args

import httpx
from pydantic import BaseModel, ValidationError

REQUEST_TIMEOUT_SECONDS = 10.0
MAX_MESSAGES_PER_REQUEST = 100
MESSAGE_TTL_SECONDS = 24 * 60 * 60
ANDROID_CHANNEL_ID = "alarms"
GORUSH_PLATFORM_IOS = 1
GORUSH_PLATFORM_ANDROID = 2
# BadDeviceToken is excluded: a wrong APNs environment causes it for valid tokens too.
INVALID_TOKEN_ERRORS = ("Unregistered", "Requested entity was not found.")

PushPlatformValue = Literal["ios", "android"]


@dataclass(frozen=True)
class PushMessage:
    id: str
    token: str = field(repr=False)
    platform: PushPlatformValue
    title: str
    body: str
    data: Mapping[str, object]


class PushStatus(StrEnum):
    DELIVERED = "delivered"
    FAILED = "failed"
    INVALID_TOKEN = "invalid_token"


@dataclass(frozen=True)
class PushResult:
    message_id: str
    status: PushStatus
    error: str | None = None


class PushGateway(Protocol):
    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        """Return one result per message, in order. Each message needs a distinct `id`.

        An unreachable gateway yields `FAILED` results and raises nothing.
        """


class _GorushLogEntry(BaseModel):
    notif_id: str
    type: str
    error: str = ""


class _GorushResponse(BaseModel):
    counts: int
    logs: list[_GorushLogEntry]


class GorushPushGateway:
    def __init__(self, base_url: str, ios_bundle_id: str, timeout_seconds: float = REQUEST_TIMEOUT_SECONDS) -> None:
        self._client = httpx.Client(base_url=base_url, timeout=timeout_seconds)
        self._ios_bundle_id = ios_bundle_id

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        errors_by_id: dict[str, str] = {}
        for batch in _split_into_batches(messages):
            errors_by_id |= self._send_batch(batch)
        return [_create_result(message, errors_by_id.get(message.id)) for message in messages]

    def _send_batch(self, batch: Sequence[PushMessage]) -> dict[str, str]:
        """Return the error of each failed message, by message id."""
        message_ids = [message.id for message in batch]
        notifications = [self._serialize_message(message) for message in batch]
        try:
            response = self._client.post("/api/push", json={"notifications": notifications})
            body = _GorushResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            return dict.fromkeys(message_ids, f"POST /api/push failed: {error!r}")
        if body.counts < len(batch):
            return dict.fromkeys(message_ids, f"Platform {batch[0].platform} is disabled in gorush")
        return {entry.notif_id: entry.error for entry in body.logs if entry.type == "failed-push"}

    def _serialize_message(self, message: PushMessage) -> dict[str, object]:
        # gorush masks tokens in its logs, so only `notif_id` identifies a failed token.
        target = {"notif_id": message.id, "tokens": [message.token]}
        if message.platform == "ios":
            return {**target, **_serialize_ios_fields(message, self._ios_bundle_id)}
        return {**target, **_serialize_android_fields(message)}


def _split_into_batches(messages: Sequence[PushMessage]) -> Iterator[Sequence[PushMessage]]:
    # gorush signals a disabled platform only by lowering `counts`, so a batch holds one platform.
    for platform in get_args(PushPlatformValue):
        platform_messages = [message for message in messages if message.platform == platform]
        for offset in range(0, len(platform_messages), MAX_MESSAGES_PER_REQUEST):
            yield platform_messages[offset : offset + MAX_MESSAGES_PER_REQUEST]


def _serialize_ios_fields(message: PushMessage, bundle_id: str) -> dict[str, object]:
    return {
        "platform": GORUSH_PLATFORM_IOS,
        "topic": bundle_id,
        "title": message.title,
        "message": message.body,
        "alert": {"title": message.title, "body": message.body},
        "sound": "default",
        "priority": "high",
        "push_type": "alert",
        "interruption_level": "time-sensitive",
        "expiration": int(time.time()) + MESSAGE_TTL_SECONDS,
        # expo-notifications reads the tap data from the payload's top-level `body` object.
        "data": {"body": dict(message.data)},
    }


def _serialize_android_fields(message: PushMessage) -> dict[str, object]:
    # A data-only message, which expo-notifications displays. On Android, `topic` would broadcast.
    return {
        "platform": GORUSH_PLATFORM_ANDROID,
        "android": {"priority": "high", "ttl": f"{MESSAGE_TTL_SECONDS}s"},
        "data": {
            "title": message.title,
            "message": message.body,
            "channelId": ANDROID_CHANNEL_ID,
            "body": json.dumps(dict(message.data)),
        },
    }


def _create_result(message: PushMessage, error: str | None) -> PushResult:
    if error is None:
        return PushResult(message.id, PushStatus.DELIVERED)
    status = PushStatus.INVALID_TOKEN if any(text in error for text in INVALID_TOKEN_ERRORS) else PushStatus.FAILED
    # The error is logged, and a network error of gorush quotes the APNs URL, which ends with the token.
    return PushResult(message.id, status, error.replace(message.token, "[token]"))
