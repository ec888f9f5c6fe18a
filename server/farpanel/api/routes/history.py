from flask import Response

from farpanel.api.authentication import get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.history import HistoryListResponse, HistoryQuery
from farpanel.api.serializers.history import serialize_history_entry
from farpanel.services.history import listing

blueprint = create_blueprint("history")


@blueprint.get("/devices/<uuid:id>/history", responses={200: HistoryListResponse})
def list_history_entries(path: IdPath, query: HistoryQuery) -> Response:
    history_filter = listing.HistoryFilter(query.channel_id, query.start_time, query.end_time)
    page = listing.list_history_entries(
        get_context().session, get_current_user(), path.id, history_filter, query.cursor
    )
    return HistoryListResponse(
        items=[serialize_history_entry(entry) for entry in page.items], next_cursor=page.next_cursor
    ).to_response()
