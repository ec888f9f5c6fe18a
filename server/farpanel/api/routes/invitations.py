from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.invitations import CreateInvitationRequest, InvitationListResponse, InvitationResponse

blueprint = create_blueprint("invitations")


@blueprint.get("/devices/<uuid:id>/invitations", responses={200: InvitationListResponse})
def list_device_invitations(path: IdPath) -> Response:
    raise NotImplementedError


@blueprint.post("/devices/<uuid:id>/invitations", responses={201: InvitationResponse})
def create_invitation(path: IdPath, body: CreateInvitationRequest) -> Response:
    raise NotImplementedError


@blueprint.get("/invitations", responses={200: InvitationListResponse})
def list_received_invitations() -> Response:
    raise NotImplementedError


@blueprint.post("/invitations/<uuid:id>/accept", responses={204: None})
def accept_invitation(path: IdPath) -> Response:
    raise NotImplementedError


@blueprint.delete("/invitations/<uuid:id>", responses={204: None})
def delete_invitation(path: IdPath) -> Response:
    raise NotImplementedError
