"""The worker: `python -m farpanel.worker`, with one child process per queue. Any number of them can run."""

import logging
import multiprocessing
import multiprocessing.connection
import os
import signal
import sys
from collections.abc import Sequence
from threading import Thread
from typing import Any

from farpanel.domain.clock import get_utc_now
from farpanel.gateways import Gateways
from farpanel.runtime.gateways import create_gateways
from farpanel.runtime.jobs import (
    REDIS_TRANSPORT_OPTIONS,
    Job,
    JobQueue,
    TransportOptions,
    create_celery_app,
    register_job,
)
from farpanel.runtime.logs import configure_logging
from farpanel.services.commands.waiting import lease_due_commands, send_waiting_command
from farpanel.services.context import ServiceContextFactory
from farpanel.services.devices.claim_releases import lease_due_claim_releases, run_claim_release
from farpanel.services.exports.cleanup import lease_due_export_cleanups, run_export_cleanup
from farpanel.services.exports.writing import lease_due_exports, run_export
from farpanel.services.notifications.delivery import lease_due_emails, lease_due_pushes, send_emails, send_pushes
from farpanel.settings import Settings, load_settings

logger = logging.getLogger(__name__)

THREADS_PER_QUEUE = 8

JOBS: tuple[Job[Any], ...] = (
    Job(lease_due_commands, send_waiting_command, JobQueue.COMMANDS),
    Job(lease_due_pushes, send_pushes, JobQueue.PUSHES),
    Job(lease_due_emails, send_emails, JobQueue.EMAILS),
    Job(lease_due_claim_releases, run_claim_release, JobQueue.BACKGROUND, interval_seconds=1),
    Job(lease_due_exports, run_export, JobQueue.BACKGROUND),
    Job(lease_due_export_cleanups, run_export_cleanup, JobQueue.BACKGROUND, interval_seconds=5),
)


def run_worker(
    settings: Settings,
    gateways: Gateways,
    transport_options: TransportOptions | None = None,
    queues: Sequence[JobQueue] = tuple(JobQueue),
) -> None:
    """Run the jobs of `queues` in this process until SIGTERM or SIGINT."""
    configure_logging(settings.log_level)
    celery_app = create_celery_app(settings.broker_url, transport_options)
    context_factory = ServiceContextFactory(settings, gateways, get_utc_now)
    for job in JOBS:
        register_job(celery_app, context_factory, job)
    queue_names = ",".join(queues)
    logger.info("Worker started for queues=%s", queue_names)
    options = ["--pool=threads", f"--concurrency={THREADS_PER_QUEUE * len(queues)}", f"--queues={queue_names}"]
    celery_app.worker_main(
        ["--quiet", "worker", *options, "--without-gossip", "--without-mingle", "--without-heartbeat"]
    )


def main() -> None:
    settings = load_settings()
    # At exit, `multiprocessing` sends SIGTERM to daemon processes and waits for them.
    processes = [
        multiprocessing.Process(target=_run_child_process, args=(settings, queue), daemon=True) for queue in JobQueue
    ]
    for process in processes:
        process.start()
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, lambda *_arguments: sys.exit())
    multiprocessing.connection.wait([process.sentinel for process in processes])
    sys.exit("A queue's process exited; stopping the other queues so that the service manager restarts the worker")


def _run_child_process(settings: Settings, queue: JobQueue) -> None:
    Thread(target=_stop_after_parent_exit, daemon=True).start()
    run_worker(settings, create_gateways(settings), REDIS_TRANSPORT_OPTIONS, [queue])


def _stop_after_parent_exit() -> None:
    if parent_process := multiprocessing.parent_process():
        parent_process.join()
        os.kill(os.getpid(), signal.SIGTERM)


if __name__ == "__main__":
    main()
