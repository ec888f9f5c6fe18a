from uuid import UUID

from farpanel.api.schemas.history import HistoryEntryResponse
from farpanel.services.history.listing import ResolvedHistoryEntry

NIL_UUID = UUID(int=0)


def serialize_history_entry(entry: ResolvedHistoryEntry) -> HistoryEntryResponse:
    response = HistoryEntryResponse.model_validate(entry)
    if entry.is_anonymous and response.command is not None:
        response.command.user_id = NIL_UUID
    return response
