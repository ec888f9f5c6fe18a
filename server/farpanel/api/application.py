from flask import Response
from flask_openapi3 import Info, OpenAPI

from farpanel.api.blueprint import BEARER_SCHEME_NAME
from farpanel.api.errors import create_validation_error_response, register_error_handlers
from farpanel.api.json_request import JsonRequest
from farpanel.api.routes import BLUEPRINTS
from farpanel.api.schemas.errors import ErrorResponse

MAX_REQUEST_BYTES = 2 * 1024 * 1024


def create_api_application() -> OpenAPI:
    """Create the Flask application with its routes and error handlers, which need no settings."""
    app = OpenAPI(
        "farpanel",
        info=Info(title="Farpanel API", version="1"),
        security_schemes={BEARER_SCHEME_NAME: {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=create_validation_error_response,
        doc_ui=False,
        static_folder=None,
    )
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.request_class = JsonRequest
    register_error_handlers(app)
    app.after_request(_forbid_caching)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    return app


def _forbid_caching(response: Response) -> Response:
    # A phone's HTTP cache is on disk, and would keep an account's data after its sign-out.
    response.headers["Cache-Control"] = "no-store"
    return response
