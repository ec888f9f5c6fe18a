import socket

from flask_cors import CORS
from gevent.pywsgi import WSGIServer

from dev.server.environment import load_dev_settings
from dev.server.gateways import create_dev_gateways, create_local_file_storage
from farpanel.factory import create_app
from farpanel.runtime.logs import configure_logging
from farpanel.settings import load_settings

PREFLIGHT_MAX_AGE_SECONDS = 600


def main() -> None:
    settings, dev_settings = load_settings(), load_dev_settings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_dev_gateways(settings))
    app.register_blueprint(create_local_file_storage(settings).create_blueprint())
    # The browser preview has another origin.
    CORS(app, expose_headers=["Date", "Retry-After"], max_age=PREFLIGHT_MAX_AGE_SECONDS)
    listener = socket.create_server((dev_settings.listen_host, dev_settings.api_port))
    # gevent writes headers and body separately, which Nagle's algorithm would delay by 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    WSGIServer(listener, app, log=None).serve_forever()


if __name__ == "__main__":
    main()
