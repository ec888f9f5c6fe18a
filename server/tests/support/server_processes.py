import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from pydantic import SecretStr

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_server_process(settings, module_arguments, **popen_options):
    """Run a production entry point with `settings` as its environment, and stop it with SIGTERM on exit."""
    environment = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }
    command = [sys.executable, "-m", *module_arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=os.environ | environment, **popen_options) as process:
        try:
            yield process
        finally:
            process.terminate()
