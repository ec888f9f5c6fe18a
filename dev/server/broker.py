"""Celery's SQLAlchemy broker, with which PostgreSQL is the only service to install."""

from kombu import Connection, Queue

from farpanel.runtime.jobs import JobQueue


def declare_queues(broker_url: str) -> None:
    """Create the broker's tables and queues, which the scheduler and the worker would race to create."""
    with Connection(broker_url) as connection:
        for queue in JobQueue:
            Queue(queue.value).queue_declare(channel=connection.default_channel)
