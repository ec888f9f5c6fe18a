from http import HTTPStatus

from flask import Response

from farpanel.api.authentication import get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.commands import CommandResponse, CreateCommandRequest
from farpanel.services.commands import creation, deadlines
from farpanel.services.commands.validation import NewCommand

blueprint = create_blueprint("commands")


@blueprint.post("/devices/<uuid:id>/commands", responses={201: CommandResponse})
def create_command(path: IdPath, body: CreateCommandRequest) -> Response:
    command = creation.create_command(get_context(), get_current_user(), path.id, NewCommand(**dict(body)))
    return CommandResponse.model_validate(command).to_response(HTTPStatus.CREATED)


@blueprint.get("/commands/<uuid:id>", responses={200: CommandResponse})
def get_command(path: IdPath) -> Response:
    command = deadlines.get_command(get_context(), get_current_user(), path.id)
    return CommandResponse.model_validate(command).to_response()
