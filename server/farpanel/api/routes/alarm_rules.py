from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.alarm_rules import (
    AlarmRuleListResponse,
    AlarmRuleResponse,
    CreateAlarmRuleRequest,
    ShelveAlarmRuleRequest,
    UpdateAlarmRuleRequest,
)
from farpanel.api.schemas.base import IdPath

blueprint = create_blueprint("alarm_rules")


@blueprint.get("/devices/<uuid:id>/alarm-rules", responses={200: AlarmRuleListResponse})
def list_alarm_rules(path: IdPath) -> Response:
    raise NotImplementedError


@blueprint.post("/devices/<uuid:id>/alarm-rules", responses={201: AlarmRuleResponse})
def create_alarm_rule(path: IdPath, body: CreateAlarmRuleRequest) -> Response:
    raise NotImplementedError


@blueprint.patch("/alarm-rules/<uuid:id>", responses={200: AlarmRuleResponse})
def update_alarm_rule(path: IdPath, body: UpdateAlarmRuleRequest) -> Response:
    raise NotImplementedError


@blueprint.delete("/alarm-rules/<uuid:id>", responses={204: None})
def delete_alarm_rule(path: IdPath) -> Response:
    raise NotImplementedError


@blueprint.put("/alarm-rules/<uuid:id>/shelving", responses={200: AlarmRuleResponse})
def shelve_alarm_rule(path: IdPath, body: ShelveAlarmRuleRequest) -> Response:
    raise NotImplementedError


@blueprint.delete("/alarm-rules/<uuid:id>/shelving", responses={200: AlarmRuleResponse})
def resume_alarm_rule(path: IdPath) -> Response:
    raise NotImplementedError
