"""Runs the API, the scheduler, the worker and the simulator on a seeded database."""

import argparse
import os
import signal
import sys
from contextlib import ExitStack, closing
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

from dev.server.broker import declare_queues
from dev.server.child_process import ChildProcess
from dev.server.database import create_database_if_missing, create_temporary_database
from dev.server.environment import DevSettings, export_server_environment, load_dev_settings
from dev.server.errors import DevServerError
from dev.server.gateways import create_dev_gateways
from dev.server.ports import check_port_is_free
from dev.server.seed.database import seed_database_if_empty
from dev.server.simulator_state import load_modules
from dev.server.summary import format_summary
from dev.server.supervisor import Supervisor
from dev.simulator.runner import Simulator, run_simulator
from dev.simulator.servers import LOOPBACK_HOST
from farpanel.domain.clock import get_utc_now
from farpanel.migration import migrate_database
from farpanel.services.context import ServiceContextFactory
from farpanel.settings import load_settings

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
PYTHON_ARGUMENTS_BY_PROCESS = {
    # gevent must patch the standard library before any other import.
    "API": ["-m", "gevent.monkey", "--module", "dev.server.processes.api"],
    "scheduler": ["-m", "dev.server.processes.scheduler"],
    "worker": ["-m", "dev.server.processes.worker"],
}


def main() -> None:
    arguments = _parse_arguments()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, _handle_stop_signal)
    try:
        with ExitStack() as exit_stack:
            dev_settings = load_dev_settings()
            if arguments.temporary_database:
                dev_settings = _create_temporary_settings(dev_settings, exit_stack)
            check_port_is_free(dev_settings.listen_host, dev_settings.api_port, "API_PORT")
            check_port_is_free(dev_settings.listen_host, dev_settings.simulator_port, "SIMULATOR_PORT")
            create_database_if_missing(dev_settings.database_url)
            migrate_database(dev_settings.database_url)
            _run_server(dev_settings, _start_simulator(dev_settings, exit_stack))
    except DevServerError as error:
        sys.exit(str(error))


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.server", description=__doc__)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="for tests: use a new database, drop it at exit, and listen on the loopback interface only",
    )
    return parser.parse_args()


def _handle_stop_signal(signal_number: int, frame: FrameType | None) -> None:
    # npm forwards the terminal's signal a second time, which must not interrupt the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def _create_temporary_settings(dev_settings: DevSettings, exit_stack: ExitStack) -> DevSettings:
    database_url = exit_stack.enter_context(create_temporary_database())
    directory = Path(exit_stack.enter_context(TemporaryDirectory(prefix="farpanel-")))
    return dev_settings.model_copy(
        update={"database_url": database_url, "file_storage_directory": directory, "listen_host": LOOPBACK_HOST}
    )


def _start_simulator(dev_settings: DevSettings, exit_stack: ExitStack) -> Simulator:
    return exit_stack.enter_context(
        run_simulator(
            api_key=dev_settings.relay_server_api_key,
            webhook_url=f"{dev_settings.api_url}/relay-server/events",
            webhook_secret=dev_settings.relay_server_webhook_secret,
            host=dev_settings.listen_host,
            port=dev_settings.simulator_port,
        )
    )


def _create_process(name: str) -> ChildProcess:
    return ChildProcess(name, [sys.executable, *PYTHON_ARGUMENTS_BY_PROCESS[name]], os.environ)


def _run_server(dev_settings: DevSettings, simulator: Simulator) -> None:
    export_server_environment(dev_settings, simulator.url, simulator.smtp_port)
    settings = load_settings()
    with closing(Supervisor(f"{dev_settings.api_url}/health")) as supervisor:
        supervisor.start_process(_create_process("API"))
        declare_queues(settings.broker_url)
        supervisor.start_process(_create_process("worker"))
        context_factory = ServiceContextFactory(settings, create_dev_gateways(settings), get_utc_now)
        with context_factory.open_context() as context:
            seed_database_if_empty(context)
        supervisor.wait_until_api_responds()
        with context_factory.open_context() as context:
            load_modules(context, simulator.registry)
        context_factory.engine.dispose()
        # The modules report first, so that a restart raises no offline alarms.
        supervisor.start_process(_create_process("scheduler"))
        supervisor.wait_until_healthy()
        print(format_summary(dev_settings), flush=True)
        supervisor.monitor_processes()


if __name__ == "__main__":
    main()
