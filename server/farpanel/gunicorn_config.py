"""Defaults for `gunicorn --config python:farpanel.gunicorn_config`. `--bind` and `--workers` override them."""

wsgi_app = "farpanel.wsgi:app"
bind = "127.0.0.1:8000"
workers = 2
worker_class = "gevent"
# Each live client holds one connection, and the default limit is 1,000.
worker_connections = 10_000
# An application that is loaded before gevent patches the standard library runs its queries one at a time.
preload_app = False
# Live connections never end by themselves, so each shutdown takes this long.
graceful_timeout = 5
# Longer than the 60 s for which proxies commonly keep an idle upstream connection.
keepalive = 75
# The default socket path is in the home directory, which a service account may lack and several instances would share.
control_socket_disable = True
# gevent otherwise keeps the stack that spawned each greenlet, about 7 KB per live connection.
raw_env = ["GEVENT_TRACK_GREENLET_TREE=false"]
