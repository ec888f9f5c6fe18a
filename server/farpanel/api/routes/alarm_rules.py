from datetime import timedelta
from http import HTTPStatus

from flask import Response

from farpanel.api.authentication import get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.alarm_rules import (
    AlarmRuleListResponse,
    AlarmRuleResponse,
    CreateAlarmRuleRequest,
    ShelveAlarmRuleRequest,
    UpdateAlarmRuleRequest,
)
from farpanel.api.schemas.base import IdPath, create_empty_response
from farpanel.services.alarm_rules import editing, shelving

blueprint = create_blueprint("alarm_rules")


@blueprint.get("/devices/<uuid:id>/alarm-rules", responses={200: AlarmRuleListResponse})
def list_alarm_rules(path: IdPath) -> Response:
    rules = editing.list_rules(get_context(), get_current_user(), path.id)
    return AlarmRuleListResponse(items=[AlarmRuleResponse.model_validate(rule) for rule in rules]).to_response()


@blueprint.post("/devices/<uuid:id>/alarm-rules", responses={201: AlarmRuleResponse})
def create_alarm_rule(path: IdPath, body: CreateAlarmRuleRequest) -> Response:
    rule = editing.create_rule(get_context(), get_current_user(), path.id, editing.RuleSettings(**body.model_dump()))
    return AlarmRuleResponse.model_validate(rule).to_response(HTTPStatus.CREATED)


@blueprint.patch("/alarm-rules/<uuid:id>", responses={200: AlarmRuleResponse})
def update_alarm_rule(path: IdPath, body: UpdateAlarmRuleRequest) -> Response:
    rule = editing.update_rule(get_context(), get_current_user(), path.id, body.model_dump(exclude_none=True))
    return AlarmRuleResponse.model_validate(rule).to_response()


@blueprint.delete("/alarm-rules/<uuid:id>", responses={204: None})
def delete_alarm_rule(path: IdPath) -> Response:
    editing.delete_rule(get_context(), get_current_user(), path.id)
    return create_empty_response()


@blueprint.put("/alarm-rules/<uuid:id>/shelving", responses={200: AlarmRuleResponse})
def shelve_alarm_rule(path: IdPath, body: ShelveAlarmRuleRequest) -> Response:
    rule = shelving.shelve_rule(get_context(), get_current_user(), path.id, timedelta(minutes=body.duration_min))
    return AlarmRuleResponse.model_validate(rule).to_response()


@blueprint.delete("/alarm-rules/<uuid:id>/shelving", responses={200: AlarmRuleResponse})
def resume_alarm_rule(path: IdPath) -> Response:
    rule = shelving.resume_rule(get_context(), get_current_user(), path.id)
    return AlarmRuleResponse.model_validate(rule).to_response()
