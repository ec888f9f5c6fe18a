"""Interleavings that a client of a real server process cannot force."""

from uuid import uuid4

import gevent
import pytest
from sqlalchemy import event, select

from farpanel.api.live.forwarder import Forwarder
from farpanel.api.live.subscriptions import LiveClient
from farpanel.models import AuthToken
from farpanel.services.live_events import LivePayload, LiveTopic


class FakeSocketServer:
    def __init__(self):
        self.event_names = []

    def emit(self, event_name, _payload, *, to):
        self.event_names += [event_name] * len(to)

    def disconnect(self, _socket_id):
        self.event_names.append("disconnect")


@pytest.fixture
def socket_server():
    return FakeSocketServer()


@pytest.fixture
def forwarder(socket_server, context_factory):
    forwarder = Forwarder(socket_server, context_factory)
    forwarder.set_listening(True)
    greenlet = gevent.spawn(forwarder.forward_changes)
    yield forwarder
    greenlet.kill()


@pytest.fixture
def connect_during_access_change(forwarder, context_factory):
    """Return a function that runs `change_access` after a new client's access is read, and before it is applied."""

    def connect_user(user, change_access):
        pending_changes = [change_access]
        with context_factory.open_context() as context:
            token_id = context.session.scalar(select(AuthToken.id).filter_by(user_id=user.id))

        @event.listens_for(context_factory.engine, "after_cursor_execute", named=True)
        def run_pending_change(statement, **_arguments):
            if pending_changes and "JOIN memberships" in statement:
                pending_changes.pop()()
                forwarder.add_change(LivePayload(topic=LiveTopic.ACCESS, ids=[user.id]))

        forwarder.add_client(LiveClient(uuid4().hex, user.id, token_id))
        gevent.idle()

    return connect_user


def test_member_removed_while_connecting_gets_no_device_state(
    connect_during_access_change, forwarder, socket_server, owner, operator, device
):
    member_path = f"/devices/{device.id}/members/{operator.user.id}"
    connect_during_access_change(operator.user, lambda: owner.delete(member_path))

    forwarder.add_change(LivePayload(topic=LiveTopic.DEVICE_STATE, ids=[device.id]))
    gevent.idle()

    assert socket_server.event_names == ["invalidate", "heartbeat"]


def test_token_revoked_while_connecting_is_disconnected(connect_during_access_change, socket_server, owner):
    connect_during_access_change(owner.user, lambda: owner.post("/auth/sign-out"))

    assert socket_server.event_names == ["disconnect"]
