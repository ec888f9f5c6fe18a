"""The command lines and the environment of the production processes."""

import os
import sys
from pathlib import Path

from pydantic import SecretStr

import farpanel
from dev.simulator.servers import LOOPBACK_HOST
from farpanel.settings import Settings

SCHEDULER_COMMAND = (sys.executable, "-m", "farpanel.scheduler")
WORKER_COMMAND = (sys.executable, "-m", "farpanel.worker")


def create_api_command(port: int, worker_count: int) -> list[str]:
    options = [
        "--config=python:farpanel.gunicorn_config",
        f"--bind={LOOPBACK_HOST}:{port}",
        f"--workers={worker_count}",
    ]
    return [sys.executable, "-m", "gunicorn", *options]


def create_broker_command(port: int) -> list[str]:
    """The broker stores nothing, so a restart loses its queued messages."""
    return ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", "", "--loglevel", "warning"]


def create_environment(settings: Settings) -> dict[str, str]:
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }
    return {**os.environ, **variables, "PYTHONPATH": str(Path(farpanel.__file__).parents[1])}
