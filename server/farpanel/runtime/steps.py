"""The scheduler loop. Each step runs in its own thread, so that a slow or failing step delays no other."""

import logging
import time
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from threading import Event, Thread

from kombu import exceptions as broker_errors
from sqlalchemy import exc as database_errors

from farpanel.services.context import ServiceContext, ServiceContextFactory
from farpanel.services.health import HEARTBEAT_INTERVAL_SECONDS, record_scheduler_heartbeat

logger = logging.getLogger(__name__)

TICK_INTERVAL_SECONDS = 0.25
RETRY_DELAY_SECONDS = 1
STALL_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Step:
    """`run` commits by itself, and is safe beside any other step and beside itself in another process."""

    run: Callable[[ServiceContext], None]
    # 0 is every tick.
    interval_seconds: float = 0
    # Withholds the step for `scheduler_alarm_delay_seconds` after the start, while the backlog of reports arrives.
    raises_alarms: bool = False


class Scheduler:
    def __init__(
        self,
        context_factory: ServiceContextFactory,
        steps: Sequence[Step],
        get_monotonic_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._context_factory = context_factory
        self._steps = [*steps, Step(self._record_heartbeat, HEARTBEAT_INTERVAL_SECONDS)]
        self._get_time = get_monotonic_time
        self._alarms_enabled_at = get_monotonic_time() + context_factory.settings.scheduler_alarm_delay_seconds
        self._due_times = dict.fromkeys(self._steps, get_monotonic_time())
        self._start_times_of_running_steps: dict[Step, float] = {}

    def run_until(self, stop_event: Event) -> None:
        while not stop_event.is_set():
            self.start_due_steps()
            time.sleep(TICK_INTERVAL_SECONDS)

    def list_enabled_steps(self) -> list[Step]:
        are_alarms_enabled = self._get_time() >= self._alarms_enabled_at
        return [step for step in self._steps if are_alarms_enabled or not step.raises_alarms]

    def start_due_steps(self) -> list[Thread]:
        now = self._get_time()
        return [
            self._start_step(step, now)
            for step in self.list_enabled_steps()
            if step not in self._start_times_of_running_steps and self._due_times[step] <= now
        ]

    def _start_step(self, step: Step, now: float) -> Thread:
        self._start_times_of_running_steps[step] = now
        self._due_times[step] = now + step.interval_seconds
        # A daemon thread cannot delay the exit. Its transaction rolls back, and the next scheduler repeats it.
        thread = Thread(target=self._run_step, args=[step], daemon=True)
        thread.start()
        return thread

    def _run_step(self, step: Step) -> None:
        try:
            with self._context_factory.open_context() as context:
                step.run(context)
        except Exception as error:
            is_outage = isinstance(error, database_errors.OperationalError | broker_errors.OperationalError)
            logger.error("Step %s failed: %r", step.run.__name__, error, exc_info=not is_outage)
            self._due_times[step] = self._get_time() + RETRY_DELAY_SECONDS
        finally:
            del self._start_times_of_running_steps[step]

    def _record_heartbeat(self, context: ServiceContext) -> None:
        for step, start_time in self._start_times_of_running_steps.copy().items():
            if self._get_time() - start_time > STALL_TIMEOUT_SECONDS:
                logger.error("Step %s has run for more than %d s", step.run.__name__, STALL_TIMEOUT_SECONDS)
                return
        record_scheduler_heartbeat(context)
