from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.auth import (
    RequestCodeRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    VerifyCodeRequest,
)

blueprint = create_blueprint("auth", authenticated=False)


@blueprint.post("/auth/sign-up", responses={201: SessionResponse})
def sign_up(body: SignUpRequest) -> Response:
    raise NotImplementedError


@blueprint.post("/auth/sign-in", responses={200: SessionResponse})
def sign_in(body: SignInRequest) -> Response:
    raise NotImplementedError


@blueprint.post("/auth/guest", responses={201: SessionResponse})
def sign_in_guest() -> Response:
    raise NotImplementedError


@blueprint.post("/auth/request-code", responses={204: None})
def request_code(body: RequestCodeRequest) -> Response:
    raise NotImplementedError


@blueprint.post("/auth/verify-code", responses={200: SessionResponse})
def verify_code(body: VerifyCodeRequest) -> Response:
    raise NotImplementedError
