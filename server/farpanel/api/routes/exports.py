from http import HTTPStatus

from flask import Response

from farpanel.api.authentication import get_current_auth_token, get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.exports import CreateExportRequest, ExportResponse
from farpanel.api.serializers.exports import serialize_export
from farpanel.domain.readings import TimeRange
from farpanel.services.exports import requests

blueprint = create_blueprint("exports")


@blueprint.post("/devices/<uuid:id>/exports", responses={202: ExportResponse})
def create_export(path: IdPath, body: CreateExportRequest) -> Response:
    options = requests.ExportOptions(body.kind, TimeRange(body.start_time, body.end_time), body.time_zone)
    state = requests.create_export(get_context(), get_current_auth_token(), path.id, options)
    return serialize_export(state).to_response(HTTPStatus.ACCEPTED)


@blueprint.get("/exports/<uuid:id>", responses={200: ExportResponse})
def get_export(path: IdPath) -> Response:
    return serialize_export(requests.get_export_state(get_context(), get_current_user(), path.id)).to_response()
