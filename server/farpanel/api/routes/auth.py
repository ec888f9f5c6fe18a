from http import HTTPStatus

from flask import Response, request

from farpanel.api.authentication import encode_auth_token
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.accounts import UserResponse
from farpanel.api.schemas.auth import (
    RequestCodeRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    VerifyCodeRequest,
)
from farpanel.api.schemas.base import create_empty_response
from farpanel.models import AuthToken
from farpanel.services.accounts import one_time_codes, sessions

blueprint = create_blueprint("auth", authenticated=False)


@blueprint.post("/auth/sign-up", responses={201: SessionResponse})
def sign_up(body: SignUpRequest) -> Response:
    auth_token = sessions.sign_up(get_context(), body.email, body.password, body.display_name, _get_client_address())
    return _serialize_session(auth_token).to_response(HTTPStatus.CREATED)


@blueprint.post("/auth/sign-in", responses={200: SessionResponse})
def sign_in(body: SignInRequest) -> Response:
    auth_token = sessions.sign_in_with_password(get_context(), body.email, body.password)
    return _serialize_session(auth_token).to_response()


@blueprint.post("/auth/guest", responses={201: SessionResponse})
def sign_in_guest() -> Response:
    auth_token = sessions.sign_in_guest(get_context(), _get_client_address())
    return _serialize_session(auth_token).to_response(HTTPStatus.CREATED)


@blueprint.post("/auth/request-code", responses={204: None})
def request_code(body: RequestCodeRequest) -> Response:
    one_time_codes.request_code(get_context(), body.email, _get_client_address())
    return create_empty_response()


@blueprint.post("/auth/verify-code", responses={200: SessionResponse})
def verify_code(body: VerifyCodeRequest) -> Response:
    auth_token = sessions.sign_in_with_code(get_context(), body.email, body.code, _get_client_address())
    return _serialize_session(auth_token).to_response()


def _get_client_address() -> str:
    # ProxyFix has already applied X-Forwarded-For, for TRUSTED_PROXY_COUNT proxies only.
    return request.remote_addr or ""


def _serialize_session(auth_token: AuthToken) -> SessionResponse:
    return SessionResponse(token=encode_auth_token(auth_token), user=UserResponse.model_validate(auth_token.user))
