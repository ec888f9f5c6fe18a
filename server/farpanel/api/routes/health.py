from farpanel.api.blueprint import create_blueprint

blueprint = create_blueprint("health", authenticated=False)
