"""The in-memory table of modules."""

import threading
from collections.abc import Callable
from datetime import UTC, datetime

from dev.simulator.module import Event, SimulatedModule
from dev.simulator.schemas import ModuleDefinition

TICK_INTERVAL_SECONDS = 0.05


class ModuleRegistry:
    """Hold `lock` while using `modules` or any module in it."""

    def __init__(self, publish_events: Callable[[list[Event]], None]) -> None:
        self.lock = threading.RLock()
        self.modules: dict[str, SimulatedModule] = {}
        self._publish_events = publish_events
        self._stop_event = threading.Event()

    def add_module(self, definition: ModuleDefinition, now: datetime | None = None) -> SimulatedModule:
        module = SimulatedModule(definition, self._publish_events, now or datetime.now(UTC))
        with self.lock:
            self.modules[definition.serial] = module
        return module

    def request_stop(self) -> None:
        self._stop_event.set()

    def run_until_stopped(self) -> None:
        """Drive periodic reports, reply delays and learn windows. Undelayed commands do not wait for a tick."""
        while not self._stop_event.wait(TICK_INTERVAL_SECONDS):
            with self.lock:
                now = datetime.now(UTC)
                for module in self.modules.values():
                    module.advance_time(now)
