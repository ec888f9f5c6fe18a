from farpanel.api.blueprint import create_blueprint

blueprint = create_blueprint("relay_server_events", authenticated=False)
