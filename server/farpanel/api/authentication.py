"""Bearer tokens are JWTs whose subject is the id of an `AuthToken` row, which makes them revocable."""

from typing import Any
from uuid import UUID

import flask_jwt_extended
import jwt
from flask import Flask, Response

from farpanel.api.context import get_context
from farpanel.api.errors import create_error_response
from farpanel.models import AuthToken, User
from farpanel.services.accounts.auth_tokens import authenticate_token
from farpanel.services.errors import ErrorCode


def register_authentication(app: Flask, secret_key: str) -> None:
    app.config["JWT_SECRET_KEY"] = jwt.Key.load(secret_key, "HS256")
    # The `AuthToken` row decides expiry, because it counts from the last use.
    app.config["JWT_ACCESS_TOKEN_EXPIRES"] = False
    jwt_manager = flask_jwt_extended.JWTManager(app)
    jwt_manager.user_lookup_loader(_load_auth_token)
    jwt_manager.user_lookup_error_loader(_reject_token)
    jwt_manager.invalid_token_loader(_reject_token)
    jwt_manager.unauthorized_loader(_reject_token)


def encode_auth_token(auth_token: AuthToken) -> str:
    encoded_token: str = flask_jwt_extended.create_access_token(identity=str(auth_token.id))
    return encoded_token


def authenticate_request() -> None:
    flask_jwt_extended.verify_jwt_in_request()


def get_current_auth_token() -> AuthToken:
    auth_token: AuthToken = flask_jwt_extended.get_current_user()
    return auth_token


def get_current_user() -> User:
    return get_current_auth_token().user


def _load_auth_token(_header: dict[str, Any], claims: dict[str, Any]) -> AuthToken | None:
    return authenticate_token(get_context(), UUID(claims["sub"]))


def _reject_token(*_details: object) -> Response:
    return create_error_response(ErrorCode.UNAUTHORIZED, "bearer token is missing, invalid, expired or revoked")
