"""Sends every event of this process from one greenlet, which keeps events and changes of access in order."""

import logging
from collections.abc import Sequence
from itertools import islice
from typing import Protocol
from uuid import UUID

import gevent
from gevent.event import Event
from sqlalchemy import Connection
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from farpanel.api.live.events import load_events
from farpanel.api.live.subscriptions import LiveClient, Subscriptions
from farpanel.api.schemas.base import ResponseSchema
from farpanel.api.schemas.live import HeartbeatEvent, InvalidateEvent, LiveResource
from farpanel.services.context import ServiceContextFactory
from farpanel.services.live_access import load_visible_device_ids
from farpanel.services.live_events import LivePayload, LiveTopic

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 1
FORWARDING_TIMEOUT_SECONDS = 30
# Building events does not yield, so an unbounded pass would stall the requests of this process, with their locks held.
MAX_DEVICE_STATES_PER_PASS = 25

_INVALIDATE_ALL = InvalidateEvent(resource=LiveResource.ALL, device_id=None)


class SocketServer(Protocol):
    def emit(self, event: str, data: object, *, to: list[str]) -> None: ...

    def disconnect(self, sid: str) -> None: ...


class Forwarder:
    """Changes that arrive during one pass are merged into the next, so a burst costs one read per device."""

    def __init__(self, server: SocketServer, context_factory: ServiceContextFactory) -> None:
        self._server = server
        self._context_factory = context_factory
        self._subscriptions = Subscriptions()
        self._has_work = Event()
        self._changed_ids: dict[LiveTopic, set[UUID]] = {}
        # An ordered set: the device that has waited longest is first.
        self._queued_device_ids: dict[UUID, None] = {}
        self._stale_socket_ids: set[str] = set()
        self._is_heartbeat_due = False
        self._is_listening = False

    def add_client(self, client: LiveClient) -> None:
        self._subscriptions.add_client(client)
        self._stale_socket_ids.add(client.socket_id)
        self._has_work.set()

    def remove_client(self, socket_id: str) -> None:
        self._subscriptions.remove_client(socket_id)
        self._stale_socket_ids.discard(socket_id)

    def add_change(self, payload: LivePayload) -> None:
        if not self._subscriptions.has_clients():
            return
        if payload.topic is LiveTopic.ACCESS:
            self._stale_socket_ids.update(*map(self._subscriptions.list_socket_ids, payload.ids))
        elif payload.topic is LiveTopic.DEVICE_STATE:
            self._queued_device_ids |= dict.fromkeys(filter(self._subscriptions.has_subscribers, payload.ids))
        else:
            self._changed_ids.setdefault(payload.topic, set()).update(payload.ids)
        self._has_work.set()

    def request_heartbeat(self) -> None:
        self._is_heartbeat_due = True
        self._has_work.set()

    def set_listening(self, is_listening: bool) -> None:
        self._is_listening = is_listening
        self._mark_all_clients_stale()

    def forward_changes(self) -> None:
        """Run for the life of the process."""
        while True:
            try:
                # A dedicated autocommit connection saves three round trips per pass, and never waits for the pool.
                with self._context_factory.engine.connect() as connection:
                    self._forward_until_error(connection.execution_options(isolation_level="AUTOCOMMIT"))
            except (Exception, gevent.Timeout) as error:
                logger.error(
                    "Live event forwarding failed: %r", error, exc_info=not isinstance(error, OperationalError)
                )
            self._mark_all_clients_stale()
            gevent.sleep(RETRY_DELAY_SECONDS)

    def _mark_all_clients_stale(self) -> None:
        self._stale_socket_ids.update(client.socket_id for client in self._subscriptions.list_clients())
        self._has_work.set()

    def _forward_until_error(self, connection: Connection) -> None:
        while self._has_work.wait():
            self._has_work.clear()
            if self._is_listening:
                with gevent.Timeout(FORWARDING_TIMEOUT_SECONDS), Session(connection) as session:
                    self._forward_pending_changes(session)

    def _forward_pending_changes(self, session: Session) -> None:
        events = load_events(session, self._dequeue_changes(), self._subscriptions.has_subscribers)
        # Access is refreshed after the read, so that a member who was removed meanwhile does not get its result.
        self._refresh_stale_clients(session)
        for event in events:
            self._emit_event(event.name, event.payload, self._subscriptions.list_socket_ids(event.subject_id))
        if self._is_heartbeat_due:
            self._is_heartbeat_due = False
            self._emit_heartbeat([client.socket_id for client in self._subscriptions.list_clients()])

    def _dequeue_changes(self) -> dict[LiveTopic, set[UUID]]:
        device_ids = set(islice(self._queued_device_ids, MAX_DEVICE_STATES_PER_PASS))
        for device_id in device_ids:
            del self._queued_device_ids[device_id]
        if self._queued_device_ids:
            self._has_work.set()
        changed_ids, self._changed_ids = self._changed_ids, {}
        return changed_ids | {LiveTopic.DEVICE_STATE: device_ids}

    def _refresh_stale_clients(self, session: Session) -> None:
        clients = self._subscriptions.get_clients(self._stale_socket_ids)
        self._stale_socket_ids.clear()
        if not clients:
            return
        device_ids_by_token_id = load_visible_device_ids(session, {client.token_id for client in clients})
        for client in clients:
            if client.token_id in device_ids_by_token_id:
                self._subscribe_client(client, device_ids_by_token_id[client.token_id])
            else:
                self._server.disconnect(client.socket_id)

    def _subscribe_client(self, client: LiveClient, device_ids: set[UUID]) -> None:
        if client.is_access_loaded:
            self._emit_event("invalidate", _INVALIDATE_ALL, [client.socket_id])
        client.is_access_loaded = True
        self._subscriptions.set_subject_ids(client.socket_id, {client.user_id, *device_ids})
        self._emit_heartbeat([client.socket_id])

    def _emit_heartbeat(self, socket_ids: Sequence[str]) -> None:
        self._emit_event("heartbeat", HeartbeatEvent(server_time=self._context_factory.clock()), socket_ids)

    def _emit_event(self, name: str, payload: ResponseSchema, socket_ids: Sequence[str]) -> None:
        # A stale client may have lost its access. It misses nothing: the next pass makes it refetch everything.
        recipient_ids = [socket_id for socket_id in socket_ids if socket_id not in self._stale_socket_ids]
        # An empty `to` would broadcast.
        if recipient_ids:
            self._server.emit(name, payload, to=recipient_ids)
