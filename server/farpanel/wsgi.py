"""The API process: `gunicorn --config python:farpanel.gunicorn_config`."""

import gc

from farpanel.factory import create_app
from farpanel.runtime.gateways import create_gateways
from farpanel.runtime.logs import configure_logging
from farpanel.settings import load_settings

settings = load_settings()
configure_logging(settings.log_level)
app = create_app(settings, create_gateways(settings))
# Excludes the objects created so far, which are never freed, from each later garbage collection.
gc.freeze()
