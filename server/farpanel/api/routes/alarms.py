from flask import Response

from farpanel.api.authentication import get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.alarms import AlarmListQuery, AlarmListResponse, AlarmResponse, SaveAlarmNoteRequest
from farpanel.api.schemas.base import IdPath
from farpanel.api.serializers.alarms import serialize_alarm
from farpanel.services.alarms import acknowledgement, listing

blueprint = create_blueprint("alarms")


@blueprint.get("/alarms", responses={200: AlarmListResponse})
def list_alarms(query: AlarmListQuery) -> Response:
    page = listing.list_alarms(get_context().session, get_current_user(), query.device_id, query.status, query.cursor)
    items = [serialize_alarm(details) for details in page.items]
    return AlarmListResponse(items=items, next_cursor=page.next_cursor).to_response()


@blueprint.post("/alarms/<uuid:id>/acknowledge", responses={200: AlarmResponse})
def acknowledge_alarm(path: IdPath) -> Response:
    details = acknowledgement.acknowledge_alarm(get_context(), get_current_user(), path.id)
    return serialize_alarm(details).to_response()


@blueprint.put("/alarms/<uuid:id>/note", responses={200: AlarmResponse})
def save_alarm_note(path: IdPath, body: SaveAlarmNoteRequest) -> Response:
    details = acknowledgement.save_alarm_note(get_context(), get_current_user(), path.id, body.note or None)
    return serialize_alarm(details).to_response()
