"""Background jobs. PostgreSQL holds their state, so a lost broker message only delays a job until its lease ends."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import wraps
from typing import Generic, TypeVar

from celery import Celery

from farpanel.runtime.steps import Step
from farpanel.services.context import ServiceContext, ServiceContextFactory

# Without timeouts, a broker that stops answering would block its client indefinitely.
REDIS_TRANSPORT_OPTIONS = {"socket_connect_timeout": 5, "socket_timeout": 5, "socket_keepalive": True}

Key = TypeVar("Key")
TransportOptions = Mapping[str, object]


class JobQueue(StrEnum):
    """Each queue has its own worker process, so that slow jobs delay no job of another queue."""

    COMMANDS = "commands"
    PUSHES = "pushes"
    EMAILS = "emails"
    BACKGROUND = "background"


@dataclass(frozen=True)
class Job(Generic[Key]):
    """The scheduler calls `lease`, which reserves due rows and commits. A worker calls `run` with each key."""

    lease: Callable[[ServiceContext], Sequence[Key]]
    run: Callable[[ServiceContext, Key], None]
    queue: JobQueue
    interval_seconds: float = 0

    @property
    def name(self) -> str:
        return self.run.__name__


def create_celery_app(broker_url: str, transport_options: TransportOptions | None) -> Celery:
    app = Celery("farpanel", broker=broker_url)
    app.conf.update(
        broker_transport_options=dict(transport_options or {}),
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        # With these two, a worker whose threads are all busy leaves the next job to another worker.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
    )
    return app


def create_dispatch_step(job: Job[Key], enqueue_job: Callable[[Job[Key], Key], None]) -> Step:
    @wraps(job.lease)
    def dispatch_jobs(context: ServiceContext) -> None:
        keys = job.lease(context)
        # Returns the connection to the pool, because the broker may be slow.
        context.session.close()
        for key in keys:
            enqueue_job(job, key)

    return Step(dispatch_jobs, job.interval_seconds)


def run_job(context_factory: ServiceContextFactory, job: Job[Key], key: Key) -> None:
    with context_factory.open_context() as context:
        job.run(context, key)


def register_job(app: Celery, context_factory: ServiceContextFactory, job: Job[Key]) -> None:
    @app.task(name=job.name, shared=False)
    def run_task(key: Key) -> None:
        run_job(context_factory, job, key)
