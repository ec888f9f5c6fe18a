from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.history import HistoryListResponse, HistoryQuery

blueprint = create_blueprint("history")


@blueprint.get("/devices/<uuid:id>/history", responses={200: HistoryListResponse})
def list_history_entries(path: IdPath, query: HistoryQuery) -> Response:
    raise NotImplementedError
