"""The scheduler process: `python -m farpanel.scheduler`. Any number of them can run."""

import logging
import signal
from threading import Event

from farpanel.domain.clock import get_utc_now
from farpanel.gateways import Gateways
from farpanel.runtime.gateways import create_gateways
from farpanel.runtime.jobs import (
    REDIS_TRANSPORT_OPTIONS,
    Job,
    Key,
    TransportOptions,
    create_celery_app,
    create_dispatch_step,
)
from farpanel.runtime.logs import configure_logging
from farpanel.runtime.steps import Scheduler, Step
from farpanel.services.accounts.purging import purge_expired_account_rows
from farpanel.services.alarm_rules.shelving import resume_due_rules
from farpanel.services.commands.deadlines import finish_due_commands
from farpanel.services.context import ServiceContextFactory
from farpanel.services.history.trimming import trim_test_device_history
from farpanel.services.monitoring import steps as monitoring_steps
from farpanel.services.notifications.leases import purge_old_notifications
from farpanel.services.notifications.repeats import enqueue_due_repeats
from farpanel.services.readings.maintenance import purge_readings, roll_up_readings
from farpanel.settings import Settings, load_settings
from farpanel.worker import JOBS

logger = logging.getLogger(__name__)

STEPS = (
    Step(monitoring_steps.turn_on_due_ir_entries),
    Step(resume_due_rules, interval_seconds=1, raises_alarms=True),
    Step(monitoring_steps.raise_due_rule_alarms, raises_alarms=True),
    Step(monitoring_steps.raise_due_sensor_faults, interval_seconds=1, raises_alarms=True),
    Step(monitoring_steps.mark_timed_out_devices_offline),
    Step(monitoring_steps.raise_due_offline_alarms, raises_alarms=True),
    Step(finish_due_commands),
    Step(enqueue_due_repeats, raises_alarms=True),
    Step(purge_old_notifications, interval_seconds=60),
    Step(purge_expired_account_rows, interval_seconds=60),
    Step(trim_test_device_history, interval_seconds=1),
    Step(roll_up_readings, interval_seconds=60),
    Step(purge_readings, interval_seconds=60),
)


def run_scheduler(settings: Settings, gateways: Gateways, transport_options: TransportOptions | None = None) -> None:
    """Run the steps and dispatch the jobs until SIGTERM or SIGINT."""
    configure_logging(settings.log_level)
    celery_app = create_celery_app(settings.broker_url, transport_options)

    def enqueue_job(job: Job[Key], key: Key) -> None:
        celery_app.send_task(job.name, [key], queue=job.queue.value, ignore_result=True)

    stop_event = Event()
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, lambda *_arguments: stop_event.set())
    steps = [*STEPS, *(create_dispatch_step(job, enqueue_job) for job in JOBS)]
    logger.info("Scheduler started")
    Scheduler(ServiceContextFactory(settings, gateways, get_utc_now), steps).run_until(stop_event)


def main() -> None:
    settings = load_settings()
    run_scheduler(settings, create_gateways(settings), REDIS_TRANSPORT_OPTIONS)


if __name__ == "__main__":
    main()
