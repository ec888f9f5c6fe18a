"""Holds this process's LISTEN connection."""

import logging
from contextlib import closing

import gevent
import psycopg
from sqlalchemy import URL

from farpanel.api.live.forwarder import RETRY_DELAY_SECONDS, Forwarder
from farpanel.services.live_events import NOTIFY_CHANNEL, LivePayload

logger = logging.getLogger(__name__)

APPLICATION_NAME = "farpanel-live-listener"
HEARTBEAT_INTERVAL_SECONDS = 5
RESPONSE_TIMEOUT_SECONDS = 5


def listen_for_changes(database_url: URL, forwarder: Forwarder) -> None:
    """Run for the life of the process, and reconnect after any failure."""
    conninfo = database_url.set(drivername="postgresql").render_as_string(hide_password=False)
    while True:
        try:
            _listen_until_error(conninfo, forwarder)
        except (Exception, gevent.Timeout) as error:
            logger.error("LISTEN connection failed: %r", error)
        forwarder.set_listening(False)
        gevent.sleep(RETRY_DELAY_SECONDS)


def _listen_until_error(conninfo: str, forwarder: Forwarder) -> None:
    connection = psycopg.connect(
        conninfo, autocommit=True, application_name=APPLICATION_NAME, connect_timeout=RESPONSE_TIMEOUT_SECONDS
    )
    # The connection's own context manager would wait for a rollback, which a dead connection never answers.
    with closing(connection):
        _execute_listen(connection)
        forwarder.set_listening(True)
        while True:
            for notification in connection.notifies(timeout=HEARTBEAT_INTERVAL_SECONDS):
                forwarder.add_change(LivePayload.model_validate_json(notification.payload))
            # Repeating LISTEN changes nothing, and proves that a silent connection is still alive.
            _execute_listen(connection)
            forwarder.request_heartbeat()


def _execute_listen(connection: psycopg.Connection) -> None:
    with gevent.Timeout(RESPONSE_TIMEOUT_SECONDS):
        connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
