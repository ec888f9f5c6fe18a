"""The pushes and e-mails that the server has sent."""

import email.policy
import itertools
import threading
import time
from dataclasses import dataclass

from aiosmtpd.smtp import SMTP, Envelope, Session
from pydantic import JsonValue


@dataclass(frozen=True)
class CapturedPush:
    id: int
    token: str
    title: str
    body: str
    data: JsonValue


@dataclass(frozen=True)
class CapturedEmail:
    id: int
    to: str
    subject: str
    body: str


class MessageStore:
    """Both lists are append-only and sorted by `id`."""

    def __init__(self) -> None:
        self.pushes: list[CapturedPush] = []
        self.emails: list[CapturedEmail] = []
        self._lock = threading.Lock()
        # Ids start at the current time, so that a client's `after` cursor stays valid across a restart.
        self._ids = itertools.count(int(time.time() * 1000))

    def add_push(self, token: str, title: str, body: str, data: JsonValue) -> None:
        with self._lock:
            self.pushes.append(CapturedPush(next(self._ids), token, title, body, data))

    def add_email(self, recipient: str, subject: str, body: str) -> None:
        with self._lock:
            self.emails.append(CapturedEmail(next(self._ids), recipient, subject, body))


class SmtpHandler:
    def __init__(self, message_store: MessageStore) -> None:
        self._message_store = message_store

    # aiosmtpd finds its hooks by this spelling.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        body = "\n".join(message.get_content().splitlines())
        for recipient in envelope.rcpt_tos:
            self._message_store.add_email(recipient, str(message.get("Subject", "")), body)
        return "250 OK"
