from collections import defaultdict
from contextlib import contextmanager
from itertools import takewhile

import psycopg

from farpanel.services.live_events import NOTIFY_CHANNEL, LivePayload


@contextmanager
def capture_published_events(database_url):
    """Yield a mapping that, after the block, holds the ids that its commits published under each live topic."""
    ids_by_topic = defaultdict(set)
    notifications = []
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.add_notify_handler(notifications.append)
        connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
        yield ids_by_topic
        # PostgreSQL delivers in commit order, so this empty payload follows every event of the block.
        connection.execute(f"NOTIFY {NOTIFY_CHANNEL}")
    for notification in takewhile(lambda notification: notification.payload, notifications):
        payload = LivePayload.model_validate_json(notification.payload)
        ids_by_topic[payload.topic].update(payload.ids)
