from flask_openapi3 import APIBlueprint, Tag
from pydantic.alias_generators import to_camel

from farpanel.api.authentication import authenticate_request
from farpanel.api.schemas.errors import ErrorResponse

API_PREFIX = "/api/v1"
BEARER_SCHEME_NAME = "bearer"


def create_blueprint(name: str, *, authenticated: bool = True) -> APIBlueprint:
    """With `authenticated`, every route needs a bearer token, which is checked before the request is validated."""
    blueprint = APIBlueprint(
        name,
        __name__,
        url_prefix=API_PREFIX,
        abp_tags=[Tag(name=name)],
        abp_security=[{BEARER_SCHEME_NAME: []}] if authenticated else None,
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=_get_operation_id,
    )
    if authenticated:
        blueprint.before_request(authenticate_request)
    return blueprint


def _get_operation_id(*, name: str, **_route: str) -> str:
    return to_camel(name)
