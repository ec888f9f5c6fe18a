from http import HTTPStatus

from flask import Response

from farpanel.api.authentication import get_current_auth_token, get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.base import IdPath, create_empty_response
from farpanel.api.schemas.invitations import CreateInvitationRequest, InvitationListResponse, InvitationResponse
from farpanel.services.invitations import creation, listing, resolution

blueprint = create_blueprint("invitations")


@blueprint.get("/devices/<uuid:id>/invitations", responses={200: InvitationListResponse})
def list_device_invitations(path: IdPath) -> Response:
    invitations = listing.list_device_invitations(get_context(), get_current_user(), path.id)
    return InvitationListResponse.model_validate({"items": invitations}).to_response()


@blueprint.post("/devices/<uuid:id>/invitations", responses={201: InvitationResponse})
def create_invitation(path: IdPath, body: CreateInvitationRequest) -> Response:
    invitation = creation.create_invitation(get_context(), get_current_user(), path.id, body.email)
    return InvitationResponse.model_validate(invitation).to_response(HTTPStatus.CREATED)


@blueprint.get("/invitations", responses={200: InvitationListResponse})
def list_received_invitations() -> Response:
    invitations = listing.list_received_invitations(get_context(), get_current_user())
    return InvitationListResponse.model_validate({"items": invitations}).to_response()


@blueprint.post("/invitations/<uuid:id>/accept", responses={204: None})
def accept_invitation(path: IdPath) -> Response:
    resolution.accept_invitation(get_context(), get_current_auth_token(), path.id)
    return create_empty_response()


@blueprint.delete("/invitations/<uuid:id>", responses={204: None})
def delete_invitation(path: IdPath) -> Response:
    resolution.delete_invitation(get_context(), get_current_user(), path.id)
    return create_empty_response()
