"""Access to the simulator's state from a request."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from http import HTTPStatus

from flask import abort, current_app

from dev.simulator.message_store import MessageStore
from dev.simulator.module import SimulatedModule
from dev.simulator.registry import ModuleRegistry

EXTENSION_KEY = "simulator"


@dataclass(frozen=True)
class SimulatorContext:
    api_key: str
    registry: ModuleRegistry
    message_store: MessageStore


def get_context() -> SimulatorContext:
    context: SimulatorContext = current_app.extensions[EXTENSION_KEY]
    return context


@contextmanager
def lock_module(serial: str) -> Iterator[SimulatedModule]:
    """Yield the module under the registry's lock, or abort with 404."""
    registry = get_context().registry
    with registry.lock:
        if serial not in registry.modules:
            abort(HTTPStatus.NOT_FOUND, f"No module has the serial {serial}")
        yield registry.modules[serial]
