from http import HTTPStatus

from flask import Response

from farpanel.api.authentication import get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.base import IdPath, create_empty_response
from farpanel.api.schemas.channels import (
    ChannelResponse,
    CreateIrEntryRequest,
    DeleteChannelQuery,
    IrCodePath,
    SaveIrCodeRequest,
    UpdateChannelRequest,
)
from farpanel.api.serializers.channels import serialize_channel
from farpanel.services.channels import editing, ir_codes, ir_entries

blueprint = create_blueprint("channels")


@blueprint.post("/devices/<uuid:id>/channels", responses={201: ChannelResponse})
def create_ir_entry(path: IdPath, body: CreateIrEntryRequest) -> Response:
    details = ir_entries.create_ir_entry(get_context(), get_current_user(), path.id, dict(body))
    return serialize_channel(details.snapshot, details.channel).to_response(HTTPStatus.CREATED)


@blueprint.patch("/channels/<uuid:id>", responses={200: ChannelResponse})
def update_channel(path: IdPath, body: UpdateChannelRequest) -> Response:
    details = editing.update_channel(
        get_context(),
        get_current_user(),
        path.id,
        body.get_channel_fields(),
        confirm_rule_change=body.confirm_rule_change,
    )
    return serialize_channel(details.snapshot, details.channel).to_response()


@blueprint.delete("/channels/<uuid:id>", responses={204: None})
def delete_ir_entry(path: IdPath, query: DeleteChannelQuery) -> Response:
    ir_entries.delete_ir_entry(
        get_context(), get_current_user(), path.id, confirm_rule_change=query.confirm_rule_change
    )
    return create_empty_response()


@blueprint.put("/channels/<uuid:id>/ir-codes/<slot>", responses={200: ChannelResponse})
def save_ir_code(path: IrCodePath, body: SaveIrCodeRequest) -> Response:
    details = ir_codes.save_ir_code(get_context(), get_current_user(), path.id, path.slot, body.payload)
    return serialize_channel(details.snapshot, details.channel).to_response()


@blueprint.delete("/channels/<uuid:id>/ir-codes/<slot>", responses={204: None})
def delete_ir_code(path: IrCodePath) -> Response:
    ir_codes.delete_ir_code(get_context(), get_current_user(), path.id, path.slot)
    return create_empty_response()
