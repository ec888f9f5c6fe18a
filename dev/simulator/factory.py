from http import HTTPStatus

from flask import Flask
from flask.typing import ResponseReturnValue
from flask_cors import CORS
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from dev.simulator.routes import control, push_gateway, relay_server
from dev.simulator.routes.context import EXTENSION_KEY, SimulatorContext


def create_simulator_app(context: SimulatorContext) -> Flask:
    app = Flask(__name__)
    app.jinja_options = {"autoescape": True}
    app.extensions[EXTENSION_KEY] = context
    for blueprint in (control.blueprint, push_gateway.blueprint, relay_server.blueprint):
        app.register_blueprint(blueprint)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(ValidationError, _handle_validation_error)
    # The browser preview of the app polls for its pushes from another origin.
    CORS(app, resources=r"/control/.*")
    return app


def _handle_http_error(error: HTTPException) -> ResponseReturnValue:
    return {"message": error.description}, error.code or HTTPStatus.INTERNAL_SERVER_ERROR


def _handle_validation_error(error: ValidationError) -> ResponseReturnValue:
    messages = [f"{'.'.join(map(str, detail['loc'])) or 'body'}: {detail['msg']}" for detail in error.errors()]
    return {"message": "; ".join(messages)}, HTTPStatus.UNPROCESSABLE_ENTITY
