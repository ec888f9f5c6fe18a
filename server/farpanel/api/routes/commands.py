from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.commands import CommandResponse, CreateCommandRequest

blueprint = create_blueprint("commands")


@blueprint.post("/devices/<uuid:id>/commands", responses={201: CommandResponse})
def create_command(path: IdPath, body: CreateCommandRequest) -> Response:
    raise NotImplementedError


@blueprint.get("/commands/<uuid:id>", responses={200: CommandResponse})
def get_command(path: IdPath) -> Response:
    raise NotImplementedError
