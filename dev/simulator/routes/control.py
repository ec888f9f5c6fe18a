"""The control page, and the routes with which it and the tests control the simulator."""

from datetime import UTC, datetime
from http import HTTPStatus

from flask import Blueprint, abort, render_template, request
from flask.typing import ResponseReturnValue

from dev.simulator.module import SimulatedModule
from dev.simulator.routes.context import get_context, lock_module
from dev.simulator.schemas import IrSignal, ModuleDefinition, ModuleUpdate

PAGE_MESSAGE_COUNT = 20

blueprint = Blueprint("control", __name__)


@blueprint.get("/")
def render_control_page() -> ResponseReturnValue:
    message_store = get_context().message_store
    return render_template(
        "control.html.jinja",
        modules=_serialize_modules(),
        pushes=message_store.pushes[-PAGE_MESSAGE_COUNT:],
        emails=message_store.emails[-PAGE_MESSAGE_COUNT:],
    )


@blueprint.get("/control/devices")
def list_modules() -> ResponseReturnValue:
    return {"items": _serialize_modules()}


@blueprint.post("/control/devices")
def add_module() -> ResponseReturnValue:
    definition = ModuleDefinition.model_validate(request.get_json())
    registry = get_context().registry
    with registry.lock:
        if definition.serial in registry.modules:
            abort(HTTPStatus.CONFLICT, f"A module with the serial {definition.serial} already exists")
        return _serialize_module(registry.add_module(definition)), HTTPStatus.CREATED


@blueprint.get("/control/devices/<serial>")
def get_module(serial: str) -> ResponseReturnValue:
    with lock_module(serial) as module:
        return _serialize_module(module)


@blueprint.patch("/control/devices/<serial>")
def update_module(serial: str) -> ResponseReturnValue:
    update = ModuleUpdate.model_validate(request.get_json())
    with lock_module(serial) as module:
        module.update_controls(update, datetime.now(UTC))
        return _serialize_module(module)


@blueprint.get("/control/devices/<serial>/commands")
def list_commands(serial: str) -> ResponseReturnValue:
    with lock_module(serial) as module:
        commands = module.received_commands.values()
        return {"items": [command.model_dump(mode="json", exclude_unset=True) for command in commands]}


@blueprint.post("/control/devices/<serial>/ir-signal")
def send_ir_signal(serial: str) -> ResponseReturnValue:
    signal = IrSignal.model_validate(request.get_json() if request.get_data() else {})
    with lock_module(serial) as module:
        if not module.receive_ir_signal(signal.button, datetime.now(UTC)):
            abort(HTTPStatus.CONFLICT, f"Module {serial} has no open learn window")
    return "", HTTPStatus.NO_CONTENT


@blueprint.get("/control/pushes")
def list_pushes() -> ResponseReturnValue:
    token = request.args.get("token")
    after_id = request.args.get("after", default=0, type=int)
    pushes = get_context().message_store.pushes
    return {"items": [push for push in pushes if push.id > after_id and (not token or push.token == token)]}


@blueprint.get("/control/emails")
def list_emails() -> ResponseReturnValue:
    recipient = request.args.get("to", default="").lower()
    emails = get_context().message_store.emails
    return {"items": [email for email in emails if not recipient or email.to.lower() == recipient]}


def _serialize_modules() -> list[dict[str, object]]:
    registry = get_context().registry
    with registry.lock:
        return [_serialize_module(module) for module in registry.modules.values()]


def _serialize_module(module: SimulatedModule) -> dict[str, object]:
    return {
        **module.definition.model_dump(include={"serial", "pairing_code", "profile", "label"}),
        **module.controls.model_dump(),
        "connType": module.conn_type,
        "claimed": module.is_claimed,
        "learning": module.is_learning,
        "applianceOn": module.equipment.is_appliance_on,
        "report": module.measure_values(),
    }
