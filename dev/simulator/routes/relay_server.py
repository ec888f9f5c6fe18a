"""The API of the module maker's relay server."""

from datetime import UTC, datetime
from http import HTTPStatus

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue

from dev.simulator.module import FIRMWARE_VERSION
from dev.simulator.routes.context import get_context, lock_module
from dev.simulator.schemas import COMMAND_ADAPTER, Claim

blueprint = Blueprint("relay_server", __name__, url_prefix="/v1")


@blueprint.before_request
def check_api_key() -> None:
    if request.headers.get("Authorization") != f"Bearer {get_context().api_key}":
        abort(HTTPStatus.UNAUTHORIZED, "The Authorization header does not hold the API key")


@blueprint.post("/claims")
def claim_module() -> ResponseReturnValue:
    claim = Claim.model_validate(request.get_json())
    with lock_module(claim.serial) as module:
        if module.definition.pairing_code != claim.pairing_code:
            abort(HTTPStatus.NOT_FOUND, f"Wrong pairingCode for serial {claim.serial}")
        module.accept_claim(datetime.now(UTC))
        return {"firmware": FIRMWARE_VERSION, "connType": module.conn_type}


@blueprint.delete("/claims/<serial>")
def release_module(serial: str) -> ResponseReturnValue:
    registry = get_context().registry
    with registry.lock:
        if module := registry.modules.get(serial):
            module.is_claimed = False
    return "", HTTPStatus.NO_CONTENT


@blueprint.post("/devices/<serial>/commands")
def accept_command(serial: str) -> ResponseReturnValue:
    command = COMMAND_ADAPTER.validate_python(request.get_json())
    with lock_module(serial) as module:
        if not module.is_claimed:
            abort(HTTPStatus.NOT_FOUND, f"Module {serial} is not claimed")
        if not module.controls.online:
            abort(HTTPStatus.CONFLICT, f"Module {serial} is offline")
        module.receive_command(command, datetime.now(UTC))
    return "", HTTPStatus.ACCEPTED
