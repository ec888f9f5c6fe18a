from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from dev.simulator.event_sender import EventSender
from dev.simulator.factory import create_simulator_app
from dev.simulator.message_store import MessageStore, SmtpHandler
from dev.simulator.registry import ModuleRegistry
from dev.simulator.routes.context import SimulatorContext
from dev.simulator.servers import LOOPBACK_HOST, run_http_server, run_smtp_server, run_thread


@dataclass(frozen=True)
class Simulator:
    """`url` serves as both `RELAY_SERVER_URL` and `PUSH_GATEWAY_URL`."""

    url: str
    smtp_port: int
    registry: ModuleRegistry
    message_store: MessageStore


@contextmanager
def run_simulator(
    *, api_key: str, webhook_url: str, webhook_secret: str, host: str = LOOPBACK_HOST, port: int = 0
) -> Iterator[Simulator]:
    """Run the simulator in background threads of this process. It starts with no modules."""
    event_sender = EventSender(webhook_url, webhook_secret)
    registry = ModuleRegistry(event_sender.enqueue_events)
    message_store = MessageStore()
    app = create_simulator_app(SimulatorContext(api_key, registry, message_store))
    with (
        run_thread(event_sender.run_until_stopped, event_sender.request_stop),
        run_thread(registry.run_until_stopped, registry.request_stop),
        run_smtp_server(SmtpHandler(message_store)) as smtp_port,
        run_http_server(app, host, port) as url,
    ):
        yield Simulator(url, smtp_port, registry, message_store)
