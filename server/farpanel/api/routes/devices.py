from http import HTTPStatus
from uuid import UUID

from flask import Response

from farpanel.api.authentication import get_current_auth_token, get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.base import IdPath, create_empty_response
from farpanel.api.schemas.devices import ClaimDeviceRequest, DeviceListResponse, DeviceResponse, UpdateDeviceRequest
from farpanel.api.serializers.devices import serialize_device, serialize_device_summary
from farpanel.services.devices import claims, deletion, renaming, snapshots

blueprint = create_blueprint("devices")


@blueprint.get("/devices", responses={200: DeviceListResponse})
def list_devices() -> Response:
    devices = snapshots.list_devices(get_context().session, get_current_user())
    return DeviceListResponse(
        items=[serialize_device_summary(snapshot, role) for snapshot, role in devices]
    ).to_response()


@blueprint.post("/devices", responses={201: DeviceResponse})
def claim_device(body: ClaimDeviceRequest) -> Response:
    device = claims.claim_device(get_context(), get_current_auth_token(), body.serial, body.pairing_code, body.name)
    return _load_device_response(device.id).to_response(HTTPStatus.CREATED)


@blueprint.get("/devices/<uuid:id>", responses={200: DeviceResponse})
def get_device(path: IdPath) -> Response:
    return _load_device_response(path.id).to_response()


@blueprint.patch("/devices/<uuid:id>", responses={200: DeviceResponse})
def update_device(path: IdPath, body: UpdateDeviceRequest) -> Response:
    renaming.rename_device(get_context(), get_current_user(), path.id, body.name)
    return _load_device_response(path.id).to_response()


@blueprint.delete("/devices/<uuid:id>", responses={204: None})
def delete_device(path: IdPath) -> Response:
    deletion.delete_device(get_context(), get_current_user(), path.id)
    return create_empty_response()


def _load_device_response(device_id: UUID) -> DeviceResponse:
    return serialize_device(snapshots.get_device_details(get_context().session, get_current_user(), device_id))
