"""Accepts and authenticates Socket.IO clients. Their events are ignored.

The type stubs of Flask-SocketIO lack the documented names that are marked with `type: ignore` here.
"""

from uuid import UUID

import gevent
from flask import Flask, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import ConnectionRefusedError, SocketIO  # type: ignore[attr-defined]
from jwt import PyJWTError
from pydantic import BaseModel
from sqlalchemy.exc import SQLAlchemyError

from farpanel.api.live import json_codec
from farpanel.api.live.forwarder import Forwarder
from farpanel.api.live.listener import listen_for_changes
from farpanel.api.live.protocol_errors import RestrictedPacket
from farpanel.api.live.subscriptions import LiveClient
from farpanel.models import AuthToken
from farpanel.services.accounts.auth_tokens import authenticate_token
from farpanel.services.context import ServiceContextFactory
from farpanel.services.errors import ErrorCode

MAX_MESSAGE_BYTES = 4096


class _Credentials(BaseModel):
    token: str


class _ConnectionHandler:
    def __init__(self, forwarder: Forwarder, context_factory: ServiceContextFactory) -> None:
        self._forwarder = forwarder
        self._context_factory = context_factory
        self._is_started = False

    def handle_connect(self, auth: object = None) -> None:
        auth_token = self._authenticate_client(auth)
        self._start_greenlets()
        # Nothing after this call may yield: the client gets no event until this handler has returned.
        self._forwarder.add_client(LiveClient(_get_socket_id(), auth_token.user_id, auth_token.id))

    def handle_disconnect(self, *_reason: object) -> None:
        self._forwarder.remove_client(_get_socket_id())

    def _authenticate_client(self, auth: object) -> AuthToken:
        try:
            token_id = UUID(decode_token(_Credentials.model_validate(auth).token)["sub"])
        except (ValueError, PyJWTError, JWTExtendedException):
            raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED) from None
        # A greenlet keeps the memory of its deepest call stack, and this one lasts as long as the connection.
        result: AuthToken | ErrorCode = gevent.spawn(self._load_auth_token, token_id).get()
        if isinstance(result, ErrorCode):
            raise ConnectionRefusedError(result)
        return result

    def _load_auth_token(self, token_id: UUID) -> AuthToken | ErrorCode:
        try:
            with self._context_factory.open_context() as context:
                return authenticate_token(context, token_id) or ErrorCode.UNAUTHORIZED
        except SQLAlchemyError:
            return ErrorCode.SERVICE_UNAVAILABLE

    def _start_greenlets(self) -> None:
        """Start with the first client, so that a process with none, such as a CLI command, holds no connection."""
        if not self._is_started:
            self._is_started = True
            gevent.spawn(self._forwarder.forward_changes)
            gevent.spawn(listen_for_changes, self._context_factory.engine.url, self._forwarder)


def register_live_channel(app: Flask, context_factory: ServiceContextFactory) -> None:
    socket_io = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        async_handlers=False,
        serializer=RestrictedPacket,
        json=json_codec,
        # Disables the Origin check. It protects cookies, which this API does not use, and behind a TLS proxy it would
        # refuse the Origin header that React Native derives from the public URL.
        cors_allowed_origins=[],
    )
    forwarder = Forwarder(socket_io.server, context_factory)  # type: ignore[attr-defined]
    handler = _ConnectionHandler(forwarder, context_factory)
    socket_io.on_event("connect", handler.handle_connect)
    socket_io.on_event("disconnect", handler.handle_disconnect)


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id
