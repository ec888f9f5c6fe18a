from threading import Event

import pytest

from farpanel.runtime.steps import Scheduler, Step


class StepRecorder:
    """A step function that counts its runs, and can fail or block."""

    def __init__(self, error=None):
        self.run_count = 0
        self.error = error
        self.started = Event()
        self.unblocked = Event()
        self.unblocked.set()

    def run_step(self, _context):
        self.run_count += 1
        self.started.set()
        self.unblocked.wait()
        if self.error:
            raise self.error


@pytest.fixture
def create_loop(context_factory, clock):
    return lambda *steps: Scheduler(context_factory, steps, lambda: clock.now.timestamp())


@pytest.fixture
def run_tick(clock):
    def run_due_steps(loop, after_seconds=0):
        clock.advance(seconds=after_seconds)
        for thread in loop.start_due_steps():
            thread.join()

    return run_due_steps


@pytest.fixture
def blocked_loop(create_loop):
    """Yield a loop after a tick whose first step is still running, with the recorders of its two steps."""
    blocked, other = StepRecorder(), StepRecorder()
    blocked.unblocked.clear()
    loop = create_loop(Step(blocked.run_step), Step(other.run_step))
    blocked_thread, *other_threads = loop.start_due_steps()
    blocked.started.wait()
    for thread in other_threads:
        thread.join()
    yield loop, blocked, other
    blocked.unblocked.set()
    blocked_thread.join()


@pytest.mark.parametrize(("elapsed_seconds", "expected_run_count"), [(9.75, 1), (10, 2)])
def test_step_runs_again_after_its_interval(create_loop, run_tick, elapsed_seconds, expected_run_count):
    recorder = StepRecorder()
    loop = create_loop(Step(recorder.run_step, interval_seconds=10))
    run_tick(loop)

    run_tick(loop, elapsed_seconds)

    assert recorder.run_count == expected_run_count


@pytest.mark.parametrize(("elapsed_seconds", "expected_run_count"), [(59.75, 0), (60, 1)])
def test_alarm_step_is_withheld_for_the_first_60_seconds(create_loop, run_tick, elapsed_seconds, expected_run_count):
    recorder = StepRecorder()
    loop = create_loop(Step(recorder.run_step, raises_alarms=True))

    run_tick(loop, elapsed_seconds)

    assert recorder.run_count == expected_run_count


def test_failing_step_is_retried_after_1_second(create_loop, run_tick):
    failing, other = StepRecorder(RuntimeError("step failure")), StepRecorder()
    loop = create_loop(Step(failing.run_step), Step(other.run_step))

    for _ in range(5):
        run_tick(loop, 0.25)

    assert (failing.run_count, other.run_count) == (2, 5)


def test_failing_step_is_logged(create_loop, run_tick, caplog):
    run_tick(create_loop(Step(StepRecorder(RuntimeError("step failure")).run_step)))

    assert "step failure" in caplog.text


def test_blocked_step_neither_overlaps_itself_nor_delays_another(blocked_loop, run_tick):
    loop, blocked, other = blocked_loop

    run_tick(loop, 0.25)

    assert (blocked.run_count, other.run_count) == (1, 2)


@pytest.mark.parametrize(("blocked_seconds", "expected_status"), [(60, 200), (61, 503)])
def test_health_fails_when_a_step_is_blocked_for_over_60_seconds(
    blocked_loop, run_tick, anonymous, blocked_seconds, expected_status
):
    run_tick(blocked_loop[0], blocked_seconds)

    assert anonymous.get("/health").status_code == expected_status
