from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.exports import CreateExportRequest, ExportResponse

blueprint = create_blueprint("exports")


@blueprint.post("/devices/<uuid:id>/exports", responses={202: ExportResponse})
def create_export(path: IdPath, body: CreateExportRequest) -> Response:
    raise NotImplementedError


@blueprint.get("/exports/<uuid:id>", responses={200: ExportResponse})
def get_export(path: IdPath) -> Response:
    raise NotImplementedError
