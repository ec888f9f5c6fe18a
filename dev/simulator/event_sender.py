"""Ordered, at-least-once delivery of events to the server's webhook."""

import json
import logging
import threading

import httpx

from dev.simulator.module import Event

MAX_EVENTS_PER_REQUEST = 1000
REQUEST_TIMEOUT_SECONDS = 10.0
RETRY_DELAY_SECONDS = 0.25

logger = logging.getLogger(__name__)


class EventSender:
    """One thread keeps one request in flight, which preserves the order of every module's events."""

    def __init__(self, webhook_url: str, webhook_secret: str) -> None:
        self._webhook_url = webhook_url
        self._headers = {"Authorization": f"Bearer {webhook_secret}", "Content-Type": "application/json"}
        self._pending_events: list[Event] = []
        self._condition = threading.Condition()
        self._stop_event = threading.Event()
        self._is_failing = False

    def enqueue_events(self, events: list[Event]) -> None:
        with self._condition:
            self._pending_events.extend(events)
            self._condition.notify()

    def request_stop(self) -> None:
        with self._condition:
            self._stop_event.set()
            self._condition.notify()

    def run_until_stopped(self) -> None:
        with httpx.Client(headers=self._headers, timeout=REQUEST_TIMEOUT_SECONDS) as client:
            while batch := self._wait_for_batch():
                if self._post_batch(client, batch):
                    with self._condition:
                        del self._pending_events[: len(batch)]
                else:
                    self._stop_event.wait(RETRY_DELAY_SECONDS)

    def _wait_for_batch(self) -> list[Event]:
        """Return the oldest pending events, or an empty list after `request_stop`."""
        with self._condition:
            self._condition.wait_for(lambda: self._pending_events or self._stop_event.is_set())
            return [] if self._stop_event.is_set() else self._pending_events[:MAX_EVENTS_PER_REQUEST]

    def _post_batch(self, client: httpx.Client, batch: list[Event]) -> bool:
        try:
            status_code = client.post(self._webhook_url, content=json.dumps({"events": batch})).status_code
            failure = None if status_code == httpx.codes.OK else f"status {status_code}"
        except httpx.RequestError as error:
            failure = repr(error)
        if failure and not self._is_failing:
            logger.warning("POST %s failed with %s; retrying until it returns 200", self._webhook_url, failure)
        self._is_failing = failure is not None
        return failure is None
