from functools import partial

from farpanel.runtime.jobs import create_dispatch_step, run_job
from farpanel.runtime.steps import Scheduler
from farpanel.scheduler import STEPS
from farpanel.worker import JOBS


class SynchronousScheduler:
    """Runs the production steps and jobs in the test's thread, with no broker. It starts past the alarm delay."""

    def __init__(self, context_factory):
        self.context_factory = context_factory
        self.time_offset_seconds = 0
        self.restart()
        self.time_offset_seconds = context_factory.settings.scheduler_alarm_delay_seconds

    def restart(self):
        """Start the alarm delay again at the clock's current time."""
        dispatch_steps = [create_dispatch_step(job, partial(run_job, self.context_factory)) for job in JOBS]
        self.scheduler = Scheduler(self.context_factory, [*STEPS, *dispatch_steps], self.get_monotonic_time)

    def run_due_work(self):
        """Run each step and then each job once, in table order, whatever their intervals. Exceptions propagate."""
        for step in self.scheduler.list_enabled_steps():
            with self.context_factory.open_context() as context:
                step.run(context)

    def advance_clock(self, **duration):
        """Move the clock by the keyword arguments of `timedelta`, and run the work that is due then."""
        self.context_factory.clock.advance(**duration)
        self.run_due_work()

    def get_monotonic_time(self):
        return self.context_factory.clock().timestamp() + self.time_offset_seconds
