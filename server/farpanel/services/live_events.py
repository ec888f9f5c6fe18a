"""Publishes changes with PostgreSQL's NOTIFY, so that an event leaves only when its transaction commits."""

from collections.abc import Iterator
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import event, text
from sqlalchemy.orm import Session, sessionmaker

NOTIFY_CHANNEL = "farpanel_live"
# A NOTIFY payload is limited to 8,000 bytes, and each id takes 39.
MAX_IDS_PER_PAYLOAD = 200
_SESSION_INFO_KEY = "live_events"
_NOTIFY_STATEMENT = text("SELECT pg_notify(:channel, payload) FROM unnest(string_to_array(:lines, chr(10))) AS payload")


class LiveTopic(StrEnum):
    # Published with device ids.
    DEVICE_STATE = "deviceState"
    DEVICE = "device"
    ALARMS = "alarms"
    ALARM_RULES = "alarmRules"
    HISTORY = "history"
    MEMBERS = "members"
    # Published with command ids.
    COMMAND = "command"
    # Published with user ids. ACCESS means that the user's memberships or bearer tokens changed.
    ACCESS = "access"
    ACCOUNT = "account"
    FAVORITES = "favorites"
    INVITATIONS = "invitations"


class LivePayload(BaseModel):
    topic: LiveTopic
    ids: list[UUID]


def publish_live_event(session: Session, topic: LiveTopic, *ids: UUID) -> None:
    """Queue an event for the session's next commit. Repeated ids of one topic are sent once."""
    session.info.setdefault(_SESSION_INFO_KEY, {}).setdefault(topic, set()).update(ids)


def register_live_event_hooks(session_factory: sessionmaker[Session]) -> None:
    event.listen(session_factory, "before_commit", _send_queued_events)
    event.listen(session_factory, "after_rollback", _discard_queued_events)


def _send_queued_events(session: Session) -> None:
    payloads = list(_serialize_events(session.info.pop(_SESSION_INFO_KEY, {})))
    if payloads:
        session.execute(_NOTIFY_STATEMENT, {"channel": NOTIFY_CHANNEL, "lines": "\n".join(payloads)})


def _discard_queued_events(session: Session) -> None:
    session.info.pop(_SESSION_INFO_KEY, None)


def _serialize_events(ids_by_topic: dict[LiveTopic, set[UUID]]) -> Iterator[str]:
    # ACCESS goes first, so that a removed member gets no other event of the same transaction. The rest follow in
    # declaration order, so that a device's state precedes the command that changed it.
    for topic in sorted(LiveTopic, key=lambda topic: topic is not LiveTopic.ACCESS):
        ids = list(ids_by_topic.get(topic, ()))
        for start_index in range(0, len(ids), MAX_IDS_PER_PAYLOAD):
            yield LivePayload(topic=topic, ids=ids[start_index : start_index + MAX_IDS_PER_PAYLOAD]).model_dump_json()
