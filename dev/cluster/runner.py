from collections.abc import Iterator, Mapping, Sequence
from contextlib import ExitStack, closing, contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.cluster import entry_points
from dev.cluster.object_store import run_object_store
from dev.server.child_process import ChildProcess
from dev.server.database import create_temporary_database
from dev.server.environment import DevSettings, create_default_variables
from dev.server.errors import DevServerError
from dev.server.ports import find_free_ports
from dev.server.supervisor import Supervisor
from dev.simulator.runner import run_simulator
from dev.simulator.servers import LOOPBACK_HOST
from farpanel.migration import migrate_database
from farpanel.runtime.jobs import JobQueue
from farpanel.settings import Settings

S3_BUCKET = "farpanel"


@dataclass(frozen=True)
class ClusterOptions:
    """`settings` overrides fields of `Settings`, such as `{"database_pool_size": 4}`."""

    api_worker_count: int = 2
    scheduler_count: int = 2
    worker_count: int = 2
    settings: Mapping[str, object] = field(default_factory=dict)
    # Receives the simulator's events in place of the API.
    webhook_proxy_url: str | None = None


class Cluster:
    """The simulator and the S3 server run in threads of this process."""

    def __init__(self, options: ClusterOptions, exit_stack: ExitStack) -> None:
        self._exit_stack = exit_stack
        self.log_directory = Path(exit_stack.enter_context(TemporaryDirectory(prefix="farpanel-cluster-")))
        api_port, broker_port = find_free_ports(2)
        database_url = exit_stack.enter_context(create_temporary_database())
        migrate_database(database_url)
        dev_settings = DevSettings(api_port=api_port, database_url=database_url)
        self.server_url = f"http://{LOOPBACK_HOST}:{api_port}"
        self.api_url = dev_settings.api_url
        self.webhook_url = f"{self.api_url}/relay-server/events"
        self.object_store_url = exit_stack.enter_context(run_object_store(S3_BUCKET))
        self.simulator = exit_stack.enter_context(
            run_simulator(
                api_key=dev_settings.relay_server_api_key,
                webhook_url=options.webhook_proxy_url or self.webhook_url,
                webhook_secret=dev_settings.relay_server_webhook_secret,
            )
        )
        self.settings = Settings.model_validate({**self._get_defaults(dev_settings, broker_port), **options.settings})
        self.environment = entry_points.create_environment(self.settings)
        self.broker = self._create_process("broker", entry_points.create_broker_command(broker_port))
        self.api = self._create_process("api", entry_points.create_api_command(api_port, options.api_worker_count))
        self.schedulers = [
            self._create_process(f"scheduler-{index}", entry_points.SCHEDULER_COMMAND)
            for index in range(options.scheduler_count)
        ]
        self.workers = [
            self._create_process(f"worker-{index}", entry_points.WORKER_COMMAND)
            for index in range(options.worker_count)
        ]
        self.supervisor = exit_stack.enter_context(closing(Supervisor(f"{self.api_url}/health")))

    def start(self) -> None:
        """Start every process, and return when each one is ready."""
        try:
            for process in (self.broker, self.api, *self.workers, *self.schedulers):
                self.supervisor.start_process(process)
            for scheduler in self.schedulers:
                self._wait_for_log_message(scheduler, "Scheduler started", 1)
            for worker in self.workers:
                self._wait_for_log_message(worker, "Worker started", len(JobQueue))
            if self.schedulers:
                self.supervisor.wait_until_healthy()
            else:
                self.supervisor.wait_until_api_responds()
        except DevServerError as error:
            error.add_note(self.read_logs())
            raise

    def read_logs(self, name_pattern: str = "*") -> str:
        log_paths = sorted(self.log_directory.glob(f"{name_pattern}.log"))
        return "\n".join(f"==> {path.stem}\n{path.read_text()}" for path in log_paths)

    def _get_defaults(self, dev_settings: DevSettings, broker_port: int) -> dict[str, str]:
        defaults = create_default_variables(dev_settings, self.simulator.url, self.simulator.smtp_port)
        return {name.lower(): value for name, value in defaults.items()} | {
            "database_url": dev_settings.database_url,
            "broker_url": f"redis://{LOOPBACK_HOST}:{broker_port}",
            "relay_server_api_key": dev_settings.relay_server_api_key,
            "relay_server_webhook_secret": dev_settings.relay_server_webhook_secret,
            "s3_endpoint_url": self.object_store_url,
            "s3_bucket": S3_BUCKET,
            "log_level": "INFO",
        }

    def _create_process(self, name: str, command: Sequence[str]) -> ChildProcess:
        log_file = self._exit_stack.enter_context((self.log_directory / f"{name}.log").open("ab"))
        return ChildProcess(name, command, self.environment, log_file)

    def _wait_for_log_message(self, process: ChildProcess, message: str, count: int) -> None:
        self.supervisor.wait_until(
            lambda: self.read_logs(process.name).count(message) >= count, f"The start of {process.name}"
        )


@contextmanager
def run_cluster(options: ClusterOptions) -> Iterator[Cluster]:
    """Yield a started cluster. On exit, kill its processes and drop its database."""
    with ExitStack() as exit_stack:
        cluster = Cluster(options, exit_stack)
        cluster.start()
        yield cluster
