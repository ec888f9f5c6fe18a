from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.alarms import AlarmListQuery, AlarmListResponse, AlarmResponse, SaveAlarmNoteRequest
from farpanel.api.schemas.base import IdPath

blueprint = create_blueprint("alarms")


@blueprint.get("/alarms", responses={200: AlarmListResponse})
def list_alarms(query: AlarmListQuery) -> Response:
    raise NotImplementedError


@blueprint.post("/alarms/<uuid:id>/acknowledge", responses={200: AlarmResponse})
def acknowledge_alarm(path: IdPath) -> Response:
    raise NotImplementedError


@blueprint.put("/alarms/<uuid:id>/note", responses={200: AlarmResponse})
def save_alarm_note(path: IdPath, body: SaveAlarmNoteRequest) -> Response:
    raise NotImplementedError
