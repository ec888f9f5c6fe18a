from flask import Response

from farpanel.api.authentication import get_current_auth_token, get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.base import IdPath, create_empty_response
from farpanel.api.schemas.members import MemberListResponse, MemberPath, MemberResponse, UpdateMemberRequest
from farpanel.services.members import changes, listing

blueprint = create_blueprint("members")


@blueprint.get("/devices/<uuid:id>/members", responses={200: MemberListResponse})
def list_members(path: IdPath) -> Response:
    members = listing.list_members(get_context().session, get_current_user(), path.id)
    return MemberListResponse.model_validate({"items": members}).to_response()


@blueprint.patch("/devices/<uuid:id>/members/<uuid:userId>", responses={200: MemberResponse})
def update_member(path: MemberPath, body: UpdateMemberRequest) -> Response:
    member = changes.set_member_role(
        get_context(),
        get_current_auth_token(),
        body.to_credentials(),
        device_id=path.id,
        member_id=path.user_id,
        role=body.role,
    )
    return MemberResponse.model_validate(member).to_response()


@blueprint.delete("/devices/<uuid:id>/members/<uuid:userId>", responses={204: None})
def remove_member(path: MemberPath) -> Response:
    changes.remove_member(get_context(), get_current_user(), path.id, path.user_id)
    return create_empty_response()
