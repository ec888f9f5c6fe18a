from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.channels import (
    ChannelResponse,
    CreateIrEntryRequest,
    DeleteChannelQuery,
    IrCodePath,
    SaveIrCodeRequest,
    UpdateChannelRequest,
)

blueprint = create_blueprint("channels")


@blueprint.post("/devices/<uuid:id>/channels", responses={201: ChannelResponse})
def create_ir_entry(path: IdPath, body: CreateIrEntryRequest) -> Response:
    raise NotImplementedError


@blueprint.patch("/channels/<uuid:id>", responses={200: ChannelResponse})
def update_channel(path: IdPath, body: UpdateChannelRequest) -> Response:
    raise NotImplementedError


@blueprint.delete("/channels/<uuid:id>", responses={204: None})
def delete_ir_entry(path: IdPath, query: DeleteChannelQuery) -> Response:
    raise NotImplementedError


@blueprint.put("/channels/<uuid:id>/ir-codes/<slot>", responses={200: ChannelResponse})
def save_ir_code(path: IrCodePath, body: SaveIrCodeRequest) -> Response:
    raise NotImplementedError


@blueprint.delete("/channels/<uuid:id>/ir-codes/<slot>", responses={204: None})
def delete_ir_code(path: IrCodePath) -> Response:
    raise NotImplementedError
